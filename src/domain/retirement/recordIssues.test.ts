import { rules } from '../../test/retirement/referenceCases';
import { estimateDateWithout, findRecordIssues } from './recordIssues';

const CLOSED_JOB = { startDate: '2015-01-01', endDate: '2018-12-31', category: 'employee' };
const OPEN_JOB = { startDate: '2010-01-01', endDate: null, category: 'employee' };

it.each([
  ['a pending indicator', [{ ...CLOSED_JOB, indicator: 'PEXT' }], ['pending']],
  ['a confirmed indicator', [{ ...CLOSED_JOB, indicator: 'AEXT-VT' }], []],
  ['an open job that a later job follows', [OPEN_JOB, CLOSED_JOB], ['open_before_later_job']],
  ['an open job that is the latest', [{ ...OPEN_JOB, startDate: '2020-01-01' }, CLOSED_JOB], []],
  [
    'an open job with later self-paid time',
    [OPEN_JOB, { ...CLOSED_JOB, category: 'optional' }],
    [],
  ],
  [
    'an open self-employed period',
    [{ ...OPEN_JOB, category: 'self-employed' }],
    ['open_self_paid'],
  ],
  ['an open optional period', [{ ...OPEN_JOB, category: 'optional' }], ['open_self_paid']],
])('classifies %s', (_, periods, expectedKinds) => {
  expect(findRecordIssues(periods).map(({ kind }) => kind)).toEqual(expectedKinds);
});

it('estimates the earliest date without one period', () => {
  const pendingPeriod = { startDate: '2000-01-01', endDate: '2003-12-31', indicator: 'PEXT' };
  const periods = [pendingPeriod, { startDate: '2016-01-11', endDate: null }];
  const input = { today: '2027-01-10', sex: 'female', birthDate: '1967-01-10', periods, rules };

  expect(estimateDateWithout(pendingPeriod, input)).toBe('2031-01-10');
});
