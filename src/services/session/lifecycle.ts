import type { AppThunk } from '../../store/createStore';
import { sessionEnded, sessionStarted } from '../../store/sessionSlice';
import { baseApi } from '../api/baseApi';
import { api, type SessionGrant } from '../api/generated';

const SESSION_KEY = 'session';

export function restoreSession(): AppThunk<Promise<void>> {
  return async (dispatch, _, { adapters }) => {
    const storedSession = await adapters.secureStore.getItem(SESSION_KEY).catch(() => null);
    dispatch(storedSession ? sessionStarted(JSON.parse(storedSession)) : sessionEnded(null));
  };
}

/** Enters the signed-in app with the result of a sign-in or a registration. */
export function startSession(grant: SessionGrant): AppThunk<Promise<void>> {
  return async (dispatch, _, { adapters }) => {
    dispatch(baseApi.util.resetApiState());
    await adapters.secureStore.setItem(SESSION_KEY, JSON.stringify(grant));
    dispatch(sessionStarted(grant));
  };
}

export function signOut(): AppThunk<Promise<void>> {
  return async (dispatch, _, { adapters }) => {
    await dispatch(api.endpoints.deleteCurrentSession.initiate());
    await adapters.secureStore.deleteItem(SESSION_KEY);
    dispatch(sessionEnded(null));
    dispatch(baseApi.util.resetApiState());
  };
}
