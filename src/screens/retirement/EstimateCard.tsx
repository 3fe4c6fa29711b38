import { useTranslation } from 'react-i18next';

import { Caption, Heading } from '../../components/AppText';
import { Badge } from '../../components/Badge';
import { Card } from '../../components/Card';
import { Column, Divider, Row } from '../../components/layout';
import { DATE_PATTERNS, formatDate } from '../../domain/dates';
import type { ApplicableEstimate } from '../../domain/retirement/estimateRetirement';
import { RuleConditions } from './RuleConditions';

interface EstimateCardProps {
  estimate: ApplicableEstimate;
  today: string;
  /** How simulated periods moved the date, when `estimate` includes any. */
  simulationEffect?: string;
}

export function EstimateCard({ estimate, today, simulationEffect }: EstimateCardProps) {
  const { t } = useTranslation();
  const rule = estimate.step.name;
  const isEligible = estimate.eligibleDate === today;
  const { age, contribution, points } = estimate.progress;
  const lacksOnlyAge = age < 1 && contribution === 1 && points === 1;
  const eligibleHeadline = simulationEffect
    ? t('retirement.summary.simulatedEligible')
    : t('retirement.summary.eligible');

  return (
    <Card>
      <Column gap="none">
        <Caption>
          {isEligible
            ? t('retirement.summary.eligibleCaption', { rule })
            : t('retirement.summary.caption', { rule })}
        </Caption>
        <Heading variant="figure">
          {isEligible ? eligibleHeadline : formatDate(estimate.eligibleDate, DATE_PATTERNS.long)}
        </Heading>
      </Column>
      <Row wraps gap="sm">
        {isEligible ? (
          <Badge
            tone="success"
            icon="check-circle"
            label={t('retirement.summary.eligibleEstimate')}
          />
        ) : (
          <Badge
            tone="info"
            icon="info"
            label={t(`retirement.summary.${lacksOnlyAge ? 'ageOnlyEstimate' : 'estimate'}`)}
          />
        )}
        {simulationEffect !== undefined && (
          <Badge tone="info" icon="science" label={simulationEffect} />
        )}
      </Row>
      <Divider />
      <RuleConditions estimate={estimate} />
    </Card>
  );
}
