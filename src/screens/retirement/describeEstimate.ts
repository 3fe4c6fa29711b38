/** The pt-BR wording of rules and estimates. */
import { formatDate } from '../../domain/dates';
import { measureRoundedDistance } from '../../domain/retirement/calendar';
import type { RuleEstimate } from '../../domain/retirement/estimateRetirement';
import type { RuleStep } from '../../domain/retirement/ruleStep';
import { t } from '../../i18n';
import { describeDuration, joinPhrases } from './describePeriod';

/** Null for a step without a minimum age. */
export function describeMinimumAge({ minAge, minAgeMonths }: RuleStep): string | null {
  return minAge + minAgeMonths === 0
    ? null
    : describeDuration({ years: minAge, months: minAgeMonths, days: 0 });
}

function listConditions(step: RuleStep): string[] {
  const minimumAge = describeMinimumAge(step);
  const minimumTime = describeDuration({ years: step.minContributionYears, months: 0, days: 0 });
  return [
    minimumAge !== null && t('retirement.rules.age', { duration: minimumAge }),
    t('retirement.rules.contribution', { duration: minimumTime }),
    step.tollPercent !== null && t('retirement.rules.toll', { percent: step.tollPercent }),
    step.minPoints !== null && t('retirement.rules.points', { points: step.minPoints }),
  ].filter((condition) => condition !== false);
}

/** One sentence on how a rule works, or why it does not apply. It is built from the step's data. */
export function describeRule({ step, exclusion }: RuleEstimate): string {
  const conditions = joinPhrases(listConditions(step));
  if (step.cutoffDate === null) {
    return t('retirement.rules.sentence', { conditions });
  }
  const cutoffDate = formatDate(step.cutoffDate);
  return exclusion
    ? t(`retirement.rules.${exclusion}`, { cutoffDate, years: step.minYearsAtCutoff })
    : t('retirement.rules.transitionSentence', { cutoffDate, conditions });
}

/** What simulated periods do to the earliest date. `recordedDate` is undefined if no rule applies. */
export function describeSimulation(
  recordedDate: string | undefined,
  simulatedDate: string,
): { effect: string; dates?: string } {
  if (recordedDate === undefined) {
    return { effect: t('retirement.simulation.firstDate') };
  }
  if (recordedDate === simulatedDate) {
    return { effect: t('retirement.simulation.sameDate') };
  }
  const duration = describeDuration(measureRoundedDistance(recordedDate, simulatedDate));
  const direction = simulatedDate < recordedDate ? 'earlier' : 'later';
  return {
    effect: t(`retirement.simulation.${direction}`, { duration }),
    dates: t('retirement.simulation.dates', {
      recordedDate: formatDate(recordedDate),
      simulatedDate: formatDate(simulatedDate),
    }),
  };
}

/** "Faltam 2 anos e 3 meses". */
export function describeCountdown(today: string, eligibleDate: string): string {
  const duration = measureRoundedDistance(today, eligibleDate);
  return t('retirement.card.missing', {
    count: duration.years + duration.months + duration.days,
    duration: describeDuration(duration),
  });
}
