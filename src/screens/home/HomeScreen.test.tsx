import { screen } from '@testing-library/react-native';

import { renderScreen, setIsOnline } from '../../test/renderScreen';

it('greets the user by first name', async () => {
  await renderScreen('Home');

  expect(await screen.findByText(/, Helena$/)).toBeOnTheScreen();
});

it('points to a request that lacks a document', async () => {
  await renderScreen('Home');

  expect(await screen.findByText(/^Pensão por morte: envie até/)).toBeOnTheScreen();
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
