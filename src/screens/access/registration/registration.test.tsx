import { Picker } from '@react-native-picker/picker';
import { act, fireEvent, screen } from '@testing-library/react-native';
import { Platform } from 'react-native';

import {
  AGENCY_CODE,
  CORRECT_OPTION_INDEX,
  TYPED_IDENTITY,
} from '../../../../dev/memoryApi/access';
import { SEEDED_USER } from '../../../../dev/memoryApi/seededUser';
import { fillField, pressButton } from '../../../test/formActions';
import { renderScreen } from '../../../test/renderScreen';

const WRONG_OPTION_INDEX = 0;

async function selectBirthState(state: string): Promise<void> {
  if (Platform.OS === 'ios') await pressButton(/^Estado onde nasceu/);
  await act(async () => fireEvent(screen.UNSAFE_getByType(Picker), 'valueChange', state));
  if (Platform.OS === 'ios') await pressButton('Pronto');
}

async function submitIdentity(fullName = TYPED_IDENTITY.fullName): Promise<void> {
  await fillField('CPF', SEEDED_USER.cpf);
  await fillField('Nome completo', fullName);
  await fillField('Data de nascimento', TYPED_IDENTITY.birthDate);
  await fillField('Nome da mãe', TYPED_IDENTITY.motherName);
  await selectBirthState('MG');
  await pressButton('Continuar');
}

async function submitAnswers(optionIndex: number): Promise<void> {
  for (const buttonName of ['Próxima', 'Próxima', 'Próxima', 'Confirmar']) {
    fireEvent.press((await screen.findAllByRole('radio'))[optionIndex]!);
    await pressButton(buttonName);
  }
}

async function submitAgencyCode(code = AGENCY_CODE): Promise<void> {
  await fillField('CPF', SEEDED_USER.cpf);
  await fillField('Código', code);
  await pressButton('Continuar');
}

async function fillCredentials(): Promise<void> {
  await fillField('E-mail', 'helena@example.com');
  await fillField('Senha', 'jabuticaba77');
}

async function submitCredentials(): Promise<void> {
  await fillCredentials();
  fireEvent.press(screen.getByRole('checkbox'));
  await pressButton('Criar minha conta');
}

describe('identity and questions', () => {
  it('keeps the input after a mismatch', async () => {
    await renderScreen('Register');

    await submitIdentity('Helena Nogueira');

    expect(await screen.findByText(/^Os dados não conferem/)).toBeOnTheScreen();
    expect(screen.getByLabelText('Nome completo')).toHaveDisplayValue('Helena Nogueira');
  });

  it('gives the end of the lock in Brasília time', async () => {
    await renderScreen('Register', {
      arrange: ({ api }) =>
        api.setFault({ status: 423, problem: { unlockAt: '2099-03-06T01:05:00Z' } }),
    });

    await submitIdentity();

    expect(await screen.findByText('Tente de novo em 5 de março')).toBeOnTheScreen();
    expect(screen.getByText('Depois das 22h05, horário de Brasília')).toBeOnTheScreen();
  });

  it('keeps the answer of an earlier question', async () => {
    await renderScreen('Register');
    await submitIdentity();
    fireEvent.press(await screen.findByRole('radio', { name: 'Tecelagem Santa Rita' }));
    await pressButton('Próxima');

    await pressButton('Voltar à pergunta anterior');

    expect(screen.getByRole('radio', { name: 'Tecelagem Santa Rita' })).toBeChecked();
  });

  it('expires the questions when 10 minutes pass in the background', async () => {
    await renderScreen('Register');
    await submitIdentity();
    await screen.findByText('Restam 10 min');

    jest.setSystemTime(Date.now() + 10 * 60_000);

    expect(await screen.findByText('As perguntas venceram')).toBeOnTheScreen();
  });

  it('opens another set after wrong answers, with one attempt fewer', async () => {
    await renderScreen('Register');
    await submitIdentity();
    await submitAnswers(WRONG_OPTION_INDEX);

    await pressButton('Responder de novo');

    expect(await screen.findByText('Você tem 2 tentativas.')).toBeOnTheScreen();
  });

  it('asks before leaving the questions', async () => {
    await renderScreen('Register');
    await submitIdentity();
    await screen.findByText('Pergunta 1 de 4');

    await pressButton('Voltar');

    expect(await screen.findByText('Sair sem terminar?')).toBeOnTheScreen();
  });

  it('keeps the e-mail address when the registration token expires', async () => {
    const { api } = await renderScreen('Register');
    api.setFault({ path: '/accounts', status: 410, problem: { code: 'registration_expired' } });
    await submitIdentity();
    await submitAnswers(CORRECT_OPTION_INDEX);
    await submitCredentials();

    await pressButton('Responder de novo');
    await submitAnswers(CORRECT_OPTION_INDEX);

    expect(await screen.findByLabelText('E-mail')).toHaveDisplayValue('helena@example.com');
  });
});

describe('agency code and credentials', () => {
  it('registers with a code typed in lower case and with a space', async () => {
    await renderScreen('AgencyCode');

    await submitAgencyCode('k7mp 4xqa');
    await submitCredentials();

    expect(await screen.findByText('Acesso rápido')).toBeOnTheScreen();
  });

  it('words the last step as a recovery when the account exists', async () => {
    const { api } = await renderScreen('AgencyCode');
    api.state.access.hasAccount = true;

    await submitAgencyCode();

    expect(await screen.findByRole('button', { name: 'Recuperar minha conta' })).toBeOnTheScreen();
  });

  it('creates no account without consent', async () => {
    const { api } = await renderScreen('AgencyCode');
    await submitAgencyCode();
    await fillCredentials();

    await pressButton('Criar minha conta');

    expect(await screen.findByText('Para continuar, marque que você aceita.')).toBeOnTheScreen();
    expect(api.state.access.hasAccount).toBe(false);
  });

  it('explains an e-mail address that another account uses', async () => {
    const { api } = await renderScreen('AgencyCode');
    api.setFault({ path: '/accounts', status: 409, problem: { code: 'email_in_use' } });
    await submitAgencyCode();

    await submitCredentials();

    expect(await screen.findByText(/^Este e-mail já é usado/)).toBeOnTheScreen();
  });

  it('returns to the typed code when the registration token expires', async () => {
    const { api } = await renderScreen('AgencyCode');
    api.setFault({ path: '/accounts', status: 410, problem: { code: 'registration_expired' } });
    await submitAgencyCode();

    await submitCredentials();

    expect(await screen.findByText(/^Passou muito tempo/)).toBeOnTheScreen();
    expect(screen.getByLabelText('Código')).toHaveDisplayValue('K7MP-4XQA');
  });

  it('leads to Sign in when the account exists with another password', async () => {
    const { api } = await renderScreen('AgencyCode');
    api.setFault({ path: '/accounts', status: 409, problem: { code: 'account_exists' } });
    await submitAgencyCode();

    await submitCredentials();

    expect(await screen.findByText('Que bom ver você')).toBeOnTheScreen();
  });
});
