import { useTranslation } from 'react-i18next';

import { AppDialog } from '../../components/AppDialog';
import { AppText } from '../../components/AppText';
import { Button } from '../../components/Button';

interface IdleWarningProps {
  secondCount: number;
  onDismiss: () => void;
}

export function IdleWarning({ secondCount, onDismiss }: IdleWarningProps) {
  const { t } = useTranslation();
  return (
    <AppDialog
      icon="lock-clock"
      title={t('session.idle.title')}
      message={t('session.idle.message')}
      onDismiss={onDismiss}
    >
      <AppText role="timer" variant="figure" color="heading" isCentered>
        {t('session.idle.secondsLeft', { count: secondCount })}
      </AppText>
      <Button label={t('session.idle.stay')} onPress={onDismiss} />
    </AppDialog>
  );
}
