import { formatMoney } from '../../domain/money';
import {
  computePaymentTotals,
  groupPaymentsByMonth,
  type MonthlyPayment,
} from '../../domain/statements/payments';
import { formatMonth } from '../../domain/statements/references';
import { t } from '../../i18n';
import type { PdfDocument } from '../../platform/documents';
import type { BenefitRecord, ReferenceRange, StatementEntry } from '../api/generated';
import { describeCreditor, describeMonthRange } from '../describeStatement';
import { buildPdfDocument, type Issuance } from './layout';
import { renderTable, type RowGroup } from './table';

function buildMonthRows({ month, credits, deductions, netAmount }: MonthlyPayment): RowGroup {
  const lines = [
    ...credits.map(({ meta, description, amount }) => [
      meta.code,
      description,
      formatMoney(amount),
    ]),
    ...deductions.map(({ meta, description, amount }) => [
      meta.code,
      `${description} · ${describeCreditor(meta)}${meta.isNew ? ` ${t('statements.pdf.payments.new')}` : ''}`,
      formatMoney(`-${amount}`),
    ]),
  ];
  return [
    ...lines.map((cells, index) => ({
      cells: [index === 0 ? formatMonth(month, 'MM/yyyy') : '', ...cells],
    })),
    { style: 'total', cells: ['', '', t('statements.pdf.payments.net'), formatMoney(netAmount)] },
  ];
}

export function buildPaymentsPdf(
  issuance: Issuance,
  {
    benefit,
    range,
    entries,
  }: { benefit: BenefitRecord; range: ReferenceRange; entries: StatementEntry[] },
): PdfDocument {
  const { creditTotal, deductionTotal, netAmount } = computePaymentTotals(entries);
  const columns = [
    { title: t('statements.pdf.payments.month'), widthPercent: 10 },
    { title: t('statements.pdf.payments.code'), widthPercent: 8 },
    { title: t('statements.pdf.description'), widthPercent: 65 },
    { title: t('statements.pdf.amount'), widthPercent: 17, isNumeric: true },
  ];
  return buildPdfDocument(issuance, {
    title: t('statements.pdf.payments.title'),
    fileNameSuffix: range.first === range.last ? range.first : t('statements.range', range),
    benefit,
    period: describeMonthRange(range),
    totals: [
      [t('statements.pdf.payments.creditTotal'), formatMoney(creditTotal)],
      [t('statements.pdf.payments.deductionTotal'), formatMoney(deductionTotal)],
      [t('statements.pdf.payments.netTotal'), formatMoney(netAmount)],
    ],
    body: renderTable(columns, groupPaymentsByMonth(entries).map(buildMonthRows)),
  });
}
