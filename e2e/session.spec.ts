import type { Page } from '@playwright/test';

import { createRequest, expect, signIn, submitCredentials, test, waitForMail } from './support';
import { skipMinutes } from './support/browser';
import { findText } from './support/page';

const SERVICE_NAME = 'Auxílio por incapacidade temporária';

function findButton(page: Page, name: string | RegExp) {
  return page.getByRole('button', { name }).last();
}

/** The last call of the prefetch. Call this before signing in. */
function waitForPrefetch(page: Page) {
  return page.waitForResponse((response) => response.url().endsWith('/branches'));
}

/** A phone has the app without a network, but the preview must be downloaded on every start. */
async function restartOffline(page: Page, apiUrl: string, path: string) {
  await page.route(`${apiUrl}/**`, (route) => route.abort());
  await page.addInitScript(() => Object.defineProperty(navigator, 'onLine', { value: false }));
  await page.goto(path);
}

async function signOut(page: Page) {
  await findButton(page, 'Abrir o menu').click();
  await findButton(page, 'Sair').click();
}

async function enableBiometrics(page: Page, password: string) {
  await page.goto('/security');
  await page.getByRole('switch').click();
  await page.getByLabel('Sua senha', { exact: true }).fill(password);
  page.once('dialog', (prompt) => prompt.accept());
  await findButton(page, 'Ativar a biometria').click();
  await expect(findText(page, 'Este aparelho · com biometria')).toBeVisible();
}

function readStorage(page: Page) {
  return page.evaluate(() => JSON.stringify(localStorage));
}

test('acceptance check 11: airplane mode shows cached data and disables submits', async ({
  page,
  createAccount,
}) => {
  await signIn(page, await createAccount());
  await expect(findText(page, 'Pedidos abertos')).toBeVisible();

  await page.context().setOffline(true);

  await expect(findText(page, /^Última atualização: /)).toBeVisible();
  await expect(findText(page, 'Pedidos abertos')).toBeVisible();
  await findButton(page, 'Abrir o menu').click();
  await findButton(page, 'Segurança').click();
  await findButton(page, /Trocar a senha/).click();
  await expect(findButton(page, 'Salvar a nova senha')).toBeDisabled();
  await expect(findText(page, 'Sem internet. Conecte-se para continuar.')).toBeVisible();
});

test('a cold start offline shows screens that were never opened', async ({
  page,
  apiUrl,
  createAccount,
  createUserApi,
}) => {
  const account = await createAccount();
  const request = await createRequest(await createUserApi(account));
  const prefetch = waitForPrefetch(page);
  await signIn(page, account);
  await prefetch;

  await restartOffline(page, apiUrl, `/requests/${request.id}`);

  await expect(findText(page, /^Última atualização: /)).toBeVisible();
  await expect(findText(page, SERVICE_NAME)).toBeVisible();
  await page.goto('/services');
  await expect(findText(page, 'Pensão por morte')).toBeVisible();
});

test('nothing of the first user reaches the second', async ({
  page,
  apiUrl,
  createAccount,
  createUserApi,
}) => {
  const firstAccount = await createAccount({ fullName: 'Helena Duarte' });
  const secondAccount = await createAccount({ fullName: 'Otávio Lima' });
  await createRequest(await createUserApi(firstAccount));
  await signIn(page, firstAccount);
  const deliverResponse = await new Promise<() => Promise<void>>((onResponse) => {
    void page
      .route(
        `${apiUrl}/requests/open`,
        async (route) => {
          const response = await route.fetch();
          onResponse(() => route.fulfill({ response }));
        },
        { times: 1 },
      )
      .then(() => page.reload());
  });

  await signOut(page);
  await findButton(page, /^Entrar$/).click();
  await submitCredentials(page, secondAccount);
  await expect(findText(page, /, Otávio$/)).toBeVisible();
  await deliverResponse();
  await restartOffline(page, apiUrl, '/');

  await expect(findButton(page, /Pedidos abertos/)).toContainText(/Pedidos abertos\s*0/);
  await expect(page.getByText(/Helena|incapacidade/)).toHaveCount(0);
  expect(await readStorage(page)).not.toContain(firstAccount.id);
});

