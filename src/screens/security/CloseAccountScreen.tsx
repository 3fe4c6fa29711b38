import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { ConfirmDialog } from '../../components/AppDialog';
import { showToast } from '../../components/ToastHost';
import { type PasswordConfirmation, useCloseAccountMutation } from '../../services/api/generated';
import { signOut } from '../../services/session/lifecycle';
import { useAppDispatch } from '../../store/hooks';
import { PasswordConfirmationScreen } from './PasswordConfirmationScreen';

const POINTS = [
  { key: 'deleted', icon: 'no-accounts' },
  { key: 'kept', icon: 'verified' },
  { key: 'return', icon: 'replay' },
] as const;

export function CloseAccountScreen() {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const [closeAccount, mutation] = useCloseAccountMutation();
  const [pendingConfirmation, setPendingConfirmation] = useState<PasswordConfirmation>();

  const confirmClosure = async (passwordConfirmation: PasswordConfirmation) => {
    setPendingConfirmation(undefined);
    const { error } = await closeAccount({ passwordConfirmation });
    if (error) return;
    await dispatch(signOut());
    showToast({ tone: 'success', title: t('security.closure.done') });
  };

  return (
    <>
      <PasswordConfirmationScreen
        title={t('security.closure.title')}
        points={POINTS.map(({ key, icon }) => ({
          icon,
          title: t(`security.closure.${key}`),
          description: t(`security.closure.${key}Detail`),
        }))}
        button={{ variant: 'danger', label: t('security.closure.title') }}
        mutation={mutation}
        onConfirm={setPendingConfirmation}
      />
      {pendingConfirmation && (
        <ConfirmDialog
          icon="no-accounts"
          emblem="priority-high"
          title={t('security.closure.confirmTitle')}
          message={t('security.closure.confirmMessage')}
          dismissLabel={t('security.closure.keep')}
          onDismiss={() => setPendingConfirmation(undefined)}
          confirmLabel={t('security.closure.confirm')}
          onConfirm={() => confirmClosure(pendingConfirmation)}
        />
      )}
    </>
  );
}
