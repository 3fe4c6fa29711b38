import { useTranslation } from 'react-i18next';

import { type MutationState, SubmitButton } from '../../../components/form/SubmitButton';
import { formatUnlockTime } from '../formatUnlockTime';
import { useSecondsUntil } from '../useSecondsUntil';

/** A longer wait is shown as its end time. */
const MAX_COUNTDOWN_SECONDS = 120;

interface ResendButtonProps {
  resendTime: number;
  mutation: MutationState;
  onPress: () => void;
}

export function ResendButton({ resendTime, mutation, onPress }: ResendButtonProps) {
  const { t } = useTranslation();
  const seconds = useSecondsUntil(resendTime);
  const waitLabel =
    seconds > MAX_COUNTDOWN_SECONDS
      ? t('access.reset.resendAt', formatUnlockTime(resendTime))
      : t('access.reset.resendInSeconds', { seconds });
  return (
    <SubmitButton
      variant="text"
      icon="refresh"
      label={seconds > 0 ? waitLabel : t('access.reset.resend')}
      isDisabled={seconds > 0}
      mutation={mutation}
      onPress={onPress}
    />
  );
}
