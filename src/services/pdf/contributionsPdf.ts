import { formatDate } from '../../domain/dates';
import { t } from '../../i18n';
import type { PdfDocument } from '../../platform/documents';
import { buildPdfDocument, type Issuance } from './layout';
import { renderTable } from './table';

/** A contribution period, worded for display. */
export interface ContributionRow {
  employerName: string;
  dates: string;
  duration: string;
  category: string;
  monthlyBase: string;
  indicator: string | null;
}

export interface ContributionRecord {
  firstDate: string;
  totalTime: string;
  rows: ContributionRow[];
}

export function buildContributionsPdf(
  issuance: Issuance,
  { firstDate, totalTime, rows }: ContributionRecord,
): PdfDocument {
  const columns = [
    { title: t('statements.pdf.contributions.employer'), widthPercent: 38 },
    { title: t('statements.pdf.period'), widthPercent: 27 },
    { title: t('statements.contributions.category'), widthPercent: 18 },
    { title: t('statements.contributions.monthlyBase'), widthPercent: 17, isNumeric: true },
  ];
  const groups = rows.map(({ employerName, indicator, dates, duration, category, monthlyBase }) => [
    {
      cells: [
        indicator ? [employerName, indicator] : employerName,
        [dates, duration],
        category,
        monthlyBase,
      ],
    },
  ]);
  return buildPdfDocument(issuance, {
    title: t('statements.pdf.contributions.title'),
    fileNameSuffix: issuance.issueDate,
    period: t('statements.range', {
      first: formatDate(firstDate),
      last: formatDate(issuance.issueDate),
    }),
    totals: [[t('statements.contributions.total'), totalTime]],
    body: renderTable(columns, groups),
    note: t('statements.contributions.overlapNote'),
  });
}
