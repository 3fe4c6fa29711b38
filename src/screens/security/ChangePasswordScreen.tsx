import { useTranslation } from 'react-i18next';

import { Card } from '../../components/Card';
import { LeaveGuard } from '../../components/form/LeaveGuard';
import { NewPasswordField, PasswordField } from '../../components/form/PasswordField';
import { SubmitButton } from '../../components/form/SubmitButton';
import { useAppForm } from '../../components/form/useAppForm';
import { Notice } from '../../components/Notice';
import { Screen } from '../../components/Screen';
import { showToast } from '../../components/ToastHost';
import type { RouteProps } from '../../navigation/types';
import { type PasswordChange, useChangePasswordMutation } from '../../services/api/generated';
import { deleteDeviceSecret } from '../../services/session/deviceCredential';
import { useAppDispatch } from '../../store/hooks';

export function ChangePasswordScreen({ navigation }: RouteProps<'ChangePassword'>) {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const [changePassword, mutation] = useChangePasswordMutation();
  const form = useAppForm<PasswordChange>({ currentPassword: '', newPassword: '' });

  const submitChange = form.handleSubmit(async (passwordChange) => {
    if (passwordChange.newPassword === passwordChange.currentPassword) {
      const message = t('security.changePassword.unchanged');
      form.setError('newPassword', { message }, { shouldFocus: true });
      return;
    }
    const { error } = await changePassword({ passwordChange });
    if (error) return;
    await dispatch(deleteDeviceSecret());
    showToast({ tone: 'success', title: t('security.changePassword.done') });
    navigation.popTo('Security');
  });

  return (
    <Screen
      title={t('security.changePassword.title')}
      footer={
        <SubmitButton
          icon="check"
          label={t('security.changePassword.submit')}
          mutation={mutation}
          form={form}
          onPress={submitChange}
        />
      }
    >
      <Card>
        <PasswordField
          form={form}
          name="currentPassword"
          nextName="newPassword"
          label={t('security.changePassword.current')}
        />
        <NewPasswordField form={form} name="newPassword" label={t('security.changePassword.new')} />
      </Card>
      <Notice tone="info" icon="info" message={t('security.changePassword.consequences')} />
      <LeaveGuard form={form} />
    </Screen>
  );
}
