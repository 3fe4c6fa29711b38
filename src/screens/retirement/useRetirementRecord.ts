import type { RetirementInput } from '../../domain/retirement/estimateRetirement';
import {
  type ContributionPeriodView,
  useGetProfileQuery,
  useListBenefitsQuery,
  useListContributionPeriodsQuery,
  useListRetirementRulesQuery,
} from '../../services/api/generated';
import { combineQueries, type QueryState } from '../../services/api/queryState';
import { getToday } from '../../services/clock';

/** The estimate's input as the agency records it, without simulated periods. */
export interface RetirementRecord extends RetirementInput {
  periods: ContributionPeriodView[];
  isRetired: boolean;
}

export function useRetirementRecord(): QueryState<RetirementRecord> {
  const { currentData: data, ...query } = combineQueries({
    profile: useGetProfileQuery(),
    periods: useListContributionPeriodsQuery(),
    rules: useListRetirementRulesQuery(),
    benefits: useListBenefitsQuery(),
  });
  return {
    ...query,
    currentData: data && {
      today: getToday(),
      sex: data.profile.sex,
      birthDate: data.profile.birthDate,
      periods: data.periods,
      rules: data.rules,
      isRetired: data.benefits.some(({ active, isRetirement }) => active && isRetirement),
    },
  };
}
