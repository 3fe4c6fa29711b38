import { act, screen } from '@testing-library/react-native';

import { SEEDED_USER } from '../../../dev/memoryApi/seededUser';
import { sessionEnded } from '../../store/sessionSlice';
import { fillField, pressButton } from '../../test/formActions';
import { renderScreen, setIsOnline } from '../../test/renderScreen';

describe('sign-in', () => {
  it.each(['111.444.777-35', ' helena@example.com '])('opens Home for "%s"', async (identifier) => {
    await renderScreen('SignIn');
    await fillField('CPF ou e-mail', identifier);
    await fillField('Senha', SEEDED_USER.password);

    await pressButton('Entrar');

    expect(await screen.findByText('Acesso rápido')).toBeOnTheScreen();
  });

  it('explains a wrong password', async () => {
    await renderScreen('SignIn');
    await fillField('CPF ou e-mail', SEEDED_USER.cpf);
    await fillField('Senha', 'errada123');

    await pressButton('Entrar');

    expect(await screen.findByText(/^CPF, e-mail ou senha não conferem/)).toBeOnTheScreen();
  });

  it.each([
    ['111.444.777-36', /^CPF inválido/],
    ['helena.example.com', /^E-mail inválido/],
  ])('names the mistake in "%s"', async (identifier, expectedMessage) => {
    await renderScreen('SignIn');
    await fillField('CPF ou e-mail', identifier);

    await pressButton('Entrar');

    expect(await screen.findByText(expectedMessage)).toBeOnTheScreen();
  });

  it('says that it needs a connection', async () => {
    await renderScreen('SignIn');

    await setIsOnline(false);

    expect(screen.getByText('Sem internet. Conecte-se para continuar.')).toBeOnTheScreen();
    expect(screen.getByRole('button', { name: 'Entrar' })).toBeDisabled();
  });

  it.each(['Home', 'Help'] as const)(
    'opens with the reason after an idle timeout on %s',
    async (name) => {
      const { store } = await renderScreen(name);

      await act(async () => store.dispatch(sessionEnded('idle')));

      expect(await screen.findByText(/após 15 minutos sem uso/)).toBeOnTheScreen();
    },
  );
});

describe('password reset', () => {
  const params = { identifier: SEEDED_USER.email };

  async function submitNewPassword(code: string): Promise<void> {
    await fillField('Código de 6 números', code);
    await fillField('Nova senha', 'jabuticaba77');
    await pressButton('Salvar nova senha');
  }

  it('accepts a code pasted with a space', async () => {
    const { api } = await renderScreen('ForgotPassword', { params });
    await pressButton('Enviar código');

    await submitNewPassword('012 345');

    expect(await screen.findByText('Acesso rápido')).toBeOnTheScreen();
    expect(api.state.access.password).toBe('jabuticaba77');
  });

  it.each([
    ['01234', 'Digite os 6 números do código.'],
    ['999999', /^O código não confere ou venceu/],
  ])('refuses the code %s', async (code, expectedMessage) => {
    await renderScreen('ForgotPassword', { params });
    await pressButton('Enviar código');

    await submitNewPassword(code);

    expect(await screen.findByText(expectedMessage)).toBeOnTheScreen();
  });

  it('disables resending right after a request', async () => {
    await renderScreen('ForgotPassword', { params });

    await pressButton('Enviar código');

    expect(await screen.findByRole('button', { name: /^Outro código em \d+ s$/ })).toBeDisabled();
  });

  it('sends another code after a minute', async () => {
    const { api } = await renderScreen('ForgotPassword', { params });
    await pressButton('Enviar código');
    await screen.findByText('Confira seu e-mail');
    await act(async () => jest.advanceTimersByTime(60_000));

    await pressButton('Enviar outro código');

    await screen.findByRole('button', { name: /^Outro código em/ });
    expect(api.state.access.resetRequestCount).toBe(2);
  });

  it('still takes the last code when the request is throttled', async () => {
    const problem = { code: 'throttled', unlockAt: '2099-03-05T17:30:00Z' } as const;
    await renderScreen('ForgotPassword', {
      params,
      arrange: ({ api }) => api.setFault({ status: 429, problem }),
    });

    await pressButton('Enviar código');

    expect(await screen.findByLabelText('Código de 6 números')).toBeOnTheScreen();
    expect(screen.getByText('Outro código em 5 de março, às 14h30')).toBeOnTheScreen();
  });
});
