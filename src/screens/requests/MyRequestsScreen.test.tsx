import { fireEvent, screen } from '@testing-library/react-native';

import { buildRequest } from '../../../dev/memoryApi/requestData';
import { renderScreen } from '../../test/renderScreen';

it('filters by status', async () => {
  const { user } = await renderScreen('MyRequests');
  await screen.findByText('Pensão por morte');

  await user.press(screen.getByRole('tab', { name: 'Enviado' }));

  expect(await screen.findByText('Auxílio por incapacidade temporária')).toBeOnTheScreen();
  expect(screen.queryByText('Pensão por morte')).toBeNull();
});

it('shows the 21st request when the user scrolls to the end', async () => {
  const requests = Array.from({ length: 21 }, (_, index) =>
    buildRequest({ serviceName: `Pedido ${index + 1}` }),
  );
  await renderScreen('MyRequests', { arrange: ({ api }) => (api.state.requests = requests) });
  const firstCard = await screen.findByText('Pedido 1');

  fireEvent.scroll(firstCard, {
    nativeEvent: {
      contentOffset: { x: 0, y: 1100 },
      contentSize: { width: 400, height: 2000 },
      layoutMeasurement: { width: 400, height: 900 },
    },
  });

  expect(await screen.findByText('Pedido 21')).toBeOnTheScreen();
});
