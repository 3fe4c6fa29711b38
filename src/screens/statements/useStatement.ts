import { skipToken } from '@reduxjs/toolkit/query';

import {
  type BenefitRecord,
  type ContributionPeriodView,
  type Profile,
  type ReferenceRange,
  type Statement,
  type StatementType,
  useGetProfileQuery,
  useGetStatementQuery,
  useListContributionPeriodsQuery,
} from '../../services/api/generated';
import { combineQueries, type QueryState } from '../../services/api/queryState';

export interface StatementData {
  profile: Profile;
  /** Only for the contribution record. */
  periods?: ContributionPeriodView[];
  /** For the other types, when the user has a benefit. */
  statement?: Statement;
}

interface StatementSelection {
  type: StatementType;
  benefits: QueryState<BenefitRecord[]>;
  benefit: BenefitRecord | undefined;
  /** Without one, the server picks the newest range. */
  chosenRange: ReferenceRange | undefined;
}

export function useStatement({ type, benefits, benefit, chosenRange }: StatementSelection) {
  const isContribution = type === 'contribution';
  const scope = benefit && !isContribution && { type, benefitId: benefit.id };
  const profile = useGetProfileQuery();
  const periods = useListContributionPeriodsQuery(undefined, { skip: !isContribution });
  // It stays subscribed, so that the pickers keep their bounds while another range loads or fails.
  const newestQuery = useGetStatementQuery(scope || skipToken);
  const newestRange = newestQuery.currentData?.range;
  const isNewestChosen =
    chosenRange?.first === newestRange?.first && chosenRange?.last === newestRange?.last;
  const otherRange = isNewestChosen ? undefined : chosenRange;
  const otherQuery = useGetStatementQuery(
    scope && otherRange ? { ...scope, ...otherRange } : skipToken,
  );

  const combineNeededQueries = (): QueryState<StatementData> => {
    if (isContribution) return combineQueries({ profile, periods });
    if (!benefit) return combineQueries({ profile, benefits });
    return combineQueries({ profile, statement: otherRange ? otherQuery : newestQuery });
  };

  return {
    query: combineNeededQueries(),
    range: chosenRange ?? newestRange,
    availableRange: newestQuery.currentData?.availableRange,
  };
}
