import { useCallback, useEffect, useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { Caption } from '../../components/AppText';
import { Button } from '../../components/Button';
import { Notice } from '../../components/Notice';
import { type UnlockResult, unlockWithBiometrics } from '../../services/session/biometricUnlock';
import { selectIsBiometricsEnabled } from '../../store/biometricsSlice';
import { useAppDispatch, useAppSelector, useIsOnline } from '../../store/hooks';

export function BiometricSignInButton() {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const isOnline = useIsOnline();
  const isEnabled = useAppSelector(selectIsBiometricsEnabled);
  const [status, setStatus] = useState<UnlockResult | 'unlocking'>();
  const hasPromptedRef = useRef(false);

  const unlockApp = useCallback(async () => {
    setStatus('unlocking');
    setStatus(await dispatch(unlockWithBiometrics()));
  }, [dispatch]);

  // Once for each visit, never on resume: Face ID's own prompt makes the app inactive and active.
  useEffect(() => {
    if (!isEnabled || hasPromptedRef.current) return;
    hasPromptedRef.current = true;
    void unlockApp();
  }, [isEnabled, unlockApp]);

  return (
    <>
      {(status === 'failed' || status === 'lockedOut' || status === 'revoked') && (
        <Notice tone="danger" icon="fingerprint" message={t(`session.biometrics.${status}`)} />
      )}
      {isEnabled && (
        <Button
          variant={isOnline ? 'outlined' : 'filled'}
          icon="fingerprint"
          label={t('session.biometrics.signIn')}
          isBusy={status === 'unlocking'}
          onPress={unlockApp}
        />
      )}
      {isEnabled && !isOnline && (
        <Caption isCentered>{t('session.biometrics.offlineHint')}</Caption>
      )}
    </>
  );
}
