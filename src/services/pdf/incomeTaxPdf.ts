import { formatMoney } from '../../domain/money';
import type { IncomeTaxSection } from '../../domain/statements/incomeTax';
import { t } from '../../i18n';
import type { PdfDocument } from '../../platform/documents';
import type { BenefitRecord } from '../api/generated';
import { buildPdfDocument, type Issuance } from './layout';
import { renderTable, type RowGroup } from './table';

function buildSectionRows({ group, entries, total }: IncomeTaxSection): RowGroup {
  return [
    { style: 'heading', cells: [t(`statements.incomeTax.groups.${group}`)] },
    ...entries.map(({ description, amount }) => ({ cells: [description, formatMoney(amount)] })),
    { style: 'total', cells: [t('statements.incomeTax.total'), formatMoney(total)] },
  ];
}

export function buildIncomeTaxPdf(
  issuance: Issuance,
  {
    benefit,
    year,
    sections,
  }: { benefit: BenefitRecord; year: string; sections: IncomeTaxSection[] },
): PdfDocument {
  const columns = [
    { title: t('statements.pdf.description'), widthPercent: 78 },
    { title: t('statements.pdf.amount'), widthPercent: 22, isNumeric: true },
  ];
  return buildPdfDocument(issuance, {
    title: t('statements.pdf.incomeTax.title'),
    fileNameSuffix: year,
    benefit,
    period: t('statements.pdf.incomeTax.period', { year }),
    body: renderTable(columns, sections.map(buildSectionRows)),
    note: t('statements.incomeTax.usage', { filingYear: Number(year) + 1 }),
  });
}
