/** The pt-BR wording of durations and contribution periods. */
import { formatDate } from '../../domain/dates';
import type { Duration } from '../../domain/retirement/calendar';
import type { Period } from '../../domain/retirement/contributionTime';
import { isPendingIndicator, isReducedRateIndicator } from '../../domain/retirement/indicators';
import { t } from '../../i18n';
import type messages from '../../i18n/pt-BR/retirement.json';
import type { ContributionCategory } from '../../services/api/generated';

const DURATION_UNITS = ['years', 'months', 'days'] as const;

const INDICATOR_MEANINGS = new Map<string, keyof typeof messages.indicators>([
  ['PEXT', 'reportedLate'],
  ['PVIN-IRREG', 'underReview'],
  ['PREC-MENOR-MIN', 'belowMinimumWage'],
  ['PSC-MEN-SM-EC103', 'belowMinimumWage'],
  ['PADM-EMPR', 'outsideEmployerDates'],
  ['AEXT-VT', 'lateReportConfirmed'],
]);

/** "a", "a e b" or "a, b e c". */
export function joinPhrases(phrases: string[]): string {
  return phrases.length < 2
    ? phrases.join('')
    : t('retirement.pair', { first: phrases.slice(0, -1).join(', '), second: phrases.at(-1) });
}

/** "13 anos", "1 ano e 2 dias" or "7 anos, 1 mês e 29 dias". */
export function describeDuration(duration: Duration): string {
  const parts = DURATION_UNITS.filter((unit) => duration[unit] > 0).map((unit) =>
    t(`retirement.duration.${unit}`, { count: duration[unit] }),
  );
  return parts.length > 0 ? joinPhrases(parts) : t('retirement.duration.days', { count: 0 });
}

/** "falta 1 mês" or "faltam 2 anos". */
export function describeMissingTime(duration: Duration): string {
  return t('retirement.duration.missing', {
    count: duration.years + duration.months + duration.days,
    duration: describeDuration(duration),
  });
}

/** "01/03/2005 a 31/08/2009" or "02/05/2023 até hoje". */
export function describePeriodDates({ startDate, endDate }: Period): string {
  return endDate === null
    ? t('retirement.period.open', { startDate: formatDate(startDate) })
    : t('retirement.period.closed', {
        startDate: formatDate(startDate),
        endDate: formatDate(endDate),
      });
}

export function describeCategory(category: ContributionCategory): string {
  return t(`retirement.categories.${category}`);
}

/** One or two sentences on what an indicator of the record means. It never repeats the code. */
export function describeIndicator(indicator: string): string {
  if (isReducedRateIndicator(indicator)) {
    return t('retirement.indicators.reducedRate');
  }
  const fallback = isPendingIndicator(indicator) ? 'otherPending' : 'other';
  return t(`retirement.indicators.${INDICATOR_MEANINGS.get(indicator) ?? fallback}`);
}

/** "03/2005 a 12/2010", "desde 09/2022", or "12/2022" for a period within one month. */
export function describePeriodMonths({ startDate, endDate }: Period): string {
  const start = formatDate(startDate, 'MM/yyyy');
  if (endDate === null) return t('retirement.periods.openMonths', { start });
  const end = formatDate(endDate, 'MM/yyyy');
  return start === end ? start : t('retirement.periods.months', { start, end });
}
