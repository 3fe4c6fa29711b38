import {
  type ApplicableEstimate,
  estimateRetirement,
  rankApplicableEstimates,
  type RetirementInput,
} from '../../domain/retirement/estimateRetirement';

const AGE_SERVICE_CODE = 'retirement_age';
const CONTRIBUTION_SERVICE_CODE = 'retirement_contribution';

/** Reduced-rate contributions count exactly for the rules that grant retirement by age. */
function getServiceCode({ step }: ApplicableEstimate): string {
  return step.countsReducedRate ? AGE_SERVICE_CODE : CONTRIBUTION_SERVICE_CODE;
}

export interface ServiceEstimate<Service> {
  service: Service;
  /** The earliest of the service's rules. Undefined if none applies. */
  estimate: ApplicableEstimate | undefined;
}

/** Pairs each service with its estimate, and names the pair with the earliest date. */
export function estimateServices<Service extends { code: string }>(
  input: RetirementInput,
  services: Service[],
) {
  const rankedEstimates = rankApplicableEstimates(estimateRetirement(input).estimates);
  const options: ServiceEstimate<Service>[] = services.map((service) => ({
    service,
    estimate: rankedEstimates.find((estimate) => getServiceCode(estimate) === service.code),
  }));
  const earliestOption = options.find(({ estimate }) => estimate === rankedEstimates[0]);
  return { options, earliestOption };
}
