import type { Page } from '@playwright/test';

import { formatProtocol } from '../src/domain/text';
import type { OmbudsmanDetail, OmbudsmanPage } from '../src/services/api/generated';
import { createRequest, expect, signIn, test } from './support';

const TEXT_OF_50_CHARACTERS = 'Meu pedido está parado e não recebi nenhum aviso!!';

async function fillComplaint(page: Page, text: string): Promise<void> {
  await page.goto('/ombudsman');
  await page.getByRole('button', { name: 'Escrever mensagem' }).click();
  await page.getByRole('radio', { name: 'Reclamação' }).click();
  await page.getByLabel('Assunto', { exact: true }).fill('Demora na análise');
  await getTextField(page).fill(text);
}

function getTextField(page: Page) {
  return page.getByLabel('Mensagem', { exact: true });
}

function sendMessage(page: Page): Promise<void> {
  return page.getByRole('button', { name: 'Enviar mensagem' }).click();
}

async function showList(page: Page) {
  await page.getByRole('button', { name: 'Ver minhas mensagens' }).click();
  return page.getByRole('button', { name: /^Reclamação: Demora na análise/ });
}

test('acceptance check 12: a complaint of 10 characters is refused, and one of 50 is listed with its protocol', async ({
  page,
  createAccount,
  createUserApi,
}) => {
  const account = await createAccount();
  await signIn(page, account);

  await fillComplaint(page, 'Demorou...');
  await sendMessage(page);
  await expect(page.getByText('Escreva pelo menos 20 caracteres.')).toBeVisible();

  await getTextField(page).fill(TEXT_OF_50_CHARACTERS);
  await expect(page.getByText('50 de 2.000')).toBeVisible();
  await sendMessage(page);
  const card = await showList(page);

  const { items } = await (await createUserApi(account)).get<OmbudsmanPage>('/ombudsman');
  expect(items).toHaveLength(1);
  await expect(card).toContainText(`Protocolo ${formatProtocol(items[0]!.protocol)}`);
});

test('a server failure keeps the typed text, and the retry creates one message', async ({
  page,
  apiUrl,
  createAccount,
}) => {
  await signIn(page, await createAccount());
  await fillComplaint(page, TEXT_OF_50_CHARACTERS);
  // The server stores the message, and a gateway error replaces its response.
  await page.route(
    `${apiUrl}/ombudsman`,
    async (route) => route.fulfill({ response: await route.fetch(), status: 502, body: '' }),
    { times: 1 },
  );

  await sendMessage(page);
  await expect(page.getByText('Não foi possível enviar')).toBeVisible();
  await expect(getTextField(page)).toHaveValue(TEXT_OF_50_CHARACTERS);
  await page.getByRole('button', { name: 'Tentar de novo' }).click();

  await expect(await showList(page)).toHaveCount(1);
});

test('the server accepts a text that the counter shows at the limit', async ({
  page,
  createAccount,
}) => {
  await signIn(page, await createAccount());
  await fillComplaint(page, `\ufeff ${'😀'.repeat(2000)}\n`);
  await expect(page.getByText('2.000 de 2.000')).toBeVisible();

  await sendMessage(page);

  await expect(page.getByText('Mensagem enviada')).toBeVisible();
});

test('a message shows its linked request', async ({ page, createAccount, createUserApi }) => {
  const account = await createAccount();
  const request = await createRequest(await createUserApi(account));
  await signIn(page, account);
  await fillComplaint(page, TEXT_OF_50_CHARACTERS);
  await page.getByRole('combobox', { name: /É sobre um pedido seu/ }).selectOption(request.id);

  await sendMessage(page);
  await (await showList(page)).click();

  await expect(page.getByRole('button', { name: request.serviceName })).toContainText(
    formatProtocol(request.protocol),
  );
});

test("the author reads an operator's answer", async ({
  page,
  createAccount,
  createUserApi,
  operatorApi,
}) => {
  const account = await createAccount();
  const userApi = await createUserApi(account);
  const { id } = await userApi.post<OmbudsmanDetail>('/ombudsman', {
    kind: 'complaint',
    subject: 'Demora na análise',
    text: TEXT_OF_50_CHARACTERS,
  });
  await operatorApi.post(`/operator/ombudsman/${id}/answer`, { answer: 'Já <b>resolvemos</b>.' });
  await signIn(page, account);
  await page.goto('/ombudsman');

  await page.getByRole('button', { name: /Demora na análise\. Respondida/ }).click();

  await expect(page.getByText('Já <b>resolvemos</b>.')).toBeVisible();
});
