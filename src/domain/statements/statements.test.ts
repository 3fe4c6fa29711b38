import { buildBenefit, buildCredit, buildEntry } from '../../../dev/memoryApi/statementData';
import { formatMoney } from '../money';
import { suggestDeclarationPeriod } from './benefits';
import { groupIncomeTaxEntries } from './incomeTax';
import { summarizeLoans } from './loans';
import { computePaymentTotals } from './payments';
import { listMonths, takeLastMonths } from './references';

const benefit = buildBenefit();
const MARGIN = { percent: '35', amount: '400.00' };

function buildLoan(instalment: string, paidInstalmentCount = 1) {
  return buildEntry(benefit, '2026-12', 'Empréstimo', instalment, {
    kind: 'payroll_loan',
    bank: 'Banco Horizonte',
    contract: 'A1',
    principal: '1000.00',
    paidInstalmentCount,
    instalmentCount: 12,
    monthlyRatePercent: '1.80',
  });
}

it('totals 0.10 and 0.20 as R$ 0,30', () => {
  const entries = [
    buildCredit(benefit, '2026-11', '0.10'),
    buildCredit(benefit, '2026-12', '0.20'),
  ];

  expect(formatMoney(computePaymentTotals(entries).netAmount)).toBe('R$\u00a00,30');
});

it('gives each income tax group its own total, including an empty group', () => {
  const entries = [
    buildEntry(benefit, '2026', 'Proventos', '10.00', { kind: 'income_tax', group: 'taxable' }),
    buildEntry(benefit, '2026', 'Isento', '7.00', { kind: 'income_tax', group: 'exempt' }),
  ];

  const totals = groupIncomeTaxEntries(entries).map(({ total }) => total);

  expect(totals).toEqual(['10.00', '0.00', '7.00', '0.00']);
});

it('leaves a paid-off loan out of the margin used', () => {
  const summary = summarizeLoans([buildLoan('100.00'), buildLoan('250.00', 12)], MARGIN);

  expect(summary).toMatchObject({
    monthlyTotal: '100.00',
    freeMargin: '300.00',
    usedFraction: 0.25,
  });
});

it('has no free margin when the instalments exceed it', () => {
  const summary = summarizeLoans([buildLoan('400.01')], MARGIN);

  expect(summary).toMatchObject({ freeMargin: '0.00', usedFraction: 1, isOverMargin: true });
});

it('accepts a margin of zero', () => {
  const summary = summarizeLoans([buildLoan('100.00')], { percent: '35', amount: '0.00' });

  expect(summary.usedFraction).toBe(0);
});

it('lists months across a year boundary', () => {
  expect(listMonths({ first: '2025-12', last: '2026-02' })).toEqual([
    '2025-12',
    '2026-01',
    '2026-02',
  ]);
});

it('shortens a preset to the months on record', () => {
  expect(takeLastMonths({ first: '2026-10', last: '2026-12' }, 12).first).toBe('2026-10');
});

it.each([
  [{}, { periodFrom: '2026-02-01', periodTo: '2027-01-10' }],
  [{ startDate: '2026-10-05' }, { periodFrom: '2026-10-05', periodTo: '2027-01-10' }],
  [{ endDate: '2015-08-31' }, { periodFrom: '2015-03-01', periodTo: '2015-08-31' }],
])('suggests a declaration period within a benefit with %j', (overrides, expectedPeriod) => {
  expect(suggestDeclarationPeriod(buildBenefit(overrides), '2027-01-10')).toEqual(expectedPeriod);
});
