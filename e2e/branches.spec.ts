import { expect, signIn, test } from './support';
import { createBranch, grantLocation } from './support/branches';

const CORUMBA = {
  state: 'MS',
  city: 'Corumbá',
  lat: -19.01,
  lng: -57.65,
  timeZone: 'America/Campo_Grande',
} as const;

test('acceptance check 10: with location denied, the list appears after choosing state and city', async ({
  page,
  createAccount,
  operatorApi,
}) => {
  const branch = await createBranch(operatorApi, CORUMBA);
  await operatorApi.put('/operator/municipalities', {
    municipalities: [{ ibgeCode: '5005202', name: 'Ladário', lat: -19.01, lng: -57.6 }],
  });
  await signIn(page, await createAccount());
  await page.goto('/branches');

  // The browser denies every permission that a test has not granted.
  await page.getByRole('button', { name: 'Usar minha localização' }).click();
  await expect(page.getByText(/^Sem sua permissão/)).toBeVisible();
  await expect(page.getByRole('heading', { name: branch.name })).toBeHidden();
  await page.getByLabel('Estado').selectOption('MS');
  await page.getByLabel('Cidade', { exact: true }).selectOption({ label: 'Ladário' });

  await expect(page.getByRole('heading', { name: branch.name })).toBeVisible();
  await expect(page.getByText('5,3 km').first()).toBeVisible();
});

test('the position is in no call to the server', async ({
  page,
  apiUrl,
  createAccount,
  operatorApi,
}) => {
  const branch = await createBranch(operatorApi, CORUMBA);
  await grantLocation(page, { lat: -19.0234, lng: -57.6789 });
  await signIn(page, await createAccount());
  const calls: string[] = [];
  page.on('request', (call) => {
    if (call.url().startsWith(apiUrl)) calls.push(`${call.url()} ${call.postData() ?? ''}`);
  });

  await page.goto('/branches');

  await expect(page.getByRole('heading', { name: branch.name })).toBeVisible();
  expect(calls).toContain(`${apiUrl}/branches `);
  expect(calls.join('\n')).not.toMatch(/19\.02|57\.6/);
});
