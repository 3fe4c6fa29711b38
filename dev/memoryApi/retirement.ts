import { http, HttpResponse, type RequestHandler } from 'msw';

import defaultRules from '../../server/src/amparo/retirement/default_rules.json';
import { addCivilTime, toCalendarDate, toDayNumber } from '../../src/domain/retirement/calendar';
import { measureContributionTime } from '../../src/domain/retirement/contributionTime';
import type {
  ContributionPeriodView,
  RetirementRuleView,
  Sex,
} from '../../src/services/api/generated';
import type { MemoryState } from '.';
import { buildUrl, generateId, getRelativeDate } from './support';

const CONTRIBUTION_YEARS = 13;

export function buildContributionPeriod(
  overrides: Partial<ContributionPeriodView> = {},
): ContributionPeriodView {
  return {
    id: generateId(),
    employerName: 'Padaria Flor do Trigo',
    startDate: '2005-03-01',
    endDate: '2010-12-31',
    category: 'employee',
    monthlyBase: '1450.00',
    indicator: null,
    ...overrides,
  };
}

/** Three jobs that add up to exactly CONTRIBUTION_YEARS today. */
function buildPeriods(): ContributionPeriodView[] {
  const today = getRelativeDate(0);
  const year = Number(today.slice(0, 4));
  const firstJob = buildContributionPeriod({
    startDate: `${year - 22}-03-01`,
    endDate: `${year - 17}-12-31`,
  });
  const secondJob = buildContributionPeriod({
    employerName: 'Tecelagem Santa Rita',
    startDate: `${year - 13}-02-01`,
    endDate: `${year - 11}-11-30`,
    monthlyBase: '1820.00',
  });
  const anchor = toDayNumber(firstJob.startDate);
  const { contributionDays } = measureContributionTime({ today, periods: [firstJob, secondJob] });
  const remainingDays = addCivilTime(anchor, CONTRIBUTION_YEARS) - anchor - contributionDays;
  const currentJob = buildContributionPeriod({
    employerName: 'Mercado Boa Colheita',
    startDate: toCalendarDate(toDayNumber(today) - remainingDays + 1),
    endDate: null,
    monthlyBase: '2380.00',
  });
  return [firstJob, secondJob, currentJob];
}

/** A man who meets the age transition rule, but not the general one. */
export function makeEligibleMan(state: MemoryState): void {
  Object.assign(state.profile, { sex: 'male', birthDate: '1961-06-01' });
  state.contributionPeriods = [
    buildContributionPeriod({ startDate: '2000-01-01', endDate: '2016-12-31' }),
  ];
}

export function createRetirementState() {
  const retirementRules: RetirementRuleView[] = defaultRules.map((rule) => ({
    ...rule,
    id: generateId(),
    sex: rule.sex as Sex,
  }));
  return { contributionPeriods: buildPeriods(), retirementRules };
}

export function createRetirementHandlers(state: MemoryState): RequestHandler[] {
  return [
    http.get(buildUrl('/contribution-periods'), () => HttpResponse.json(state.contributionPeriods)),
    http.get(buildUrl('/retirement-rules'), () => HttpResponse.json(state.retirementRules)),
  ];
}
