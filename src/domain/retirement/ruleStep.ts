/** The conditions of one step of a rule, and the first day on which a person meets them. */
import { addCivilTime, measureDuration, toDayNumber } from './calendar';
import {
  type ContributionHistory,
  convertYearsToDays,
  countHeldDays,
  findCompletionDay,
} from './contributionTime';

export interface RuleStep {
  code: string;
  name: string;
  sex: string;
  effectiveFrom: string;
  minAge: number;
  minAgeMonths: number;
  minContributionYears: number;
  minPoints: number | null;
  tollPercent: number | null;
  minYearsAtCutoff: number | null;
  cutoffDate: string | null;
  countsReducedRate: boolean;
}

export interface Contributor {
  birthDay: number;
  /** The days that count for the step. */
  history: ContributionHistory;
  /** The days that the step leaves out of `history`. */
  omittedDayCount: number;
}

export type Exclusion = 'no_period_by_cutoff' | 'too_little_time_at_cutoff';

export const DAYS_IN_POINT = 365;

/** Why `step` can never apply to `history`, or null if it can. */
export function findExclusion(step: RuleStep, history: ContributionHistory): Exclusion | null {
  if (step.cutoffDate === null) {
    return null;
  }
  const heldDays = countHeldDays(history, toDayNumber(step.cutoffDate));
  if (heldDays === 0) {
    return 'no_period_by_cutoff';
  }
  const hasTooLittleTime =
    step.minYearsAtCutoff !== null &&
    heldDays <= convertYearsToDays(history, step.minYearsAtCutoff);
  return hasTooLittleTime ? 'too_little_time_at_cutoff' : null;
}

/** The contribution days that `step` requires, with its toll. */
export function countRequiredDays(step: RuleStep, history: ContributionHistory): number {
  const minimumDays = convertYearsToDays(history, step.minContributionYears);
  if (step.tollPercent === null || step.cutoffDate === null) {
    return minimumDays;
  }
  const missingDays = minimumDays - countHeldDays(history, toDayNumber(step.cutoffDate));
  return minimumDays + Math.ceil((Math.max(0, missingDays) * step.tollPercent) / 100);
}

export function findMinimumAgeDay(step: RuleStep, birthDay: number): number {
  return addCivilTime(birthDay, step.minAge, step.minAgeMonths);
}

function measurePointDays(startDay: number, endDay: number): number {
  const { years } = measureDuration(startDay, endDay);
  return years * DAYS_IN_POINT + endDay - addCivilTime(startDay, years);
}

/** The points held on `day`, times DAYS_IN_POINT: an integer, which compares without rounding. */
export function countPointDays({ birthDay, history }: Contributor, day: number): number {
  const { anchor } = history;
  return (
    measurePointDays(birthDay, day) + measurePointDays(anchor, anchor + countHeldDays(history, day))
  );
}

/** A binary search from `firstDay`, which is valid because points never decrease. */
function findPointsDay(contributor: Contributor, minPoints: number, firstDay: number): number {
  let lowerDay = firstDay;
  let upperDay = addCivilTime(contributor.birthDay, minPoints); // Age alone has the points here.
  while (lowerDay < upperDay) {
    const middleDay = Math.floor((lowerDay + upperDay) / 2);
    if (countPointDays(contributor, middleDay) >= minPoints * DAYS_IN_POINT) {
      upperDay = middleDay;
    } else {
      lowerDay = middleDay + 1;
    }
  }
  return lowerDay;
}

/** The first day before `expiryDay` on which `step` is in force and met, or null. */
export function findQualifyingDay(
  step: RuleStep,
  contributor: Contributor,
  expiryDay: number,
): number | null {
  const { birthDay, history } = contributor;
  if (findExclusion(step, history)) {
    return null;
  }
  let day = Math.max(
    toDayNumber(step.effectiveFrom),
    findMinimumAgeDay(step, birthDay),
    findCompletionDay(history, countRequiredDays(step, history)),
  );
  if (step.minPoints !== null && day < expiryDay) {
    day = findPointsDay(contributor, step.minPoints, day);
  }
  return day < expiryDay ? day : null;
}
