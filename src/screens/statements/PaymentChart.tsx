import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Caption } from '../../components/AppText';
import { Column, Row } from '../../components/layout';
import { formatMoney } from '../../domain/money';
import type { MonthlyPayment } from '../../domain/statements/payments';
import { formatMonth, listMonths } from '../../domain/statements/references';
import type { ReferenceRange } from '../../services/api/generated';
import { createStyles, spacing } from '../../theme';

const CHART_HEIGHT = 72;
const MIN_BAR_HEIGHT = 2;
const MAX_LABELLED_BAR_COUNT = 6;
/** With more bars, a gap would be narrower than a pixel. */
const MAX_SPACED_BAR_COUNT = 36;
const MAX_SPOKEN_MONTH_COUNT = 12;

interface PaymentChartProps {
  range: ReferenceRange;
  /** Newest first. */
  payments: MonthlyPayment[];
}

/** One bar for each month of `range`. A month with no payment is a gap. */
export function PaymentChart({ range, payments }: PaymentChartProps) {
  const styles = useStyles();
  const { t } = useTranslation();
  const months = listMonths(range);
  const amounts = new Map(payments.map(({ month, netAmount }) => [month, Number(netAmount)]));
  const highestAmount = Math.max(...amounts.values(), 1);
  const hasLabelPerBar = months.length <= MAX_LABELLED_BAR_COUNT;

  const describePayment = ({ month, netAmount }: MonthlyPayment) =>
    t('statements.payments.chartMonth', {
      month: formatMonth(month),
      amount: formatMoney(netAmount),
    });
  const byAmount = [...payments]
    .sort((left, right) => Number(left.netAmount) - Number(right.netAmount))
    .map(describePayment);
  const values =
    payments.length <= MAX_SPOKEN_MONTH_COUNT
      ? payments.map(describePayment).reverse().join('; ')
      : t('statements.payments.chartExtremes', {
          highest: byAmount.at(-1),
          lowest: byAmount.at(0),
        });

  return (
    <Column gap="xs" accessible role="img" aria-label={t('statements.payments.chart', { values })}>
      <View style={styles.bars}>
        {months.map((month) => {
          const height = ((amounts.get(month) ?? 0) / highestAmount) * CHART_HEIGHT;
          return (
            <View key={month} style={styles.column}>
              <View
                style={[
                  styles.bar,
                  months.length <= MAX_SPACED_BAR_COUNT && styles.spacedBar,
                  { height: Math.max(height, MIN_BAR_HEIGHT) },
                  month === range.last && styles.lastBar,
                ]}
              />
            </View>
          );
        })}
      </View>
      {hasLabelPerBar ? (
        <Row gap="none">
          {months.map((month) => (
            <Caption key={month} isCentered isSizeCapped style={styles.label}>
              {formatMonth(month, 'MMM')}
            </Caption>
          ))}
        </Row>
      ) : (
        <Row spreads>
          <Caption isSizeCapped>{formatMonth(range.first, 'MMM yyyy')}</Caption>
          <Caption isSizeCapped>{formatMonth(range.last, 'MMM yyyy')}</Caption>
        </Row>
      )}
    </Column>
  );
}

const useStyles = createStyles(({ colors }) => ({
  bars: { height: CHART_HEIGHT, flexDirection: 'row', alignItems: 'flex-end' },
  column: { flex: 1, alignItems: 'center' },
  bar: { width: '100%', backgroundColor: colors.chart },
  spacedBar: { width: '80%', borderRadius: spacing.xs + 2 },
  lastBar: { backgroundColor: colors.primary },
  label: { flex: 1 },
}));
