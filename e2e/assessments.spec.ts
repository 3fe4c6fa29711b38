import type { Page } from '@playwright/test';

import type { AppointmentView, BranchView, SlotView } from '../src/services/api/generated';
import { type Account, type ApiClient, createRequest, expect, signIn, test } from './support';
import { createBranch, grantLocation, PARINTINS, publishSlots, SANTAREM } from './support/branches';
import { pressButton } from './support/page';

const SLOT_UNAVAILABLE = 'Este horário não está mais disponível';

async function chooseFirstSlot(page: Page, account: Account, branch: BranchView): Promise<void> {
  await grantLocation(page, branch);
  await signIn(page, account);
  await page.goto('/assessments/booking');
  await page.getByRole('button', { name: branch.name }).click();
  await page.getByRole('radio', { name: '8h00' }).click();
}

async function confirmSlot(page: Page): Promise<number> {
  const responsePromise = page.waitForResponse(
    (response) =>
      response.url().includes('/appointments') && response.request().method() === 'POST',
  );
  await page.getByRole('button', { name: /^Confirmar/ }).click();
  return (await responsePromise).status();
}

/** Books 08:00 at a new branch that is one hour behind the phone. */
async function arrangeBooking(operatorApi: ApiClient, userApi: ApiClient) {
  const branch = await createBranch(operatorApi, PARINTINS);
  await publishSlots(operatorApi, branch);
  const request = await createRequest(userApi);
  const [slot] = await userApi.get<SlotView[]>(`/slots?branchId=${branch.id}`);
  return userApi.post<AppointmentView>('/appointments', {
    requestId: request.id,
    slotId: slot?.id,
  });
}

test('acceptance check 9: of two users who book one slot at once, one is told that it is gone', async ({
  page,
  openSecondPage,
  createAccount,
  createUserApi,
  operatorApi,
}) => {
  test.slow();
  const branch = await createBranch(operatorApi, SANTAREM);
  await publishSlots(operatorApi, branch);
  const secondPage = await openSecondPage();
  for (const userPage of [page, secondPage]) {
    const account = await createAccount();
    await createRequest(await createUserApi(account));
    await chooseFirstSlot(userPage, account, branch);
  }

  const statuses = await Promise.all([confirmSlot(page), confirmSlot(secondPage)]);

  expect([...statuses].sort()).toEqual([201, 409]);
  const [bookedPage, refusedPage] = statuses[0] === 201 ? [page, secondPage] : [secondPage, page];
  await expect(bookedPage.getByRole('dialog', { name: 'Perícia marcada' })).toBeVisible();
  await expect(refusedPage.getByText(SLOT_UNAVAILABLE)).toBeVisible();
  await expect(refusedPage.getByRole('radio', { name: '8h00' })).toBeHidden();
  await expect(refusedPage.getByRole('radio', { name: '9h00' })).toBeVisible();
});

test('Home shows the next assessment in the time of its branch', async ({
  page,
  createAccount,
  createUserApi,
  operatorApi,
}) => {
  const account = await createAccount();
  await arrangeBooking(operatorApi, await createUserApi(account));

  await signIn(page, account);

  await expect(page.getByRole('button', { name: 'Próxima perícia' })).toContainText(', 8h00');
});

test.describe('an open booking', () => {
  test.beforeEach(async ({ page, createAccount, createUserApi, operatorApi }) => {
    const account = await createAccount();
    const appointment = await arrangeBooking(operatorApi, await createUserApi(account));
    await signIn(page, account);
    await page.goto(`/assessments/${appointment.id}`);
  });

  test('is rescheduled', async ({ page }) => {
    await pressButton(page, 'Remarcar');
    await page.getByRole('radio', { name: '9h00' }).click();

    await confirmSlot(page);

    await expect(page.getByRole('dialog', { name: 'Perícia remarcada' })).toContainText('às 9h00');
  });

  test('is cancelled, and a new one is offered', async ({ page }) => {
    await pressButton(page, 'Cancelar perícia');

    await pressButton(page, 'Sim, cancelar');

    await expect(page.getByText('Você cancelou esta perícia')).toBeVisible();
    await expect(page.getByRole('button', { name: 'Marcar nova perícia' })).toBeVisible();
  });
});

test("Request Detail shows an operator's cancellation and offers a new booking", async ({
  page,
  createAccount,
  createUserApi,
  operatorApi,
}) => {
  const account = await createAccount();
  const appointment = await arrangeBooking(operatorApi, await createUserApi(account));
  await signIn(page, account);
  await operatorApi.post(`/operator/appointments/${appointment.id}/cancel`, {
    message: 'O perito está de licença.',
  });

  await page.goto(`/requests/${appointment.requestId}`);

  await expect(page.getByText('Motivo: O perito está de licença.')).toBeVisible();
  await expect(page.getByRole('button', { name: 'Marcar nova perícia' })).toBeVisible();
});
