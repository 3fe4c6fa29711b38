/** `infiniteQueryOptions` for the server's keyset-paged lists. */
export const cursorPagingOptions = {
  initialPageParam: null as string | null,
  getNextPageParam: (lastPage: { nextCursor: string | null }) => lastPage.nextCursor,
};
