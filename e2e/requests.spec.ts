import type { Page } from '@playwright/test';
import { decode } from 'jpeg-js';

import type { RequestDetail, RequestPage } from '../src/services/api/generated';
import { createRequest, expect, generateJpeg, moveRequest, signIn, test } from './support';
import { addPhotos, fillDisabilityForm } from './support/requestForm';
import { findText, pressButton } from './support/page';

const FORM_PATH = '/services/temporary_disability';

async function submitForm(page: Page): Promise<void> {
  await pressButton(page, 'Revisar e enviar');
  await pressButton(page, 'Enviar pedido');
}

test('acceptance check 4: a user with no requests sees the empty state and its catalogue link', async ({
  page,
  createAccount,
}) => {
  await signIn(page, await createAccount());

  await page.getByRole('tab', { name: 'Meus pedidos' }).click();
  await expect(page.getByText('Nenhum pedido ainda')).toBeVisible();
  await pressButton(page, 'Ver serviços');

  await expect(page.getByRole('button', { name: 'Salário-maternidade' })).toBeVisible();
});

test('acceptance check 5: a benefit request is listed as submitted, and can be cancelled', async ({
  page,
  createAccount,
}) => {
  await signIn(page, await createAccount());
  await page.getByRole('tab', { name: 'Serviços' }).click();
  await page.getByRole('searchbox').fill('auxilio doenca');
  await pressButton(page, /Auxílio por incapacidade/);
  await fillDisabilityForm(page);

  await submitForm(page);
  const protocol = await page.getByText(/^\d{4} \d{4} \d{4}$/).innerText();
  await pressButton(page, 'Acompanhar pedido');
  await pressButton(page, 'Voltar');
  await page.getByRole('tab', { name: 'Meus pedidos' }).click();

  const card = page.getByRole('button', { name: /^Auxílio por incapacidade.*Protocolo/ });
  await expect(card).toContainText('Enviado');
  await expect(card).toContainText(protocol);

  await card.click();
  await pressButton(page, 'Cancelar pedido');
  await pressButton(page, 'Sim, cancelar');
  await expect(page.getByText('Você cancelou este pedido')).toBeVisible();
  await pressButton(page, 'Voltar');

  await expect(card).toContainText('Cancelado');
});

test('acceptance check 6: a requirement is shown, and a photo answers it', async ({
  page,
  createAccount,
  createUserApi,
  operatorApi,
}) => {
  const account = await createAccount();
  const userApi = await createUserApi(account);
  const { id } = await createRequest(userApi);
  const message = 'Envie o verso do atestado.';
  await moveRequest(operatorApi, id, { status: 'in_analysis' });
  await moveRequest(operatorApi, id, { status: 'pending_requirement', message });
  await signIn(page, account);

  await pressButton(page, /Falta um documento/);
  await expect(findText(page, message)).toBeVisible();
  await pressButton(page, 'Enviar documento');
  await addPhotos(page);
  await page.getByText('1 de 5 fotos').waitFor();
  await page.getByLabel('Recado para a agência').fill('Segue o verso.');
  await pressButton(page, 'Confirmar envio');

  await expect(page.getByText('Estamos analisando seu pedido')).toBeVisible();
  await expect(page.getByText('2 fotos enviadas')).toBeVisible();
  const { events } = await userApi.get<RequestDetail>(`/requests/${id}`);
  expect(events.at(-2)).toMatchObject({ kind: 'documents_sent', message: 'Segue o verso.' });
});

test('a retry after a lost response creates one request', async ({
  page,
  apiUrl,
  createAccount,
  createUserApi,
}) => {
  const account = await createAccount();
  await signIn(page, account);
  await page.goto(FORM_PATH);
  await fillDisabilityForm(page);
  await page.route(`${apiUrl}/requests`, async (route) => {
    if (route.request().method() !== 'POST') return route.fallback();
    await route.fetch();
    return route.abort();
  });
  await submitForm(page);
  await page.getByText('Não foi possível enviar').waitFor();
  await page.unroute(`${apiUrl}/requests`);

  await pressButton(page, 'Tentar de novo');

  await expect(page.getByText('Guarde este número')).toBeVisible();
  const userApi = await createUserApi(account);
  expect((await userApi.get<RequestPage>('/requests')).items).toHaveLength(1);
});

test('a large photo reaches the server at 2,000 pixels', async ({
  page,
  createAccount,
  createUserApi,
}) => {
  const account = await createAccount();
  await signIn(page, account);
  await page.goto(FORM_PATH);
  const uploadResponse = page.waitForResponse(
    (response) => response.url().endsWith('/uploads') && response.status() === 201,
  );

  await addPhotos(page, [generateJpeg({ width: 1200, height: 2400 })]);

  const { id } = await (await uploadResponse).json();
  const userApi = await createUserApi(account);
  const { width, height } = decode(await (await userApi.context.get(`/uploads/${id}`)).body());
  expect({ width, height }).toEqual({ width: 1000, height: 2000 });
});

test('a file that is not an image is refused with a message', async ({ page, createAccount }) => {
  await signIn(page, await createAccount());
  await page.goto(FORM_PATH);

  await addPhotos(page, [{ ...generateJpeg(), buffer: Buffer.from('ftypheic') }]);

  await expect(page.getByText('Não conseguimos abrir um dos arquivos como foto')).toBeVisible();
});

test('a draft survives a restart, and sends again a photo whose upload expired', async ({
  page,
  createAccount,
  database,
}) => {
  const account = await createAccount();
  await signIn(page, account);
  await page.goto(FORM_PATH);
  const uploadResponse = page.waitForResponse(
    (response) => response.url().endsWith('/uploads') && response.status() === 201,
  );
  await fillDisabilityForm(page);
  const { id: uploadId } = await (await uploadResponse).json();
  await pressButton(page, 'Voltar');
  await pressButton(page, 'Guardar e sair');
  await expect(page.getByText('Acesso rápido')).toBeVisible();
  await database.query("UPDATE uploads SET expires_at = now() - interval '1 day' WHERE id = $1", [
    uploadId,
  ]);
  await page.goto(FORM_PATH);

  await pressButton(page, 'Continuar de onde parei');
  await submitForm(page);
  await pressButton(page, 'Acompanhar pedido');

  await expect(page.getByText('1 foto enviada')).toBeVisible();
});
