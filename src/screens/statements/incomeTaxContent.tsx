import { Caption } from '../../components/AppText';
import { Card } from '../../components/Card';
import { Divider } from '../../components/layout';
import { Notice } from '../../components/Notice';
import { groupIncomeTaxEntries, type IncomeTaxSection } from '../../domain/statements/incomeTax';
import { t } from '../../i18n';
import type { BenefitRecord, StatementEntry } from '../../services/api/generated';
import { buildIncomeTaxPdf } from '../../services/pdf/incomeTaxPdf';
import { AmountRow } from './AmountRow';
import type { StatementContent } from './statementContent';

interface IncomeTax {
  benefit: BenefitRecord;
  year: string;
  entries: StatementEntry[];
}

export function buildIncomeTaxContent({ benefit, year, entries }: IncomeTax): StatementContent {
  const sections = groupIncomeTaxEntries(entries);
  return {
    summary: (
      <Notice
        tone="info"
        icon="info"
        title={t('statements.incomeTax.heading', { year })}
        message={t('statements.incomeTax.usage', { filingYear: Number(year) + 1 })}
      />
    ),
    cards: sections.map((section) => <SectionCard key={section.group} section={section} />),
    buildPdf: (issuance) => buildIncomeTaxPdf(issuance, { benefit, year, sections }),
  };
}

function SectionCard({ section: { group, entries, total } }: { section: IncomeTaxSection }) {
  return (
    <Card title={t(`statements.incomeTax.groups.${group}`)}>
      {entries.length === 0 && <Caption>{t('statements.incomeTax.noLines')}</Caption>}
      {entries.map(({ id, description, amount }) => (
        <AmountRow key={id} label={description} amount={amount} />
      ))}
      <Divider />
      <AmountRow variant="total" label={t('statements.incomeTax.total')} amount={total} />
    </Card>
  );
}
