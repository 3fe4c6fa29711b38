import {
  type ApiClient,
  expect,
  generateEmail,
  type Person,
  submitCredentials,
  test,
  waitForMail,
} from './support';
import { requestResetCode, submitAgencyCode, submitIdentity } from './support/access';
import { fillField, pressButton } from './support/page';
import {
  answerQuestions,
  NEW_PASSWORD,
  startRegistration,
  submitNewAccount,
} from './support/registration';

async function issueAgencyCode(operatorApi: ApiClient, person: Person): Promise<string> {
  const path = `/operator/persons/${person.id}/registration-code`;
  return (await operatorApi.post<{ code: string }>(path)).code;
}

test('acceptance check 1: CPF 111.111.111-11 is invalid and registration does not continue', async ({
  page,
}) => {
  await page.goto('/');
  await pressButton(page, 'Criar conta');

  await submitIdentity(page, {
    cpf: '111.111.111-11',
    fullName: 'Maria da Silva',
    birthDate: '01/03/1966',
    motherName: 'Lúcia da Silva',
  });

  await expect(page.getByText('CPF inválido. Confira os números.')).toBeVisible();
  await expect(page.getByText('Passo 1 de 3')).toBeVisible();
});

test('acceptance check 2: three right answers of four lead to an account and Home', async ({
  page,
  database,
  createPerson,
}) => {
  const person = await createPerson();
  await startRegistration(page, person);

  await answerQuestions(page, database, { person, correctCount: 3 });
  await submitNewAccount(page);

  await expect(page.getByText('Acesso rápido')).toBeVisible();
});

test('acceptance check 3: three failed attempts lock registration for 24 hours', async ({
  page,
  database,
  createPerson,
}) => {
  const person = await createPerson();
  await startRegistration(page, person);

  for (const expectedText of ['Restam 2 tentativas', 'Resta 1 tentativa']) {
    await answerQuestions(page, database, { person, correctCount: 2 });
    await expect(page.getByText(expectedText)).toBeVisible();
    await pressButton(page, 'Responder de novo');
  }
  await answerQuestions(page, database, { person, correctCount: 2 });

  await expect(page.getByText('Cadastro bloqueado por 24 horas')).toBeVisible();
  await expect(page.getByText(/^Depois das \d+h\d\d, horário de Brasília$/)).toBeVisible();
});

test('a second registration of one CPF leads to Sign in', async ({ page, createAccount }) => {
  const account = await createAccount();
  await startRegistration(page, account);
  await page.getByText('Você já tem uma conta').waitFor();

  await pressButton(page, 'Entrar');
  await submitCredentials(page, account);

  await expect(page.getByText('Acesso rápido')).toBeVisible();
});

test('a retry after a lost response to POST /accounts reaches Home', async ({
  page,
  database,
  createPerson,
  apiUrl,
}) => {
  const person = await createPerson();
  await startRegistration(page, person);
  await answerQuestions(page, database, { person, correctCount: 4 });
  await page.route(
    `${apiUrl}/accounts`,
    async (route) => {
      await route.fetch();
      await route.abort();
    },
    { times: 1 },
  );
  await submitNewAccount(page);

  await pressButton(page, 'Tentar de novo');

  await expect(page.getByText('Acesso rápido')).toBeVisible();
});

test('the code from the e-mail replaces a forgotten password', async ({
  page,
  createAccount,
  createUserApi,
}) => {
  const account = await createAccount();
  await page.goto('/sign-in');
  await requestResetCode(page, account.cpf);
  const [code = ''] = (await waitForMail(account.email, /código/)).text.match(/\d{6}/) ?? [];

  await fillField(page, 'Código de 6 números', `${code.slice(0, 3)} ${code.slice(3)}`);
  await fillField(page, 'Nova senha', NEW_PASSWORD);
  await pressButton(page, 'Salvar nova senha');

  await expect(page.getByText('Acesso rápido')).toBeVisible();
  await expect(createUserApi(account)).rejects.toThrow('wrong_credentials');
});

test('a person with no work history registers with an agency code', async ({
  page,
  createPerson,
  operatorApi,
}) => {
  const person = await createPerson({ periods: [] });
  const code = await issueAgencyCode(operatorApi, person);
  await startRegistration(page, person);
  await page.getByText('Precisamos ver você na agência').waitFor();

  await pressButton(page, 'Tenho um código da agência');
  await submitAgencyCode(page, person.cpf, code.toLowerCase());
  await submitNewAccount(page);

  await expect(page.getByText('Acesso rápido')).toBeVisible();
});

test('an agency code recovers an account and ends its sessions', async ({
  page,
  createAccount,
  createUserApi,
  operatorApi,
}) => {
  const account = await createAccount();
  const earlierSessionApi = await createUserApi(account);
  const code = await issueAgencyCode(operatorApi, account);
  await page.goto('/sign-in');
  await pressButton(page, 'Esqueci minha senha');

  await pressButton(page, 'Tenho um código da agência');
  await submitAgencyCode(page, account.cpf, code);
  await fillField(page, 'Novo e-mail', generateEmail());
  await fillField(page, 'Nova senha', NEW_PASSWORD);
  await page.getByRole('checkbox').click();
  await pressButton(page, 'Recuperar minha conta');

  await expect(page.getByText('Acesso rápido')).toBeVisible();
  await expect(earlierSessionApi.get('/profile')).rejects.toThrow('401');
});
