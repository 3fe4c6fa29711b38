import AsyncStorage from '@react-native-async-storage/async-storage';
import { waitFor } from '@testing-library/react-native';
import { http, HttpResponse } from 'msw';

import { SEEDED_SESSION } from '../../../dev/memoryApi/seededUser';
import { buildUrl } from '../../../dev/memoryApi/support';
import { connectivityChanged } from '../../store/connectivitySlice';
import { sessionEnded } from '../../store/sessionSlice';
import {
  DRAFT,
  fetchProfile,
  selectProfile,
  server,
  signIn,
  waitForWrites,
} from '../../test/signedInStore';
import { api } from '../api/generated';
import { unlockWithBiometrics } from './biometricUnlock';
import { signOut, startSession } from './lifecycle';

const OTHER_SESSION = { token: 'other-token', userId: 'other-user' };

async function unlockOffline() {
  const context = await signIn();
  const store = await context.restartApp(16);
  store.dispatch(connectivityChanged(false));
  await store.dispatch(unlockWithBiometrics());
  return { ...context, store };
}

describe('a cold start', () => {
  it.each([
    [14, { status: 'signedIn', ...SEEDED_SESSION }],
    [16, { status: 'signedOut', reason: 'idle' }],
    [-5, { status: 'signedOut', reason: 'idle' }],
  ])('after %i minutes gives %j', async (elapsedMinutes, expectedSession) => {
    const { restartApp } = await signIn();

    const store = await restartApp(elapsedMinutes);

    expect(store.getState().session).toEqual(expectedSession);
  });

  it('stays signed out when the clock is moved back after an idle sign-out', async () => {
    const { restartApp } = await signIn();
    await restartApp(16);

    const store = await restartApp(-15);

    expect(store.getState().session.status).toBe('signedOut');
  });

  it('leads to Welcome when the secure store cannot be read', async () => {
    const { adapters, restartApp } = await signIn();
    adapters.secureStore.getItem = () => Promise.reject(new Error('Could not decrypt'));

    const store = await restartApp();

    expect(store.getState().session).toEqual({ status: 'signedOut', reason: null });
  });

  it('deletes the token and the device secret of an earlier install', async () => {
    const { adapters, restartApp } = await signIn();
    await AsyncStorage.clear();

    const store = await restartApp();

    expect(store.getState().session).toEqual({ status: 'signedOut', reason: null });
    expect([...adapters.secureStore.items.keys()]).toEqual([
      `encryptionKey.${SEEDED_SESSION.userId}`,
    ]);
  });

  it('keeps the drafts when the owner cannot be read', async () => {
    const { restartApp } = await signIn();
    jest.mocked(AsyncStorage.getItem).mockRejectedValueOnce(new Error('SQLITE_BUSY'));
    const store = await restartApp();

    await store.dispatch(startSession(SEEDED_SESSION));

    expect(store.getState().drafts).toEqual({ form: DRAFT });
  });

  it('restores the drafts with their idempotency keys', async () => {
    const { restartApp } = await signIn();

    const store = await restartApp();

    expect(store.getState().drafts).toEqual({ form: DRAFT });
  });
});

describe('a 401', () => {
  it('hides the cache and the drafts', async () => {
    const { memoryApi, store } = await signIn();
    memoryApi.setFault({ status: 401 });

    await fetchProfile(store);

    expect(store.getState().session).toEqual({ status: 'signedOut', reason: 'expired' });
    expect(JSON.stringify(store.getState())).not.toMatch(/Helena|coluna/);
  });

  it('gives the drafts back when the same user signs in', async () => {
    const { store } = await signIn();
    store.dispatch(sessionEnded('expired'));

    await store.dispatch(startSession(SEEDED_SESSION));

    expect(store.getState().drafts).toEqual({ form: DRAFT });
  });
});

