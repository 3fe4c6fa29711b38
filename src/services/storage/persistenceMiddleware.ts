import type { Middleware } from '@reduxjs/toolkit';

import type { RootState } from '../../store/createStore';
import { selectUserId, sessionEnded } from '../../store/sessionSlice';
import { baseApi } from '../api/baseApi';
import { listCacheEntries } from './cacheEntries';
import type { UserStorage } from './userStorage';

/**
 * Writes the signed-in user's cache and drafts as they change. No write waits for a timer, because
 * timers stop in the background and Android may then kill the app.
 */
export function createPersistenceMiddleware(storage: UserStorage): Middleware<object, RootState> {
  return ({ dispatch, getState }) =>
    (next) =>
    (action) => {
      const previousState = getState();
      const result = next(action);
      const state = getState();
      const userId = selectUserId(state);

      if (sessionEnded.match(action)) {
        void storage.closeUser();
        dispatch(baseApi.util.resetApiState());
      } else if (userId) {
        if (state.drafts !== previousState.drafts) {
          void storage.saveDrafts(userId, state.drafts);
        }
        if (state.api.queries !== previousState.api.queries) {
          void storage.saveCache(userId, listCacheEntries(state.api));
        }
      }
      return result;
    };
}
