import type { PropsWithChildren } from 'react';
import { useTranslation } from 'react-i18next';

import { Caption } from '../../components/AppText';
import { Badge } from '../../components/Badge';
import { Card } from '../../components/Card';
import { Column, Divider, Row } from '../../components/layout';
import { formatDate } from '../../domain/dates';
import { measureContributionTime } from '../../domain/retirement/contributionTime';
import { isPendingIndicator, isReducedRateIndicator } from '../../domain/retirement/indicators';
import { buildTimeAxis, type TimeAxis } from '../../domain/retirement/timeAxis';
import type { ContributionPeriodView } from '../../services/api/generated';
import type { SimulatedPeriod } from '../../store/simulationSlice';
import { describeDuration } from './describePeriod';
import { PeriodBar } from './PeriodBar';
import { SimulatedPeriodBar } from './SimulatedPeriodBar';

interface PeriodsCardProps extends PropsWithChildren {
  today: string;
  periods: (ContributionPeriodView | SimulatedPeriod)[];
}

/** The periods on one time axis, so that gaps and overlaps can be seen. */
export function PeriodsCard({ today, periods, children }: PeriodsCardProps) {
  const { t } = useTranslation();
  const axis = buildTimeAxis(today, periods);
  const { contributionTime } = measureContributionTime({ today, periods });
  const sortedPeriods = [...periods].sort((left, right) =>
    left.startDate.localeCompare(right.startDate),
  );

  return (
    <Card
      title={t('retirement.periods.title')}
      aside={t('retirement.periods.total', { duration: describeDuration(contributionTime) })}
    >
      {sortedPeriods.map((period) =>
        'category' in period ? (
          <RecordedPeriodBar key={period.id} period={period} axis={axis} />
        ) : (
          <SimulatedPeriodBar key={period.id} period={period} axis={axis} />
        ),
      )}
      <Column gap="xs" aria-hidden>
        <Divider />
        <Row spreads>
          <Caption variant="label">{formatDate(axis.startDate, 'yyyy')}</Caption>
          <Caption variant="label">{t('retirement.periods.today')}</Caption>
        </Row>
      </Column>
      <Caption>{t('retirement.periods.hint')}</Caption>
      {children}
    </Card>
  );
}

function RecordedPeriodBar({ period, axis }: { period: ContributionPeriodView; axis: TimeAxis }) {
  const { t } = useTranslation();
  const isPending = isPendingIndicator(period.indicator);
  const openTone = period.endDate === null ? 'success' : undefined;
  return (
    <PeriodBar period={period} axis={axis} tone={isPending ? 'warning' : openTone}>
      {isPending && <Badge tone="warning" icon="warning" label={t('retirement.periods.pending')} />}
      {isReducedRateIndicator(period.indicator) && (
        <Badge tone="neutral" icon="percent" label={t('retirement.periods.reducedRate')} />
      )}
    </PeriodBar>
  );
}
