import { useState } from 'react';
import type { UseFormReturn } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { Card } from '../../components/Card';
import { EmailField, isEmailAddress } from '../../components/form/EmailField';
import { LeaveGuard } from '../../components/form/LeaveGuard';
import { PasswordField } from '../../components/form/PasswordField';
import { SubmitButton } from '../../components/form/SubmitButton';
import { useAppForm } from '../../components/form/useAppForm';
import { Divider } from '../../components/layout';
import { ListRow } from '../../components/ListRow';
import { Notice } from '../../components/Notice';
import { Screen } from '../../components/Screen';
import { StepIndicator } from '../../components/StepIndicator';
import { type EmailChangeInput, useRequestEmailChangeMutation } from '../../services/api/generated';
import { EmailCodeStep } from './EmailCodeStep';
import { ProfileLoader } from './ProfileLoader';

/** Drops the spaces and the invisible marks that come with a pasted address. */
function normalizeEmail(text: string): string {
  return text
    .replace(/\p{Cf}/gu, '')
    .trim()
    .toLowerCase();
}

/** Both steps share one route, so that the password stays out of the navigation state. */
export function EmailScreen() {
  const { t } = useTranslation();
  const form = useAppForm<EmailChangeInput>({ email: '', password: '' });
  const [requestedChange, setRequestedChange] = useState<EmailChangeInput>();

  return requestedChange ? (
    <EmailCodeStep
      change={requestedChange}
      onCorrectAddress={() => setRequestedChange(undefined)}
    />
  ) : (
    <ProfileLoader title={t('profile.email.edit')}>
      {({ email }) => (
        <NewEmailStep form={form} currentEmail={email} onCodeSent={setRequestedChange} />
      )}
    </ProfileLoader>
  );
}

interface NewEmailStepProps {
  form: UseFormReturn<EmailChangeInput>;
  currentEmail: string;
  onCodeSent: (change: EmailChangeInput) => void;
}

function NewEmailStep({ form, currentEmail, onCodeSent }: NewEmailStepProps) {
  const { t } = useTranslation();
  const [requestChange, mutation] = useRequestEmailChangeMutation();

  const findEmailError = (text: string) => {
    const email = normalizeEmail(text);
    if (!isEmailAddress(email)) return t('fieldErrors.invalid_email');
    return email === currentEmail ? t('profile.email.unchanged') : undefined;
  };

  const sendCode = form.handleSubmit(async ({ email, password }) => {
    const change = { email: normalizeEmail(email), password };
    const { error } = await requestChange({ emailChangeInput: change });
    if (!error) onCodeSent(change);
  });

  return (
    <Screen
      title={t('profile.email.edit')}
      headerContent={
        <StepIndicator stepNumber={1} stepCount={2} name={t('profile.email.addressStep')} />
      }
      footer={
        <SubmitButton
          label={t('profile.email.sendCode')}
          form={form}
          mutation={mutation}
          onPress={sendCode}
        />
      }
    >
      <Card>
        <ListRow icon="mail" title={currentEmail} description={t('profile.email.current')} />
        <Divider />
        <EmailField
          form={form}
          name="email"
          nextName="password"
          label={t('profile.email.newEmail')}
          hint={t('profile.email.newEmailHint')}
          validate={findEmailError}
        />
        <PasswordField
          form={form}
          name="password"
          label={t('profile.email.password')}
          hint={t('profile.email.passwordHint')}
        />
      </Card>
      <Notice
        tone="info"
        icon="shield"
        title={t('profile.email.warningTitle')}
        message={t('profile.email.warning')}
      />
      <LeaveGuard form={form} />
    </Screen>
  );
}