describe('biometric unlock', () => {
  it('opens the cache offline, without a token', async () => {
    const { store } = await unlockOffline();

    expect(store.getState().session).toMatchObject({ status: 'signedIn', token: undefined });
    expect(selectProfile(store).data?.cpf).toBe('11144477735');
  });

  it('obtains one session for concurrent calls when the connection returns', async () => {
    const { store } = await unlockOffline();
    const exchangeSecret = jest.fn(() => HttpResponse.json(SEEDED_SESSION));
    server.use(http.post(buildUrl('/sessions/device'), exchangeSecret));

    await Promise.all([fetchProfile(store), store.dispatch(api.endpoints.listDevices.initiate())]);

    expect(store.getState().session).toMatchObject({ token: 'seeded-token' });
    expect(exchangeSecret).toHaveBeenCalledTimes(1);
  });

  it('ends an offline session whose credential turns out to be revoked', async () => {
    const { memoryApi, store } = await unlockOffline();
    memoryApi.state.deviceSecret = null;

    await fetchProfile(store);

    expect(store.getState().session).toEqual({ status: 'signedOut', reason: 'expired' });
  });

  it('is switched off by a password sign-in that finds it revoked', async () => {
    const { memoryApi, restartApp } = await signIn();
    const store = await restartApp(16);
    memoryApi.state.deviceSecret = null;

    await store.dispatch(startSession(SEEDED_SESSION));

    await waitFor(() => expect(store.getState().biometrics.isEnabled).toBe(false));
  });
});

describe('no leak between users', () => {
  it('"Sair" empties both storages while the server does not answer', async () => {
    const { memoryApi, adapters, store } = await signIn();
    memoryApi.setFault({ delayMs: Infinity });

    await store.dispatch(signOut());

    expect(await AsyncStorage.getAllKeys()).toEqual([]);
    expect(adapters.secureStore.items.size).toBe(0);
  });

  it('"Sair" deletes photos, documents and notifications', async () => {
    const { adapters, store } = await signIn();
    const deletePhotos = jest.spyOn(adapters.photos, 'deleteUserPhotos');
    const deleteDocuments = jest.spyOn(adapters.documents, 'deleteAllDocuments');
    const cancelNotifications = jest.spyOn(adapters.localNotifications, 'cancelAll');

    await store.dispatch(signOut());

    expect(deletePhotos).toHaveBeenCalledWith(SEEDED_SESSION.userId);
    expect(deleteDocuments).toHaveBeenCalledTimes(1);
    expect(cancelNotifications).toHaveBeenCalledTimes(1);
  });

  it("another user's sign-in deletes all but the drafts' photos", async () => {
    const { adapters, restartApp } = await signIn();
    const store = await restartApp(16);
    const deletePhotos = jest.spyOn(adapters.photos, 'deleteUserPhotos');
    const deleteDocuments = jest.spyOn(adapters.documents, 'deleteAllDocuments');
    const cancelNotifications = jest.spyOn(adapters.localNotifications, 'cancelAll');

    await store.dispatch(startSession(OTHER_SESSION));

    expect(deletePhotos).not.toHaveBeenCalled();
    expect(deleteDocuments).toHaveBeenCalledTimes(1);
    expect(cancelNotifications).toHaveBeenCalledTimes(1);
    expect(adapters.secureStore.items.has('deviceSecret')).toBe(false);
  });

  it("a response that arrives after the next user's sign-in is discarded", async () => {
    const { memoryApi, store } = await signIn();
    const sendResponse = await new Promise<() => void>((onRequest) => {
      server.use(
        http.get(buildUrl('/profile'), async () => {
          await new Promise<void>(onRequest);
          return HttpResponse.json(memoryApi.state.profile);
        }),
      );
      void fetchProfile(store);
    });
    await store.dispatch(signOut());
    await store.dispatch(startSession(OTHER_SESSION));

    sendResponse();
    await store.dispatch(api.endpoints.listDevices.initiate());
    await waitForWrites(store);

    expect(JSON.stringify(store.getState())).not.toMatch(/Helena|coluna/);
    expect(await AsyncStorage.getAllKeys()).toEqual(['owner']);
  });
});
