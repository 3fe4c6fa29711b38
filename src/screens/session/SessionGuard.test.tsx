import { act, screen, waitFor } from '@testing-library/react-native';
import { AppState, type AppStateStatus } from 'react-native';

import { draftSaved } from '../../store/draftsSlice';
import { selectSessionStatus } from '../../store/sessionSlice';
import { renderScreen, setIsOnline } from '../../test/renderScreen';

const MINUTE_MS = 60_000;

/** Time passes with no timer running, as when the phone is locked; then one second with timers. */
async function skipMinutes(minuteCount: number) {
  jest.setSystemTime(Date.now() + minuteCount * MINUTE_MS);
  await act(() => jest.advanceTimersByTimeAsync(1000));
}

async function changeAppState(appState: AppStateStatus) {
  const { calls } = jest.mocked(AppState.addEventListener).mock;
  await act(async () =>
    calls.forEach(([type, listener]) => type === 'change' && listener(appState)),
  );
}

async function renderHome() {
  const context = await renderScreen('Home');
  await screen.findByText('Pedidos abertos');
  return context;
}

async function renderHomeWithBiometrics() {
  const context = await renderScreen('Home', {
    arrange: ({ api, adapters }) => {
      api.state.deviceSecret = 'device-secret';
      adapters.secureStore.items.set('deviceSecret', 'device-secret');
      adapters.biometrics.sensor.result = 'cancelled';
    },
  });
  await screen.findByText('Pedidos abertos');
  return context;
}

function findBiometricButton() {
  return screen.findByRole('button', { name: 'Entrar com biometria', disabled: false });
}

describe('idle sign-out', () => {
  it('warns after 14 minutes and keeps the session', async () => {
    const { store } = await renderHome();

    await skipMinutes(14);

    expect(screen.getByText('Você ainda está aí?')).toBeOnTheScreen();
    expect(selectSessionStatus(store.getState())).toBe('signedIn');
  });

  it('leads to Sign in after 16 minutes', async () => {
    const { store } = await renderHome();

    await skipMinutes(16);

    expect(await screen.findByLabelText('CPF ou e-mail')).toBeOnTheScreen();
    expect(store.getState().session).toEqual({ status: 'signedOut', reason: 'idle' });
  });

  it('happens on resume, before any timer runs', async () => {
    const { store } = await renderHome();
    jest.setSystemTime(Date.now() + 16 * MINUTE_MS);

    await changeAppState('active');

    expect(store.getState().session).toEqual({ status: 'signedOut', reason: 'idle' });
  });

  it('happens when the clock is moved back', async () => {
    const { store } = await renderHome();

    await skipMinutes(-10);

    expect(store.getState().session).toEqual({ status: 'signedOut', reason: 'idle' });
  });

  it('is postponed by "Continuar usando", on the server too', async () => {
    const { api, store, user } = await renderHome();
    await skipMinutes(14);

    await user.press(screen.getByRole('button', { name: 'Continuar usando' }));
    await skipMinutes(10);

    expect(selectSessionStatus(store.getState())).toBe('signedIn');
    await waitFor(() => expect(api.state.activityReportCount).toBe(1));
  });

  it('is postponed by typing, with one report for many keys', async () => {
    const { api, store, user } = await renderScreen('ChangePassword');
    await skipMinutes(10);

    await user.type(screen.getByLabelText('Senha atual'), 'girassol');
    await skipMinutes(0);
    await waitFor(() => expect(api.state.activityReportCount).toBe(1));
    await skipMinutes(10);

    expect(selectSessionStatus(store.getState())).toBe('signedIn');
  });

  it('counts from the last activity after the app is killed', async () => {
    const { user, restartApp } = await renderScreen('ChangePassword');
    await skipMinutes(10);
    await user.type(screen.getByLabelText('Senha atual'), 'g');
    await changeAppState('background');

    const store = await restartApp(() => jest.setSystemTime(Date.now() + 10 * MINUTE_MS));

    expect(selectSessionStatus(store.getState())).toBe('signedIn');
  });
});

describe('biometric unlock', () => {
  it('prompts once, although Face ID makes the app inactive', async () => {
    const { adapters } = await renderHomeWithBiometrics();
    await skipMinutes(16);
    await findBiometricButton();

    await changeAppState('inactive');
    await changeAppState('active');

    expect(adapters.biometrics.sensor.promptCount).toBe(1);
  });

  it('shows the dated cache offline', async () => {
    const { adapters, user } = await renderHomeWithBiometrics();
    await setIsOnline(false);
    await skipMinutes(16);
    const button = await findBiometricButton();
    adapters.biometrics.sensor.result = 'verified';

    await user.press(button);

    expect(await screen.findByText(/^Última atualização/)).toBeOnTheScreen();
  });

  it('asks for the password when the credential was revoked', async () => {
    const { api, adapters } = await renderHomeWithBiometrics();
    api.state.deviceSecret = null;
    adapters.biometrics.sensor.result = 'verified';

    await skipMinutes(16);

    expect(await screen.findByText(/^A biometria foi desativada/)).toBeOnTheScreen();
  });
});

it('shows Home from the cache before any response', async () => {
  const { api, restartApp } = await renderHome();

  await restartApp(() => api.setFault({ delayMs: Infinity }));

  expect(await screen.findByText(/, Helena$/)).toBeOnTheScreen();
});

it('refreshes Home after a warm start', async () => {
  const { api, restartApp } = await renderHome();

  await restartApp(() => (api.state.profile.displayName = 'Lena Duarte'));

  expect(await screen.findByText(/, Lena$/)).toBeOnTheScreen();
});

it('hides the app from the app switcher', async () => {
  const { adapters } = await renderHome();

  expect(adapters.screenPrivacy.isHidden).toBe(true);
});

describe('"Sair"', () => {
  async function pressSignOut({ user }: Awaited<ReturnType<typeof renderHome>>) {
    await user.press(screen.getByRole('button', { name: 'Abrir o menu' }));
    await user.press(await screen.findByRole('button', { name: 'Sair' }));
  }

  it('ends the session on the server', async () => {
    const context = await renderHome();

    await pressSignOut(context);

    await waitFor(() => expect(context.api.state.isSessionDeleted).toBe(true));
  });

  it('warns before deleting a draft', async () => {
    const context = await renderHome();
    const draft = { values: {}, idempotencyKey: 'key', savedAt: 1 };
    act(() => void context.store.dispatch(draftSaved({ key: 'form', draft })));

    await pressSignOut(context);

    expect(screen.getByText(/^Você tem um formulário/)).toBeOnTheScreen();
    expect(selectSessionStatus(context.store.getState())).toBe('signedIn');
  });
});
