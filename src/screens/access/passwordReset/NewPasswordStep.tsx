import { StackActions, useNavigation } from '@react-navigation/native';
import type { PropsWithChildren } from 'react';
import { useTranslation } from 'react-i18next';

import { Card } from '../../../components/Card';
import { CodeField } from '../../../components/form/CodeField';
import { LeaveGuard } from '../../../components/form/LeaveGuard';
import { NewPasswordField } from '../../../components/form/PasswordField';
import { SubmitButton } from '../../../components/form/SubmitButton';
import { useAppForm } from '../../../components/form/useAppForm';
import { Column, Divider } from '../../../components/layout';
import { Notice } from '../../../components/Notice';
import { Screen } from '../../../components/Screen';
import { showToast } from '../../../components/ToastHost';
import { formatCpf } from '../../../domain/cpf';
import { useConfirmPasswordResetMutation } from '../../../services/api/generated';
import { AgencyCodeOffer } from '../AgencyCodeOffer';
import { useSignIn } from '../useSignIn';
import type { CodeRequest } from './useCodeRequest';

interface NewPasswordStepProps extends PropsWithChildren {
  codeRequest: CodeRequest;
}

/** Takes the code and the password together, as the server checks them. Children get another code. */
export function NewPasswordStep({ codeRequest, children }: NewPasswordStepProps) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const [confirmReset, mutation] = useConfirmPasswordResetMutation();
  const { signIn } = useSignIn();
  const form = useAppForm({ code: '', newPassword: '' });
  const { identifier, isThrottled } = codeRequest;
  const status = isThrottled ? 'throttled' : 'sent';

  const savePassword = form.handleSubmit(async ({ code, newPassword }) => {
    const { error } = await confirmReset({
      passwordResetConfirmation: { identifier, code, newPassword },
    });
    if (error) return;
    const isSignedIn = await signIn({ identifier, password: newPassword });
    if (!isSignedIn) navigation.dispatch(StackActions.popTo('SignIn'));
    showToast({ tone: 'success', title: t('access.reset.done') });
  });

  return (
    <Screen
      title={t('access.reset.title')}
      footer={
        <SubmitButton
          label={t('access.reset.submit')}
          mutation={form.formState.isSubmitting ? { isLoading: true } : mutation}
          form={form}
          onPress={savePassword}
        />
      }
    >
      <Notice
        tone={isThrottled ? 'warning' : 'info'}
        icon="mark-email-unread"
        title={t(`access.reset.${status}Title`)}
        message={t(`access.reset.${status}Message`, {
          identifier: identifier.includes('@') ? identifier : formatCpf(identifier),
        })}
      />
      <Card>
        <CodeField
          form={form}
          name="code"
          label={t('access.reset.code')}
          hint={t('access.reset.codeHint')}
        />
        <NewPasswordField form={form} name="newPassword" label={t('access.reset.newPassword')} />
      </Card>
      <Card title={t('access.reset.missingCode')}>
        <Column gap="none">{children}</Column>
        <Divider />
        <AgencyCodeOffer title={t('access.reset.lostEmail')} />
      </Card>
      <LeaveGuard form={form} />
    </Screen>
  );
}
