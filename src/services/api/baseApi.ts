import { createApi } from '@reduxjs/toolkit/query/react';

import { buildRehydrationState, cacheRestored } from '../storage/cacheEntries';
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
  // By default, one slow download would hold back the refresh that follows a save.
  invalidationBehavior: 'immediately',
  extractRehydrationInfo: (action) =>
    cacheRestored.match(action) ? buildRehydrationState(action.payload) : undefined,
});
