import type { Page } from '@playwright/test';

import { SEEDED_USER } from '../../../dev/memoryApi/seededUser';
import { skipMinutes } from '../../support/browser';
import { buildQueryEntries, type GalleryEntry, LONG_NAME } from '../entry';
import { findText, pressButton } from '../../support/page';

const path = '/security';

async function submitPassword(page: Page, buttonName: string, password = SEEDED_USER.password) {
  await page.getByLabel('Sua senha', { exact: true }).fill(password);
  await pressButton(page, buttonName);
}

async function enableBiometrics(page: Page) {
  page.once('dialog', (prompt) => prompt.accept());
  await page.getByRole('switch').click();
  await submitPassword(page, 'Ativar a biometria');
  await findText(page, 'Ativada neste celular').waitFor();
}

export const securityEntries: GalleryEntry[] = [
  ...buildQueryEntries({ name: 'security', path, expectedText: 'Este aparelho' }, '/devices'),
  {
    name: 'security-biometrics-enabled',
    path,
    arrange: ({ state }) => {
      state.otherDevices = [];
    },
    act: enableBiometrics,
    expectedText: 'Este aparelho · com biometria',
  },
  {
    name: 'security-device-dialog',
    path,
    arrange: ({ state }) => {
      state.otherDevices = state.otherDevices.map((device) => ({ ...device, name: LONG_NAME }));
    },
    act: (page) => pressButton(page, /^Desconectar/),
    expectedText: 'Tirar este aparelho da sua conta?',
  },
  {
    name: 'security-password-invalid',
    path,
    act: async (page) => {
      await pressButton(page, /Trocar a senha/);
      await page.getByLabel('Nova senha', { exact: true }).fill('curta');
      await pressButton(page, 'Salvar a nova senha');
    },
    expectedText: 'Use pelo menos 8 caracteres',
  },
  {
    name: 'security-biometrics-form',
    path,
    act: (page) => page.getByRole('switch').click(),
    expectedText: 'Divide o celular com alguém?',
  },
  {
    name: 'security-export-refused',
    path,
    act: async (page) => {
      await pressButton(page, /Baixar meus dados/);
      await submitPassword(page, 'Gerar o arquivo', 'errada123');
    },
    expectedText: 'A senha não confere',
  },
  {
    name: 'security-closure-form',
    path,
    act: (page) => pressButton(page, /Encerrar minha conta/),
    expectedText: 'Seus direitos não mudam',
  },
  {
    name: 'security-closure-dialog',
    path,
    act: async (page) => {
      await pressButton(page, /Encerrar minha conta/);
      await submitPassword(page, 'Encerrar minha conta');
    },
    expectedText: 'Encerrar a conta agora?',
  },
  {
    name: 'session-idle-warning',
    path: '/',
    act: async (page) => {
      await findText(page, 'Pedidos abertos').waitFor();
      await skipMinutes(page, 14);
    },
    expectedText: 'Você ainda está aí?',
  },
  {
    name: 'session-locked-offline',
    path,
    act: async (page) => {
      await enableBiometrics(page);
      await page.context().setOffline(true);
      await skipMinutes(page, 16);
    },
    expectedText: 'Com a biometria, você vê',
  },
  {
    name: 'session-sign-out-dialog',
    path,
    act: async (page) => {
      await enableBiometrics(page);
      await page.goto('/');
      await pressButton(page, 'Abrir o menu');
      await pressButton(page, 'Sair');
    },
    expectedText: 'Sair da sua conta?',
  },
];
