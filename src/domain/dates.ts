/**
 * A calendar date is a `YYYY-MM-DD` string and an instant is an ISO 8601 timestamp. Both are read as
 * UTC dates, so that no result depends on the phone's time zone.
 */
import { UTCDate } from '@date-fns/utc';
import { differenceInCalendarDays } from 'date-fns/differenceInCalendarDays';
import { format } from 'date-fns/format';
import { ptBR } from 'date-fns/locale/pt-BR';

/** Brasília has had no daylight saving since 2019. */
const BRASILIA_OFFSET_MS = -3 * 60 * 60 * 1000;

export const DATE_PATTERNS = {
  iso: 'yyyy-MM-dd',
  numeric: 'dd/MM/yyyy',
  dayMonth: "d 'de' MMMM",
  dayShortMonth: "d 'de' MMM.",
  long: "d 'de' MMMM 'de' yyyy",
  monthYear: "MMMM 'de' yyyy",
  time: "H'h'mm",
} as const;

/** Formats a calendar date with a date-fns pattern, in pt-BR. */
export function formatDate(
  date: string | UTCDate,
  pattern: string = DATE_PATTERNS.numeric,
): string {
  return format(new UTCDate(date), pattern, { locale: ptBR });
}

/** Formats an instant as the clock in Brasília shows it. */
export function formatInstant(
  instant: string | number,
  pattern: string = DATE_PATTERNS.numeric,
): string {
  return formatDate(new UTCDate(new Date(instant).getTime() + BRASILIA_OFFSET_MS), pattern);
}

export function getBrasiliaDate(instant: string | number): string {
  return formatInstant(instant, DATE_PATTERNS.iso);
}

export function countDaysBetween(startDate: string, endDate: string): number {
  return differenceInCalendarDays(new UTCDate(endDate), new UTCDate(startDate));
}

/** Inserts the slashes of `dd/mm/aaaa` while leaving a typed `1/3/1966` as it is. */
export function maskTypedDate(text: string): string {
  return text
    .replace(/\D+/g, '/')
    .replace(/^\//, '')
    .replace(/^(\d{2})(\d)/, '$1/$2')
    .replace(/^(\d{1,2}\/\d{2})(\d)/, '$1/$2')
    .replace(/^(\d+\/\d+\/\d{4}).+/, '$1');
}

export type TypedDate =
  { date: string; error?: never } | { date?: never; error: 'incomplete' | 'nonexistent' };

export function parseTypedDate(text: string): TypedDate {
  const [, day, month, year] =
    /^(\d{1,2})\/(\d{1,2})\/((?:19|20)\d{2})$/.exec(maskTypedDate(text)) ?? [];
  if (!day || !month || !year) {
    return { error: 'incomplete' };
  }
  const date = new UTCDate(Number(year), Number(month) - 1, Number(day));
  const exists = date.getDate() === Number(day) && date.getMonth() === Number(month) - 1;
  return exists ? { date: formatDate(date, DATE_PATTERNS.iso) } : { error: 'nonexistent' };
}

/** Returns the calendar date of text that a DateField has validated. */
export function convertTypedDate(text: string): string {
  const { date, error } = parseTypedDate(text);
  if (error) {
    throw new Error(`Typed date is ${error}`);
  }
  return date;
}
