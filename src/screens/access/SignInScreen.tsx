import { useTranslation } from 'react-i18next';

import { Button } from '../../components/Button';
import { PasswordField } from '../../components/form/PasswordField';
import { SubmitButton } from '../../components/form/SubmitButton';
import { useAppForm } from '../../components/form/useAppForm';
import { Notice } from '../../components/Notice';
import { useAnnouncement } from '../../components/useAnnouncement';
import type { RouteProps } from '../../navigation/types';
import { useAppSelector } from '../../store/hooks';
import { selectSessionEndReason } from '../../store/sessionSlice';
import { BiometricSignInButton } from '../session/BiometricSignInButton';
import { CardPage } from './CardPage';
import { IdentifierField } from './IdentifierField';
import { useSignIn } from './useSignIn';

export function SignInScreen({ navigation }: RouteProps<'SignIn'>) {
  const { t } = useTranslation();
  const sessionEndReason = useAppSelector(selectSessionEndReason);
  const { signIn, mutation } = useSignIn();
  const form = useAppForm({ identifier: '', password: '' });
  const sessionEndMessage = sessionEndReason ? t(`access.signIn.${sessionEndReason}`) : undefined;
  useAnnouncement(sessionEndMessage);

  const submitCredentials = form.handleSubmit(signIn);

  return (
    <CardPage title={t('access.signIn.title')} subtitle={t('access.signIn.subtitle')}>
      {sessionEndMessage && <Notice tone="info" icon="lock-clock" message={sessionEndMessage} />}
      <IdentifierField form={form} name="identifier" nextName="password" />
      <PasswordField
        form={form}
        name="password"
        label={t('access.signIn.password')}
        onSubmitEditing={() => submitCredentials()}
      />
      <SubmitButton
        icon="login"
        label={t('access.signIn.submit')}
        mutation={mutation}
        form={form}
        onPress={submitCredentials}
      />
      <BiometricSignInButton />
      <Button
        variant="text"
        label={t('access.signIn.forgotPassword')}
        onPress={() =>
          navigation.navigate('ForgotPassword', { identifier: form.getValues('identifier') })
        }
      />
    </CardPage>
  );
}
