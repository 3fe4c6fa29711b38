import type { AppThunk } from '../../store/createStore';
import { api, type RequestDetail, type RequestPage, type RequestStatus } from './generated';
import { cursorPagingOptions } from './paging';

export const requestsApi = api.injectEndpoints({
  endpoints: (build) => ({
    listRequestPages: build.infiniteQuery<RequestPage, { status?: RequestStatus }, string | null>({
      infiniteQueryOptions: cursorPagingOptions,
      query: ({ queryArg: { status }, pageParam: cursor }) => ({
        url: '/requests',
        params: { status, cursor },
      }),
      providesTags: ['requests'],
    }),
  }),
});

export const { useListRequestPagesInfiniteQuery } = requestsApi;

/** Caches the request that a write returned, so that its detail needs no further response. */
export function cacheRequest(request: RequestDetail): AppThunk<void> {
  return (dispatch) => {
    dispatch(
      api.util.upsertQueryEntries([
        { endpointName: 'getRequest', arg: { requestId: request.id }, value: request },
      ]),
    );
  };
}
