import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import { Caption } from '../../components/AppText';
import { Button } from '../../components/Button';
import { Card } from '../../components/Card';
import { ListRow } from '../../components/ListRow';
import { Notice } from '../../components/Notice';
import { QueryStateView } from '../../components/QueryStateView';
import { Screen } from '../../components/Screen';
import { estimateEarliestRule } from '../../domain/retirement/estimateRetirement';
import { NoPeriodsMessage, NoRulesMessage, RetiredMessage } from './CalculatorMessages';
import { describeSimulation } from './describeEstimate';
import { EstimateCard } from './EstimateCard';
import { EstimateLimits } from './EstimateLimits';
import { PeriodsCard } from './PeriodsCard';
import { RecordIssuesCard } from './RecordIssuesCard';
import { type RetirementRecord, useRetirementRecord } from './useRetirementRecord';
import { useSimulatedPeriods } from './useSimulatedPeriods';

export function RetirementCalculatorScreen() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const query = useRetirementRecord();
  const record = query.currentData;
  const offersApplication = record && !record.isRetired && record.periods.length > 0;

  return (
    <Screen
      title={t('retirement.title')}
      overlapsHeader
      onRefresh={query.refetch}
      footer={
        offersApplication && (
          <Button
            label={t('retirement.apply')}
            onPress={() => navigation.navigate('RetirementApplication')}
          />
        )
      }
    >
      <QueryStateView query={query}>
        {(record) =>
          record.isRetired ? <RetireeRecord record={record} /> : <Calculator record={record} />
        }
      </QueryStateView>
    </Screen>
  );
}

function RetireeRecord({ record: { today, periods } }: { record: RetirementRecord }) {
  return (
    <>
      <RetiredMessage />
      {periods.length > 0 && <PeriodsCard today={today} periods={periods} />}
    </>
  );
}

function Calculator({ record }: { record: RetirementRecord }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const simulatedPeriods = useSimulatedPeriods();
  const input = { ...record, periods: [...record.periods, ...simulatedPeriods] };
  const estimate = estimateEarliestRule(input);

  if (input.periods.length === 0) {
    return <NoPeriodsMessage eligibleDate={estimate?.eligibleDate} />;
  }

  const simulation =
    estimate && simulatedPeriods.length > 0
      ? describeSimulation(estimateEarliestRule(record)?.eligibleDate, estimate.eligibleDate)
      : undefined;
  return (
    <>
      {estimate ? (
        <EstimateCard
          estimate={estimate}
          today={record.today}
          simulationEffect={simulation?.effect}
        />
      ) : (
        <NoRulesMessage />
      )}
      <RecordIssuesCard recordedPeriods={record.periods} input={input} />
      <PeriodsCard today={record.today} periods={input.periods}>
        {simulation && (
          <>
            <Notice
              tone="info"
              icon="science"
              title={simulation.effect}
              message={simulation.dates}
            />
            <Caption>{t('retirement.simulation.caveat')}</Caption>
          </>
        )}
        <Button
          variant="outlined"
          icon="add"
          label={t('retirement.simulation.add')}
          onPress={() => navigation.navigate('SimulatedPeriod')}
        />
      </PeriodsCard>
      {estimate && (
        <>
          <Card>
            <ListRow
              icon="compare-arrows"
              title={t('retirement.rules.link')}
              description={t('retirement.rules.linkDetail')}
              onPress={() => navigation.navigate('RetirementRules')}
            />
          </Card>
          <EstimateLimits />
        </>
      )}
    </>
  );
}
