import { api, type DeclarationPage } from './generated';
import { cursorPagingOptions } from './paging';

export const declarationsApi = api.injectEndpoints({
  endpoints: (build) => ({
    listDeclarationPages: build.infiniteQuery<DeclarationPage, void, string | null>({
      infiniteQueryOptions: cursorPagingOptions,
      query: ({ pageParam }) => ({ url: '/declarations', params: { cursor: pageParam } }),
      providesTags: ['declarations'],
    }),
  }),
});

export const { useListDeclarationPagesInfiniteQuery } = declarationsApi;
