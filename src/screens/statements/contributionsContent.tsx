import { Caption, Heading } from '../../components/AppText';
import { Card } from '../../components/Card';
import { Column, Divider } from '../../components/layout';
import { ValueRow } from '../../components/ListRow';
import { Notice } from '../../components/Notice';
import { formatMoney } from '../../domain/money';
import { measureContributionTime } from '../../domain/retirement/contributionTime';
import { isPendingIndicator } from '../../domain/retirement/indicators';
import { t } from '../../i18n';
import type { ContributionPeriodView } from '../../services/api/generated';
import { buildContributionsPdf, type ContributionRow } from '../../services/pdf/contributionsPdf';
import {
  describeCategory,
  describeDuration,
  describeIndicator,
  describePeriodDates,
} from '../retirement/describePeriod';
import { ServiceButton } from './ServiceButton';
import type { StatementContent } from './statementContent';
import { SummaryCard } from './SummaryCard';

function describeTotalTime(periods: ContributionPeriodView[], today: string): string {
  return describeDuration(measureContributionTime({ today, periods }).contributionTime);
}

function buildRow(period: ContributionPeriodView, today: string): ContributionRow {
  return {
    employerName: period.employerName,
    dates: describePeriodDates(period),
    duration: describeTotalTime([period], today),
    category: describeCategory(period.category),
    monthlyBase: formatMoney(period.monthlyBase),
    indicator: period.indicator && `${describeIndicator(period.indicator)} (${period.indicator})`,
  };
}

export function buildContributionsContent(
  periods: ContributionPeriodView[],
  today: string,
): StatementContent {
  const newestFirst = [...periods].sort((left, right) =>
    right.startDate.localeCompare(left.startDate),
  );
  const totalTime = describeTotalTime(periods, today);
  return {
    summary: (
      <SummaryCard label={t('statements.contributions.total')} figure={totalTime}>
        <Caption>
          {t('statements.contributions.periodCount', { count: periods.length })}{' '}
          {t('statements.contributions.overlapNote')}
        </Caption>
      </SummaryCard>
    ),
    cards: [
      ...newestFirst.map((period) => <PeriodCard key={period.id} period={period} today={today} />),
      <ServiceButton key="correction" serviceCode="correct_employment_record" />,
    ],
    buildPdf: (issuance) =>
      buildContributionsPdf(issuance, {
        firstDate: newestFirst.at(-1)?.startDate ?? today,
        totalTime,
        rows: newestFirst.map((period) => buildRow(period, today)),
      }),
  };
}

function PeriodCard({ period, today }: { period: ContributionPeriodView; today: string }) {
  const row = buildRow(period, today);
  const isPending = isPendingIndicator(period.indicator);
  return (
    <Card>
      <Column gap="xs">
        <Heading>{row.employerName}</Heading>
        <Caption>{row.dates}</Caption>
      </Column>
      <Divider />
      <Column gap="sm">
        <ValueRow label={t('statements.contributions.time')} value={row.duration} />
        <ValueRow label={t('statements.contributions.category')} value={row.category} />
        <ValueRow label={t('statements.contributions.monthlyBase')} value={row.monthlyBase} />
      </Column>
      {period.indicator !== null && (
        <Notice
          tone={isPending ? 'warning' : 'neutral'}
          icon={isPending ? 'warning' : 'info'}
          message={describeIndicator(period.indicator)}
        />
      )}
    </Card>
  );
}
