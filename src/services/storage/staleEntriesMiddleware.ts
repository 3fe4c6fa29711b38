import {
  createAction,
  type Middleware,
  type ThunkDispatch,
  type UnknownAction,
} from '@reduxjs/toolkit';

import type { RootState } from '../../store/createStore';
import { baseApi } from '../api/baseApi';
import { api } from '../api/generated';
import { cacheRestored, getCacheEntry } from './cacheEntries';

/** The entry with this cache key stays readable, and is refetched when a screen next asks for it. */
export const cacheEntryMarkedStale = createAction<string>('cache/entryMarkedStale');

interface QueryThunkAction {
  meta?: {
    condition?: boolean;
    requestStatus?: string;
    arg?: { queryCacheKey?: string; subscribe?: boolean };
  };
}

/**
 * RTK Query deletes an entry without subscribers on invalidation, resume and reconnection, which
 * would empty the offline cache. This middleware marks the entry stale instead.
 */
export const staleEntriesMiddleware: Middleware<
  object,
  RootState,
  ThunkDispatch<RootState, unknown, UnknownAction>
> = ({ dispatch, getState }) => {
  const staleKeys = new Set<string>();

  const refetchEntry = (queryCacheKey: string) => {
    const entry = getCacheEntry(getState().api, queryCacheKey);
    if (!entry) return;
    // The name and the arguments come from one entry, so they match although the types are lost.
    const endpoint = api.endpoints[entry.endpointName as 'getProfile'];
    void dispatch(
      endpoint.initiate(entry.originalArgs as void, { subscribe: false, forceRefetch: true }),
    );
  };

  return (next) => (action) => {
    if (baseApi.internalActions.removeQueryResult.match(action)) {
      const { queryCacheKey } = action.payload;
      if (getCacheEntry(getState().api, queryCacheKey)) {
        staleKeys.add(queryCacheKey);
        return action;
      }
    } else if (cacheRestored.match(action)) {
      action.payload.forEach(({ queryCacheKey }) => staleKeys.add(queryCacheKey));
    } else if (cacheEntryMarkedStale.match(action)) {
      staleKeys.add(action.payload);
    } else if (baseApi.util.resetApiState.match(action)) {
      staleKeys.clear();
    }

    const result = next(action);
    const { arg, condition, requestStatus } = (action as QueryThunkAction).meta ?? {};
    if (arg?.queryCacheKey && requestStatus === 'pending') {
      staleKeys.delete(arg.queryCacheKey);
    } else if (arg?.queryCacheKey && arg.subscribe && condition) {
      // A screen subscribed, and RTK Query answered from the cache without a call.
      if (staleKeys.delete(arg.queryCacheKey)) refetchEntry(arg.queryCacheKey);
    }
    return result;
  };
};
