import type { AppThunk } from '../../store/createStore';
import { type SessionState, sessionEnded, sessionStarted } from '../../store/sessionSlice';
import {
  deleteDeviceSecret,
  exchangeDeviceSecret,
  isCredentialRevoked,
  loadDeviceSecret,
} from './deviceCredential';

/** Concurrent calls share one exchange, because each exchange ends the previous one's session. */
const runningExchanges = new WeakMap<SessionState, Promise<void>>();

function exchangeForToken(session: SessionState): AppThunk<Promise<void>> {
  return async (dispatch, getState, { storage }) => {
    const secret = await dispatch(loadDeviceSecret());
    const result = secret === null ? undefined : await dispatch(exchangeDeviceSecret(secret));
    if (getState().session !== session) return;

    if (result?.data) {
      void storage.saveSession(result.data);
      dispatch(sessionStarted(result.data));
    } else if (!result || isCredentialRevoked(result.error)) {
      // Without a result the secret may only be unreadable for now, so it is kept.
      if (result) void dispatch(deleteDeviceSecret());
      dispatch(sessionEnded('expired'));
    }
  };
}

/** Tries to turn a session that biometrics unlocked offline into a session on the server. */
export function obtainToken(): AppThunk<Promise<void>> {
  return (dispatch, getState) => {
    const { session } = getState();
    const exchange =
      runningExchanges.get(session) ??
      dispatch(exchangeForToken(session)).finally(() => runningExchanges.delete(session));
    runningExchanges.set(session, exchange);
    return exchange;
  };
}
