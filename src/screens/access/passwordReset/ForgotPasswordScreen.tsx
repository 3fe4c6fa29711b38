import { useTranslation } from 'react-i18next';

import { Button } from '../../../components/Button';
import { SubmitButton } from '../../../components/form/SubmitButton';
import { useAppForm } from '../../../components/form/useAppForm';
import { Divider } from '../../../components/layout';
import type { RouteProps } from '../../../navigation/types';
import { AgencyCodeOffer } from '../AgencyCodeOffer';
import { CardPage } from '../CardPage';
import { IdentifierField } from '../IdentifierField';
import { NewPasswordStep } from './NewPasswordStep';
import { ResendButton } from './ResendButton';
import { useCodeRequest } from './useCodeRequest';

export function ForgotPasswordScreen({ route }: RouteProps<'ForgotPassword'>) {
  const { t } = useTranslation();
  const form = useAppForm({ identifier: route.params.identifier });
  const { codeRequest, requestCode, clearCodeRequest, mutation } = useCodeRequest();
  const submitIdentifier = form.handleSubmit(({ identifier }) => requestCode(identifier.trim()));

  if (codeRequest) {
    return (
      <NewPasswordStep codeRequest={codeRequest}>
        <ResendButton
          resendTime={codeRequest.resendTime}
          mutation={mutation}
          onPress={() => requestCode(codeRequest.identifier)}
        />
        <Button
          variant="text"
          icon="edit"
          label={t('access.reset.changeAccount')}
          onPress={clearCodeRequest}
        />
      </NewPasswordStep>
    );
  }

  return (
    <CardPage title={t('access.reset.requestTitle')} subtitle={t('access.reset.requestMessage')}>
      <IdentifierField form={form} name="identifier" onSubmitEditing={() => submitIdentifier()} />
      <SubmitButton
        icon="send"
        label={t('access.reset.request')}
        mutation={mutation}
        form={form}
        onPress={submitIdentifier}
      />
      <Divider />
      <AgencyCodeOffer title={t('access.reset.lostEmail')} />
    </CardPage>
  );
}
