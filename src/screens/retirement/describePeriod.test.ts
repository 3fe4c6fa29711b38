import {
  describeDuration,
  describeIndicator,
  describeMissingTime,
  describePeriodMonths,
} from './describePeriod';

it.each([
  [{ years: 0, months: 0, days: 0 }, '0 dias'],
  [{ years: 13, months: 0, days: 0 }, '13 anos'],
  [{ years: 1, months: 0, days: 2 }, '1 ano e 2 dias'],
  [{ years: 7, months: 1, days: 29 }, '7 anos, 1 mês e 29 dias'],
])('words the duration %j', (duration, expectedText) => {
  expect(describeDuration(duration)).toBe(expectedText);
});

it.each([
  [{ years: 0, months: 1, days: 0 }, 'falta 1 mês'],
  [{ years: 1, months: 1, days: 0 }, 'faltam 1 ano e 1 mês'],
])('makes the verb agree with the missing time %j', (duration, expectedText) => {
  expect(describeMissingTime(duration)).toBe(expectedText);
});

it('words an unknown pending indicator without its code', () => {
  expect(describeIndicator('PXYZ')).toBe(
    'Este período tem uma pendência e precisa ser confirmado.',
  );
});

it.each([
  ['2022-12-22', '12/2022'],
  ['2023-01-05', '12/2022 a 01/2023'],
  [null, 'desde 12/2022'],
])('words the months of a period that ends on %s', (endDate, expectedText) => {
  expect(describePeriodMonths({ startDate: '2022-12-20', endDate })).toBe(expectedText);
});
