/** The pt-BR wording of a start on the branch's clock. The phone's time zone plays no part. */
import { formatLocalTime, type LocalStart } from '../../domain/appointments';
import { DATE_PATTERNS, formatDate } from '../../domain/dates';
import { capitalizeText } from '../../domain/text';
import { t } from '../../i18n';

/** "Terça-feira, 19 de janeiro" */
export function describeDay(localDate: string, pattern: string = DATE_PATTERNS.dayMonth): string {
  return capitalizeText(formatDate(localDate, `EEEE, ${pattern}`));
}

/** "Terça-feira, 19 de janeiro de 2027, às 9h20" */
export function describeStart(start: LocalStart, pattern: string = DATE_PATTERNS.long): string {
  return t('assessments.dateAndTime', {
    date: describeDay(start.localDate, pattern),
    time: formatLocalTime(start),
  });
}
