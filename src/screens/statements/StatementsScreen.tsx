import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '../../components/Button';
import { CardList } from '../../components/CardList';
import { FilterChips } from '../../components/FilterChips';
import { Column } from '../../components/layout';
import { QueryStateView } from '../../components/QueryStateView';
import { Screen } from '../../components/Screen';
import { getBrasiliaDate } from '../../domain/dates';
import { formatBenefit } from '../../domain/statements/benefits';
import type { RouteProps } from '../../navigation/types';
import {
  type ReferenceRange,
  type StatementType,
  useListBenefitsQuery,
} from '../../services/api/generated';
import { getCurrentTime, getToday } from '../../services/clock';
import { buildStatementContent } from './buildStatementContent';
import { EmptyStatement } from './EmptyStatement';
import type { PdfBuilder } from './statementContent';
import { StatementFilters } from './StatementFilters';
import { usePdfSharing } from './usePdfSharing';
import { useStatement } from './useStatement';

const TYPES: StatementType[] = ['benefit_payment', 'income_tax', 'contribution', 'payroll_loan'];

export function StatementsScreen({ route: { params }, navigation }: RouteProps<'Statements'>) {
  const { t } = useTranslation();
  const benefitsQuery = useListBenefitsQuery();
  const benefits = benefitsQuery.currentData;
  const defaultType = benefits?.length === 0 ? 'contribution' : 'benefit_payment';
  const type = TYPES.find((candidate) => candidate === params?.type) ?? defaultType;
  const benefit =
    type === 'contribution'
      ? undefined
      : (benefits?.find(({ id }) => id === params?.benefitId) ?? benefits?.[0]);

  const statementKey = `${type}/${benefit?.id}`;
  const [chosenRanges, setChosenRanges] = useState<Record<string, ReferenceRange>>({});
  const { query, range, availableRange } = useStatement({
    type,
    benefits: benefitsQuery,
    benefit,
    chosenRange: chosenRanges[statementKey],
  });
  const data = query.currentData;

  const { isSharing, sharePdf } = usePdfSharing();
  const shareDocument = (buildPdf: PdfBuilder) => {
    if (!data) return;
    const dataDate = getBrasiliaDate(query.fulfilledTimeStamp ?? getCurrentTime());
    sharePdf(buildPdf({ holder: data.profile, issueDate: getToday(), dataDate }));
  };
  const content = data && buildStatementContent({ ...data, type, benefit }, shareDocument);

  const header = (
    <Column>
      {benefits && benefit && (
        <StatementFilters
          type={type}
          benefits={benefits}
          benefit={benefit}
          range={range}
          availableRange={availableRange}
          onBenefitChange={(benefitId) => navigation.setParams({ benefitId })}
          onRangeChange={(chosen) => setChosenRanges({ ...chosenRanges, [statementKey]: chosen })}
        />
      )}
      <QueryStateView query={query}>
        {() =>
          content?.summary ?? (
            <EmptyStatement
              emptyCase={availableRange ? 'range' : type}
              hasBenefit={benefit !== undefined}
            />
          )
        }
      </QueryStateView>
    </Column>
  );

  return (
    <Screen
      title={t('statements.title')}
      subtitle={benefit ? formatBenefit(benefit) : t('statements.subtitle')}
      isScrollable={false}
      footer={
        content && (
          <Button
            icon="ios-share"
            label={t('statements.share.label')}
            isBusy={isSharing}
            onPress={() => shareDocument(content.buildPdf)}
          />
        )
      }
    >
      <FilterChips
        options={TYPES.map((value) => ({ value, label: t(`statements.types.${value}`) }))}
        value={type}
        onChange={(chosenType) => navigation.setParams({ type: chosenType })}
      />
      <CardList
        key={type}
        data={content?.cards}
        keyExtractor={(card) => String(card.key)}
        renderItem={({ item }) => item}
        ListHeaderComponent={header}
        onRefresh={() => Promise.all([query.refetch(), benefitsQuery.refetch()])}
      />
    </Screen>
  );
}
