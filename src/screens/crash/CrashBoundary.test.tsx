import { screen } from '@testing-library/react-native';

import type { MemoryApi } from '../../../dev/memoryApi';
import { renderScreen } from '../../test/renderScreen';

/** A response that breaks its schema makes Home throw while rendering. */
function corruptProfile({ api }: { api: MemoryApi }) {
  Object.assign(api.state.profile, { displayName: null });
}

describe('after an error while rendering', () => {
  let consoleError: jest.SpyInstance;
  beforeEach(() => {
    // React logs every error that a boundary catches.
    consoleError = jest.spyOn(console, 'error').mockImplementation(() => {});
  });
  afterEach(() => consoleError.mockRestore());

  it('shows the recovery screen', async () => {
    await renderScreen('Home', { arrange: corruptProfile });

    expect(await screen.findByText('Algo deu errado no aplicativo')).toBeOnTheScreen();
  });

  it('reports the class of the error', async () => {
    const { adapters } = await renderScreen('Home', { arrange: corruptProfile });

    await screen.findByText('Algo deu errado no aplicativo');

    expect(adapters.crashReporter.reports[0]).toMatchObject({
      source: 'render',
      message: 'TypeError',
    });
  });

  it('restarts without the cached response that failed', async () => {
    const { api, user } = await renderScreen('Home', { arrange: corruptProfile });
    const restartButton = await screen.findByRole('button', { name: 'Abrir de novo' });
    api.state.profile.displayName = 'Helena Duarte';

    await user.press(restartButton);

    expect(await screen.findByText(/, Helena$/)).toBeOnTheScreen();
  });
});

it('reports the route template, status and request id of a server failure', async () => {
  const requestId = '0b1f6c3e-58a4-4c53-9d0e-1f2a3b4c5d6e';
  const { adapters } = await renderScreen('RequestDetail', {
    params: { requestId },
    arrange: ({ api }) => api.setFault({ path: `/requests/${requestId}`, status: 503 }),
  });

  await screen.findByText('Não foi possível carregar');

  expect(adapters.crashReporter.reports).toMatchObject([
    { source: 'server', message: 'GET /requests/{id} returned 503 (request id 5f0c2a9be41d7368)' },
  ]);
});

it.each([0, 409])('does not report a call that fails with status %d', async (status) => {
  const { adapters } = await renderScreen('Inbox', {
    arrange: ({ api }) => api.setFault({ path: '/notifications', status }),
  });

  await screen.findByText('Não foi possível carregar');

  expect(adapters.crashReporter.reports).toEqual([]);
});

it('shows the usual failure state when the reporter throws', async () => {
  await renderScreen('Inbox', {
    arrange: ({ api, adapters }) => {
      api.setFault({ path: '/notifications', status: 500 });
      adapters.crashReporter.recordError = () => {
        throw new Error('Reporter is unavailable');
      };
    },
  });

  expect(await screen.findByRole('button', { name: 'Tentar de novo' })).toBeOnTheScreen();
});
