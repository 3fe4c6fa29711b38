import { act, screen, waitFor } from '@testing-library/react-native';

import type { FakeAdapters } from '../../../dev/fakes';
import type { MemoryApi } from '../../../dev/memoryApi';
import { addAppointment } from '../../../dev/memoryApi/assessments';
import { buildInboxEntry } from '../../../dev/memoryApi/inbox';
import { SEEDED_SESSION } from '../../../dev/memoryApi/seededUser';
import type { PushMessage } from '../../platform/pushGateway';
import { signOut, startSession } from '../../services/session/lifecycle';
import { selectSessionEndReason } from '../../store/sessionSlice';
import { renderScreen, setIsOnline } from '../../test/renderScreen';

const REQUEST_TEXT = /Envie uma foto legível da certidão/;

function addEntries({ api: { state } }: { api: MemoryApi }) {
  state.inboxEntries = [
    buildInboxEntry(state.requests[0]!, { status: 'pending_requirement' }),
    buildInboxEntry(state.ombudsmanMessages[1]!, { kind: 'ombudsman_answered', status: null }),
  ];
}

function addBooking({ api }: { api: MemoryApi }) {
  addAppointment(api.state, { id: 'appointment' });
}

function emitMessage(adapters: FakeAdapters, message: PushMessage) {
  return act(async () => adapters.pushGateway.emit(message));
}

async function waitForReminderCount(adapters: FakeAdapters, expectedCount: number) {
  await waitFor(() => expect(adapters.localNotifications.scheduled.size).toBe(expectedCount));
}

describe('inbox', () => {
  it('opens from a bell that counts the unread entries', async () => {
    const { user } = await renderScreen('Home', { arrange: addEntries });

    await user.press(await screen.findByRole('button', { name: 'Avisos, 2 novos' }));

    expect(await screen.findByText('A Ouvidoria respondeu sua mensagem')).toBeOnTheScreen();
  });

  it('says when it is empty', async () => {
    await renderScreen('Inbox');

    expect(await screen.findByText('Nenhum aviso ainda')).toBeOnTheScreen();
  });

  it.each([
    ['Falta um documento no seu pedido', REQUEST_TEXT],
    ['A Ouvidoria respondeu sua mensagem', /recebeu 20 cadeiras/],
  ])('opens the subject of "%s"', async (title, expectedText) => {
    const { user } = await renderScreen('Inbox', { arrange: addEntries });

    await user.press(await screen.findByText(title));

    expect(await screen.findByText(expectedText)).toBeOnTheScreen();
  });

  it('marks only the opened entry as read', async () => {
    const { api, user } = await renderScreen('Inbox', { arrange: addEntries });

    await user.press(await screen.findByText('Falta um documento no seu pedido'));

    await waitFor(() =>
      expect(api.state.inboxEntries.map(({ readAt }) => readAt !== null)).toEqual([true, false]),
    );
  });

  it('marks every entry as read', async () => {
    const { user } = await renderScreen('Inbox', { arrange: addEntries });

    await user.press(await screen.findByRole('button', { name: 'Marcar todos como lidos' }));

    expect(await screen.findByText('Nenhum aviso novo')).toBeOnTheScreen();
  });

  it('says when marking every entry fails', async () => {
    const { api, user } = await renderScreen('Inbox', { arrange: addEntries });
    api.setFault({ method: 'POST', status: 500 });

    await user.press(await screen.findByRole('button', { name: 'Marcar todos como lidos' }));

    expect(await screen.findByText(/^Não foi possível marcar os avisos/)).toBeOnTheScreen();
  });
});

describe('live updates', () => {
  it('shows a toast that leads to the request', async () => {
    const { api, adapters, user } = await renderScreen('Home');
    const notification = buildInboxEntry(api.state.requests[0]!, { kind: 'message_added' });
    await emitMessage(adapters, { type: 'notification', notification });

    await user.press(await screen.findByText('Há uma mensagem no seu pedido'));

    expect(await screen.findByText(REQUEST_TEXT)).toBeOnTheScreen();
  });

  it.each(['ready', 'refetch'] as const)('refetches the open screen on %s', async (type) => {
    const { api, adapters } = await renderScreen('Inbox');
    await screen.findByText('Nenhum aviso ainda');
    addEntries({ api });

    await emitMessage(adapters, { type });

    expect(await screen.findByText('A Ouvidoria respondeu sua mensagem')).toBeOnTheScreen();
  });

  it('ends the session when the server says that it ended', async () => {
    const { adapters, store } = await renderScreen('Inbox');

    await emitMessage(adapters, { type: 'session_ended' });

    expect(selectSessionEndReason(store.getState())).toBe('expired');
  });

  it('unregisters on "Sair"', async () => {
    const { adapters, store } = await renderScreen('Inbox');

    await act(() => store.dispatch(signOut()));

    expect(adapters.pushGateway.registeredToken).toBeUndefined();
  });

  it('registers again when the phone is back online', async () => {
    const { adapters } = await renderScreen('Inbox');
    await setIsOnline(false);
    const register = jest.spyOn(adapters.pushGateway, 'register');

    await setIsOnline(true);

    expect(register).toHaveBeenCalledTimes(1);
  });
});

describe('local reminders', () => {
  it('are removed when the agency cancels the booking', async () => {
    const { api, adapters } = await renderScreen('Inbox', { arrange: addBooking });
    await waitForReminderCount(adapters, 2);
    api.state.appointments[0]!.status = 'cancelled';
    const notification = buildInboxEntry(api.state.requests[1]!, { kind: 'assessment_cancelled' });

    await emitMessage(adapters, { type: 'notification', notification });

    await waitForReminderCount(adapters, 0);
  });

  it('are removed on "Sair"', async () => {
    const { adapters, store } = await renderScreen('Inbox', { arrange: addBooking });
    await waitForReminderCount(adapters, 2);

    await act(() => store.dispatch(signOut()));

    await waitForReminderCount(adapters, 0);
  });

  it('open their appointment when a tap starts the app', async () => {
    await renderScreen('Home', {
      arrange: ({ api, adapters }) => {
        addBooking({ api });
        adapters.localNotifications.emitTap('appointment');
      },
    });

    expect(await screen.findByText('O que levar')).toBeOnTheScreen();
  });

  it('open their appointment after sign-in when tapped while signed out', async () => {
    const { adapters, store } = await renderScreen('Welcome', { arrange: addBooking });
    adapters.localNotifications.emitTap('appointment');

    await act(() => store.dispatch(startSession(SEEDED_SESSION)));

    expect(await screen.findByText('O que levar')).toBeOnTheScreen();
  });
});
