import Big from 'big.js';

import type { LoanMargin, PayrollLoanMeta, StatementEntry } from '../../services/api/generated';
import { sumEntries } from './payments';

export type Loan = StatementEntry & { meta: PayrollLoanMeta };

export interface LoanSummary {
  loans: Loan[];
  margin: LoanMargin;
  /** The instalments of the loans that are not paid off. */
  monthlyTotal: string;
  freeMargin: string;
  /** From 0 to 1, for drawing only. */
  usedFraction: number;
  isOverMargin: boolean;
}

export function isPaidOff({ meta }: Loan): boolean {
  return meta.paidInstalmentCount === meta.instalmentCount;
}

export function summarizeLoans(entries: StatementEntry[], margin: LoanMargin): LoanSummary {
  const loans = entries.filter((entry): entry is Loan => entry.meta.kind === 'payroll_loan');
  const monthlyTotal = new Big(sumEntries(loans.filter((loan) => !isPaidOff(loan))));
  const isOverMargin = monthlyTotal.gt(margin.amount);
  const usedMargin = isOverMargin ? new Big(margin.amount) : monthlyTotal;
  return {
    loans,
    margin,
    monthlyTotal: monthlyTotal.toFixed(2),
    freeMargin: new Big(margin.amount).minus(usedMargin).toFixed(2),
    usedFraction: usedMargin.eq(0) ? 0 : usedMargin.div(margin.amount).toNumber(),
    isOverMargin,
  };
}

/** `1.80` gives "1,8%". */
export function formatPercent(percent: string): string {
  return `${new Big(percent).toString().replace('.', ',')}%`;
}
