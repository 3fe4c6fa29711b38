/** A statement's reference is a year (`2026`) or a month (`2026-12`). References sort as text. */
import type { ReferenceRange } from '../../services/api/generated';
import { DATE_PATTERNS, formatDate } from '../dates';

/** The most months that the server returns at once. */
export const MAX_RANGE_MONTH_COUNT = 120;

function toMonthNumber(month: string): number {
  return Number(month.slice(0, 4)) * 12 + Number(month.slice(5, 7)) - 1;
}

export function shiftMonth(month: string, offset: number): string {
  const monthNumber = toMonthNumber(month) + offset;
  return `${Math.floor(monthNumber / 12)}-${String((monthNumber % 12) + 1).padStart(2, '0')}`;
}

export function countMonths({ first, last }: ReferenceRange): number {
  return toMonthNumber(last) - toMonthNumber(first) + 1;
}

/** Oldest first. */
export function listMonths(range: ReferenceRange): string[] {
  return Array.from({ length: countMonths(range) }, (_, index) => shiftMonth(range.first, index));
}

/** Newest first. */
export function listYears({ first, last }: ReferenceRange): string[] {
  const lastYear = Number(last.slice(0, 4));
  const yearCount = lastYear - Number(first.slice(0, 4)) + 1;
  return Array.from({ length: yearCount }, (_, index) => String(lastYear - index));
}

/** The last `monthCount` months of `range`, or all of a shorter one. */
export function takeLastMonths(range: ReferenceRange, monthCount: number): ReferenceRange {
  const first = shiftMonth(range.last, 1 - monthCount);
  return { first: first < range.first ? range.first : first, last: range.last };
}

/** "dezembro de 2026" by default. */
export function formatMonth(month: string, pattern: string = DATE_PATTERNS.monthYear): string {
  return formatDate(`${month}-01`, pattern);
}
