import { useTranslation } from 'react-i18next';

import { AppText, Heading } from '../../components/AppText';
import { Button } from '../../components/Button';
import { Card } from '../../components/Card';
import { CodeField } from '../../components/form/CodeField';
import { SubmitButton } from '../../components/form/SubmitButton';
import { useAppForm } from '../../components/form/useAppForm';
import { Illustration } from '../../components/Illustration';
import { Column } from '../../components/layout';
import { Screen } from '../../components/Screen';
import { StepIndicator } from '../../components/StepIndicator';
import { showToast } from '../../components/ToastHost';
import { useBackInterception } from '../../components/useBackInterception';
import {
  type EmailChangeInput,
  useConfirmEmailChangeMutation,
  useRequestEmailChangeMutation,
} from '../../services/api/generated';
import { useFinishEdit } from './useFinishEdit';

interface EmailCodeStepProps {
  change: EmailChangeInput;
  onCorrectAddress: () => void;
}

export function EmailCodeStep({ change, onCorrectAddress }: EmailCodeStepProps) {
  const { t } = useTranslation();
  const form = useAppForm<{ code: string }>({ code: '' });
  const [confirmChange, confirmation] = useConfirmEmailChangeMutation();
  const [requestChange, resend] = useRequestEmailChangeMutation();
  const finishEdit = useFinishEdit();
  useBackInterception(true, onCorrectAddress);

  const submitCode = form.handleSubmit(async ({ code }) => {
    const { data } = await confirmChange({
      emailChangeConfirmation: { email: change.email, code },
    });
    if (data) finishEdit(data, t('profile.email.saved'));
  });

  const resendCode = async () => {
    const { error } = await requestChange({ emailChangeInput: change });
    if (error) return;
    form.reset();
    confirmation.reset();
    showToast({ tone: 'success', title: t('profile.email.resent') });
  };

  return (
    <Screen
      title={t('profile.email.edit')}
      headerContent={
        <StepIndicator stepNumber={2} stepCount={2} name={t('profile.email.codeStep')} />
      }
      footer={
        <SubmitButton
          label={t('profile.email.confirm')}
          form={form}
          mutation={confirmation}
          onPress={submitCode}
        />
      }
    >
      <Card>
        <Illustration icon="mark-email-unread" />
        <Heading isCentered>{t('profile.email.codeTitle')}</Heading>
        <Column gap="none">
          <AppText isCentered>{t('profile.email.codeSent')}</AppText>
          <AppText variant="bodyBold" isCentered>
            {change.email}
          </AppText>
        </Column>
        <CodeField
          form={form}
          name="code"
          label={t('profile.email.code')}
          hint={t('profile.email.codeHint')}
        />
        <SubmitButton
          variant="outlined"
          label={t('profile.email.resend')}
          mutation={resend}
          onPress={resendCode}
        />
        <Button
          variant="text"
          label={t('profile.email.correctAddress')}
          onPress={onCorrectAddress}
        />
      </Card>
    </Screen>
  );
}
