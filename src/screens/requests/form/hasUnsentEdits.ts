import { normalizeAnswer } from '../../../domain/answerFormats';
import type {
  PeriodReviewSubmission,
  RequestDetail,
  RequestSubmission,
} from '../../../services/api/generated';

function listReviewValues(review: PeriodReviewSubmission | null | undefined): string[] {
  const { periods = [], missingPeriods = [] } = review ?? {};
  return [
    ...periods.map(({ periodId, confirmed, reason }) => [periodId, confirmed, reason].join(' ')),
    ...missingPeriods.map(({ employerName, startDate, endDate }) =>
      [employerName, startDate, endDate].join(' '),
    ),
  ];
}

/** Ignores order and white space, which the server may change. */
function serializeValues(values: (string | null | undefined)[]): string {
  return values
    .map((value) => normalizeAnswer(value ?? '', 'plain'))
    .sort()
    .join('\n');
}

/**
 * Tells whether `request` differs from `submission`. After a lost response, the server answers a
 * retry with the request of the first attempt, whatever the user has edited since.
 */
export function hasUnsentEdits(submission: RequestSubmission, request: RequestDetail): boolean {
  const submittedValues = [
    ...Object.entries(submission.answers ?? {}).map(([key, value]) => `${key} ${value}`),
    ...Object.values(submission.photos ?? {}).flat(),
    ...listReviewValues(submission.periodReview),
    submission.contactPreference,
    submission.appealedRequestId,
  ];
  const storedValues = [
    ...request.answers.map(({ key, value }) => `${key} ${value}`),
    ...request.attachments.map(({ uploadId }) => uploadId),
    ...listReviewValues(request.periodReview),
    request.contactPreference,
    request.appealedRequest?.id,
  ];
  return serializeValues(submittedValues) !== serializeValues(storedValues);
}
