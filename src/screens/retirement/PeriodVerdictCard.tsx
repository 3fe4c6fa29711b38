import { type UseFormReturn, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { AppText, Caption, Heading } from '../../components/AppText';
import { Card } from '../../components/Card';
import { ChoiceField } from '../../components/form/ChoiceField';
import { TextField } from '../../components/form/TextField';
import { Column } from '../../components/layout';
import type { RecordIssue } from '../../domain/retirement/recordIssues';
import type { ContributionPeriodView } from '../../services/api/generated';
import { describeCategory, describePeriodDates } from './describePeriod';
import type { PeriodReviewValues } from './periodReview';
import { RecordIssueNotice } from './RecordIssueNotice';

const MAX_REASON_LENGTH = 500;

interface PeriodVerdictCardProps {
  form: UseFormReturn<PeriodReviewValues>;
  period: ContributionPeriodView;
  issues: RecordIssue<ContributionPeriodView>[];
}

export function PeriodVerdictCard({ form, period, issues }: PeriodVerdictCardProps) {
  const { t } = useTranslation();
  const answerName = `verdicts.${period.id}.answer` as const;
  const answer = useWatch({ control: form.control, name: answerName });

  return (
    <Card>
      <Column gap="none">
        <Heading>{period.employerName}</Heading>
        <AppText>{describePeriodDates(period)}</AppText>
        <Caption>{describeCategory(period.category)}</Caption>
      </Column>
      {issues.map((issue) => (
        <RecordIssueNotice key={issue.kind} issue={issue} />
      ))}
      <ChoiceField
        form={form}
        name={answerName}
        label={t('retirement.review.questionLabel', { name: period.employerName })}
        isLabelHidden
        columnCount={2}
        options={[
          { value: 'confirmed', label: t('retirement.review.confirmed') },
          { value: 'flagged', label: t('retirement.review.flagged') },
        ]}
      />
      {answer === 'flagged' && (
        <TextField
          form={form}
          name={`verdicts.${period.id}.reason`}
          label={t('retirement.review.reason')}
          hint={t('retirement.review.reasonHint')}
          multiline
          maxLength={MAX_REASON_LENGTH}
        />
      )}
    </Card>
  );
}
