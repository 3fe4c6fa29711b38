import type { Page } from '@playwright/test';

import type { MemoryApi } from '../../../dev/memoryApi';
import { buildContributionPeriod } from '../../../dev/memoryApi/retirement';
import {
  addSurvivorPension,
  buildBenefit,
  buildCredit,
  buildEntry,
  LATEST_MONTH,
  makeRetiree,
} from '../../../dev/memoryApi/statementData';
import { buildQueryEntries, type GalleryEntry, LONG_NAME } from '../entry';
import { pressButton } from '../../support/page';

const PAYMENTS_PATH = '/statements?type=benefit_payment';

const arrangeRetiree = ({ state }: MemoryApi) => void makeRetiree(state);

const openRangePicker = (page: Page) => pressButton(page, /Mudar o período/);

function arrangeExtremeValues({ state }: MemoryApi): void {
  const benefit = buildBenefit({ monthlyAmount: '1234567.89' });
  state.benefits.push(benefit);
  state.statementEntries.push(
    buildCredit(benefit, LATEST_MONTH),
    buildCredit(benefit, '2026-09', '612000.00'),
    buildEntry(benefit, LATEST_MONTH, 'Mensalidade de associação de aposentados', '123456.78', {
      kind: 'deduction',
      code: '254',
      creditor: LONG_NAME,
      contract: null,
      isNew: true,
    }),
    buildEntry(benefit, LATEST_MONTH, 'Empréstimo consignado', '534567.89', {
      kind: 'payroll_loan',
      bank: LONG_NAME,
      contract: '0000123456789012345678',
      principal: '1234567.89',
      paidInstalmentCount: 12,
      instalmentCount: 96,
      monthlyRatePercent: '1.85',
    }),
  );
}

const EMPTY_TITLES = {
  benefit_payment: 'Nenhum pagamento ainda',
  income_tax: 'Nenhum informe de rendimentos',
  contribution: 'Nenhuma contribuição registrada',
  payroll_loan: 'Nenhum empréstimo',
};

export const statementsEntries: GalleryEntry[] = [
  ...buildQueryEntries(
    {
      name: 'statements-payments',
      path: PAYMENTS_PATH,
      arrange: arrangeRetiree,
      expectedText: 'Total recebido',
    },
    '/benefits',
  ),
  {
    name: 'statements-range-picker',
    path: PAYMENTS_PATH,
    arrange: arrangeRetiree,
    act: openRangePicker,
    expectedText: 'Qual período?',
  },
  {
    name: 'statements-range-invalid',
    path: PAYMENTS_PATH,
    arrange: arrangeRetiree,
    act: async (page) => {
      await openRangePicker(page);
      await page.getByLabel('Ano final').selectOption('2020');
    },
    expectedText: 'O fim não pode ser antes do início.',
  },
  {
    name: 'statements-empty-range',
    path: PAYMENTS_PATH,
    arrange: arrangeExtremeValues,
    act: async (page) => {
      await openRangePicker(page);
      await page.getByLabel('Mês inicial').selectOption('2026-10');
      await page.getByLabel('Mês final').selectOption('2026-11');
      await pressButton(page, 'Ver pagamentos');
    },
    expectedText: 'Nada neste período',
  },
  {
    name: 'statements-ten-years',
    path: PAYMENTS_PATH,
    arrange: ({ state }) => {
      makeRetiree(state);
      addSurvivorPension(state);
    },
    act: async (page) => {
      await openRangePicker(page);
      await page.getByRole('radio', { name: '10 anos' }).click();
    },
    expectedText: 'jan 2017',
  },
  {
    name: 'statements-extreme-payments',
    path: PAYMENTS_PATH,
    arrange: arrangeExtremeValues,
    expectedText: 'Total recebido',
  },
  {
    name: 'statements-income-tax',
    path: '/statements?type=income_tax',
    arrange: arrangeRetiree,
    expectedText: 'Rendimentos de 2026',
  },
  {
    name: 'statements-contributions',
    path: '/statements',
    arrange: ({ state }) => {
      state.contributionPeriods.push(
        buildContributionPeriod({
          employerName: LONG_NAME,
          startDate: '2025-02-10',
          endDate: '2025-11-30',
          indicator: 'PEXT',
        }),
      );
    },
    expectedText: 'Tempo total de contribuição',
  },
  {
    name: 'statements-loans',
    path: '/statements?type=payroll_loan',
    arrange: arrangeRetiree,
    expectedText: 'Margem usada',
  },
  {
    name: 'statements-extreme-loans',
    path: '/statements?type=payroll_loan',
    arrange: arrangeExtremeValues,
    expectedText: 'As parcelas passam da sua margem',
  },
  ...Object.entries(EMPTY_TITLES).map(([type, title]) => ({
    name: `statements-empty-${type.replace('_', '-')}`,
    path: `/statements?type=${type}`,
    arrange: ({ state }: MemoryApi) => {
      state.contributionPeriods = [];
    },
    expectedText: title,
  })),
  {
    name: 'statements-no-loans',
    path: '/statements?type=payroll_loan',
    arrange: ({ state }) => addSurvivorPension(state),
    expectedText: 'Bloquear novos empréstimos',
  },
  {
    name: 'statements-latest-payment',
    path: '/',
    arrange: arrangeRetiree,
    expectedText: 'Último pagamento',
  },
];
