/** Whole journeys by taps alone. The retirement application's is in retirement.spec.ts. */
import { randomInt } from 'node:crypto';

import { expect, signIn, test } from './support';
import { createBranch, grantLocation, publishSlots } from './support/branches';
import { fillField, findText, pressButton } from './support/page';
import { answerQuestions, startRegistration, submitNewAccount } from './support/registration';
import { fillDisabilityForm } from './support/requestForm';

const PICOS = {
  state: 'PI',
  city: 'Picos',
  lat: -7.08,
  lng: -41.47,
  timeZone: 'America/Fortaleza',
} as const;

test('a sick worker goes from registration to a booked assessment', async ({
  page,
  database,
  createPerson,
  operatorApi,
}) => {
  const person = await createPerson();
  const branch = await createBranch(operatorApi, PICOS);
  await publishSlots(operatorApi, branch);
  await grantLocation(page, branch);

  await startRegistration(page, person);
  await answerQuestions(page, database, { person, correctCount: 4 });
  await submitNewAccount(page);
  await pressButton(page, 'Novo pedido');
  await pressButton(page, /Auxílio por incapacidade/);
  await fillDisabilityForm(page);
  await pressButton(page, 'Revisar e enviar');
  await pressButton(page, 'Enviar pedido');
  await page.getByRole('dialog').getByRole('button', { name: 'Marcar perícia' }).click();
  await page.getByRole('button', { name: branch.name }).click();
  await page.getByRole('radio', { name: '8h00' }).click();
  await pressButton(page, /^Confirmar/);

  await expect(page.getByRole('dialog', { name: 'Perícia marcada' })).toContainText('8h00');
});

test('a pensioner disputes a deduction, starting from Home', async ({
  page,
  createAccount,
  operatorApi,
}) => {
  const account = await createAccount();
  const { cpf } = account;
  const number = String(randomInt(1e9, 1e10));
  await operatorApi.put('/operator/benefits', [
    {
      cpf,
      number,
      kind: 'Pensão por morte',
      startDate: '2020-03-01',
      monthlyAmount: '2418.00',
      isRetirement: false,
    },
  ]);
  const line = { cpf, benefitNumber: number, type: 'benefit_payment', reference: '2024-12' };
  await operatorApi.put('/operator/statement-entries', [
    {
      ...line,
      description: 'Valor do benefício',
      amount: '2418.00',
      meta: { kind: 'credit', code: '101' },
    },
    {
      ...line,
      description: 'Mensalidade de associação',
      amount: '45.00',
      meta: { kind: 'deduction', code: '267', creditor: 'Associação Horizonte' },
    },
  ]);
  await signIn(page, account);

  await pressButton(page, /Último pagamento/);
  await pressButton(page, /^Não reconheço/);
  await fillField(page, 'O que aconteceu?', 'Nunca autorizei este desconto.');
  await pressButton(page, 'Revisar e enviar');
  await pressButton(page, 'Enviar pedido');
  await pressButton(page, 'Acompanhar pedido');
  await pressButton(page, /Respostas e documentos/);

  await expect(findText(page, /Mensalidade de associação.*45,00/)).toBeVisible();
});
