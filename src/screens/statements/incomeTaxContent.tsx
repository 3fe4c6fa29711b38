import { Caption } from '../../components/AppText';
import { Card } from '../../components/Card';
import { Divider } from '../../components/layout';
import { ValueRow } from '../../components/ListRow';
import { Notice } from '../../components/Notice';
import { formatMoney } from '../../domain/money';
import { groupIncomeTaxEntries, type IncomeTaxSection } from '../../domain/statements/incomeTax';
import { t } from '../../i18n';
import type { BenefitRecord, StatementEntry } from '../../services/api/generated';
import { buildIncomeTaxPdf } from '../../services/pdf/incomeTaxPdf';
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
        <ValueRow key={id} label={description} value={formatMoney(amount)} />
      ))}
      <Divider />
      <ValueRow label={t('statements.incomeTax.total')} value={formatMoney(total)} />
    </Card>
  );
}
