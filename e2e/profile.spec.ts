import type { Page } from '@playwright/test';

import {
  createRequest,
  expect,
  generateEmail,
  moveRequest,
  signIn,
  test,
  waitForMail,
} from './support';
import { fillField } from './support/page';

function getButton(page: Page, name: string | RegExp) {
  return page.getByRole('button', { name });
}

test('the e-mail changes with the code from the SMTP delivery, and the old address is told', async ({
  page,
  createAccount,
}) => {
  const account = await createAccount();
  const newEmail = generateEmail();
  await signIn(page, account);
  await page.goto('/profile');
  await getButton(page, /^Alterar e-mail/).click();
  await fillField(page, 'Novo e-mail', newEmail);
  await fillField(page, 'Sua senha do Amparo', account.password);
  await getButton(page, 'Enviar código').click();

  const { text } = await waitForMail(newEmail);
  await fillField(page, 'Código', /\b\d{6}\b/.exec(text)![0]);
  await getButton(page, 'Confirmar novo e-mail').click();

  await expect(getButton(page, /^Alterar e-mail/)).toContainText(newEmail);
  expect((await waitForMail(account.email)).subject).toBe(
    'O e-mail da sua conta do Amparo foi alterado',
  );
});

test('a new address changes at once', async ({ page, createAccount }) => {
  await signIn(page, await createAccount());
  await page.goto('/profile');
  await getButton(page, /^Alterar endereço/).click();
  await fillField(page, 'CEP', '01.310-100');
  await fillField(page, 'Rua ou avenida', 'Rua das Acácias');
  await fillField(page, 'Número', '120');
  await fillField(page, 'Bairro', 'Centro');
  await fillField(page, 'Cidade', 'São Paulo');
  await page.getByRole('combobox', { name: 'Estado' }).selectOption('SP');

  await getButton(page, 'Salvar endereço').click();

  await expect(getButton(page, /Rua das Acácias, 120, São Paulo, SP/)).toBeVisible();
});

test('a phone typed with the country code changes at once', async ({ page, createAccount }) => {
  await signIn(page, await createAccount());
  await page.goto('/profile');
  await getButton(page, /^Alterar telefone/).click();
  await page.getByLabel('Telefone com DDD').pressSequentially('+55 (55) 99123-4567');

  await getButton(page, 'Salvar telefone').click();

  await expect(getButton(page, /^Alterar telefone/)).toContainText('(55) 99123-4567');
});

test('a bank change is pending until an operator approves it', async ({
  page,
  createAccount,
  createUserApi,
  operatorApi,
}) => {
  const account = await createAccount();
  const request = await createRequest(await createUserApi(account), {
    serviceCode: 'change_bank_account',
    answers: { bankCode: '1', branch: '1234', account: '98765x', accountKind: 'savings' },
    photoFields: ['identityCard'],
    password: account.password,
  });
  await signIn(page, account);
  await page.goto('/profile');
  await expect(getButton(page, /Mudança de conta em andamento/)).toBeVisible();

  await moveRequest(operatorApi, request.id, { status: 'in_analysis' });
  await moveRequest(operatorApi, request.id, { status: 'approved' });

  await expect(getButton(page, /Poupança com final 65-X/)).toBeVisible();
  await expect(getButton(page, /Mudança de conta em andamento/)).toBeHidden();
});

test('"Pedir correção" opens the correction request', async ({ page, createAccount }) => {
  await signIn(page, await createAccount());
  await page.goto('/profile');

  await getButton(page, 'Pedir correção').click();

  await expect(page.getByRole('heading', { name: 'Corrigir dados pessoais' })).toBeVisible();
});
