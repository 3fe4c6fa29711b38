import { Column, Divider } from '../../components/layout';
import { formatMoney } from '../../domain/money';
import { computePaymentTotals, groupPaymentsByMonth } from '../../domain/statements/payments';
import { t } from '../../i18n';
import type { BenefitRecord, ReferenceRange, StatementEntry } from '../../services/api/generated';
import { buildPaymentsPdf } from '../../services/pdf/paymentsPdf';
import { AmountRow } from './AmountRow';
import { PaymentChart } from './PaymentChart';
import { PaymentMonthCard } from './PaymentMonthCard';
import type { PdfBuilder, StatementContent } from './statementContent';
import { SummaryCard } from './SummaryCard';

interface Payments {
  benefit: BenefitRecord;
  range: ReferenceRange;
  entries: StatementEntry[];
}

export function buildPaymentsContent(
  { benefit, range, entries }: Payments,
  shareDocument: (buildPdf: PdfBuilder) => void,
): StatementContent {
  const payments = groupPaymentsByMonth(entries);
  const { creditTotal, deductionTotal, netAmount } = computePaymentTotals(entries);
  const hasDeductions = payments.some(({ deductions }) => deductions.length > 0);

  const shareMonth = (month: string) =>
    shareDocument((issuance) =>
      buildPaymentsPdf(issuance, {
        benefit,
        range: { first: month, last: month },
        entries: entries.filter(({ reference }) => reference === month),
      }),
    );

  return {
    summary: (
      <SummaryCard label={t('statements.payments.total')} figure={formatMoney(netAmount)}>
        {range.first !== range.last && <PaymentChart range={range} payments={payments} />}
        {hasDeductions && (
          <>
            <Divider />
            <Column gap="xs">
              <AmountRow label={t('statements.payments.beforeDeductions')} amount={creditTotal} />
              <AmountRow
                label={t('statements.payments.deductions')}
                variant="deduction"
                amount={deductionTotal}
              />
            </Column>
          </>
        )}
      </SummaryCard>
    ),
    cards: payments.map((payment) => (
      <PaymentMonthCard
        key={payment.month}
        payment={payment}
        onShare={() => shareMonth(payment.month)}
      />
    )),
    buildPdf: (issuance) => buildPaymentsPdf(issuance, { benefit, range, entries }),
  };
}
