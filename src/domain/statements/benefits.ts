import type { BenefitRecord } from '../../services/api/generated';
import { applyMask } from '../text';
import { shiftMonth } from './references';

export function formatBenefitNumber(number: string): string {
  return applyMask(number, '000.000.000-0');
}

export function formatVerificationCode(code: string): string {
  return applyMask(code, '0000 0000 0000 0000');
}

/** "Aposentadoria por idade · 187.204.551-3". */
export function formatBenefit({ kind, number }: Pick<BenefitRecord, 'kind' | 'number'>): string {
  return `${kind} · ${formatBenefitNumber(number)}`;
}

/** The last day that a declaration may cover: today, or the day on which the benefit ended. */
export function getLastDeclarableDate({ endDate }: BenefitRecord, today: string): string {
  return endDate !== null && endDate < today ? endDate : today;
}

/** The last twelve months that may be declared, or the benefit's whole life if it is shorter. */
export function suggestDeclarationPeriod(benefit: BenefitRecord, today: string) {
  const periodTo = getLastDeclarableDate(benefit, today);
  const firstDay = `${shiftMonth(periodTo.slice(0, 7), -11)}-01`;
  return { periodFrom: firstDay < benefit.startDate ? benefit.startDate : firstDay, periodTo };
}
