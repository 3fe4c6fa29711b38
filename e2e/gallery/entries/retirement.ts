import type { Page } from '@playwright/test';

import type { MemoryApi } from '../../../dev/memoryApi';
import { buildContributionPeriod, makeEligibleMan } from '../../../dev/memoryApi/retirement';
import { makeRetiree } from '../../../dev/memoryApi/statementData';
import { buildQueryEntries, type GalleryEntry, LONG_NAME } from '../entry';
import { pressButton } from '../../support/page';

const CALCULATOR_PATH = '/retirement';
const APPLICATION_PATH = '/retirement/application';

function removePeriods({ state }: MemoryApi) {
  state.contributionPeriods = [];
}

function arrangeRecordIssues({ state }: MemoryApi) {
  state.contributionPeriods = [
    buildContributionPeriod({
      employerName: LONG_NAME,
      startDate: '1998-02-01',
      endDate: '2007-06-30',
      indicator: 'PEXT',
    }),
    buildContributionPeriod({ startDate: '2018-03-01', endDate: null }),
    buildContributionPeriod({
      employerName: 'Costura em casa',
      category: 'self-employed',
      startDate: '2019-01-01',
      endDate: '2020-12-31',
      indicator: 'IREC-MEI',
    }),
    buildContributionPeriod({
      employerName: 'Hotel Ladeira Real',
      startDate: '2022-12-20',
      endDate: '2022-12-22',
    }),
  ];
}

async function fillSimulation(page: Page, startDate: string, endDate: string) {
  await pressButton(page, 'Simular outro período');
  await page.getByLabel('Data de início', { exact: true }).fill(startDate);
  await page.getByLabel('Data de fim', { exact: true }).fill(endDate);
  await pressButton(page, 'Ver o resultado');
}

function arrangeShortRecord({ state }: MemoryApi) {
  state.contributionPeriods = state.contributionPeriods.slice(1);
}

function openReview(page: Page) {
  return pressButton(page, 'Continuar mesmo assim');
}

const calculatorEntries: GalleryEntry[] = [
  ...buildQueryEntries(
    { name: 'retirement-calculator', path: CALCULATOR_PATH, expectedText: 'Seus períodos' },
    '/contribution-periods',
  ),
  {
    name: 'retirement-calculator-eligible',
    path: CALCULATOR_PATH,
    arrange: ({ state }) => makeEligibleMan(state),
    expectedText: 'Transição por idade',
  },
  {
    name: 'retirement-calculator-no-periods',
    path: CALCULATOR_PATH,
    arrange: removePeriods,
    expectedText: 'Simular um período',
  },
  {
    name: 'retirement-calculator-no-rules',
    path: CALCULATOR_PATH,
    arrange: ({ state }) => {
      state.retirementRules = [];
    },
    expectedText: 'Ainda não há uma estimativa',
  },
  {
    name: 'retirement-calculator-retired',
    path: CALCULATOR_PATH,
    arrange: ({ state }) => makeRetiree(state),
    expectedText: 'Você já se aposentou',
  },
  {
    name: 'retirement-calculator-issues',
    path: CALCULATOR_PATH,
    arrange: arrangeRecordIssues,
    expectedText: 'Confira seu cadastro',
  },
  {
    name: 'retirement-simulation-form',
    path: CALCULATOR_PATH,
    act: (page) => pressButton(page, 'Simular outro período'),
    expectedText: 'Um período que não aparece',
  },
  {
    name: 'retirement-simulation-result',
    path: CALCULATOR_PATH,
    arrange: arrangeShortRecord,
    act: (page) => fillSimulation(page, '01/01/2018', '31/08/2018'),
    expectedText: 'mais cedo',
  },
  {
    name: 'retirement-simulation-invalid',
    path: CALCULATOR_PATH,
    act: (page) => fillSimulation(page, '01/01/2018', '31/08/2017'),
    expectedText: 'O fim não pode ser antes do início.',
  },
  {
    name: 'retirement-simulation-removal',
    path: CALCULATOR_PATH,
    act: async (page) => {
      await fillSimulation(page, '01/01/2018', '31/08/2018');
      await pressButton(page, /^Remover/);
    },
    expectedText: 'Remover da simulação?',
  },
  ...buildQueryEntries(
    { name: 'retirement-rules', path: '/retirement/rules', expectedText: 'Não vale para você' },
    '/retirement-rules',
  ),
];

const applicationEntries: GalleryEntry[] = [
  ...buildQueryEntries(
    {
      name: 'retirement-application',
      path: APPLICATION_PATH,
      expectedText: 'Tipo de aposentadoria',
    },
    '/contribution-periods',
  ),
  {
    name: 'retirement-application-eligible',
    path: APPLICATION_PATH,
    arrange: ({ state }) => makeEligibleMan(state),
    expectedText: 'Conferir meus períodos',
  },
  {
    name: 'retirement-application-already-open',
    path: APPLICATION_PATH,
    arrange: ({ state }) => {
      for (const request of state.requests) {
        request.serviceCategory = 'retirement';
        request.serviceName = 'Aposentadoria por idade';
      }
    },
    expectedText: 'Você já tem um pedido aberto',
  },
  {
    name: 'retirement-application-retired',
    path: APPLICATION_PATH,
    arrange: ({ state }) => makeRetiree(state),
    expectedText: 'Você já se aposentou',
  },
  {
    name: 'retirement-review-no-periods',
    path: APPLICATION_PATH,
    arrange: removePeriods,
    act: openReview,
    expectedText: 'Não há períodos no seu cadastro',
  },
  {
    name: 'retirement-review-unanswered',
    path: APPLICATION_PATH,
    arrange: arrangeRecordIssues,
    act: async (page) => {
      await openReview(page);
      await pressButton(page, 'Continuar');
    },
    expectedText: 'Escolha uma opção.',
  },
  {
    name: 'retirement-review-flagged',
    path: APPLICATION_PATH,
    act: async (page) => {
      await openReview(page);
      await page.getByRole('radio', { name: 'Está certo' }).first().click();
      await page.getByRole('radio', { name: 'Tem erro' }).nth(1).click();
      await pressButton(page, 'Falta um período');
    },
    expectedText: 'Período que falta',
  },
];

const homeCardEntries: GalleryEntry[] = [
  {
    name: 'retirement-card-eligible',
    path: '/',
    arrange: ({ state }) => makeEligibleMan(state),
    expectedText: 'Você já pode pedir',
  },
  {
    name: 'retirement-card-no-periods',
    path: '/',
    arrange: removePeriods,
    expectedText: 'Nenhuma contribuição registrada',
  },
  {
    name: 'retirement-card-failure',
    path: '/',
    arrange: (api) => api.setFault({ path: '/retirement-rules', status: 500 }),
    expectedText: 'Estimativa indisponível',
  },
];

export const retirementEntries = [...calculatorEntries, ...applicationEntries, ...homeCardEntries];
