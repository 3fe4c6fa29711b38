import type { PushMessage } from '../../platform/pushGateway';
import type { AppThunk } from '../../store/createStore';
import { sessionEnded } from '../../store/sessionSlice';
import { api } from '../api/generated';

/** Brings the store up to date after a message from the server. */
export function applyPushMessage(message: PushMessage): AppThunk<void> {
  return (dispatch) => {
    if (message.type === 'heartbeat') return;
    if (message.type === 'session_ended') {
      dispatch(sessionEnded('expired'));
      return;
    }
    dispatch(api.util.invalidateTags(['notifications', 'requests', 'appointments', 'ombudsman']));
    if (message.type === 'notification' && message.notification.status === 'approved') {
      // An approval may change the bank account or grant a benefit.
      dispatch(api.util.invalidateTags(['profile', 'benefits']));
    }
  };
}
