import { useTranslation } from 'react-i18next';

import { AppText } from '../../components/AppText';
import { Card } from '../../components/Card';
import { HelpLineButton } from '../../components/HelpLineButton';
import { Divider } from '../../components/layout';
import { DividedList, ValueRow } from '../../components/ListRow';
import { Notice } from '../../components/Notice';
import { DATE_PATTERNS, formatDate, formatInstant } from '../../domain/dates';
import type { OmbudsmanDetail } from '../../services/api/generated';
import { isOverdue, MessageStatusBadge } from './messageStatus';

/** The answer, or why there is none, with its dates. */
export function AnswerCard({ message }: { message: OmbudsmanDetail }) {
  const { t } = useTranslation();
  const { status, answer, dueDate, answeredAt, closedAt } = message;
  return (
    <Card
      title={t(answer === null ? 'ombudsman.detail.status' : 'ombudsman.detail.answer')}
      aside={<MessageStatusBadge status={status} />}
    >
      {answer === null ? (
        <NoAnswerNotice message={message} />
      ) : (
        <AppText selectable>{answer}</AppText>
      )}
      {answer !== null && <Divider />}
      <DividedList>
        {answeredAt && (
          <ValueRow label={t('ombudsman.detail.answeredOn')} value={formatInstant(answeredAt)} />
        )}
        <ValueRow label={t('ombudsman.detail.dueDate')} value={formatDate(dueDate)} />
        {closedAt && (
          <ValueRow label={t('ombudsman.detail.closedOn')} value={formatInstant(closedAt)} />
        )}
      </DividedList>
      {isOverdue(message) && <HelpLineButton variant="outlined" />}
    </Card>
  );
}

function NoAnswerNotice({ message }: { message: OmbudsmanDetail }) {
  const { t } = useTranslation();
  if (message.status === 'closed') {
    return (
      <Notice
        tone="neutral"
        icon="speaker-notes-off"
        title={t('ombudsman.detail.unansweredTitle')}
        message={t('ombudsman.detail.unansweredMessage')}
      />
    );
  }
  if (isOverdue(message)) {
    return (
      <Notice
        tone="warning"
        icon="event-busy"
        title={t('ombudsman.detail.overdueTitle')}
        message={t('ombudsman.detail.overdueMessage')}
      />
    );
  }
  return (
    <Notice
      tone="info"
      icon="event"
      title={t('ombudsman.detail.waitingTitle', {
        date: formatDate(message.dueDate, DATE_PATTERNS.dayMonth),
      })}
      message={t('ombudsman.detail.waitingMessage')}
    />
  );
}
