import { randomInt } from 'node:crypto';

import type { Page } from '@playwright/test';

import { type Account, type ApiClient, expect, signIn, test } from './support';
import { findText } from './support/page';

/** Returns the benefit's number. */
async function grantBenefit(operatorApi: ApiClient, { cpf }: Account): Promise<string> {
  const number = String(randomInt(1e9, 1e10));
  await operatorApi.put('/operator/benefits', [
    {
      cpf,
      number,
      kind: 'Aposentadoria por idade',
      startDate: '2020-03-01',
      monthlyAmount: '2418.00',
      isRetirement: true,
    },
  ]);
  return number;
}

/** The preview opens a document's HTML in a new tab. */
async function openDocument(page: Page): Promise<Page> {
  const popup = page.waitForEvent('popup');
  await page.getByRole('button', { name: /^Salvar PDF ou compartilhar/ }).click();
  return popup;
}

test('acceptance check 8: two overlapping periods count their overlap once', async ({
  page,
  createAccount,
}) => {
  const periods = [
    { employerName: 'Padaria Flor do Trigo', startDate: '2010-01-01', endDate: '2012-12-31' },
    { employerName: 'Tecelagem Santa Rita', startDate: '2012-01-01', endDate: '2014-12-31' },
  ];
  await signIn(page, await createAccount({ periods }));

  await page.goto('/statements?type=contribution');

  await expect(findText(page, /^5 anos$/)).toBeVisible();
});

test("the PDF shows an employer's name as typed", async ({ page, createAccount }) => {
  const periods = [{ employerName: '<b>A & B</b>', startDate: '2010-01-01', endDate: null }];
  await signIn(page, await createAccount({ periods }));
  await page.goto('/statements?type=contribution');

  const documentPage = await openDocument(page);

  await expect(documentPage.getByRole('cell', { name: '<b>A & B</b>' })).toBeVisible();
});

test('payments of 0.10 and 0.20 total R$ 0,30', async ({ page, createAccount, operatorApi }) => {
  const account = await createAccount();
  const line = {
    cpf: account.cpf,
    benefitNumber: await grantBenefit(operatorApi, account),
    type: 'benefit_payment',
    description: 'Valor do benefício',
    meta: { kind: 'credit', code: '101' },
  };
  await operatorApi.put('/operator/statement-entries', [
    { ...line, reference: '2024-11', amount: '0.10' },
    { ...line, reference: '2024-12', amount: '0.20' },
  ]);
  await signIn(page, account);

  await page.getByRole('button', { name: /Último pagamento/ }).click();

  await expect(findText(page, /^Total recebidoR\$\s0,30$/)).toBeVisible();
});

test("the public page confirms the code in a declaration's PDF", async ({
  page,
  createAccount,
  operatorApi,
  openSecondPage,
  apiUrl,
}) => {
  const account = await createAccount();
  await grantBenefit(operatorApi, account);
  await signIn(page, account);
  await page.goto('/declarations');
  await page.getByRole('button', { name: 'Nova declaração' }).click();
  await page.getByRole('button', { name: 'Emitir declaração' }).click();
  await page.getByRole('button', { name: 'Pronto' }).click();
  await expect(page.getByRole('dialog')).toBeHidden();
  const documentPage = await openDocument(page);
  const code = await documentPage.getByText(/^\d{4}( \d{4}){3}$/).innerText();

  const bankPage = await openSecondPage();
  await bankPage.goto(`${apiUrl}/verify`);
  await bankPage.getByLabel('Código de verificação').fill(code);
  await bankPage.getByRole('button', { name: 'Conferir' }).click();

  await expect(bankPage.getByText('Declaração autêntica')).toBeVisible();
  await expect(bankPage.getByText(account.fullName)).toBeVisible();
});
