import { StackActions, useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import { AppText, Caption } from '../../components/AppText';
import { Badge } from '../../components/Badge';
import { Card } from '../../components/Card';
import { describeRecency } from '../../components/describeTime';
import { Icon } from '../../components/Icon';
import { Column, Row } from '../../components/layout';
import { formatProtocol, spellDigits } from '../../domain/text';
import type { RequestSummary } from '../../services/api/generated';
import { spacing } from '../../theme';
import { REQUEST_STATUS_BADGES } from './requestStatus';

/** A request's summary, which opens its detail. */
export function RequestCard({ request }: { request: RequestSummary }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { id, serviceName, protocol, status, updatedAt } = request;
  const badge = REQUEST_STATUS_BADGES[status];
  const recency = describeRecency(updatedAt);
  return (
    <Card
      style={{ gap: spacing.sm }}
      accessibilityLabel={t('requests.list.spokenCard', {
        serviceName,
        status: badge.label,
        digits: spellDigits(protocol),
        recency,
      })}
      onPress={() => navigation.dispatch(StackActions.push('RequestDetail', { requestId: id }))}
    >
      <Row>
        <Column fills gap="none">
          <AppText variant="bodyBold" color="heading">
            {serviceName}
          </AppText>
          <Caption>{t('common.protocol.label', { number: formatProtocol(protocol) })}</Caption>
        </Column>
        <Icon name="chevron-right" color="textSecondary" />
      </Row>
      <Row spreads>
        <Badge {...badge} />
        <Caption>{recency}</Caption>
      </Row>
    </Card>
  );
}
