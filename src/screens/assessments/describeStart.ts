/** Dates and times on the branch's clock. The phone's time zone plays no part. */
import { DATE_PATTERNS, formatDate } from '../../domain/dates';
import { capitalizeText } from '../../domain/text';
import { t } from '../../i18n';
import type { SlotView } from '../../services/api/generated';

type LocalStart = Pick<SlotView, 'localDate' | 'localTime'>;

/** "Terça-feira, 19 de janeiro" */
export function describeDay(localDate: string, pattern: string = DATE_PATTERNS.dayMonth): string {
  return capitalizeText(formatDate(localDate, `EEEE, ${pattern}`));
}

/** "9h20" */
export function formatLocalTime({ localDate, localTime }: LocalStart): string {
  return formatDate(`${localDate}T${localTime}Z`, DATE_PATTERNS.time);
}

/** "Terça-feira, 19 de janeiro de 2027, às 9h20" */
export function describeStart(start: LocalStart, pattern: string = DATE_PATTERNS.long): string {
  return t('assessments.dateAndTime', {
    date: describeDay(start.localDate, pattern),
    time: formatLocalTime(start),
  });
}

/** `instant` on the branch's clock, by the UTC offset that the branch has at `start`. */
export function convertToBranchTime(
  instant: string,
  { start, localDate, localTime }: LocalStart & { start: string },
): LocalStart {
  const offsetMs = Date.parse(`${localDate}T${localTime}Z`) - Date.parse(start);
  const localTimestamp = new Date(Date.parse(instant) + offsetMs).toISOString();
  return { localDate: localTimestamp.slice(0, 10), localTime: localTimestamp.slice(11, 19) };
}
