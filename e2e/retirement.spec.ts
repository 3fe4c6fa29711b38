import type { Page } from '@playwright/test';

import { getBrasiliaDate } from '../src/domain/dates';
import type { RequestDetail, RequestSummary } from '../src/services/api/generated';
import { createRequest, expect, signIn, test } from './support';
import { addPhotos } from './support/requestForm';
import { findText, pressButton } from './support/page';

const FIRST_JOB = {
  employerName: 'Padaria Flor do Trigo',
  startDate: '2000-01-01',
  endDate: '2009-12-31',
};
const SECOND_JOB = {
  employerName: 'Tecelagem Santa Rita',
  startDate: '2010-01-01',
  endDate: '2012-12-31',
};

function addYearsToToday(years: number): Date {
  const date = new Date(getBrasiliaDate(Date.now()));
  date.setUTCFullYear(date.getUTCFullYear() + years);
  return date;
}

function chooseOption(page: Page, question: string | RegExp, name: string) {
  return page.getByRole('radiogroup', { name: question }).getByRole('radio', { name }).click();
}

test('acceptance check 7: a woman of 60 with 13 years lacks 2 years of age and 2 of contribution', async ({
  page,
  createAccount,
}) => {
  const birthDate = addYearsToToday(-60).toISOString().slice(0, 10);
  const expectedDate = addYearsToToday(2).toLocaleDateString('pt-BR', {
    dateStyle: 'long',
    timeZone: 'UTC',
  });
  await signIn(page, await createAccount({ birthDate, periods: [FIRST_JOB, SECOND_JOB] }));

  await pressButton(page, /Faltam 2 anos/);

  await expect(page.getByRole('heading', { name: expectedDate })).toBeVisible();
  await expect(
    page.getByLabel('Idade: faltam 2 anos. Você tem 60 anos. Mínimo: 62 anos'),
  ).toBeVisible();
  await expect(
    page.getByLabel('Contribuição: faltam 2 anos. Você tem 13 anos. Mínimo: 15 anos'),
  ).toBeVisible();
});

test('a man born in 1961 who contributed from 2000 to 2016 can apply now', async ({
  page,
  createAccount,
}) => {
  const periods = [{ ...FIRST_JOB, endDate: '2016-12-31' }];
  await signIn(page, await createAccount({ sex: 'male', birthDate: '1961-06-01', periods }));

  await page.goto('/retirement');

  await expect(page.getByRole('heading', { name: 'Você já pode pedir' })).toBeVisible();
  await expect(findText(page, 'Requisitos cumpridos · Transição por idade')).toBeVisible();
});

test('an application with a flagged and a missing period reaches the operator', async ({
  page,
  createAccount,
  createUserApi,
  operatorApi,
}) => {
  const account = await createAccount({ periods: [FIRST_JOB, SECOND_JOB] });
  await signIn(page, account);
  await page.goto('/retirement');
  await pressButton(page, 'Pedir aposentadoria');
  await pressButton(page, 'Continuar mesmo assim');

  await chooseOption(page, /Padaria Flor do Trigo/, 'Está certo');
  await chooseOption(page, /Tecelagem Santa Rita/, 'Tem erro');
  await page.getByLabel('O que está errado?').fill('Saí em março de 2015.');
  await pressButton(page, 'Falta um período');
  await page.getByLabel('Empresa ou atividade').fill('Sítio Bom Jesus');
  await page.getByLabel('Data de início', { exact: true }).fill('01031990');
  await page.getByLabel('Data de fim', { exact: true }).fill('30/6/1992');
  await pressButton(page, 'Continuar');
  await chooseOption(page, 'Já trabalhou no campo?', 'Sim');
  await chooseOption(page, 'Prestou serviço militar?', 'Não');
  await chooseOption(page, 'Já trabalhou como servidor público?', 'Não');
  await addPhotos(page);
  await findText(page, '1 de 5 fotos').waitFor();
  await pressButton(page, 'Revisar e enviar');
  await pressButton(page, 'Enviar pedido');
  await pressButton(page, 'Acompanhar pedido');
  await pressButton(page, /Respostas e documentos/);

  await expect(findText(page, 'Saí em março de 2015.')).toBeVisible();
  const userApi = await createUserApi(account);
  const [request] = await userApi.get<RequestSummary[]>('/requests/open');
  const { periodReview } = await operatorApi.get<RequestDetail>(
    `/operator/requests/${request?.id}`,
  );
  expect(periodReview).toMatchObject({
    periods: [
      { employerName: 'Padaria Flor do Trigo', confirmed: true },
      { employerName: 'Tecelagem Santa Rita', confirmed: false, reason: 'Saí em março de 2015.' },
    ],
    missingPeriods: [
      { employerName: 'Sítio Bom Jesus', startDate: '1990-03-01', endDate: '1992-06-30' },
    ],
  });
});

test('a second retirement application is refused with a link to the first', async ({
  page,
  createAccount,
  createUserApi,
}) => {
  const account = await createAccount();
  const request = await createRequest(await createUserApi(account), {
    serviceCode: 'retirement_rural',
    answers: { activity: 'fishing', startDate: '1990-03-01', location: 'Sítio Bom Jesus' },
    photoFields: ['activityProof'],
  });
  await signIn(page, account);
  await page.goto('/retirement/application');

  await pressButton(page, 'Ver meu pedido');

  await expect(page).toHaveURL(new RegExp(`/requests/${request.id}`));
});
