import { useTranslation } from 'react-i18next';

import { AppText, Caption } from '../../components/AppText';
import { Badge } from '../../components/Badge';
import { Card } from '../../components/Card';
import { Divider } from '../../components/layout';
import { Notice } from '../../components/Notice';
import { QueryStateView } from '../../components/QueryStateView';
import { Screen } from '../../components/Screen';
import { DATE_PATTERNS, formatDate } from '../../domain/dates';
import {
  type ApplicableEstimate,
  estimateRetirement,
  rankApplicableEstimates,
  type RuleEstimate,
} from '../../domain/retirement/estimateRetirement';
import { NoRulesMessage, RetiredMessage } from './CalculatorMessages';
import { describeRule } from './describeEstimate';
import { EstimateLimits } from './EstimateLimits';
import { RuleConditions } from './RuleConditions';
import { type RetirementRecord, useRetirementRecord } from './useRetirementRecord';
import { useSimulatedPeriods } from './useSimulatedPeriods';

export function RetirementRulesScreen() {
  const { t } = useTranslation();
  const query = useRetirementRecord();
  return (
    <Screen
      title={t('retirement.rules.title')}
      subtitle={t('retirement.rules.subtitle')}
      onRefresh={query.refetch}
    >
      <QueryStateView query={query}>
        {(record) => (record.isRetired ? <RetiredMessage /> : <RuleList record={record} />)}
      </QueryStateView>
    </Screen>
  );
}

function RuleList({ record }: { record: RetirementRecord }) {
  const { t } = useTranslation();
  const simulatedPeriods = useSimulatedPeriods();
  const periods = [...record.periods, ...simulatedPeriods];
  const { estimates } = estimateRetirement({ ...record, periods });
  if (estimates.length === 0) {
    return <NoRulesMessage />;
  }

  return (
    <>
      {simulatedPeriods.length > 0 && (
        <Notice tone="info" icon="science" message={t('retirement.simulation.rulesNotice')} />
      )}
      {rankApplicableEstimates(estimates).map((estimate, index) => (
        <ApplicableRuleCard
          key={estimate.ruleCode}
          estimate={estimate}
          today={record.today}
          isEarliest={index === 0}
        />
      ))}
      {estimates
        .filter(({ eligibleDate }) => eligibleDate === null)
        .map((estimate) => (
          <ExcludedRuleCard key={estimate.ruleCode} estimate={estimate} />
        ))}
      <EstimateLimits />
    </>
  );
}

interface ApplicableRuleCardProps {
  estimate: ApplicableEstimate;
  today: string;
  isEarliest: boolean;
}

function ApplicableRuleCard({ estimate, today, isEarliest }: ApplicableRuleCardProps) {
  const { t } = useTranslation();
  const { step, eligibleDate } = estimate;
  return (
    <Card
      title={step.name}
      aside={
        isEarliest && <Badge tone="success" icon="star" label={t('retirement.rules.earliest')} />
      }
    >
      <AppText variant="figure" color="heading">
        {eligibleDate === today
          ? t('retirement.rules.met')
          : formatDate(eligibleDate, DATE_PATTERNS.long)}
      </AppText>
      <AppText>{describeRule(estimate)}</AppText>
      {step.effectiveFrom > today && (
        <Caption>
          {t('retirement.rules.futureStep', { date: formatDate(step.effectiveFrom) })}
        </Caption>
      )}
      <Divider />
      <RuleConditions estimate={estimate} />
    </Card>
  );
}

function ExcludedRuleCard({ estimate }: { estimate: RuleEstimate }) {
  const { t } = useTranslation();
  return (
    <Card title={estimate.step.name}>
      <Badge tone="neutral" icon="block" label={t('retirement.rules.notApplicable')} />
      <AppText>{describeRule(estimate)}</AppText>
      {estimate.omitsReducedRateTime && (
        <Caption>{t('retirement.conditions.reducedRateExcluded')}</Caption>
      )}
    </Card>
  );
}
