import { api, type OmbudsmanPage } from './generated';
import { cursorPagingOptions } from './paging';

const ombudsmanApi = api.injectEndpoints({
  endpoints: (build) => ({
    listOmbudsmanPages: build.infiniteQuery<OmbudsmanPage, void, string | null>({
      infiniteQueryOptions: cursorPagingOptions,
      query: ({ pageParam }) => ({ url: '/ombudsman', params: { cursor: pageParam } }),
      providesTags: ['ombudsman'],
    }),
  }),
});

export const { useListOmbudsmanPagesInfiniteQuery } = ombudsmanApi;
