import { type UseFormReturn, useFormState } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { Card } from '../../../components/Card';
import { EmailField } from '../../../components/form/EmailField';
import { NewPasswordField } from '../../../components/form/PasswordField';
import { SubmitButton } from '../../../components/form/SubmitButton';
import { useAppForm } from '../../../components/form/useAppForm';
import { Divider } from '../../../components/layout';
import { Notice } from '../../../components/Notice';
import { Screen } from '../../../components/Screen';
import { type RegistrationGrant, useCreateAccountMutation } from '../../../services/api/generated';
import { getDeviceName } from '../../../services/deviceName';
import { startSession } from '../../../services/session/lifecycle';
import { useAppDispatch } from '../../../store/hooks';
import { LegalLinks } from '../../help/LegalLinks';
import { useSignIn } from '../useSignIn';
import { ConsentField } from './ConsentField';
import { getInterruption, type Interruption } from './interruption';
import { StepScreen } from './StepScreen';

interface CredentialsValues {
  email: string;
  password: string;
  acceptsTerms: boolean;
}

/** The screen holds this form, so that its input outlives an expired grant. */
export function useCredentialsForm(): UseFormReturn<CredentialsValues> {
  return useAppForm<CredentialsValues>({ email: '', password: '', acceptsTerms: false });
}

interface CredentialsStepProps {
  form: UseFormReturn<CredentialsValues>;
  cpf: string;
  grant: RegistrationGrant;
  onInterrupt: (interruption: Interruption) => void;
}

export function CredentialsStep({ form, cpf, grant, onInterrupt }: CredentialsStepProps) {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const [createAccount, accountMutation] = useCreateAccountMutation();
  const { signIn } = useSignIn();
  const { isSubmitting } = useFormState({ control: form.control });
  const { registrationToken, isRecovery } = grant;
  const wording = isRecovery ? 'recovery' : 'registration';

  const submitCredentials = form.handleSubmit(async ({ email, password }) => {
    const { data: sessionGrant, error } = await createAccount({
      accountInput: {
        registrationToken,
        email: email.trim(),
        password,
        acceptsTerms: true,
        deviceName: getDeviceName(),
      },
    });
    if (sessionGrant) return dispatch(startSession(sessionGrant));

    const interruption = getInterruption(error);
    // An earlier attempt may have created the account, and its response was lost.
    const isSignedIn =
      interruption?.code === 'account_exists' && (await signIn({ identifier: cpf, password }));
    if (interruption && !isSignedIn) onInterrupt(interruption);
  });

  const footer = (
    <SubmitButton
      label={t(`access.credentials.${wording}.submit`)}
      mutation={isSubmitting ? { isLoading: true } : accountMutation}
      form={form}
      onPress={submitCredentials}
    />
  );
  const content = (
    <>
      <Notice
        tone="success"
        icon="verified-user"
        title={t('access.credentials.verified')}
        message={t(`access.credentials.${wording}.message`)}
      />
      <Card>
        <EmailField
          form={form}
          name="email"
          label={t(`access.credentials.${wording}.email`)}
          hint={t('access.credentials.emailHint')}
          nextName="password"
        />
        <NewPasswordField
          form={form}
          name="password"
          label={t(`access.credentials.${wording}.password`)}
        />
      </Card>
      <Card>
        <ConsentField form={form} name="acceptsTerms" label={t('access.credentials.consent')} />
        <Divider />
        <LegalLinks />
      </Card>
    </>
  );

  return isRecovery ? (
    <Screen
      title={t('access.credentials.recovery.title')}
      subtitle={t('access.credentials.step')}
      footer={footer}
    >
      {content}
    </Screen>
  ) : (
    <StepScreen step="credentials" footer={footer}>
      {content}
    </StepScreen>
  );
}
