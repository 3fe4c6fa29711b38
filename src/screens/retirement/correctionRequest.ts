/** The parameters of a pre-filled "Acerto de vínculos" request. */
import { formatDate } from '../../domain/dates';
import type { RecordIssue } from '../../domain/retirement/recordIssues';
import type { ContributionPeriodView } from '../../services/api/generated';

const CORRECTION_SERVICE_CODE = 'correct_employment_record';

export const MISSING_PERIOD_CORRECTION = {
  serviceCode: CORRECTION_SERVICE_CODE,
  answers: { problem: 'missing_period' },
};

export function buildIssueCorrection({ kind, period }: RecordIssue<ContributionPeriodView>) {
  return {
    serviceCode: CORRECTION_SERVICE_CODE,
    answers: {
      problem: kind === 'pending' ? 'pending_indicator' : 'missing_end_date',
      employer: period.employerName,
      startDate: formatDate(period.startDate),
      ...(period.endDate !== null && { endDate: formatDate(period.endDate) }),
    },
  };
}
