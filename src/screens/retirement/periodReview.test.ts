import { buildReviewSubmission } from './periodReview';

it('drops the reason of a period that was flagged and then confirmed', () => {
  const verdicts = { first: { answer: 'confirmed', reason: 'Saí antes' } } as const;

  const { periods } = buildReviewSubmission(['first'], { verdicts, missingPeriods: [] });

  expect(periods).toEqual([{ periodId: 'first', confirmed: true }]);
});

it("drops a draft's verdict on a period that has left the record", () => {
  const verdicts = { removed: { answer: 'confirmed', reason: '' } } as const;

  const { periods } = buildReviewSubmission([], { verdicts, missingPeriods: [] });

  expect(periods).toEqual([]);
});

it('converts a typed missing period that has no end', () => {
  const missingPeriods = [
    { employerName: ' Sítio Bom Jesus ', startDate: '1/3/1990', endDate: '' },
  ];

  const submission = buildReviewSubmission([], { verdicts: {}, missingPeriods });

  expect(submission.missingPeriods).toEqual([
    { employerName: 'Sítio Bom Jesus', startDate: '1990-03-01', endDate: null },
  ]);
});
