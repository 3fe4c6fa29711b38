/** Converts between RTK Query's state and the entries that are stored. */
import { createAction } from '@reduxjs/toolkit';
import { type CombinedState, type EndpointDefinitions, QueryStatus } from '@reduxjs/toolkit/query';

type ApiState = CombinedState<EndpointDefinitions, string, 'api'>;

export interface CacheEntry {
  queryCacheKey: string;
  endpointName: string;
  originalArgs: unknown;
  data: unknown;
  /** When `data` was fetched. A later failure does not change it. */
  fulfilledTimeStamp: number;
  tags: { type: string; id?: string | number }[];
}

/** Binary responses, and data that misleads as soon as it is old. */
const ONLINE_ONLY_ENDPOINTS = new Set([
  'getUpload',
  'listBranchAvailability',
  'listFreeDates',
  'listSlots',
  'listDevices',
]);

export const cacheRestored = createAction<CacheEntry[]>('cache/restored');

export function getCacheEntry(apiState: ApiState, queryCacheKey: string): CacheEntry | undefined {
  const { endpointName, originalArgs, data, fulfilledTimeStamp } =
    apiState.queries[queryCacheKey] ?? {};
  if (!endpointName || !fulfilledTimeStamp || ONLINE_ONLY_ENDPOINTS.has(endpointName)) {
    return undefined;
  }
  const tagsByKey: Record<string, CacheEntry['tags']> = apiState.provided.keys;
  const tags = tagsByKey[queryCacheKey] ?? [];
  return { queryCacheKey, endpointName, originalArgs, data, fulfilledTimeStamp, tags };
}

export function listCacheEntries(apiState: ApiState): CacheEntry[] {
  return Object.keys(apiState.queries).flatMap((key) => getCacheEntry(apiState, key) ?? []);
}

/** The value of `extractRehydrationInfo` that puts `entries` back as fulfilled queries. */
export function buildRehydrationState(entries: CacheEntry[]) {
  const queries = entries.map(({ queryCacheKey, tags, ...query }) => [
    queryCacheKey,
    {
      ...query,
      status: QueryStatus.fulfilled,
      requestId: 'restored',
      startedTimeStamp: query.fulfilledTimeStamp,
    },
  ]);
  const tagsByKey = entries.map(({ queryCacheKey, tags }) => [queryCacheKey, tags]);
  return {
    queries: Object.fromEntries(queries),
    mutations: {},
    provided: { tags: {}, keys: Object.fromEntries(tagsByKey) },
  } as CombinedState<EndpointDefinitions, never, 'api'>;
}
