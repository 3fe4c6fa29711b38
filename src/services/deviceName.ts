import Constants from 'expo-constants';

import { t } from '../i18n';

const MAX_NAME_LENGTH = 100;

/** The name under which this phone appears in the user's list of signed-in devices. */
export function getDeviceName(): string {
  const name = Array.from(Constants.deviceName?.trim() ?? '');
  return name.slice(0, MAX_NAME_LENGTH).join('') || t('access.unnamedDevice');
}
