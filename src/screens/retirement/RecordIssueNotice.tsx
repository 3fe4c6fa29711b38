import { useTranslation } from 'react-i18next';

import { Notice } from '../../components/Notice';
import type { RecordedPeriod, RecordIssue } from '../../domain/retirement/recordIssues';
import { describeIndicator } from './describePeriod';

export function RecordIssueNotice({
  issue: { kind, period },
}: {
  issue: RecordIssue<RecordedPeriod>;
}) {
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
