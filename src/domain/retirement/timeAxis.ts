import { toDayNumber } from './calendar';
import type { Period } from './contributionTime';

/** A linear scale from the first period's start to today. */
export interface TimeAxis {
  startDate: string;
  endDate: string;
}

export function buildTimeAxis(today: string, periods: readonly Period[]): TimeAxis {
  const startDate = periods.reduce(
    (earliest, period) => (period.startDate < earliest ? period.startDate : earliest),
    today,
  );
  return { startDate, endDate: today };
}

/** The fractions of the axis, from 0 to 1, that lie before `period`, inside it and after it. */
export function splitTimeAxis(axis: TimeAxis, period: Period) {
  const axisStart = toDayNumber(axis.startDate);
  const axisLength = toDayNumber(axis.endDate) - axisStart + 1;
  const locateDay = (day: number) => Math.min(1, (day - axisStart) / axisLength);
  const start = locateDay(toDayNumber(period.startDate));
  const end = locateDay(toDayNumber(period.endDate ?? axis.endDate) + 1);
  return { before: start, inside: end - start, after: 1 - end };
}
