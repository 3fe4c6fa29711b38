import { addCivilTime, type Duration, measureDuration, toDayNumber } from './calendar';

export interface Period {
  startDate: string;
  /** Null while the period is open. */
  endDate: string | null;
  indicator?: string | null;
}

/** Day numbers. Both ends are included. */
interface DayRange {
  firstDay: number;
  lastDay: number;
}

/** The days that count up to today, each one once. */
export interface ContributionHistory {
  today: number;
  /** Sorted and disjoint. */
  ranges: DayRange[];
  dayCount: number;
  /** The first counted day, or tomorrow if there is none. Day counts are read from here. */
  anchor: number;
}

function countRangeDays({ firstDay, lastDay }: DayRange): number {
  return Math.max(0, lastDay - firstDay + 1);
}

export function buildHistory(today: number, periods: readonly Period[]): ContributionHistory {
  const sortedRanges = periods
    .map(({ startDate, endDate }) => ({
      firstDay: toDayNumber(startDate),
      lastDay: endDate === null ? today : Math.min(toDayNumber(endDate), today),
    }))
    .filter((range) => countRangeDays(range) > 0)
    .sort((left, right) => left.firstDay - right.firstDay);

  const ranges: DayRange[] = [];
  for (const range of sortedRanges) {
    const previousRange = ranges.at(-1);
    if (previousRange && range.firstDay <= previousRange.lastDay) {
      previousRange.lastDay = Math.max(previousRange.lastDay, range.lastDay);
    } else {
      ranges.push(range);
    }
  }
  return {
    today,
    ranges,
    dayCount: ranges.reduce((total, range) => total + countRangeDays(range), 0),
    anchor: ranges[0]?.firstDay ?? today + 1,
  };
}

/** The contribution days held at the end of `day`. Every day after today counts. */
export function countHeldDays(history: ContributionHistory, day: number): number {
  if (day >= history.today) {
    return history.dayCount + day - history.today;
  }
  return history.ranges.reduce(
    (total, { firstDay, lastDay }) =>
      total + countRangeDays({ firstDay, lastDay: Math.min(lastDay, day) }),
    0,
  );
}

/** The first day at whose end `dayCount` contribution days are held. */
export function findCompletionDay(history: ContributionHistory, dayCount: number): number {
  if (dayCount <= 0) {
    return -Infinity;
  }
  let missingDays = dayCount;
  for (const range of history.ranges) {
    if (missingDays <= countRangeDays(range)) {
      return range.firstDay + missingDays - 1;
    }
    missingDays -= countRangeDays(range);
  }
  return history.today + missingDays;
}

export function convertYearsToDays({ anchor }: ContributionHistory, years: number): number {
  return addCivilTime(anchor, years) - anchor;
}

export function convertDaysToDuration({ anchor }: ContributionHistory, dayCount: number): Duration {
  return measureDuration(anchor, anchor + dayCount);
}

/** The total of `periods` up to `today`. Overlaps count once, and open periods end today. */
export function measureContributionTime({
  today,
  periods,
}: {
  today: string;
  periods: readonly Period[];
}): { contributionDays: number; contributionTime: Duration } {
  const history = buildHistory(toDayNumber(today), periods);
  return {
    contributionDays: history.dayCount,
    contributionTime: convertDaysToDuration(history, history.dayCount),
  };
}