test('14 idle minutes keep the session and 16 end it', async ({ page, createAccount }) => {
  await signIn(page, await createAccount());

  await skipMinutes(page, 14);
  await expect(findText(page, 'Você ainda está aí?')).toBeVisible();
  await skipMinutes(page, 2);

  await expect(page.getByLabel('CPF ou e-mail', { exact: true })).toBeVisible();
});

test('a touch on plain text counts as activity', async ({ page, createAccount }) => {
  await signIn(page, await createAccount());
  await skipMinutes(page, 10);
  const report = page.waitForResponse(/\/sessions\/current\/activity$/);

  await findText(page, 'Acesso rápido').tap();

  expect((await report).status()).toBe(204);
});

test('biometrics unlock the cache offline, and the session follows the connection', async ({
  page,
  createAccount,
}) => {
  const account = await createAccount();
  await signIn(page, account);
  await enableBiometrics(page, account.password);
  await page.context().setOffline(true);
  page.once('dialog', (prompt) => prompt.accept());

  await skipMinutes(page, 16);
  await expect(findText(page, 'Pedidos abertos')).toBeVisible();
  await expect(page.getByText('Aparelhos conectados')).toHaveCount(0);
  const exchange = page.waitForResponse(/\/sessions\/device$/);
  await page.context().setOffline(false);

  expect((await exchange).status()).toBe(201);
  await expect(page.getByText(/^Última atualização/)).toHaveCount(0);
});

test('a link opens after sign-in', async ({ page, createAccount, createUserApi }) => {
  const account = await createAccount();
  const request = await createRequest(await createUserApi(account));
  await page.goto(`/requests/${request.id}`);

  await submitCredentials(page, account);

  await expect(page).toHaveURL(`/requests/${request.id}`);
  await findButton(page, 'Voltar').click();
  await expect(findText(page, 'Acesso rápido')).toBeVisible();
});

test('a link for the previous user does not open for another', async ({ page, createAccount }) => {
  await signIn(page, await createAccount());
  await skipMinutes(page, 16);
  await expect(page.getByLabel('CPF ou e-mail', { exact: true })).toBeVisible();
  await page.goto('/security');

  await submitCredentials(page, await createAccount());

  await expect(findText(page, 'Acesso rápido')).toBeVisible();
  await expect(page.getByText('Proteja sua conta')).toHaveCount(0);
});

test('a password change signs the other phone out and is announced by mail', async ({
  page,
  createAccount,
  openSecondPage,
}) => {
  const account = await createAccount();
  const secondPage = await openSecondPage();
  await signIn(secondPage, account);
  await signIn(page, account);
  await page.goto('/security');
  await findButton(page, /Trocar a senha/).click();

  await page.getByLabel('Senha atual', { exact: true }).fill(account.password);
  await page.getByLabel('Nova senha', { exact: true }).fill('jabuticaba7');
  await findButton(page, 'Salvar a nova senha').click();

  await expect(findText(page, 'Nenhum outro aparelho está na sua conta.')).toBeVisible();
  await secondPage.reload();
  await expect(secondPage.getByLabel('CPF ou e-mail', { exact: true })).toBeVisible();
  expect((await waitForMail(account.email, /senha/)).subject).toBe(
    'Sua senha do Amparo foi alterada',
  );
});

test('closing the account leads to Welcome and empties the storage', async ({
  page,
  createAccount,
}) => {
  const account = await createAccount();
  await signIn(page, account);
  await page.goto('/security');
  await findButton(page, /Encerrar minha conta/).click();

  await page.getByLabel('Sua senha', { exact: true }).fill(account.password);
  await findButton(page, 'Encerrar minha conta').click();
  await findButton(page, 'Sim, encerrar').click();

  await expect(findText(page, 'Sua conta foi encerrada')).toBeVisible();
  expect(await readStorage(page)).toBe('{}');
});
