import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { CpfField } from '../../../components/form/CpfField';
import { LeaveGuard } from '../../../components/form/LeaveGuard';
import { SubmitButton } from '../../../components/form/SubmitButton';
import { TextField } from '../../../components/form/TextField';
import { useAppForm } from '../../../components/form/useAppForm';
import { Notice } from '../../../components/Notice';
import { showToast } from '../../../components/ToastHost';
import type { RouteProps } from '../../../navigation/types';
import { useRedeemRegistrationCodeMutation } from '../../../services/api/generated';
import { CardPage } from '../CardPage';
import { CredentialsStep, useCredentialsForm } from './CredentialsStep';
import type { Interruption } from './interruption';

const CODE_LENGTH = 8;

function extractCode(text: string): string {
  return text.replace(/[^a-z0-9]/gi, '').toUpperCase();
}

/** Takes a CPF and the agency's code straight to the last step of registration. */
export function AgencyCodeScreen({ navigation }: RouteProps<'AgencyCode'>) {
  const { t } = useTranslation();
  const [redeemCode, mutation] = useRedeemRegistrationCodeMutation();
  const [hasGrantExpired, setHasGrantExpired] = useState(false);
  const codeForm = useAppForm({ cpf: '', code: '' });
  const credentialsForm = useCredentialsForm();

  const submitCode = codeForm.handleSubmit(({ cpf, code }) => {
    setHasGrantExpired(false);
    return redeemCode({ registrationCodeInput: { cpf, code: extractCode(code) } });
  });

  const handleInterruption = ({ code }: Interruption) => {
    if (code === 'account_exists') {
      showToast({ tone: 'info', title: t('access.interruption.account_exists.title') });
      navigation.popTo('SignIn');
    } else {
      setHasGrantExpired(true);
      mutation.reset();
    }
  };

  if (mutation.data) {
    return (
      <>
        <CredentialsStep
          form={credentialsForm}
          cpf={codeForm.getValues('cpf')}
          grant={mutation.data}
          onInterrupt={handleInterruption}
        />
        <LeaveGuard form={credentialsForm} />
      </>
    );
  }

  return (
    <CardPage title={t('access.agencyCode.title')} subtitle={t('access.agencyCode.subtitle')}>
      {hasGrantExpired && (
        <Notice tone="warning" icon="timer-off" message={t('access.agencyCode.expired')} />
      )}
      <CpfField form={codeForm} name="cpf" label={t('access.cpf')} nextName="code" />
      <TextField
        form={codeForm}
        name="code"
        label={t('access.agencyCode.code')}
        hint={t('access.agencyCode.hint')}
        icon="vpn-key"
        placeholder="XXXX-XXXX"
        autoCapitalize="characters"
        autoComplete="off"
        autoCorrect={false}
        validate={(text) =>
          extractCode(text).length === CODE_LENGTH ? undefined : t('access.agencyCode.incomplete')
        }
        onSubmitEditing={() => submitCode()}
      />
      <SubmitButton
        label={t('common.continue')}
        mutation={mutation}
        form={codeForm}
        onPress={submitCode}
      />
    </CardPage>
  );
}
