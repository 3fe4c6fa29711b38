import { execFileSync } from 'node:child_process';

import { referenceCases, rules, runReferenceCase } from '../../test/retirement/referenceCases';
import { estimateRetirement, rankApplicableEstimates } from './estimateRetirement';

const WOMAN = { today: '2027-01-10', sex: 'female', birthDate: '1967-01-10', rules };

it.each(referenceCases)('matches the reference case: $name', (referenceCase) => {
  expect(runReferenceCase(referenceCase)).toEqual(referenceCase.expected);
});

it.each([
  ['America/Sao_Paulo', -180],
  ['Pacific/Kiritimati', 840],
])('matches every reference case in a process in %s', (timeZone, utcOffsetMinutes) => {
  const script = require.resolve('../../test/retirement/printReferenceResults');

  const output = execFileSync(process.execPath, ['--import', 'tsx', script], {
    env: { ...process.env, TZ: timeZone },
    encoding: 'utf8',
  });

  expect(JSON.parse(output)).toEqual({
    utcOffsetMinutes,
    results: referenceCases.map(({ expected }) => expected),
  });
});

it('reports nothing missing for a right that was met before its threshold rose', () => {
  const periods = [{ startDate: '1990-01-01', endDate: null }];

  const { estimates } = estimateRetirement({ ...WOMAN, birthDate: '1967-06-20', periods });

  expect(estimates.find(({ ruleCode }) => ruleCode === 'progressive_age')).toMatchObject({
    eligibleDate: '2027-01-10',
    missingAge: { years: 0, months: 0, days: 0 },
  });
});

it.each([
  ['points', '2020-01-01', 'no_period_by_cutoff'],
  ['toll_50', '2000-01-01', 'too_little_time_at_cutoff'],
])('says why %s does not apply to a period that starts on %s', (code, startDate, exclusion) => {
  const { estimates } = estimateRetirement({ ...WOMAN, periods: [{ startDate, endDate: null }] });

  expect(estimates.find(({ ruleCode }) => ruleCode === code)?.exclusion).toBe(exclusion);
});

it('ranks the first listed rule first when dates are equal', () => {
  const periods = [{ startDate: '2014-01-11', endDate: null }];
  const { estimates } = estimateRetirement({ ...WOMAN, periods });

  const ruleCodes = rankApplicableEstimates(estimates).map(({ ruleCode }) => ruleCode);

  expect(ruleCodes).toEqual(['general', 'age_transition', 'points', 'progressive_age', 'toll_100']);
});
