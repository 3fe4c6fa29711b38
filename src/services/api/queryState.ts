/** What QueryStateView needs of an RTK Query result. */
export interface QueryState<Data> {
  /** The data for the current arguments, never those of the previous ones. */
  currentData?: Data;
  error?: unknown;
  isFetching: boolean;
  fulfilledTimeStamp?: number;
  refetch: () => unknown;
}

/** Presents several queries as one, which has data when all do and is as old as the oldest. */
export function combineQueries<Data extends object>(queries: {
  [Name in keyof Data]: QueryState<Data[Name]>;
}): QueryState<Data> {
  const entries = Object.entries<QueryState<unknown>>(queries);
  const states = entries.map(([, query]) => query);
  const isLoaded = states.every((query) => query.currentData !== undefined);
  const data = Object.fromEntries(entries.map(([name, query]) => [name, query.currentData]));
  return {
    currentData: isLoaded ? (data as Data) : undefined,
    error: states.find((query) => query.error)?.error,
    isFetching: states.some((query) => query.isFetching),
    fulfilledTimeStamp: isLoaded
      ? Math.min(...states.map((query) => query.fulfilledTimeStamp ?? 0))
      : undefined,
    refetch: () => Promise.all(states.map((query) => query.refetch())),
  };
}
