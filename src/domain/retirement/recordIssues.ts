import type { Period } from './contributionTime';
import { estimateEarliestRule, type RetirementInput } from './estimateRetirement';
import { isPendingIndicator } from './indicators';

export interface RecordedPeriod extends Period {
  category: string;
}

export interface RecordIssue<Item extends RecordedPeriod> {
  kind: 'pending' | 'open_before_later_job' | 'open_self_paid';
  period: Item;
}

const SELF_PAID_CATEGORIES = ['self-employed', 'optional'];

function isSelfPaid({ category }: RecordedPeriod): boolean {
  return SELF_PAID_CATEGORIES.includes(category);
}

/** The periods that the agency may reject, or that may count days that were never paid. */
export function findRecordIssues<Item extends RecordedPeriod>(
  periods: readonly Item[],
): RecordIssue<Item>[] {
  const issues: RecordIssue<Item>[] = [];
  for (const period of periods) {
    if (isPendingIndicator(period.indicator)) {
      issues.push({ kind: 'pending', period });
    }
    if (period.endDate !== null) continue;
    if (periods.some((other) => !isSelfPaid(other) && other.startDate > period.startDate)) {
      issues.push({ kind: 'open_before_later_job', period });
    } else if (isSelfPaid(period)) {
      issues.push({ kind: 'open_self_paid', period });
    }
  }
  return issues;
}

export function estimateDateWithout(period: Period, input: RetirementInput): string | undefined {
  const periods = input.periods.filter((other) => other !== period);
  return estimateEarliestRule({ ...input, periods })?.eligibleDate;
}
