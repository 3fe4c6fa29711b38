import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { ConfirmDialog } from '../../components/AppDialog';
import { Button } from '../../components/Button';
import { signOut } from '../../services/session/lifecycle';
import { selectIsBiometricsEnabled } from '../../store/biometricsSlice';
import { selectHasDrafts } from '../../store/draftsSlice';
import { useAppDispatch, useAppSelector } from '../../store/hooks';

/** Signs out at once, unless the user would lose a draft or biometric unlock. */
export function SignOutButton() {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const [isConfirming, setIsConfirming] = useState(false);
  const warnings = [
    useAppSelector(selectHasDrafts) && t('session.signOut.draftWarning'),
    useAppSelector(selectIsBiometricsEnabled) && t('session.signOut.biometricsWarning'),
  ].filter(Boolean);

  const confirmSignOut = () => {
    setIsConfirming(false);
    void dispatch(signOut());
  };

  return (
    <>
      <Button
        variant="outlined"
        icon="logout"
        label={t('session.signOut.button')}
        onPress={warnings.length > 0 ? () => setIsConfirming(true) : confirmSignOut}
      />
      {isConfirming && (
        <ConfirmDialog
          icon="logout"
          emblem="priority-high"
          title={t('session.signOut.title')}
          message={warnings.join('\n\n')}
          dismissLabel={t('session.signOut.stay')}
          onDismiss={() => setIsConfirming(false)}
          confirmLabel={t('session.signOut.confirm')}
          onConfirm={confirmSignOut}
        />
      )}
    </>
  );
}
