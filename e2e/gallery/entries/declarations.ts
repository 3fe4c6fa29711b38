import type { Page } from '@playwright/test';

import type { MemoryApi } from '../../../dev/memoryApi';
import { addDeclaration } from '../../../dev/memoryApi/declarations';
import {
  addSurvivorPension,
  buildBenefit,
  makeRetiree,
} from '../../../dev/memoryApi/statementData';
import { getRelativeInstant } from '../../../dev/memoryApi/support';
import { buildQueryEntries, type GalleryEntry } from '../entry';
import { findText, pressButton } from '../../support/page';

const FORM_PATH = '/declarations/new';

const arrangeRetiree = ({ state }: MemoryApi) => void makeRetiree(state);

const submitForm = (page: Page) => pressButton(page, 'Emitir declaração');

function arrangeDeclarations({ state }: MemoryApi): void {
  const endedBenefit = buildBenefit({
    number: '6120459871',
    kind: 'Auxílio por incapacidade temporária',
    startDate: '2013-02-04',
    endDate: '2013-09-30',
    active: false,
  });
  addDeclaration(state, endedBenefit, {
    periodFrom: '2013-02-04',
    periodTo: '2013-09-30',
    issuedAt: getRelativeInstant(-40),
    verificationCode: '0731556829041187',
  });
  addDeclaration(state, makeRetiree(state));
}

export const declarationsEntries: GalleryEntry[] = [
  ...buildQueryEntries(
    {
      name: 'declarations',
      path: '/declarations',
      arrange: arrangeDeclarations,
      expectedText: '4820 9173 6550 2841',
    },
    '/declarations',
  ),
  {
    name: 'declarations-empty',
    path: '/declarations',
    arrange: arrangeRetiree,
    expectedText: 'Nenhuma declaração ainda',
  },
  {
    name: 'declarations-no-benefit',
    path: '/declarations',
    expectedText: 'Não há benefício no seu nome',
  },
  {
    name: 'declarations-form',
    path: FORM_PATH,
    arrange: arrangeRetiree,
    expectedText: 'Qual período?',
  },
  {
    name: 'declarations-form-invalid',
    path: FORM_PATH,
    arrange: ({ state }) => {
      makeRetiree(state);
      addSurvivorPension(state);
    },
    act: async (page) => {
      await page.getByRole('textbox', { name: 'Data inicial' }).fill('01012010');
      await submitForm(page);
    },
    expectedText: 'O benefício começou em',
  },
  {
    name: 'declarations-form-failure',
    path: FORM_PATH,
    arrange: (api) => {
      arrangeRetiree(api);
      api.setFault({ method: 'POST', path: '/declarations', status: 500 });
    },
    act: submitForm,
    expectedText: 'Não foi possível enviar',
  },
  {
    name: 'declarations-form-offline',
    path: FORM_PATH,
    arrange: arrangeRetiree,
    act: async (page) => {
      await findText(page, 'Qual período?').waitFor();
      await page.context().setOffline(true);
    },
    expectedText: 'Conecte-se para continuar',
  },
  {
    name: 'declarations-issued',
    path: FORM_PATH,
    arrange: arrangeRetiree,
    act: submitForm,
    expectedText: 'Declaração emitida',
  },
];
