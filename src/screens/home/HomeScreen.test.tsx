import { fireEvent, screen, waitFor } from '@testing-library/react-native';
import { RefreshControl } from 'react-native';

import { renderScreen, setIsOnline } from '../../test/renderScreen';

const HOME_PATHS = [
  '/appointments',
  '/benefits',
  '/contribution-periods',
  '/notifications/unread-count',
  '/profile',
  '/requests/open',
  '/retirement-rules',
  '/statements/latest-payments',
];

it('greets the user by first name', async () => {
  await renderScreen('Home');

  expect(await screen.findByText(/, Helena$/)).toBeOnTheScreen();
});

it('points to a request that lacks a document', async () => {
  await renderScreen('Home');

  expect(await screen.findByText(/^Pensão por morte Envie até/)).toBeOnTheScreen();
});

it('dates its data when the phone goes offline', async () => {
  await renderScreen('Home');
  await screen.findByText('Pedidos abertos');

  await setIsOnline(false);

  expect(screen.getByText(/^Última atualização: hoje/)).toBeOnTheScreen();
});

it('loads on a retry after a server failure', async () => {
  const { api, user } = await renderScreen('Home', {
    arrange: ({ api }) => api.setFault({ status: 500 }),
  });
  const retryButton = await screen.findByRole('button', { name: 'Tentar de novo' });
  api.setFault(undefined);

  await user.press(retryButton);

  expect(await screen.findByText('Pedidos abertos')).toBeOnTheScreen();
});

it('starts the calls of every card before any is answered', async () => {
  const { api } = await renderScreen('Home', {
    arrange: ({ api }) => api.setFault({ delayMs: Infinity }),
  });

  await waitFor(() => expect([...api.requestedPaths].sort()).toEqual(HOME_PATHS));
});

it('repeats the calls of every card on a pull', async () => {
  const { api } = await renderScreen('Home');
  await screen.findByText('Tempo para se aposentar');
  api.setFault({ delayMs: Infinity });
  api.requestedPaths.length = 0;

  fireEvent(screen.UNSAFE_getByType(RefreshControl), 'refresh');

  await waitFor(() => expect(api.requestedPaths).toEqual(expect.arrayContaining(HOME_PATHS)));
});
