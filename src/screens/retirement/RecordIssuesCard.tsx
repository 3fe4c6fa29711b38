import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import { AppText } from '../../components/AppText';
import { Button } from '../../components/Button';
import { Card } from '../../components/Card';
import { Column } from '../../components/layout';
import { Notice } from '../../components/Notice';
import { DATE_PATTERNS, formatDate } from '../../domain/dates';
import {
  estimateEarliestRule,
  type RetirementInput,
} from '../../domain/retirement/estimateRetirement';
import {
  estimateDateWithout,
  findRecordIssues,
  type RecordIssue,
} from '../../domain/retirement/recordIssues';
import { t } from '../../i18n';
import type { ContributionPeriodView } from '../../services/api/generated';
import { describeIndicator } from './describePeriod';

export const CORRECTION_SERVICE_CODE = 'correct_employment_record';

type Issue = RecordIssue<ContributionPeriodView>;

function buildCorrectionAnswers({ kind, period }: Issue): Record<string, string> {
  return {
    problem: kind === 'pending' ? 'pending_indicator' : 'missing_end_date',
    employer: period.employerName,
    startDate: formatDate(period.startDate),
    ...(period.endDate !== null && { endDate: formatDate(period.endDate) }),
  };
}

function describeDateWithout(period: ContributionPeriodView, input: RetirementInput): string {
  const date = estimateDateWithout(period, input);
  if (date === undefined) {
    return t('retirement.issues.noDateWithout');
  }
  return date === estimateEarliestRule(input)?.eligibleDate
    ? t('retirement.issues.sameDateWithout')
    : t('retirement.issues.dateWithout', { date: formatDate(date, DATE_PATTERNS.long) });
}

export function RecordIssueNotice({ issue: { kind, period } }: { issue: Issue }) {
  const { t } = useTranslation();
  return kind === 'pending' ? (
    <Notice
      tone="warning"
      icon="warning"
      title={t('retirement.periods.pending')}
      message={describeIndicator(period.indicator ?? '')}
    />
  ) : (
    <Notice
      tone="warning"
      icon="event-busy"
      title={t('retirement.issues.openTitle')}
      message={t(`retirement.issues.${kind}`)}
    />
  );
}

interface RecordIssuesCardProps {
  recordedPeriods: ContributionPeriodView[];
  /** The input of the estimate on screen, which holds `recordedPeriods`. */
  input: RetirementInput;
}

export function RecordIssuesCard({ recordedPeriods, input }: RecordIssuesCardProps) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const issues = findRecordIssues(recordedPeriods);
  if (issues.length === 0) {
    return null;
  }

  return (
    <Card title={t('retirement.issues.title')}>
      {issues.map((issue) => (
        <Column key={`${issue.kind}-${issue.period.id}`} gap="sm">
          <AppText variant="bodyMedium">{issue.period.employerName}</AppText>
          <RecordIssueNotice issue={issue} />
          {issue.kind === 'pending' && (
            <AppText>{describeDateWithout(issue.period, input)}</AppText>
          )}
          <Button
            variant="outlined"
            label={t('retirement.requestCorrection')}
            accessibilityLabel={t('retirement.issues.correctionLabel', {
              name: issue.period.employerName,
            })}
            onPress={() =>
              navigation.navigate('RequestForm', {
                serviceCode: CORRECTION_SERVICE_CODE,
                answers: buildCorrectionAnswers(issue),
              })
            }
          />
        </Column>
      ))}
    </Card>
  );
}
