import type { Page } from '@playwright/test';

import type { MemoryApi } from '../../../dev/memoryApi';
import { AGENCY_CODE, CORRECT_OPTION_INDEX, TYPED_IDENTITY } from '../../../dev/memoryApi/access';
import type { Fault } from '../../../dev/memoryApi/faults';
import { SEEDED_USER } from '../../../dev/memoryApi/seededUser';
import { getRelativeInstant } from '../../../dev/memoryApi/support';
import {
  requestResetCode,
  submitAgencyCode,
  submitAnswers,
  submitIdentity,
} from '../../support/access';
import { submitCredentials } from '../../support/signIn';
import { type GalleryEntry, LONG_NAME } from '../entry';
import { fillField, pressButton } from '../../support/page';

const IDENTITY = { ...TYPED_IDENTITY, cpf: SEEDED_USER.cpf };

const submitSeededIdentity = (page: Page) => submitIdentity(page, IDENTITY);
const requestSeededCode = (page: Page) => requestResetCode(page, SEEDED_USER.email);
const arrangeFault = (fault: Fault) => (api: MemoryApi) => api.setFault(fault);
const arrangeAccount = ({ state }: MemoryApi) => {
  state.access.hasAccount = true;
};

async function submitIdentityAndAnswers(page: Page, optionIndex: number): Promise<void> {
  await submitSeededIdentity(page);
  await submitAnswers(page, Array(4).fill(optionIndex));
}

const signInEntries: GalleryEntry[] = [
  { name: 'welcome', path: '/welcome', expectedText: 'Saiba quando se aposentar' },
  { name: 'sign-in-empty', path: '/sign-in', expectedText: 'Que bom ver você' },
  {
    name: 'sign-in-refused',
    path: '/sign-in',
    act: (page) => submitCredentials(page, { cpf: SEEDED_USER.cpf, password: 'errada123' }),
    expectedText: 'não conferem',
  },
  {
    name: 'sign-in-offline',
    path: '/sign-in',
    act: async (page) => {
      await page.getByText('Que bom ver você').waitFor();
      await page.context().setOffline(true);
    },
    expectedText: 'Sem internet',
  },
  {
    name: 'sign-in-session-ended',
    path: '/',
    isSignedOut: false,
    arrange: arrangeFault({ status: 401 }),
    expectedText: 'Sua sessão terminou',
  },
];

const registerEntries: Omit<GalleryEntry, 'path'>[] = [
  {
    name: 'register-invalid-cpf',
    act: (page) => submitIdentity(page, { ...IDENTITY, cpf: '11111111111' }),
    expectedText: 'CPF inválido',
  },
  {
    name: 'register-mismatch',
    act: (page) => submitIdentity(page, { ...IDENTITY, fullName: LONG_NAME }),
    expectedText: 'Os dados não conferem',
  },
  {
    name: 'register-question',
    act: async (page) => {
      await submitSeededIdentity(page);
      await submitAnswers(page, [0]);
      await page.getByRole('radio').nth(CORRECT_OPTION_INDEX).click();
    },
    expectedText: 'Pergunta 2 de 4',
  },
  {
    name: 'register-answers-failure',
    arrange: arrangeFault({ path: '/identity/answers', status: 500 }),
    act: (page) => submitIdentityAndAnswers(page, 0),
    expectedText: 'Não foi possível enviar',
  },
  {
    name: 'register-wrong-answers',
    act: (page) => submitIdentityAndAnswers(page, 0),
    expectedText: 'Restam 2 tentativas',
  },
  {
    name: 'register-questions-expired',
    arrange: arrangeFault({
      path: '/identity/answers',
      status: 410,
      problem: { code: 'questions_expired' },
    }),
    act: (page) => submitIdentityAndAnswers(page, 0),
    expectedText: 'As perguntas venceram',
  },
  {
    name: 'register-locked',
    arrange: ({ state }) => {
      state.access.attemptsLeft = 0;
    },
    act: submitSeededIdentity,
    expectedText: 'Cadastro bloqueado por 24 horas',
  },
  {
    name: 'register-account-exists',
    arrange: arrangeAccount,
    act: submitSeededIdentity,
    expectedText: 'Você já tem uma conta',
  },
  {
    name: 'register-insufficient-record',
    arrange: arrangeFault({ status: 409, problem: { code: 'insufficient_record' } }),
    act: submitSeededIdentity,
    expectedText: 'Precisamos ver você na agência',
  },
  {
    name: 'register-credentials',
    act: (page) => submitIdentityAndAnswers(page, CORRECT_OPTION_INDEX),
    expectedText: 'Identidade confirmada',
  },
];

const agencyCodeEntries: Omit<GalleryEntry, 'path'>[] = [
  {
    name: 'agency-code-refused',
    act: (page) => submitAgencyCode(page, SEEDED_USER.cpf, 'AAAA-3333'),
    expectedText: 'O CPF e o código não conferem',
  },
  {
    name: 'agency-code-recovery',
    arrange: arrangeAccount,
    act: async (page) => {
      await submitAgencyCode(page, SEEDED_USER.cpf, AGENCY_CODE);
      await pressButton(page, 'Recuperar minha conta');
    },
    expectedText: 'marque que você aceita',
  },
];

const resetEntries: Omit<GalleryEntry, 'path'>[] = [
  {
    name: 'reset-request',
    act: (page) => pressButton(page, 'Esqueci minha senha'),
    expectedText: 'Esqueceu a senha?',
  },
  {
    name: 'reset-code',
    act: async (page) => {
      await requestSeededCode(page);
      await fillField(page, 'Código de 6 números', '012 3');
    },
    expectedText: 'Confira seu e-mail',
  },
  {
    name: 'reset-throttled',
    arrange: arrangeFault({
      status: 429,
      problem: { code: 'throttled', unlockAt: getRelativeInstant(1) },
    }),
    act: async (page) => {
      await requestSeededCode(page);
      await pressButton(page, 'Salvar nova senha');
    },
    expectedText: 'Você já pediu um código',
  },
];

export const accessEntries: GalleryEntry[] = [
  ...signInEntries,
  ...registerEntries.map((entry) => ({ ...entry, path: '/register' })),
  ...agencyCodeEntries.map((entry) => ({ ...entry, path: '/agency-code' })),
  ...resetEntries.map((entry) => ({ ...entry, path: '/sign-in' })),
].map((entry) => ({ isSignedOut: true, ...entry }));
