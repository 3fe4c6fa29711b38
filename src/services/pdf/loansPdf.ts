import { formatMoney } from '../../domain/money';
import {
  formatPercent,
  isPaidOff,
  type Loan,
  type LoanSummary,
} from '../../domain/statements/loans';
import { formatMonth } from '../../domain/statements/references';
import { t } from '../../i18n';
import type { PdfDocument } from '../../platform/documents';
import type { BenefitRecord } from '../api/generated';
import { buildPdfDocument, type Issuance } from './layout';
import { renderTable, type RowGroup } from './table';

function buildLoanRows(loan: Loan): RowGroup {
  const { bank, contract, principal, monthlyRatePercent } = loan.meta;
  const paidCount = t('statements.loans.paidCount', { ...loan.meta });
  const cells = [
    [bank, t('statements.contract', { contract })],
    formatMoney(principal),
    formatPercent(monthlyRatePercent),
    isPaidOff(loan) ? [paidCount, t('statements.loans.paidOff')] : paidCount,
    formatMoney(loan.amount),
  ];
  return [{ cells }];
}

export function buildLoansPdf(
  issuance: Issuance,
  { benefit, month, summary }: { benefit: BenefitRecord; month: string; summary: LoanSummary },
): PdfDocument {
  const { loans, margin, monthlyTotal, freeMargin } = summary;
  const percent = formatPercent(margin.percent);
  const columns = [
    { title: t('statements.pdf.loans.bank'), widthPercent: 34 },
    { title: t('statements.loans.principal'), widthPercent: 19, isNumeric: true },
    { title: t('statements.loans.rate'), widthPercent: 14, isNumeric: true },
    { title: t('statements.loans.paid'), widthPercent: 16, isNumeric: true },
    { title: t('statements.loans.instalment'), widthPercent: 17, isNumeric: true },
  ];
  return buildPdfDocument(issuance, {
    title: t('statements.pdf.loans.title'),
    fileNameSuffix: month,
    benefit,
    period: t('statements.loans.asOf', { month: formatMonth(month) }),
    totals: [
      [t('statements.loans.monthlyTotal'), formatMoney(monthlyTotal)],
      [t('statements.pdf.loans.margin', { percent }), formatMoney(margin.amount)],
      [t('statements.loans.freeMargin'), formatMoney(freeMargin)],
    ],
    body: renderTable(columns, loans.map(buildLoanRows)),
    note: t('statements.loans.marginNote', { percent }),
  });
}
