import { buildTimeAxis, splitTimeAxis } from './timeAxis';

const AXIS = { startDate: '2020-01-01', endDate: '2020-01-08' };

it('starts the axis at the earliest period', () => {
  const periods = [
    { startDate: '2020-01-05', endDate: null },
    { startDate: '2020-01-01', endDate: '2020-01-02' },
  ];

  expect(buildTimeAxis('2020-01-08', periods)).toEqual(AXIS);
});

it.each([
  ['2020-01-04', { before: 0.25, inside: 0.25, after: 0.5 }],
  [null, { before: 0.25, inside: 0.75, after: 0 }],
  ['2030-01-01', { before: 0.25, inside: 0.75, after: 0 }],
])('splits the axis at a period that ends on %s', (endDate, expectedShares) => {
  expect(splitTimeAxis(AXIS, { startDate: '2020-01-03', endDate })).toEqual(expectedShares);
});
