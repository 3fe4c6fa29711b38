import { differenceInCalendarDays } from 'date-fns/differenceInCalendarDays';
import { format } from 'date-fns/format';

import { countDaysBetween, DATE_PATTERNS, formatInstant, getBrasiliaDate } from '../domain/dates';
import { t } from '../i18n';
import { getToday } from '../services/clock';

const RECENT_DAY_COUNT = 7;

/** "hoje", "ontem", "há 4 dias" or the date, for an instant that the server gave. */
export function describeRecency(instant: string): string {
  const count = countDaysBetween(getBrasiliaDate(instant), getToday());
  if (count <= 0) return t('common.time.today');
  return count < RECENT_DAY_COUNT ? t('common.time.daysAgo', { count }) : formatInstant(instant);
}

/** "hoje, 8h14" or "08/01/2027, 8h14", for a timestamp of the phone's own clock. */
export function describeLocalTime(timestamp: number): string {
  const isToday = differenceInCalendarDays(Date.now(), timestamp) === 0;
  const day = isToday ? t('common.time.today') : format(timestamp, DATE_PATTERNS.numeric);
  return `${day}, ${format(timestamp, DATE_PATTERNS.time)}`;
}
