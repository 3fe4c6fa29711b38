import { useTranslation } from 'react-i18next';

import { showToast } from '../../components/ToastHost';
import type { RouteProps } from '../../navigation/types';
import {
  type PasswordConfirmation,
  useIssueDeviceCredentialMutation,
} from '../../services/api/generated';
import { promptForBiometrics } from '../../services/session/biometricUnlock';
import { saveDeviceSecret } from '../../services/session/deviceCredential';
import { useAppDispatch } from '../../store/hooks';
import { PasswordConfirmationScreen } from './PasswordConfirmationScreen';

const POINTS = [
  { key: 'faster', icon: 'fingerprint' },
  { key: 'offline', icon: 'wifi-off' },
  { key: 'sharedPhone', icon: 'group' },
] as const;

export function EnableBiometricsScreen({ navigation }: RouteProps<'EnableBiometrics'>) {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const [issueCredential, mutation] = useIssueDeviceCredentialMutation();

  const enableBiometrics = async (passwordConfirmation: PasswordConfirmation) => {
    const result = await dispatch(promptForBiometrics());
    if (result === 'cancelled') return;
    if (result !== 'verified') {
      showToast({ tone: 'danger', title: t('security.biometrics.notVerified') });
      return;
    }

    const { data: grant } = await issueCredential({ passwordConfirmation });
    if (!grant) return;
    try {
      await dispatch(saveDeviceSecret(grant.secret));
    } catch {
      showToast({ tone: 'danger', title: t('security.biometrics.notSaved') });
      return;
    }
    showToast({ tone: 'success', title: t('security.biometrics.done') });
    navigation.popTo('Security');
  };

  return (
    <PasswordConfirmationScreen
      title={t('security.biometrics.title')}
      points={POINTS.map(({ key, icon }) => ({
        icon,
        title: t(`security.biometrics.${key}`),
        description: t(`security.biometrics.${key}Detail`),
      }))}
      button={{ icon: 'fingerprint', label: t('security.biometrics.submit') }}
      mutation={mutation}
      onConfirm={enableBiometrics}
    />
  );
}
