import type { Page } from '@playwright/test';

import {
  type Account,
  createRequest,
  expect,
  moveRequest,
  signIn,
  submitCredentials,
  test,
  waitForMail,
} from './support';

const REQUIREMENT = {
  status: 'pending_requirement',
  message: 'Envie o atestado com a data legível.',
} as const;

/** Runs `openApp` and waits until the socket that it opens is authenticated. */
async function openWithSocket(page: Page, openApp: () => Promise<unknown>): Promise<void> {
  const readyFrame = page
    .waitForEvent('websocket', (socket) => socket.url().endsWith('/live'))
    .then((socket) => socket.waitForEvent('framereceived'));
  await Promise.all([readyFrame, openApp()]);
}

function signInWithSocket(page: Page, account: Account): Promise<void> {
  return openWithSocket(page, () => signIn(page, account));
}

test("an operator's change through one API process reaches an app connected to another", async ({
  createAccount,
  createUserApi,
  operatorApi,
  openSecondPage,
  startSecondApi,
}) => {
  const account = await createAccount();
  const request = await createRequest(await createUserApi(account));
  await moveRequest(operatorApi, request.id, { status: 'in_analysis' });
  const page = await openSecondPage({ apiUrl: await startSecondApi() });
  await signInWithSocket(page, account);
  await openWithSocket(page, () => page.goto(`/requests/${request.id}`));
  await expect(page.getByText('Respostas e documentos')).toBeVisible();

  await moveRequest(operatorApi, request.id, REQUIREMENT);

  await expect(page.getByText('Falta um documento no seu pedido')).toBeVisible();
  await expect(page.getByText(REQUIREMENT.message).first()).toBeVisible();
});

test('the toast leads to the request', async ({
  page,
  createAccount,
  createUserApi,
  operatorApi,
}) => {
  const account = await createAccount();
  const request = await createRequest(await createUserApi(account));
  await signInWithSocket(page, account);

  await moveRequest(operatorApi, request.id, { status: 'in_analysis' });
  await page.getByRole('button', { name: /Seu pedido está em análise/ }).click();

  await expect(page).toHaveURL(new RegExp(`/requests/${request.id}$`));
});

test('a link to the inbox opens after sign-in, and its entry opens the request', async ({
  page,
  createAccount,
  createUserApi,
  operatorApi,
}) => {
  const account = await createAccount();
  const request = await createRequest(await createUserApi(account));
  await moveRequest(operatorApi, request.id, { status: 'in_analysis' });
  await page.goto('/inbox');
  await submitCredentials(page, account);

  await page.getByRole('button', { name: /^Novo\. Seu pedido está em análise/ }).click();

  await expect(page).toHaveURL(new RegExp(`/requests/${request.id}$`));
});

test('the app returns to Sign in when its session is revoked', async ({
  page,
  createAccount,
  database,
}) => {
  const account = await createAccount();
  await signInWithSocket(page, account);

  await database.query('DELETE FROM user_sessions WHERE user_id = $1', [account.id]);

  await expect(page.getByLabel('CPF ou e-mail', { exact: true })).toBeVisible();
});

test('the worker mails a requirement', async ({ createAccount, createUserApi, operatorApi }) => {
  const account = await createAccount();
  const request = await createRequest(await createUserApi(account));
  await moveRequest(operatorApi, request.id, { status: 'in_analysis' });

  await moveRequest(operatorApi, request.id, REQUIREMENT);

  const mail = await waitForMail(account.email, /^Falta um documento no seu pedido$/);
  expect(mail.text).toContain(request.protocol);
});
