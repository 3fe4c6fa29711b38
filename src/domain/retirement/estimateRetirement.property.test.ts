import fc from 'fast-check';

import { rules } from '../../test/retirement/referenceCases';
import { searchEligibleDate } from '../../test/retirement/searchDayByDay';
import { toCalendarDate, toDayNumber } from './calendar';
import { estimateRetirement } from './estimateRetirement';

fc.configureGlobal({ seed: 20191113, numRuns: 100 });

function generateDay(firstDate: string, lastDate: string) {
  return fc.noBias(fc.integer({ min: toDayNumber(firstDate), max: toDayNumber(lastDate) }));
}

const anyPeriod = fc
  .record({
    startDay: generateDay('1980-01-01', '2028-12-31'),
    extraDays: fc.option(fc.integer({ min: 0, max: 9000 })),
    indicator: fc.constantFrom(null, null, 'PEXT', 'IREC-MEI'),
  })
  .map(({ startDay, extraDays, indicator }) => ({
    startDate: toCalendarDate(startDay),
    endDate: extraDays === null ? null : toCalendarDate(startDay + extraDays),
    indicator,
  }));

const anyInput = fc
  .record({
    today: generateDay('2019-01-01', '2035-12-31').map(toCalendarDate),
    sex: fc.constantFrom('female', 'male'),
    birthDate: fc.oneof(
      generateDay('1950-01-01', '1979-12-31').map(toCalendarDate),
      fc.constantFrom('1964-02-29', '1966-08-31', '1965-12-01'),
    ),
    periods: fc.array(anyPeriod, { maxLength: 6 }),
  })
  .map((person) => ({ ...person, rules }));

it('gives the same estimate for any order of the periods', () => {
  const anyInputWithOrder = anyInput.chain((input) =>
    fc.tuple(
      fc.constant(input),
      fc.shuffledSubarray(input.periods, { minLength: input.periods.length }),
    ),
  );

  fc.assert(
    fc.property(anyInputWithOrder, ([input, periods]) => {
      expect(estimateRetirement({ ...input, periods })).toEqual(estimateRetirement(input));
    }),
  );
});

it('gives the same estimate when a period is split in two', () => {
  fc.assert(
    fc.property(anyInput, anyPeriod, fc.nat(), (input, period, offset) => {
      const startDay = toDayNumber(period.startDate);
      const extraDays = toDayNumber(period.endDate ?? input.today) - startDay;
      fc.pre(extraDays > 0);
      const splitDay = startDay + (offset % extraDays);
      const parts = [
        { ...period, endDate: toCalendarDate(splitDay) },
        { ...period, startDate: toCalendarDate(splitDay + 1) },
      ];

      expect(estimateRetirement({ ...input, periods: [...input.periods, ...parts] })).toEqual(
        estimateRetirement({ ...input, periods: [...input.periods, period] }),
      );
    }),
  );
});

it('never lowers contributionDays when a period is added', () => {
  fc.assert(
    fc.property(anyInput, anyPeriod, (input, period) => {
      const extendedEstimate = estimateRetirement({
        ...input,
        periods: [...input.periods, period],
      });

      expect(extendedEstimate.contributionDays).toBeGreaterThanOrEqual(
        estimateRetirement(input).contributionDays,
      );
    }),
  );
});

it('finds the same dates as a day-by-day search', () => {
  fc.assert(
    fc.property(anyInput, (input) => {
      const { estimates } = estimateRetirement(input);

      expect(estimates.map(({ eligibleDate }) => eligibleDate)).toEqual(
        estimates.map(({ ruleCode }) => searchEligibleDate(input, ruleCode)),
      );
    }),
  );
});
