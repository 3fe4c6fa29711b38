import { useNavigation } from '@react-navigation/native';

import { AppText } from '../../components/AppText';
import { Button } from '../../components/Button';
import { Card } from '../../components/Card';
import { Column } from '../../components/layout';
import { DividedList } from '../../components/ListRow';
import { DATE_PATTERNS, formatDate } from '../../domain/dates';
import {
  estimateEarliestRule,
  type RetirementInput,
} from '../../domain/retirement/estimateRetirement';
import { estimateDateWithout, findRecordIssues } from '../../domain/retirement/recordIssues';
import { t } from '../../i18n';
import type { ContributionPeriodView } from '../../services/api/generated';
import { createStyles, spacing } from '../../theme';
import { buildIssueCorrection } from './correctionRequest';
import { RecordIssueNotice } from './RecordIssueNotice';

function describeDateWithout(period: ContributionPeriodView, input: RetirementInput): string {
  const date = estimateDateWithout(period, input);
  if (date === undefined) {
    return t('retirement.issues.noDateWithout');
  }
  return date === estimateEarliestRule(input)?.eligibleDate
    ? t('retirement.issues.sameDateWithout')
    : t('retirement.issues.dateWithout', { date: formatDate(date, DATE_PATTERNS.long) });
}

interface RecordIssuesCardProps {
  recordedPeriods: ContributionPeriodView[];
  /** The input of the estimate on screen, which holds `recordedPeriods`. */
  input: RetirementInput;
}

export function RecordIssuesCard({ recordedPeriods, input }: RecordIssuesCardProps) {
  const styles = useStyles();
  const navigation = useNavigation();
  const issues = findRecordIssues(recordedPeriods);
  if (issues.length === 0) {
    return null;
  }

  return (
    <Card title={t('retirement.issues.title')}>
      <DividedList>
        {issues.map((issue) => (
          <Column key={`${issue.kind}-${issue.period.id}`} gap="sm" style={styles.issue}>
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
              onPress={() => navigation.navigate('RequestForm', buildIssueCorrection(issue))}
            />
          </Column>
        ))}
      </DividedList>
    </Card>
  );
}

const useStyles = createStyles(() => ({ issue: { paddingBottom: spacing.sm } }));
