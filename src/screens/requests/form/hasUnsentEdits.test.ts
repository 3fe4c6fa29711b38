import { buildPhoto, buildRequest } from '../../../../dev/memoryApi/requestData';
import type { RequestSubmission } from '../../../services/api/generated';
import { hasUnsentEdits } from './hasUnsentEdits';

const PERIOD = { periodId: 'period-1', confirmed: false, reason: 'Saí em 2009' };
const SUBMISSION: RequestSubmission = {
  serviceTypeId: 'service-1',
  answers: { city: 'Ouro Preto' },
  photos: { certificate: ['upload-1'] },
  contactPreference: 'app',
  periodReview: { periods: [PERIOD] },
};
const REQUEST = buildRequest({
  answers: [
    { key: 'city', label: 'Cidade', format: 'plain', value: 'Ouro Preto', choiceLabel: null },
  ],
  attachments: [buildPhoto('Certidão', 'upload-1')],
  contactPreference: 'app',
  periodReview: {
    periods: [{ ...PERIOD, employerName: 'Padaria', startDate: '2001-03-01', endDate: null }],
    missingPeriods: [],
  },
});

it('ignores white space that the server removed', () => {
  const periodReview = { periods: [{ ...PERIOD, reason: ' Saí  em 2009 ' }] };

  expect(hasUnsentEdits({ ...SUBMISSION, periodReview }, REQUEST)).toBe(false);
});

it.each<Partial<RequestSubmission>>([
  { answers: { city: 'Mariana' } },
  { answers: {} },
  { photos: { certificate: ['upload-1', 'upload-2'] } },
  { contactPreference: 'email' },
  { appealedRequestId: 'request-2' },
  { periodReview: { periods: [{ ...PERIOD, confirmed: true, reason: null }] } },
])('detects the edit %j', (edit) => {
  expect(hasUnsentEdits({ ...SUBMISSION, ...edit }, REQUEST)).toBe(true);
});
