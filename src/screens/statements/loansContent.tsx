import { Caption, Heading } from '../../components/AppText';
import { Badge } from '../../components/Badge';
import { Card } from '../../components/Card';
import { Column, Divider } from '../../components/layout';
import { ValueRow } from '../../components/ListRow';
import { Notice } from '../../components/Notice';
import { ProgressBar } from '../../components/ProgressBar';
import { formatMoney } from '../../domain/money';
import {
  formatPercent,
  isPaidOff,
  type Loan,
  type LoanSummary,
} from '../../domain/statements/loans';
import { formatMonth } from '../../domain/statements/references';
import { capitalizeText } from '../../domain/text';
import { t } from '../../i18n';
import type { BenefitRecord } from '../../services/api/generated';
import { buildLoansPdf } from '../../services/pdf/loansPdf';
import { ServiceButton } from './ServiceButton';
import type { StatementContent } from './statementContent';
import { SummaryCard } from './SummaryCard';

interface Loans {
  benefit: BenefitRecord;
  month: string;
  summary: LoanSummary;
}

export function buildLoansContent(loans: Loans): StatementContent {
  return {
    summary: <MarginCard month={loans.month} summary={loans.summary} />,
    cards: [
      ...loans.summary.loans.map((loan) => <LoanCard key={loan.id} loan={loan} />),
      <ServiceButton key="block" serviceCode="loan_block" />,
    ],
    buildPdf: (issuance) => buildLoansPdf(issuance, loans),
  };
}

function MarginCard({ month, summary }: Pick<Loans, 'month' | 'summary'>) {
  const { margin, monthlyTotal, freeMargin, usedFraction, isOverMargin } = summary;
  return (
    <SummaryCard
      label={`${t('statements.loans.monthlyTotal')} · ${formatMonth(month)}`}
      figure={formatMoney(monthlyTotal)}
    >
      <Column gap="sm">
        <ValueRow
          label={t('statements.loans.marginUsed')}
          value={t('statements.loans.marginUsage', {
            used: formatMoney(monthlyTotal),
            margin: formatMoney(margin.amount),
          })}
        />
        <ProgressBar fraction={usedFraction} tone={isOverMargin ? 'warning' : undefined} />
        <ValueRow label={t('statements.loans.freeMargin')} value={formatMoney(freeMargin)} />
      </Column>
      {isOverMargin && (
        <Notice tone="warning" icon="warning" title={t('statements.loans.overMargin')} />
      )}
      <Caption>
        {t('statements.loans.marginNote', { percent: formatPercent(margin.percent) })}
      </Caption>
    </SummaryCard>
  );
}

function LoanCard({ loan }: { loan: Loan }) {
  const { bank, contract, principal, monthlyRatePercent, paidInstalmentCount, instalmentCount } =
    loan.meta;
  return (
    <Card>
      <Column gap="xs">
        <Heading>{bank}</Heading>
        <Caption>{capitalizeText(t('statements.contract', { contract }))}</Caption>
      </Column>
      {isPaidOff(loan) && (
        <Badge tone="success" icon="check-circle" label={t('statements.loans.paidOff')} />
      )}
      <Column gap="sm">
        <ValueRow
          label={t('statements.loans.paid')}
          value={t('statements.loans.paidCount', { paidInstalmentCount, instalmentCount })}
        />
        <ProgressBar fraction={paidInstalmentCount / instalmentCount} />
      </Column>
      <Divider />
      <Column gap="sm">
        <ValueRow label={t('statements.loans.instalment')} value={formatMoney(loan.amount)} />
        <ValueRow label={t('statements.loans.principal')} value={formatMoney(principal)} />
        <ValueRow label={t('statements.loans.rate')} value={formatPercent(monthlyRatePercent)} />
      </Column>
    </Card>
  );
}
