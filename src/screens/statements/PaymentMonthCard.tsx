import { useTranslation } from 'react-i18next';

import { Heading } from '../../components/AppText';
import { IconButton } from '../../components/Button';
import { Card } from '../../components/Card';
import { Divider, Row } from '../../components/layout';
import type { MonthlyPayment } from '../../domain/statements/payments';
import { formatMonth } from '../../domain/statements/references';
import { capitalizeText } from '../../domain/text';
import { createStyles, spacing } from '../../theme';
import { AmountRow } from './AmountRow';
import { DeductionRow } from './DeductionRow';

interface PaymentMonthCardProps {
  payment: MonthlyPayment;
  onShare: () => void;
}

export function PaymentMonthCard({ payment, onShare }: PaymentMonthCardProps) {
  const styles = useStyles();
  const { t } = useTranslation();
  const month = formatMonth(payment.month);
  return (
    <Card>
      <Row style={styles.titleRow}>
        <Heading style={styles.title}>{capitalizeText(month)}</Heading>
        <IconButton
          icon="file-download"
          label={t('statements.payments.shareMonth', { month })}
          onPress={onShare}
        />
      </Row>
      {payment.credits.map(({ id, description, amount }) => (
        <AmountRow key={id} label={description} amount={amount} />
      ))}
      {payment.deductions.map((deduction) => (
        <DeductionRow key={deduction.id} deduction={deduction} />
      ))}
      <Divider />
      <AmountRow variant="total" label={t('statements.payments.net')} amount={payment.netAmount} />
    </Card>
  );
}

const useStyles = createStyles(() => ({
  titleRow: { marginVertical: -spacing.sm, marginRight: -spacing.md },
  title: { flex: 1 },
}));
