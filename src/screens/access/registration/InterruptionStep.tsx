import { StackActions, useNavigation } from '@react-navigation/native';
import type { PropsWithChildren } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '../../../components/Button';
import { HelpLineButton } from '../../../components/HelpLineButton';
import type { IllustrationProps } from '../../../components/Illustration';
import { Divider } from '../../../components/layout';
import { MessageView } from '../../../components/MessageView';
import { Notice } from '../../../components/Notice';
import { Screen } from '../../../components/Screen';
import { useAnnouncement } from '../../../components/useAnnouncement';
import { AgencyCodeOffer } from '../AgencyCodeOffer';
import { formatUnlockTime } from '../formatUnlockTime';
import type { Interruption } from './interruption';

const ILLUSTRATIONS: Record<Interruption['code'], IllustrationProps> = {
  account_exists: { icon: 'account-circle', emblem: 'check' },
  insufficient_record: { icon: 'account-balance', emblem: 'badge' },
  questions_expired: { icon: 'timer-off', emblem: 'refresh' },
  registration_expired: { icon: 'timer-off', emblem: 'refresh' },
  registration_locked: { icon: 'lock', emblem: 'schedule' },
  wrong_answers: { icon: 'quiz', emblem: 'priority-high' },
};

interface InterruptionStepProps extends PropsWithChildren {
  interruption: Interruption;
}

/** Says why registration stopped and what to do. Children are the action that resumes it. */
export function InterruptionStep({ interruption, children }: InterruptionStepProps) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { code, attemptsLeft, unlockAt } = interruption;
  const title = t(`access.interruption.${code}.title`);
  const message = t(`access.interruption.${code}.message`, { count: attemptsLeft ?? undefined });
  useAnnouncement(`${title}. ${message}`);

  return (
    <Screen title={t('access.register.title')}>
      <MessageView {...ILLUSTRATIONS[code]} title={title} message={message}>
        {unlockAt && (
          <Notice
            tone="warning"
            icon="schedule"
            title={t('access.interruption.unlockDate', formatUnlockTime(unlockAt))}
            message={t('access.interruption.unlockTime', formatUnlockTime(unlockAt))}
          />
        )}
        {code === 'account_exists' && (
          <Button
            icon="login"
            label={t('access.signIn.submit')}
            onPress={() => navigation.dispatch(StackActions.popTo('SignIn'))}
          />
        )}
        {children}
        {code === 'insufficient_record' ? (
          <AgencyCodeOffer variant="filled" />
        ) : (
          <>
            <Divider />
            <AgencyCodeOffer title={t('access.interruption.alternative')} />
          </>
        )}
        <HelpLineButton />
      </MessageView>
    </Screen>
  );
}
