import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import { AppText, Caption } from '../../components/AppText';
import { Badge } from '../../components/Badge';
import { Card } from '../../components/Card';
import { Icon } from '../../components/Icon';
import { Column, Row } from '../../components/layout';
import { Notice } from '../../components/Notice';
import { SkeletonCards } from '../../components/Skeleton';
import { formatMoney } from '../../domain/money';
import { formatMonth } from '../../domain/statements/references';
import {
  type LatestPayment,
  useListBenefitsQuery,
  useListLatestPaymentsQuery,
} from '../../services/api/generated';
import { useIsOnline } from '../../store/hooks';

/** Home's newest payment of each active benefit. It is absent for someone with none. */
export function LatestPaymentCard() {
  const { t } = useTranslation();
  const isOnline = useIsOnline();
  const isBeneficiary = useListBenefitsQuery().currentData?.some(({ active }) => active);
  const { currentData: payments, isFetching, refetch } = useListLatestPaymentsQuery();

  if (payments) {
    return payments.map((payment) => <PaymentLink key={payment.benefitId} payment={payment} />);
  }
  if (!isBeneficiary || !isOnline) {
    return null;
  }
  return isFetching ? (
    <SkeletonCards cardCount={1} />
  ) : (
    <Notice
      tone="neutral"
      icon="cloud-off"
      title={t('statements.latestPayment.failure')}
      message={t('statements.latestPayment.retry')}
      onPress={refetch}
    />
  );
}

function PaymentLink({ payment }: { payment: LatestPayment }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { benefitId, benefitKind, reference, netAmount, newDeductionCount } = payment;
  return (
    <Card onPress={() => navigation.navigate('Statements', { type: 'benefit_payment', benefitId })}>
      <Row gap="xs">
        <Column fills gap="none">
          <Caption>
            {t('statements.latestPayment.label', { month: formatMonth(reference) })}
          </Caption>
          <AppText variant="display" color="heading" isSizeCapped>
            {formatMoney(netAmount)}
          </AppText>
          <Caption>{benefitKind}</Caption>
        </Column>
        <Icon name="chevron-right" color="textSecondary" />
      </Row>
      {newDeductionCount > 0 && (
        <Badge
          tone="warning"
          icon="new-releases"
          label={t('statements.latestPayment.newDeductions', { count: newDeductionCount })}
        />
      )}
    </Card>
  );
}
