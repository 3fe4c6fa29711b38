/** The real store on the in-memory API, without screens. Importing it registers the test hooks. */
import AsyncStorage from '@react-native-async-storage/async-storage';
import { setupServer } from 'msw/node';

import { createFakeAdapters } from '../../dev/fakes';
import { createMemoryApi } from '../../dev/memoryApi';
import { SEEDED_SESSION } from '../../dev/memoryApi/seededUser';
import { MEMORY_API_URL } from '../../dev/memoryApi/support';
import { api } from '../services/api/generated';
import { saveDeviceSecret } from '../services/session/deviceCredential';
import { restoreSession, startSession } from '../services/session/lifecycle';
import { type AppStore, createStore } from '../store/createStore';
import { draftSaved } from '../store/draftsSlice';

const MINUTE_MS = 60_000;
export const DRAFT = { values: { text: 'Dor na coluna' }, idempotencyKey: 'key-1', savedAt: 1 };
export const server = setupServer();

beforeAll(() => server.listen({ onUnhandledRequest: 'error' }));
afterAll(() => server.close());
beforeEach(() => {
  jest.useFakeTimers({ advanceTimers: true, doNotFake: ['nextTick', 'setImmediate'] });
  return AsyncStorage.clear();
});
afterEach(() => {
  jest.clearAllTimers();
  jest.useRealTimers();
});

export function fetchProfile(store: AppStore, options = { subscribe: false, forceRefetch: true }) {
  return store.dispatch(api.endpoints.getProfile.initiate(undefined, options));
}

export function selectProfile(store: AppStore) {
  return api.endpoints.getProfile.select()(store.getState());
}

export function waitForWrites(store: AppStore) {
  return store.dispatch((_dispatch, _getState, { storage }) => storage.waitForWrites());
}

/** Helena is signed in, with her profile cached, a draft, and biometric unlock. */
export async function signIn() {
  const memoryApi = createMemoryApi();
  const adapters = createFakeAdapters();
  const environment = { adapters, config: { apiUrl: MEMORY_API_URL, helpLineNumber: '135' } };
  server.resetHandlers(...memoryApi.handlers);
  const store = createStore(environment);
  await store.dispatch(startSession(SEEDED_SESSION));
  await fetchProfile(store);
  store.dispatch(draftSaved({ key: 'form', draft: DRAFT }));
  memoryApi.state.deviceSecret = 'device-secret';
  await store.dispatch(saveDeviceSecret('device-secret'));
  await waitForWrites(store);

  const restartApp = async (elapsedMinutes = 0) => {
    await waitForWrites(store);
    jest.setSystemTime(Date.now() + elapsedMinutes * MINUTE_MS);
    const newStore = createStore(environment);
    await newStore.dispatch(restoreSession());
    await waitForWrites(newStore);
    return newStore;
  };
  return { memoryApi, adapters, store, restartApp };
}
