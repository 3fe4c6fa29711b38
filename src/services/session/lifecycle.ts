import { biometricsChanged } from '../../store/biometricsSlice';
import type { AppThunk } from '../../store/createStore';
import { draftsRestored } from '../../store/draftsSlice';
import { selectToken, selectUserId, sessionEnded, sessionStarted } from '../../store/sessionSlice';
import { baseApi } from '../api/baseApi';
import { api, type SessionGrant } from '../api/generated';
import { sendCall } from '../api/sendCall';
import { restoreClockOffset } from '../clock';
import { cacheRestored } from '../storage/cacheEntries';
import { SECURE_SESSION_KEY } from '../storage/keys';
import { readOwner } from '../storage/owner';
import { deleteDeviceSecret, isCredentialRevoked, loadDeviceSecret } from './deviceCredential';
import { getRemainingIdleMs } from './idleTimeout';

interface Session {
  userId: string;
  token: string | undefined;
}

/** Loads the user's stored data, then shows the signed-in app. */
export function openSession({ userId, token }: Session): AppThunk<Promise<void>> {
  return async (dispatch, _, { storage }) => {
    const userData = await storage.openUser(userId);
    await storage.saveSession({ userId, token });
    await dispatch(loadDeviceSecret());

    dispatch(baseApi.util.resetApiState());
    dispatch(cacheRestored(userData?.cacheEntries ?? []));
    dispatch(draftsRestored(userData?.drafts ?? {}));
    dispatch(sessionStarted({ userId, token }));
  };
}

/** Decides on a cold start between the signed-in app, Sign in and Welcome. */
export function restoreSession(): AppThunk<Promise<void>> {
  return async (dispatch, _, { adapters, storage }) => {
    const owner = await readOwner();
    if (!owner) {
      // The iOS keychain outlives an uninstall, so it may hold an earlier install's secrets.
      void storage.deleteSharedData();
      dispatch(sessionEnded(null));
      return;
    }

    let session: Session | null;
    try {
      session = JSON.parse((await adapters.secureStore.getItem(SECURE_SESSION_KEY)) ?? 'null');
    } catch {
      dispatch(sessionEnded(null));
      return;
    }

    restoreClockOffset(owner.clockOffsetMs);
    const isIdle = getRemainingIdleMs(owner.lastActiveAt) === 0;
    if (session?.userId === owner.userId && !isIdle) {
      await dispatch(openSession(session));
    } else {
      await dispatch(loadDeviceSecret());
      dispatch(sessionEnded(isIdle ? 'idle' : 'expired'));
    }
  };
}

/** Enters the signed-in app with the result of a password sign-in or a registration. */
export function startSession(grant: SessionGrant): AppThunk<Promise<void>> {
  return async (dispatch) => {
    await dispatch(openSession(grant));
    void dispatch(linkDeviceCredential(grant.userId));
  };
}

/** Also finds out whether the credential was revoked meanwhile, as by a password reset. */
function linkDeviceCredential(userId: string): AppThunk<Promise<void>> {
  return async (dispatch, getState) => {
    const secret = await dispatch(loadDeviceSecret());
    if (secret === null) return;
    const { error } = await dispatch(
      api.endpoints.linkDeviceCredential.initiate(
        { deviceSecretInput: { secret } },
        { track: false },
      ),
    );
    if (isCredentialRevoked(error) && selectUserId(getState()) === userId) {
      await dispatch(deleteDeviceSecret());
    }
  };
}

/** "Sair": leaves at once, and deletes everything that the user has on the phone. */
export function signOut(): AppThunk<Promise<void>> {
  return async (dispatch, getState, { config, storage }) => {
    const token = selectToken(getState());
    if (token) {
      // Without a connection, the server's idle timeout ends the session instead.
      void sendCall(config, { url: '/sessions/current', method: 'DELETE' }, token);
    }
    dispatch(sessionEnded(null));
    dispatch(biometricsChanged(false));
    await storage.deleteOwnerData();
  };
}

export function saveActivity(lastActiveAt: number): AppThunk<void> {
  return (_, getState, { storage }) => {
    const userId = selectUserId(getState());
    if (userId) void storage.saveActivity(userId, lastActiveAt);
  };
}

export function reportActivity(): AppThunk<void> {
  return (dispatch) => {
    void dispatch(api.endpoints.recordSessionActivity.initiate(undefined, { track: false }));
  };
}
