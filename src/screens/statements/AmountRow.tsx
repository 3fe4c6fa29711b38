import { AppText } from '../../components/AppText';
import { Row } from '../../components/layout';
import { formatMoney } from '../../domain/money';
import { createStyles } from '../../theme';

const MIN_LABEL_WIDTH = 140;

interface AmountRowProps {
  label: string;
  amount: string;
  variant?: 'deduction' | 'total';
}

/** A statement line. Its label wraps, so that the amounts stay in one column. */
export function AmountRow({ label, amount, variant }: AmountRowProps) {
  const styles = useStyles();
  const isDeduction = variant === 'deduction';
  const value = formatMoney(isDeduction ? `-${amount}` : amount);
  return (
    <Row spreads accessible role="group" aria-label={`${label}: ${value}`}>
      <AppText variant={variant === 'total' ? 'bodyBold' : 'body'} style={styles.label}>
        {label}
      </AppText>
      <AppText variant="bodyBold" color={isDeduction ? 'error' : 'text'} style={styles.amount}>
        {value}
      </AppText>
    </Row>
  );
}

const useStyles = createStyles(() => ({
  label: { flexGrow: 1, flexShrink: 1, flexBasis: MIN_LABEL_WIDTH },
  amount: { flexShrink: 1, marginLeft: 'auto' },
}));
