/** Fictional benefits and statements. */
import { shiftMonth } from '../../src/domain/statements/references';
import type {
  BenefitRecord,
  IncomeTaxGroup,
  StatementEntry,
} from '../../src/services/api/generated';
import type { MemoryState } from '.';
import { generateId } from './support';

/** The month of the newest payment and of the loans. */
export const LATEST_MONTH = '2026-12';

const OLD_LOAN = { bank: 'Banco Horizonte', contract: '4471-0932', instalment: '189.40' };
const NEW_LOAN = { bank: 'Crédito Boa Vista', contract: '88120-455', instalment: '315.70' };

export function buildBenefit(overrides: Partial<BenefitRecord> = {}): BenefitRecord {
  return {
    id: generateId(),
    number: '1872045513',
    kind: 'Aposentadoria por idade',
    startDate: '2015-03-01',
    endDate: null,
    monthlyAmount: '2418.00',
    active: true,
    isRetirement: true,
    ...overrides,
  };
}

export function buildEntry(
  benefit: BenefitRecord,
  reference: string,
  description: string,
  amount: string,
  meta: StatementEntry['meta'],
): StatementEntry {
  const type = meta.kind === 'credit' || meta.kind === 'deduction' ? 'benefit_payment' : meta.kind;
  return { id: generateId(), benefitId: benefit.id, type, reference, description, amount, meta };
}

export function buildCredit(benefit: BenefitRecord, month: string, amount = benefit.monthlyAmount) {
  return buildEntry(benefit, month, 'Valor do benefício', amount, { kind: 'credit', code: '101' });
}

function buildLoanDeduction(benefit: BenefitRecord, month: string, loan: typeof OLD_LOAN) {
  return buildEntry(benefit, month, 'Empréstimo consignado', loan.instalment, {
    kind: 'deduction',
    code: '216',
    creditor: loan.bank,
    contract: loan.contract,
    isNew: loan === NEW_LOAN,
  });
}

function buildPayments(benefit: BenefitRecord, month: string): StatementEntry[] {
  const entries = [buildCredit(benefit, month), buildLoanDeduction(benefit, month, OLD_LOAN)];
  if (/-(08|11)$/.test(month)) {
    const meta = { kind: 'credit', code: '104' } as const;
    entries.push(buildEntry(benefit, month, 'Parcela do 13º', '1209.00', meta));
  }
  if (month === LATEST_MONTH) entries.push(buildLoanDeduction(benefit, month, NEW_LOAN));
  return entries;
}

function buildIncomeTax(benefit: BenefitRecord): StatementEntry[] {
  const lines: [year: string, group: IncomeTaxGroup, description: string, amount: string][] = [
    ['2026', 'taxable', 'Proventos de aposentadoria', '6168.24'],
    ['2026', 'withheld', 'Imposto retido na fonte', '84.30'],
    ['2026', 'exempt', 'Parcela isenta (65 anos ou mais)', '22847.76'],
    ['2026', 'exempt', 'Parcela isenta do 13º', '1903.98'],
    ['2026', 'thirteenth', '13º salário', '514.02'],
    ['2025', 'taxable', 'Proventos de aposentadoria', '4812.24'],
    ['2025', 'exempt', 'Parcela isenta (65 anos ou mais)', '22847.76'],
  ];
  return lines.map(([year, group, description, amount]) =>
    buildEntry(benefit, year, description, amount, { kind: 'income_tax', group }),
  );
}

function buildLoans(benefit: BenefitRecord): StatementEntry[] {
  const loans = [
    { ...NEW_LOAN, principal: '13600.00', paidInstalmentCount: 1, monthlyRatePercent: '1.80' },
    { ...OLD_LOAN, principal: '8500.00', paidInstalmentCount: 58, monthlyRatePercent: '1.66' },
  ];
  return loans.map(({ instalment, ...terms }) =>
    buildEntry(benefit, LATEST_MONTH, 'Empréstimo consignado', instalment, {
      kind: 'payroll_loan',
      instalmentCount: 84,
      ...terms,
    }),
  );
}

/** Gives the seeded user a pension, eleven years of payments, two tax years and two loans. */
export function makeRetiree(state: MemoryState): BenefitRecord {
  const benefit = buildBenefit();
  const months = Array.from({ length: 132 }, (_, index) => shiftMonth(LATEST_MONTH, -index));
  state.benefits.push(benefit);
  state.statementEntries.push(
    ...months.flatMap((month) => buildPayments(benefit, month)),
    ...buildIncomeTax(benefit),
    ...buildLoans(benefit),
  );
  return benefit;
}

/** Adds a second benefit, with one payment. */
export function addSurvivorPension(state: MemoryState): BenefitRecord {
  const benefit = buildBenefit({
    number: '2093317648',
    kind: 'Pensão por morte',
    startDate: '2026-10-05',
    monthlyAmount: '1621.00',
    isRetirement: false,
  });
  state.benefits.push(benefit);
  state.statementEntries.push(buildCredit(benefit, LATEST_MONTH));
  return benefit;
}
