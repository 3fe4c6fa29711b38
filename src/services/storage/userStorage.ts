/** Everything that one user leaves on the phone. Operations run one at a time, in call order. */
import AsyncStorage from '@react-native-async-storage/async-storage';

import type { Adapters } from '../../platform/environment';
import type { Drafts } from '../../store/draftsSlice';
import { getClockOffset } from '../clock';
import type { CacheEntry } from './cacheEntries';
import { type CacheStorage, deleteCache, openCacheStorage } from './cacheStorage';
import { type EncryptedStore, openEncryptedStore } from './encryptedStore';
import {
  getDraftsKey,
  getSecureEncryptionKeyName,
  OWNER_KEY,
  SECURE_DEVICE_SECRET_KEY,
  SECURE_SESSION_KEY,
} from './keys';
import { readOwner, writeOwner } from './owner';

export interface UserData {
  cacheEntries: CacheEntry[];
  drafts: Drafts;
}

interface OpenStorage {
  userId: string;
  store: EncryptedStore;
  cache: CacheStorage;
}

/** Runs every step, so that one failure leaves nothing else behind. */
async function runAllSteps(steps: (() => Promise<unknown>)[]): Promise<void> {
  await Promise.allSettled(steps.map(async (runStep) => runStep()));
}

export function createUserStorage(adapters: Adapters) {
  const { secureStore } = adapters;
  let lastOperation: Promise<unknown> = Promise.resolve();
  let openStorage: OpenStorage | undefined;

  /** Resolves to undefined on a failure: with a full disk, the app still works from memory. */
  function enqueueOperation<Result>(operation: () => Promise<Result>) {
    const result = lastOperation.then(operation).catch(() => undefined);
    lastOperation = result;
    return result;
  }

  function enqueueWrite(userId: string, write: (storage: OpenStorage) => Promise<unknown>) {
    return enqueueOperation(async () => {
      if (openStorage?.userId === userId) await write(openStorage);
    });
  }

  /** Deletes what the next user could see or use. Drafts stay, under their owner's key. */
  function deleteSharedData(): Promise<void> {
    return runAllSteps([
      () => secureStore.deleteItem(SECURE_SESSION_KEY),
      () => secureStore.deleteItem(SECURE_DEVICE_SECRET_KEY),
      deleteCache,
      () => adapters.documents.deleteAllDocuments(),
      () => adapters.localNotifications.cancelAll(),
    ]);
  }

  return {
    /** Makes `userId` the owner and reads their data. After a failure, no write replaces that data. */
    openUser: (userId: string): Promise<UserData | undefined> =>
      enqueueOperation(async () => {
        openStorage = undefined;
        if ((await readOwner())?.userId !== userId) await deleteSharedData();
        await writeOwner({ userId, lastActiveAt: Date.now(), clockOffsetMs: getClockOffset() });

        const store = await openEncryptedStore(adapters, userId);
        const [cache, drafts] = await Promise.all([
          openCacheStorage(store),
          store.readItem<Drafts>(getDraftsKey(userId)),
        ]);
        openStorage = { userId, store, cache };
        return { cacheEntries: cache.restoredEntries, drafts: drafts?.value ?? {} };
      }),

    /** False after `openUser` failed: the store may then lack drafts that are on the phone. */
    isOpen: (): boolean => openStorage !== undefined,

    saveSession: (session: { userId: string; token: string | undefined }) =>
      enqueueWrite(session.userId, () =>
        secureStore.setItem(SECURE_SESSION_KEY, JSON.stringify(session)),
      ),

    saveActivity: (userId: string, lastActiveAt: number) =>
      enqueueWrite(userId, () =>
        writeOwner({ userId, lastActiveAt, clockOffsetMs: getClockOffset() }),
      ),

    saveCache: (userId: string, entries: CacheEntry[]) =>
      enqueueWrite(userId, ({ cache }) => cache.saveEntries(entries)),

    saveDrafts: (userId: string, drafts: Drafts) =>
      enqueueWrite(userId, ({ store }) => store.writeItem(getDraftsKey(userId), drafts)),

    /** Finishes the queued writes, drops the key from memory and deletes the token. */
    closeUser: () =>
      enqueueOperation(async () => {
        openStorage = undefined;
        await secureStore.deleteItem(SECURE_SESSION_KEY);
      }),

    deleteSharedData: () => enqueueOperation(deleteSharedData),

    deleteOwnerData: () =>
      enqueueOperation(async () => {
        openStorage = undefined;
        const owner = await readOwner();
        await deleteSharedData();
        if (!owner) return;
        await runAllSteps([
          () => secureStore.deleteItem(getSecureEncryptionKeyName(owner.userId)),
          () => adapters.photos.deleteUserPhotos(owner.userId),
          () => AsyncStorage.multiRemove([getDraftsKey(owner.userId), OWNER_KEY]),
        ]);
      }),

    waitForWrites: () => enqueueOperation(async () => {}),
  };
}

export type UserStorage = ReturnType<typeof createUserStorage>;
