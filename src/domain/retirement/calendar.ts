/** Calendar arithmetic on day numbers (days since 1970-01-01), always in UTC. */
import { UTCDate } from '@date-fns/utc';
import { addMonths } from 'date-fns/addMonths';
import { millisecondsInDay } from 'date-fns/constants';
import { differenceInCalendarMonths } from 'date-fns/differenceInCalendarMonths';
import { formatISO } from 'date-fns/formatISO';

export interface Duration {
  years: number;
  months: number;
  days: number;
}

const MONTHS_IN_YEAR = 12;
const HALF_MONTH_DAYS = 15;

function buildDuration(monthCount: number, days: number): Duration {
  return {
    years: Math.floor(monthCount / MONTHS_IN_YEAR),
    months: monthCount % MONTHS_IN_YEAR,
    days,
  };
}

function toUtcDate(day: number): UTCDate {
  return new UTCDate(day * millisecondsInDay);
}

export function toDayNumber(date: string): number {
  return Date.parse(date) / millisecondsInDay;
}

export function toCalendarDate(day: number): string {
  return formatISO(toUtcDate(day), { representation: 'date' });
}

/**
 * A day that the target month lacks gives the first of the next month (Código Civil art. 132 §3),
 * where date-fns gives the last day of the target month.
 */
export function addCivilTime(day: number, years: number, months = 0): number {
  const start = toUtcDate(day);
  const end = addMonths(start, years * MONTHS_IN_YEAR + months);
  const wasClamped = end.getDate() !== start.getDate();
  return end.getTime() / millisecondsInDay + (wasClamped ? 1 : 0);
}

/** The calendar distance from `startDay` to `endDay`. It is zero when `endDay` is not later. */
export function measureDuration(startDay: number, endDay: number): Duration {
  if (endDay <= startDay) {
    return { years: 0, months: 0, days: 0 };
  }
  let monthCount = differenceInCalendarMonths(toUtcDate(endDay), toUtcDate(startDay));
  if (addCivilTime(startDay, 0, monthCount) > endDay) {
    monthCount -= 1;
  }
  return buildDuration(monthCount, endDay - addCivilTime(startDay, 0, monthCount));
}

/** The distance between two dates in either order: to the nearest month, or in days under a month. */
export function measureRoundedDistance(date: string, otherDate: string): Duration {
  const dayNumbers = [toDayNumber(date), toDayNumber(otherDate)];
  const duration = measureDuration(Math.min(...dayNumbers), Math.max(...dayNumbers));
  const monthCount = duration.years * MONTHS_IN_YEAR + duration.months;
  return monthCount === 0
    ? duration
    : buildDuration(monthCount + (duration.days > HALF_MONTH_DAYS ? 1 : 0), 0);
}

export function isZeroDuration({ years, months, days }: Duration): boolean {
  return years === 0 && months === 0 && days === 0;
}
