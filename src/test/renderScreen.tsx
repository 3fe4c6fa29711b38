/** Renders the whole app, with its real store and navigator, against the in-memory API. */
import AsyncStorage from '@react-native-async-storage/async-storage';
import NetInfo, { type NetInfoState } from '@react-native-community/netinfo';
import { act, cleanup, render, screen, userEvent, waitFor } from '@testing-library/react-native';
import { setupServer } from 'msw/node';

import { createFakeAdapters, type FakeAdapters } from '../../dev/fakes';
import { createMemoryApi, type MemoryApi } from '../../dev/memoryApi';
import { SEEDED_SESSION } from '../../dev/memoryApi/seededUser';
import { MEMORY_API_URL } from '../../dev/memoryApi/support';
import { App } from '../App';
import { signedOutRoutes } from '../navigation/routes';
import type { RootParams, TabParams } from '../navigation/types';
import type { Environment } from '../platform/environment';
import { startSession } from '../services/session/lifecycle';
import { writeOwner } from '../services/storage/owner';
import { createStore } from '../store/createStore';
import { selectSessionStatus } from '../store/sessionSlice';

type Params = RootParams & TabParams;

interface RenderOptions<Name extends keyof Params> {
  params?: Params[Name];
  /** True by default, except on the screens that only a signed-out user sees. */
  isSignedIn?: boolean;
  /** Changes the API's data or the fakes before the first render. */
  arrange?: (context: { api: MemoryApi; adapters: FakeAdapters }) => void;
}

const TAB_NAMES = ['Home', 'Services', 'MyRequests'];
const server = setupServer();

beforeAll(() => server.listen({ onUnhandledRequest: 'error' }));
afterAll(() => server.close());
beforeEach(async () => {
  // Real time passes, and a test may also skip ahead with jest.advanceTimersByTime.
  jest.useFakeTimers({
    advanceTimers: true,
    doNotFake: ['nextTick', 'setImmediate', 'queueMicrotask'],
  });
  jest.clearAllMocks();
  await AsyncStorage.clear();
});
afterEach(() => {
  cleanup();
  jest.clearAllTimers();
  jest.useRealTimers();
});

function buildNavigationState(name: string, params: object | undefined, isSignedIn: boolean) {
  if (TAB_NAMES.includes(name)) {
    return { routes: [{ name: 'Main', params: { screen: 'Tabs', params: { screen: name } } }] };
  }
  const firstName = isSignedIn ? 'Main' : 'Welcome';
  return { routes: name === firstName ? [{ name }] : [{ name: firstName }, { name, params }] };
}

async function startApp(
  environment: Environment,
  navigationState?: ReturnType<typeof buildNavigationState>,
) {
  const store = createStore(environment);
  render(<App environment={environment} store={store} initialNavigationState={navigationState} />);
  await waitFor(() => expect(selectSessionStatus(store.getState())).not.toBe('restoring'));
  await screen.findAllByRole('button');
  return store;
}

export async function renderScreen<Name extends keyof Params>(
  name: Name,
  options: RenderOptions<Name> = {},
) {
  const { params, isSignedIn = !(name in signedOutRoutes), arrange } = options;
  const api = createMemoryApi();
  const adapters = createFakeAdapters();
  const environment = { adapters, config: { apiUrl: MEMORY_API_URL, helpLineNumber: '135' } };
  server.resetHandlers(...api.handlers);
  if (isSignedIn) {
    await createStore(environment).dispatch(startSession(SEEDED_SESSION));
  }
  arrange?.({ api, adapters });
  if (isSignedIn) {
    // `arrange` may have set the clock, which would otherwise count as idle time.
    await writeOwner({ userId: SEEDED_SESSION.userId, lastActiveAt: Date.now(), clockOffsetMs: 0 });
  }

  const store = await startApp(environment, buildNavigationState(name, params, isSignedIn));
  return {
    api,
    adapters,
    store,
    user: userEvent.setup({ advanceTimers: jest.advanceTimersByTime }),
    /** Kills the app, runs `whileClosed`, and starts it on the same storage. Returns the new store. */
    restartApp: async (whileClosed?: () => unknown) => {
      await store.dispatch((_dispatch, _getState, { storage }) => storage.waitForWrites());
      screen.unmount();
      await whileClosed?.();
      return startApp(environment);
    },
  };
}

export async function setIsOnline(isConnected: boolean): Promise<void> {
  const [notifyListener] = jest.mocked(NetInfo.addEventListener).mock.lastCall ?? [];
  await act(async () => notifyListener?.({ isConnected } as NetInfoState));
}
