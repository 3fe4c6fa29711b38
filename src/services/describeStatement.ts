/** The pt-BR wording that the statement screens and their PDFs share. */
import { formatDate } from '../domain/dates';
import { formatMonth } from '../domain/statements/references';
import { t } from '../i18n';
import type { DeclarationRecord, DeductionMeta, ReferenceRange } from './api/generated';

const SHORT_MONTH = "MMM'.'";
const SHORT_MONTH_YEAR = "MMM'. de' yyyy";

/** "dezembro de 2026", "jul. a dez. de 2026" or "jan. de 2017 a dez. de 2026". */
export function describeMonthRange({ first, last }: ReferenceRange): string {
  if (first === last) return formatMonth(first);
  const isWithinYear = first.slice(0, 4) === last.slice(0, 4);
  return t('statements.range', {
    first: formatMonth(first, isWithinYear ? SHORT_MONTH : SHORT_MONTH_YEAR),
    last: formatMonth(last, SHORT_MONTH_YEAR),
  });
}

/** "Banco Horizonte · contrato 4471-0932". */
export function describeCreditor({
  creditor,
  contract,
}: Pick<DeductionMeta, 'creditor' | 'contract'>): string {
  return contract === null ? creditor : `${creditor} · ${t('statements.contract', { contract })}`;
}

export function describeDeclaredPeriod({ periodFrom, periodTo }: DeclarationRecord): string {
  return t('statements.range', { first: formatDate(periodFrom), last: formatDate(periodTo) });
}

export function describeBenefitStatus(isActive: boolean): string {
  return t(isActive ? 'declarations.active' : 'declarations.ended');
}
