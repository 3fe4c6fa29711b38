/** The period review's form values, and their conversion to the API's submission. */
import { convertTypedDate } from '../../domain/dates';
import type { PeriodReviewSubmission } from '../../services/api/generated';

/** A period as it is typed. */
export interface PeriodValues {
  employerName: string;
  startDate: string;
  endDate: string;
}

export interface PeriodReviewValues {
  /** By period id, so that a draft survives a change to the record. */
  verdicts: Record<string, { answer: '' | 'confirmed' | 'flagged'; reason: string }>;
  missingPeriods: PeriodValues[];
}

export const BLANK_PERIOD: PeriodValues = { employerName: '', startDate: '', endDate: '' };

export function buildBlankReview(periodIds: string[]): PeriodReviewValues {
  return {
    verdicts: Object.fromEntries(periodIds.map((id) => [id, { answer: '', reason: '' }])),
    missingPeriods: [],
  };
}

/** `values` must be valid. Verdicts on periods that are not in `periodIds` are dropped. */
export function buildReviewSubmission(
  periodIds: string[],
  { verdicts, missingPeriods }: PeriodReviewValues,
): PeriodReviewSubmission {
  return {
    periods: periodIds.map((periodId) =>
      verdicts[periodId]?.answer === 'confirmed'
        ? { periodId, confirmed: true }
        : { periodId, confirmed: false, reason: verdicts[periodId]?.reason.trim() },
    ),
    missingPeriods: missingPeriods.map(({ employerName, startDate, endDate }) => ({
      employerName: employerName.trim(),
      startDate: convertTypedDate(startDate),
      endDate: endDate.trim() === '' ? null : convertTypedDate(endDate),
    })),
  };
}
