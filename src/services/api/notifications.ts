import { api, type InboxPage } from './generated';
import { cursorPagingOptions } from './paging';

export const notificationsApi = api.injectEndpoints({
  endpoints: (build) => ({
    listInboxPages: build.infiniteQuery<InboxPage, void, string | null>({
      infiniteQueryOptions: cursorPagingOptions,
      query: ({ pageParam }) => ({ url: '/notifications', params: { cursor: pageParam } }),
      providesTags: ['notifications'],
    }),
  }),
});

export const { useListInboxPagesInfiniteQuery } = notificationsApi;
