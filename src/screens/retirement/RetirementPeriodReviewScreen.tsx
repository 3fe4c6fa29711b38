import { useFocusEffect, useNavigation } from '@react-navigation/native';
import { useCallback } from 'react';
import { useTranslation } from 'react-i18next';

import { AppText } from '../../components/AppText';
import { Button } from '../../components/Button';
import { DraftOffer } from '../../components/form/DraftOffer';
import { LeaveGuard } from '../../components/form/LeaveGuard';
import { useAppForm } from '../../components/form/useAppForm';
import { useFormDraft } from '../../components/form/useFormDraft';
import { MessageView } from '../../components/MessageView';
import { QueryStateView } from '../../components/QueryStateView';
import { StaleDataNotice } from '../../components/StaleDataNotice';
import { findRecordIssues } from '../../domain/retirement/recordIssues';
import type { RouteProps } from '../../navigation/types';
import {
  type ContributionPeriodView,
  useListContributionPeriodsQuery,
} from '../../services/api/generated';
import type { QueryState } from '../../services/api/queryState';
import { ApplicationStep } from './ApplicationStep';
import { MissingPeriodFields } from './MissingPeriodFields';
import { buildBlankReview, buildReviewSubmission, type PeriodReviewValues } from './periodReview';
import { PERIOD_REVIEW_DRAFT_KEY } from './periodReviewDraft';
import { PeriodVerdictCard } from './PeriodVerdictCard';

export function RetirementPeriodReviewScreen({ route }: RouteProps<'RetirementPeriodReview'>) {
  const query = useListContributionPeriodsQuery();
  const { refetch } = query;
  // The server refuses a review of outdated periods, and the request form then returns here.
  useFocusEffect(useCallback(() => void refetch(), [refetch]));

  return query.currentData ? (
    <PeriodReviewForm
      serviceCode={route.params.serviceCode}
      periods={query.currentData}
      query={query}
    />
  ) : (
    <ApplicationStep step="reviewStep">
      <QueryStateView query={query}>{() => null}</QueryStateView>
    </ApplicationStep>
  );
}

interface PeriodReviewFormProps {
  serviceCode: string;
  periods: ContributionPeriodView[];
  query: QueryState<unknown>;
}

function PeriodReviewForm({ serviceCode, periods, query }: PeriodReviewFormProps) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const periodIds = periods.map(({ id }) => id);
  const form = useAppForm<PeriodReviewValues>(buildBlankReview(periodIds));
  const draft = useFormDraft(PERIOD_REVIEW_DRAFT_KEY, form);
  const issues = findRecordIssues(periods);

  const openRequestForm = form.handleSubmit((values) =>
    navigation.navigate('RequestForm', {
      serviceCode,
      periodReview: buildReviewSubmission(periodIds, values),
    }),
  );

  return (
    <ApplicationStep
      step="reviewStep"
      footer={<Button label={t('common.continue')} onPress={openRequestForm} />}
    >
      <StaleDataNotice query={query} />
      {periods.length > 0 ? (
        <AppText>{t('retirement.review.intro')}</AppText>
      ) : (
        <MessageView
          icon="work-history"
          title={t('retirement.noPeriods.title')}
          message={t('retirement.review.noPeriods')}
        />
      )}
      {periods.map((period) => (
        <PeriodVerdictCard
          key={period.id}
          form={form}
          period={period}
          issues={issues.filter((issue) => issue.period === period)}
        />
      ))}
      <MissingPeriodFields form={form} />
      <DraftOffer draft={draft} />
      <LeaveGuard form={form} draft={draft} />
    </ApplicationStep>
  );
}
