import Big from 'big.js';

import type { CreditMeta, DeductionMeta, StatementEntry } from '../../services/api/generated';
import { sumMoney } from '../money';

export type Credit = StatementEntry & { meta: CreditMeta };
export type Deduction = StatementEntry & { meta: DeductionMeta };

export interface PaymentTotals {
  creditTotal: string;
  deductionTotal: string;
  netAmount: string;
}

export interface MonthlyPayment extends PaymentTotals {
  month: string;
  credits: Credit[];
  deductions: Deduction[];
}

function isCredit(entry: StatementEntry): entry is Credit {
  return entry.meta.kind === 'credit';
}

function isDeduction(entry: StatementEntry): entry is Deduction {
  return entry.meta.kind === 'deduction';
}

export function sumEntries(entries: StatementEntry[]): string {
  return sumMoney(entries.map((entry) => entry.amount));
}

export function computePaymentTotals(entries: StatementEntry[]): PaymentTotals {
  const creditTotal = sumEntries(entries.filter(isCredit));
  const deductionTotal = sumEntries(entries.filter(isDeduction));
  const netAmount = new Big(creditTotal).minus(deductionTotal).toFixed(2);
  return { creditTotal, deductionTotal, netAmount };
}

/** Keeps the order of `entries`. */
export function groupPaymentsByMonth(entries: StatementEntry[]): MonthlyPayment[] {
  const entriesByMonth = new Map<string, StatementEntry[]>();
  for (const entry of entries) {
    entriesByMonth.set(entry.reference, [...(entriesByMonth.get(entry.reference) ?? []), entry]);
  }
  return Array.from(entriesByMonth, ([month, monthEntries]) => ({
    month,
    credits: monthEntries.filter(isCredit),
    deductions: monthEntries.filter(isDeduction),
    ...computePaymentTotals(monthEntries),
  }));
}
