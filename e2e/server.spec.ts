import { createRequest, expect, moveRequest, test, waitForMail } from './support';

test("an operator's move reaches the user's request", async ({
  createAccount,
  createUserApi,
  operatorApi,
}) => {
  const userApi = await createUserApi(await createAccount());
  const request = await createRequest(userApi);

  await moveRequest(operatorApi, request.id, { status: 'in_analysis' });

  expect(await userApi.get(`/requests/${request.id}`)).toMatchObject({ status: 'in_analysis' });
});

test('the worker delivers a password reset code by SMTP', async ({
  createAccount,
  createApiClient,
}) => {
  const account = await createAccount();
  const anonymousApi = await createApiClient();

  await anonymousApi.post('/password-reset', { identifier: account.email });

  expect((await waitForMail(account.email)).text).toMatch(/\b\d{3} ?\d{3}\b/);
});

test('a second API process accepts a session of the first', async ({
  createAccount,
  createUserApi,
  startSecondApi,
}) => {
  const userApi = await createUserApi(await createAccount());
  const secondApiUrl = await startSecondApi();

  const response = await userApi.context.get(`${secondApiUrl}/requests`);

  expect(response.status()).toBe(200);
});
