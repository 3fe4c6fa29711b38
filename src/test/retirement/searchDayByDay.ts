/** The definition of an eligible date, as a slow search that shares no code with the estimate. */
import type { RetirementInput } from '../../domain/retirement/estimateRetirement';
import type { RuleStep } from '../../domain/retirement/ruleStep';

const DAY_MS = 86_400_000;
const SEARCH_YEARS = 120;

const parseDay = (date: string) => Date.parse(date) / DAY_MS;

function addMonths(day: number, monthCount: number): number {
  const date = new Date(day * DAY_MS);
  const [year, month] = [date.getUTCFullYear(), date.getUTCMonth() + monthCount];
  return Math.min(Date.UTC(year, month, date.getUTCDate()), Date.UTC(year, month + 1, 1)) / DAY_MS;
}

/** Whole years from `startDay` to `endDay` times 365, plus the remaining days. */
function countPointDays(startDay: number, endDay: number): number {
  let years = Math.floor((endDay - startDay) / 366);
  while (addMonths(startDay, (years + 1) * 12) <= endDay) years += 1;
  return years * 365 + endDay - addMonths(startDay, years * 12);
}

/** The days that count, in order, up to today. */
function listCountedDays({ today, periods }: RetirementInput, countsReducedRate: boolean) {
  const days = new Set<number>();
  for (const { startDate, endDate, indicator } of periods) {
    if (!countsReducedRate && indicator?.startsWith('IREC-')) continue;
    const lastDay = Math.min(parseDay(endDate ?? today), parseDay(today));
    for (let day = parseDay(startDate); day <= lastDay; day += 1) days.add(day);
  }
  return [...days].sort((left, right) => left - right);
}

function searchStep(input: RetirementInput, step: RuleStep, expiryDay: number): number | null {
  const today = parseDay(input.today);
  const birthDay = parseDay(input.birthDate);
  const countedDays = listCountedDays(input, step.countsReducedRate);
  const anchor = countedDays[0] ?? today + 1;
  const convertYears = (years: number) => addMonths(anchor, years * 12) - anchor;
  const countHeldDays = (lastDay: number) =>
    countedDays.filter((day) => day <= lastDay).length + Math.max(0, lastDay - today);

  let requiredDays = convertYears(step.minContributionYears);
  if (step.cutoffDate !== null) {
    const daysAtCutoff = countHeldDays(parseDay(step.cutoffDate));
    if (daysAtCutoff <= convertYears(step.minYearsAtCutoff ?? 0)) return null;
    const missingDays = Math.max(0, requiredDays - daysAtCutoff);
    requiredDays += Math.ceil((missingDays * (step.tollPercent ?? 0)) / 100);
  }

  const minimumAgeDay = addMonths(birthDay, step.minAge * 12 + step.minAgeMonths);
  const countedDaySet = new Set(countedDays);
  let heldDays = countHeldDays(parseDay(step.effectiveFrom) - 1);
  for (let day = parseDay(step.effectiveFrom); day < expiryDay; day += 1) {
    if (day > today || countedDaySet.has(day)) heldDays += 1;
    if (day < minimumAgeDay || heldDays < requiredDays) continue;
    const pointDays = countPointDays(birthDay, day) + countPointDays(anchor, anchor + heldDays);
    if (pointDays >= (step.minPoints ?? 0) * 365) return day;
  }
  return null;
}

/** `input.rules` must list each rule's steps oldest first. */
export function searchEligibleDate(input: RetirementInput, ruleCode: string): string | null {
  const today = parseDay(input.today);
  const steps = input.rules.filter(({ code, sex }) => code === ruleCode && sex === input.sex);
  for (const [index, step] of steps.entries()) {
    const nextStep = steps[index + 1];
    const expiryDay = nextStep ? parseDay(nextStep.effectiveFrom) : today + SEARCH_YEARS * 366;
    const day = searchStep(input, step, expiryDay);
    if (day !== null) return new Date(Math.max(day, today) * DAY_MS).toISOString().slice(0, 10);
  }
  return null;
}
