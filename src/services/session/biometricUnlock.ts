import { t } from '../../i18n';
import type { BiometricResult } from '../../platform/biometrics';
import { selectIsOnline } from '../../store/connectivitySlice';
import type { AppThunk } from '../../store/createStore';
import { api } from '../api/generated';
import { readOwner } from '../storage/owner';
import {
  deleteDeviceSecret,
  exchangeDeviceSecret,
  isCredentialRevoked,
  loadDeviceSecret,
} from './deviceCredential';
import { openSession } from './lifecycle';

export type UnlockResult = BiometricResult | 'revoked';

export function promptForBiometrics(): AppThunk<Promise<BiometricResult>> {
  return (_dispatch, _getState, { adapters }) =>
    adapters.biometrics.authenticate({
      title: t('session.biometrics.promptTitle'),
      cancelLabel: t('session.biometrics.promptCancel'),
    });
}

/** Signs the phone's owner in. Without a server, opens only their stored data. */
export function unlockWithBiometrics(): AppThunk<Promise<UnlockResult>> {
  return async (dispatch, getState) => {
    const { session } = getState();
    const result = await dispatch(promptForBiometrics());
    if (result !== 'verified') return result;

    const owner = await readOwner();
    const secret = await dispatch(loadDeviceSecret());
    if (!owner || secret === null) return 'revoked';

    const exchange = selectIsOnline(getState())
      ? await dispatch(exchangeDeviceSecret(secret))
      : undefined;
    // Someone signed in with a password during the exchange.
    if (getState().session !== session) return 'cancelled';
    if (isCredentialRevoked(exchange?.error)) {
      await dispatch(deleteDeviceSecret());
      return 'revoked';
    }
    await dispatch(openSession(exchange?.data ?? { userId: owner.userId, token: undefined }));
    return 'verified';
  };
}

/** Works offline: once the secret is gone, nobody can use the credential that the server keeps. */
export function disableBiometrics(): AppThunk<Promise<void>> {
  return async (dispatch) => {
    await dispatch(deleteDeviceSecret());
    void dispatch(api.endpoints.revokeDeviceCredential.initiate(undefined, { track: false }));
  };
}
