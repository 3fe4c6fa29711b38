import { useNavigation } from '@react-navigation/native';

import { Caption } from '../../components/AppText';
import { Card } from '../../components/Card';
import { Icon } from '../../components/Icon';
import { Row } from '../../components/layout';
import { ListRow } from '../../components/ListRow';
import { formatDate, formatInstant } from '../../domain/dates';
import { formatProtocol, spellDigits } from '../../domain/text';
import { t } from '../../i18n';
import type { OmbudsmanSummary } from '../../services/api/generated';
import { KIND_ICONS } from './kindIcons';
import { isOverdue, MessageStatusBadge } from './messageStatus';

function describeTiming(message: OmbudsmanSummary): string {
  if (isOverdue(message)) {
    return t('ombudsman.list.overdue');
  }
  return message.status === 'received'
    ? t('ombudsman.list.answerBy', { date: formatDate(message.dueDate) })
    : t('ombudsman.list.sentOn', { date: formatInstant(message.createdAt) });
}

export function MessageCard({ message }: { message: OmbudsmanSummary }) {
  const navigation = useNavigation();
  const { id, subject, status, protocol } = message;
  const kind = t(`ombudsman.kinds.${message.kind}`);
  const timing = describeTiming(message);

  return (
    <Card
      accessibilityLabel={t('ombudsman.list.cardLabel', {
        kind,
        subject,
        status: t(`ombudsman.statuses.${status}`),
        timing,
        digits: spellDigits(protocol),
      })}
      onPress={() => navigation.navigate('OmbudsmanDetail', { messageId: id })}
    >
      <ListRow
        icon={KIND_ICONS[message.kind]}
        title={subject}
        description={`${kind}\n${t('common.protocol.label', { number: formatProtocol(protocol) })}`}
        trailing={<Icon name="chevron-right" color="textSecondary" />}
      />
      <Row spreads>
        <MessageStatusBadge status={status} />
        <Caption color={isOverdue(message) ? 'error' : 'textSecondary'}>{timing}</Caption>
      </Row>
    </Card>
  );
}
