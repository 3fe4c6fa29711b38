import { createApi } from '@reduxjs/toolkit/query/react';

import { baseQuery } from './baseQuery';

const STALE_AFTER_SECONDS = 30;

/** generated.ts injects the endpoints. */
export const baseApi = createApi({
  baseQuery,
  endpoints: () => ({}),
  keepUnusedDataFor: Infinity,
  refetchOnMountOrArgChange: STALE_AFTER_SECONDS,
  refetchOnFocus: true,
  refetchOnReconnect: true,
});
