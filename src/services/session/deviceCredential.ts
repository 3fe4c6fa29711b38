/** The secret that biometric unlock exchanges for a session. It belongs to the phone's owner. */
import { biometricsChanged } from '../../store/biometricsSlice';
import type { AppThunk } from '../../store/createStore';
import { getProblem } from '../api/failure';
import type { DeviceSecretInput, SessionGrant } from '../api/generated';
import { type CallResult, sendCall } from '../api/sendCall';
import { SECURE_DEVICE_SECRET_KEY } from '../storage/keys';

export function isCredentialRevoked(error: unknown): boolean {
  return getProblem(error)?.code === 'invalid_device_credential';
}

export function loadDeviceSecret(): AppThunk<Promise<string | null>> {
  return async (dispatch, _, { adapters }) => {
    const secret = await adapters.secureStore.getItem(SECURE_DEVICE_SECRET_KEY).catch(() => null);
    dispatch(biometricsChanged(secret !== null));
    return secret;
  };
}

export function saveDeviceSecret(secret: string): AppThunk<Promise<void>> {
  return async (dispatch, _, { adapters }) => {
    await adapters.secureStore.setItem(SECURE_DEVICE_SECRET_KEY, secret);
    dispatch(biometricsChanged(true));
  };
}

/** For a credential that the server has revoked, so a failed deletion does no harm. */
export function deleteDeviceSecret(): AppThunk<Promise<void>> {
  return async (dispatch, _, { adapters }) => {
    dispatch(biometricsChanged(false));
    await adapters.secureStore.deleteItem(SECURE_DEVICE_SECRET_KEY).catch(() => {});
  };
}

export function exchangeDeviceSecret(secret: string): AppThunk<Promise<CallResult<SessionGrant>>> {
  return (_dispatch, _getState, { config }) => {
    const body: DeviceSecretInput = { secret };
    return sendCall<SessionGrant>(config, { url: '/sessions/device', method: 'POST', body });
  };
}
