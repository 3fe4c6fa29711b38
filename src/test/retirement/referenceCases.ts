/** Inputs and expected results for the default rules. */
import rules from '../../../server/src/amparo/retirement/default_rules.json';
import { estimateRetirement } from '../../domain/retirement/estimateRetirement';
import referenceCases from './referenceCases.json';

export { referenceCases, rules };

/** The estimate for a case's `input`, in the shape of its `expected`. */
export function runReferenceCase({ input }: (typeof referenceCases)[number]) {
  const { estimates, ...totals } = estimateRetirement({ ...input, rules });
  const general = estimates.find(({ ruleCode }) => ruleCode === 'general');
  return {
    ...totals,
    generalMissingAge: general?.missingAge,
    generalMissingContribution: general?.missingContribution,
    eligibleDates: Object.fromEntries(
      estimates.map(({ ruleCode, eligibleDate }) => [ruleCode, eligibleDate]),
    ),
  };
}
