import type { Page } from '@playwright/test';

import type { MemoryApi } from '../../../dev/memoryApi';
import { buildOmbudsmanMessage } from '../../../dev/memoryApi/ombudsman';
import { buildRequest } from '../../../dev/memoryApi/requestData';
import { getRelativeInstant } from '../../../dev/memoryApi/support';
import type { OmbudsmanDetail } from '../../../src/services/api/generated';
import { buildQueryEntries, type GalleryEntry, LONG_MESSAGE } from '../entry';
import { fillField, pressButton } from '../../support/page';

const MESSAGE_TEXT = 'Meu pedido está parado desde dezembro e não recebi nenhum aviso.';

async function fillForm(page: Page, text = MESSAGE_TEXT) {
  await page.getByRole('radio', { name: 'Reclamação' }).click();
  await fillField(page, 'Assunto', 'Demora na análise');
  await fillField(page, 'Mensagem', text);
}

async function sendForm(page: Page, text?: string) {
  await fillForm(page, text);
  await pressButton(page, 'Enviar mensagem');
}

function buildDetailEntry(name: string, message: OmbudsmanDetail, expectedText: string) {
  return {
    name: `ombudsman-detail-${name}`,
    path: `/ombudsman/messages/${message.id}`,
    arrange: ({ state }: MemoryApi) => {
      state.ombudsmanMessages = [message];
    },
    expectedText,
  };
}

const linkedRequest = buildRequest();

export const ombudsmanEntries: GalleryEntry[] = [
  ...buildQueryEntries(
    { name: 'ombudsman-list', path: '/ombudsman', expectedText: 'Demora na análise' },
    '/ombudsman',
  ),
  {
    name: 'ombudsman-list-empty',
    path: '/ombudsman',
    arrange: ({ state }) => {
      state.ombudsmanMessages = [];
    },
    expectedText: 'Nenhuma mensagem ainda',
  },
  { name: 'ombudsman-form-empty', path: '/ombudsman/new', expectedText: 'É sobre um pedido seu?' },
  {
    name: 'ombudsman-form-too-short',
    path: '/ombudsman/new',
    act: (page) => sendForm(page, 'Demora.'),
    expectedText: 'Escreva pelo menos 20 caracteres.',
  },
  {
    name: 'ombudsman-form-failure',
    path: '/ombudsman/new',
    arrange: (api) => api.setFault({ method: 'POST', path: '/ombudsman', status: 500 }),
    act: (page) => sendForm(page),
    expectedText: 'Não foi possível enviar',
  },
  {
    name: 'ombudsman-form-offline',
    path: '/ombudsman/new',
    act: async (page) => {
      await fillForm(page);
      await page.context().setOffline(true);
    },
    expectedText: 'Conecte-se para continuar',
  },
  {
    name: 'ombudsman-form-requests-failure',
    path: '/ombudsman/new',
    arrange: (api) => api.setFault({ path: '/requests', status: 500 }),
    expectedText: 'Seus pedidos não carregaram',
  },
  {
    name: 'ombudsman-form-sent',
    path: '/ombudsman/new',
    act: (page) => sendForm(page),
    expectedText: 'Mensagem enviada',
  },
  ...buildQueryEntries(
    {
      name: 'ombudsman-detail',
      path: ({ state }) => `/ombudsman/messages/${state.ombudsmanMessages[1]?.id}`,
      expectedText: 'Obrigado pela sugestão',
    },
    '/ombudsman',
  ),
  buildDetailEntry(
    'waiting',
    buildOmbudsmanMessage(2, {
      requestId: linkedRequest.id,
      requestProtocol: linkedRequest.protocol,
      requestServiceName: linkedRequest.serviceName,
    }),
    'Vamos responder até',
  ),
  buildDetailEntry(
    'overdue',
    buildOmbudsmanMessage(35, { subject: LONG_MESSAGE.slice(0, 100), text: LONG_MESSAGE }),
    'O prazo de resposta terminou',
  ),
  buildDetailEntry(
    'closed',
    buildOmbudsmanMessage(20, { status: 'closed', closedAt: getRelativeInstant(-3) }),
    'Encerrada sem resposta escrita',
  ),
];
