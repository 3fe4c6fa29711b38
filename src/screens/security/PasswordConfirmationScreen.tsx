import { useTranslation } from 'react-i18next';

import type { ButtonProps } from '../../components/Button';
import { Card } from '../../components/Card';
import { PasswordField } from '../../components/form/PasswordField';
import { type MutationState, SubmitButton } from '../../components/form/SubmitButton';
import { useAppForm } from '../../components/form/useAppForm';
import type { IconName } from '../../components/Icon';
import { DividedList, ListRow } from '../../components/ListRow';
import { Screen } from '../../components/Screen';
import type { PasswordConfirmation } from '../../services/api/generated';

interface PasswordConfirmationScreenProps {
  title: string;
  /** What the user should know before confirming. */
  points: { icon: IconName; title: string; description: string }[];
  button: Pick<ButtonProps, 'icon' | 'label' | 'variant'>;
  mutation: MutationState;
  onConfirm: (passwordConfirmation: PasswordConfirmation) => unknown;
}

/** Explains a sensitive action, and asks for the password that allows it. */
export function PasswordConfirmationScreen({
  title,
  points,
  button,
  mutation,
  onConfirm,
}: PasswordConfirmationScreenProps) {
  const { t } = useTranslation();
  const form = useAppForm<PasswordConfirmation>({ password: '' });
  const submitPassword = form.handleSubmit((values) => onConfirm(values));

  return (
    <Screen
      title={title}
      footer={<SubmitButton {...button} mutation={mutation} form={form} onPress={submitPassword} />}
    >
      <Card>
        <DividedList>
          {points.map((point) => (
            <ListRow key={point.title} {...point} />
          ))}
        </DividedList>
      </Card>
      <Card>
        <PasswordField
          form={form}
          name="password"
          label={t('security.password')}
          hint={t('security.passwordHint')}
        />
      </Card>
    </Screen>
  );
}
