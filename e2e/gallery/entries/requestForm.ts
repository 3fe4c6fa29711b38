import type { Page } from '@playwright/test';

import type { MemoryApi } from '../../../dev/memoryApi';
import { buildDeniedRequest } from '../../../dev/memoryApi/requestData';
import { generateJpeg } from '../../support/photos';
import { addPhotos, fillDisabilityForm } from '../../support/requestForm';
import { buildQueryEntries, type GalleryEntry } from '../entry';
import { findText, pressButton } from '../../support/page';

const FORM_PATH = '/services/temporary_disability';

function removeRequests({ state }: MemoryApi): void {
  state.requests = [];
}

async function openReview(page: Page): Promise<void> {
  await fillDisabilityForm(page, [generateJpeg(), generateJpeg()]);
  await pressButton(page, 'Revisar e enviar');
}

async function submitRequest(page: Page): Promise<void> {
  await openReview(page);
  await pressButton(page, 'Enviar pedido');
}

async function leaveEditedForm(page: Page): Promise<void> {
  await page.getByRole('radio', { name: 'Não', exact: true }).click();
  await pressButton(page, 'Voltar');
}

async function keepDraft(page: Page): Promise<void> {
  await leaveEditedForm(page);
  await pressButton(page, 'Guardar e sair');
}

export const requestFormEntries: GalleryEntry[] = [
  ...buildQueryEntries(
    { name: 'services', path: '/services', expectedText: 'Benefícios' },
    '/service-types',
  ),
  {
    name: 'services-no-result',
    path: '/services',
    act: (page) => page.getByRole('searchbox').fill('passaporte'),
    expectedText: 'Nenhum serviço encontrado',
  },
  {
    name: 'request-form-filled',
    path: FORM_PATH,
    arrange: removeRequests,
    act: (page) => fillDisabilityForm(page, [generateJpeg(), generateJpeg()]),
    expectedText: '2 de 5 fotos',
  },
  {
    name: 'request-form-invalid',
    path: '/services/death_pension',
    arrange: ({ state }) => {
      state.profile.phone = null;
    },
    act: async (page) => {
      await page.getByLabel('CPF de quem faleceu').fill('11111111111');
      await page.getByRole('radio', { name: 'Telefone' }).click();
      await pressButton(page, 'Revisar e enviar');
    },
    expectedText: 'Preencha este campo.',
  },
  {
    name: 'request-form-photo-source',
    path: FORM_PATH,
    act: (page) => pressButton(page, /^Adicionar foto/),
    expectedText: 'Tirar foto',
  },
  {
    name: 'request-form-uploading',
    path: FORM_PATH,
    arrange: (api) => api.setFault({ path: '/uploads', delayMs: Infinity }),
    act: (page) => fillDisabilityForm(page),
    expectedText: /^\d+%$/,
  },
  {
    name: 'request-form-upload-failure',
    path: FORM_PATH,
    arrange: (api) => api.setFault({ path: '/uploads', status: 500 }),
    act: (page) => fillDisabilityForm(page),
    expectedText: 'A foto não foi enviada',
  },
  {
    name: 'request-form-leave',
    path: FORM_PATH,
    act: leaveEditedForm,
    expectedText: 'Sair sem terminar?',
  },
  {
    name: 'request-form-draft-offer',
    path: FORM_PATH,
    act: async (page) => {
      await keepDraft(page);
      await pressButton(page, /^Você não terminou um pedido/);
    },
    expectedText: 'Continuar de onde parou?',
  },
  {
    name: 'request-form-draft-on-home',
    path: FORM_PATH,
    act: keepDraft,
    expectedText: 'Você não terminou um pedido',
  },
  {
    name: 'request-form-appeal',
    path: '/services/appeal',
    arrange: ({ state }) => state.requests.push(buildDeniedRequest()),
    expectedText: 'De qual pedido você quer recorrer?',
  },
  {
    name: 'request-form-appeal-none',
    path: '/services/appeal',
    expectedText: 'Você não tem pedido negado',
  },
  {
    name: 'request-form-not-offered',
    path: '/services/unknown',
    expectedText: 'Serviço indisponível',
  },
  { name: 'request-review-content', path: FORM_PATH, act: openReview, expectedText: '18/12/2024' },
  {
    name: 'request-review-failure',
    path: FORM_PATH,
    arrange: (api) => api.setFault({ method: 'POST', path: '/requests', status: 500 }),
    act: submitRequest,
    expectedText: 'Não foi possível enviar',
  },
  {
    name: 'request-review-offline',
    path: FORM_PATH,
    act: async (page) => {
      await openReview(page);
      await page.context().setOffline(true);
    },
    expectedText: 'Sem internet',
  },
  {
    name: 'request-review-password',
    path: '/services/change_bank_account',
    act: async (page) => {
      await page.getByLabel('Número do banco').fill('1');
      await page.getByRole('textbox', { name: 'Agência' }).fill('1234');
      await page.getByLabel('Conta com dígito').fill('12345x');
      await page.getByRole('radio', { name: 'Poupança' }).click();
      await addPhotos(page);
      await findText(page, '1 de 5 fotos').waitFor();
      await pressButton(page, 'Revisar e enviar');
    },
    expectedText: 'Confirme que é você',
  },
  {
    name: 'request-result-unsent-edits',
    path: FORM_PATH,
    arrange: (api) =>
      api.setFault({ method: 'POST', path: '/requests', status: 0, isAfterRoute: true }),
    act: async (page, api) => {
      await submitRequest(page);
      await findText(page, 'Não foi possível enviar').waitFor();
      api.setFault(undefined);
      await pressButton(page, 'Corrigir respostas');
      await page.getByRole('radio', { name: 'Sim', exact: true }).click();
      await pressButton(page, 'Revisar e enviar');
      await pressButton(page, 'Enviar pedido');
    },
    expectedText: 'Recebemos sem as suas últimas mudanças',
  },
  {
    name: 'request-result',
    path: FORM_PATH,
    act: submitRequest,
    expectedText: 'Guarde este número',
  },
];
