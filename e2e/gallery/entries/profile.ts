import type { Page } from '@playwright/test';

import { EMAIL_CHANGE_CODE } from '../../../dev/memoryApi/profile';
import { buildRequest } from '../../../dev/memoryApi/requestData';
import { SEEDED_USER } from '../../../dev/memoryApi/seededUser';
import { buildQueryEntries, type GalleryEntry, LONG_NAME } from '../entry';
import { fillField, pressButton } from '../../support/page';

async function requestCode(page: Page, password = SEEDED_USER.password) {
  await fillField(page, 'Novo e-mail', 'helena.nogueira@example.com');
  await fillField(page, 'Sua senha do Amparo', password);
  await pressButton(page, 'Enviar código');
}

export const profileEntries: GalleryEntry[] = [
  ...buildQueryEntries(
    { name: 'profile', path: '/profile', expectedText: 'Contato e pagamento' },
    '/profile',
  ),
  {
    name: 'profile-incomplete',
    path: '/profile',
    arrange: ({ state }) => {
      Object.assign(state.profile, {
        address: null,
        phone: null,
        bankAccount: null,
        motherName: null,
        birthState: null,
      });
    },
    expectedText: 'Nenhuma conta cadastrada',
  },
  {
    name: 'profile-social-name-and-bank-change',
    path: '/profile',
    arrange: ({ state }) => {
      Object.assign(state.profile, {
        socialName: LONG_NAME,
        displayName: LONG_NAME,
        email: 'maria.auxiliadora.conceicao.albuquerque@example.com',
      });
      state.requests.push(buildRequest({ serviceCode: 'change_bank_account' }));
    },
    expectedText: 'Mudança de conta em andamento',
  },
  { name: 'profile-address-filled', path: '/profile/address', expectedText: 'Salvar endereço' },
  {
    name: 'profile-address-errors',
    path: '/profile/address',
    arrange: ({ state }) => {
      state.profile.address = null;
    },
    act: async (page) => {
      await fillField(page, 'CEP', '3013');
      await pressButton(page, 'Salvar endereço');
    },
    expectedText: 'O CEP tem 8 números',
  },
  {
    name: 'profile-address-leave-dialog',
    path: '/profile/address',
    act: async (page) => {
      await fillField(page, 'Número', '50');
      await pressButton(page, 'Voltar');
    },
    expectedText: 'Sair sem terminar?',
  },
  { name: 'profile-phone-filled', path: '/profile/phone', expectedText: 'Salvar telefone' },
  {
    name: 'profile-phone-failure',
    path: '/profile/phone',
    arrange: (api) => api.setFault({ method: 'PATCH', status: 500 }),
    act: (page) => pressButton(page, 'Salvar telefone'),
    expectedText: 'Não foi possível enviar',
  },
  { name: 'profile-email-empty', path: '/profile/email', expectedText: 'E-mail atual' },
  {
    name: 'profile-email-wrong-password',
    path: '/profile/email',
    act: (page) => requestCode(page, 'margarida7'),
    expectedText: 'A senha não confere',
  },
  {
    name: 'profile-email-code',
    path: '/profile/email',
    act: async (page) => {
      await requestCode(page);
      await fillField(page, 'Código', EMAIL_CHANGE_CODE.slice(0, 4));
    },
    expectedText: 'Confira seu e-mail',
  },
  {
    name: 'profile-email-wrong-code',
    path: '/profile/email',
    act: async (page) => {
      await requestCode(page);
      await fillField(page, 'Código', '999999');
      await pressButton(page, 'Confirmar novo e-mail');
    },
    expectedText: 'O código está errado ou venceu',
  },
];
