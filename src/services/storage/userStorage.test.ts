import AsyncStorage from '@react-native-async-storage/async-storage';

import { createFakeAdapters } from '../../../dev/fakes';
import type { CacheEntry } from './cacheEntries';
import { createUserStorage } from './userStorage';

const DRAFTS = { form: { values: { text: 'Dor na coluna' }, idempotencyKey: 'key', savedAt: 1 } };

function buildEntry(queryCacheKey: string, data: unknown = 'Helena', time = 1000): CacheEntry {
  return {
    queryCacheKey,
    endpointName: 'getProfile',
    originalArgs: null,
    data,
    fulfilledTimeStamp: time,
    tags: [{ type: 'profile' }],
  };
}

async function openStorage() {
  const adapters = createFakeAdapters();
  const storage = createUserStorage(adapters);
  await storage.openUser('helena');
  const reopenStorage = (userId = 'helena') => createUserStorage(adapters).openUser(userId);
  const restoreCacheKeys = async () =>
    (await reopenStorage())?.cacheEntries.map(({ queryCacheKey }) => queryCacheKey).sort();
  return { adapters, storage, reopenStorage, restoreCacheKeys };
}

async function listCacheNames() {
  return (await AsyncStorage.getAllKeys()).filter((name) => name.startsWith('cache.'));
}

beforeEach(() => AsyncStorage.clear());

it('restores an entry with the time at which it was fetched', async () => {
  const { storage, reopenStorage } = await openStorage();

  await storage.saveCache('helena', [buildEntry('profile', 'Conceição 🌻', 1234)]);

  expect((await reopenStorage())?.cacheEntries).toEqual([
    buildEntry('profile', 'Conceição 🌻', 1234),
  ]);
});

it('stores no readable data, in names or in values', async () => {
  const { storage } = await openStorage();

  await storage.saveCache('helena', [buildEntry('getProfile', 'Duarte Nogueira')]);
  await storage.saveDrafts('helena', DRAFTS);

  const items = await AsyncStorage.multiGet(await AsyncStorage.getAllKeys());
  expect(items).toHaveLength(3);
  expect(JSON.stringify(items)).not.toMatch(/Duarte|coluna|getProfile/);
});

it('writes only the entry that changed', async () => {
  const { storage } = await openStorage();
  const branches = buildEntry('branches');
  await storage.saveCache('helena', [branches, buildEntry('profile')]);
  jest.mocked(AsyncStorage.setItem).mockClear();

  await storage.saveCache('helena', [branches, buildEntry('profile', 'Helena', 2000)]);

  expect(AsyncStorage.setItem).toHaveBeenCalledTimes(1);
});

it('holds 1,600 branches and ten years of payments', async () => {
  const { storage, restoreCacheKeys } = await openStorage();
  const branches = Array.from({ length: 1600 }, () => 'b'.repeat(500));
  const payments = Array.from({ length: 120 }, () => 'p'.repeat(2000));

  await storage.saveCache('helena', [
    buildEntry('branches', branches),
    buildEntry('payments', payments),
  ]);

  expect(await restoreCacheKeys()).toEqual(['branches', 'payments']);
});

it('skips an entry that Android could not read back', async () => {
  const { storage, restoreCacheKeys } = await openStorage();

  await storage.saveCache('helena', [buildEntry('huge', 'x'.repeat(2e6)), buildEntry('profile')]);

  expect(await restoreCacheKeys()).toEqual(['profile']);
});

it('evicts the oldest entries beyond the size limit', async () => {
  const { storage, restoreCacheKeys } = await openStorage();
  const entries = [3, 1, 2].map((time) => buildEntry(`time${time}`, 'x'.repeat(1e6), time));

  await storage.saveCache('helena', entries);

  expect(await restoreCacheKeys()).toEqual(['time2', 'time3']);
});

it('keeps at most 200 entries', async () => {
  const { storage } = await openStorage();
  const entries = Array.from({ length: 205 }, (_, index) => buildEntry(`${index}`, 'x', index + 1));

  await storage.saveCache('helena', entries);

  expect(await listCacheNames()).toHaveLength(200);
});

it('drops a corrupt entry and keeps the others', async () => {
  const { storage, restoreCacheKeys } = await openStorage();
  await storage.saveCache('helena', [buildEntry('profile')]);

  await AsyncStorage.setItem('cache.v1.corrupt', 'not a ciphertext');

  expect(await restoreCacheKeys()).toEqual(['profile']);
});

it('starts empty when the key is lost', async () => {
  const { adapters, storage, reopenStorage } = await openStorage();
  await storage.saveCache('helena', [buildEntry('profile')]);
  await storage.saveDrafts('helena', DRAFTS);

  adapters.secureStore.items.clear();

  expect(await reopenStorage()).toEqual({ cacheEntries: [], drafts: {} });
});

it('keeps the drafts through a failed read of the key', async () => {
  const { adapters, storage, reopenStorage } = await openStorage();
  await storage.saveDrafts('helena', DRAFTS);
  jest
    .spyOn(adapters.secureStore, 'getItem')
    .mockRejectedValueOnce(new Error('Keychain is locked'));

  await storage.openUser('helena');
  await storage.saveDrafts('helena', {});

  expect((await reopenStorage())?.drafts).toEqual(DRAFTS);
});

it('keeps the drafts through a failed read of their item', async () => {
  const { storage, reopenStorage } = await openStorage();
  await storage.saveDrafts('helena', DRAFTS);
  jest
    .mocked(AsyncStorage.getItem)
    .mockResolvedValueOnce(await AsyncStorage.getItem('owner'))
    .mockRejectedValueOnce(new Error('SQLITE_BUSY'));

  await storage.openUser('helena');
  await storage.saveDrafts('helena', {});

  expect((await reopenStorage())?.drafts).toEqual(DRAFTS);
});

it('deletes the entries of another format version', async () => {
  const { storage, reopenStorage } = await openStorage();
  await storage.saveCache('helena', [buildEntry('profile')]);
  const [name = ''] = await listCacheNames();
  await AsyncStorage.setItem('cache.v0.old', (await AsyncStorage.getItem(name)) ?? '');

  await reopenStorage();

  expect(await listCacheNames()).toEqual([name]);
});

it('writes an entry again after the disk was full', async () => {
  const { storage, restoreCacheKeys } = await openStorage();
  jest.mocked(AsyncStorage.setItem).mockRejectedValueOnce(new Error('SQLITE_FULL'));
  await storage.saveCache('helena', [buildEntry('profile')]);

  await storage.saveCache('helena', [buildEntry('profile')]);

  expect(await restoreCacheKeys()).toEqual(['profile']);
});

it('finishes a draft write that was queued before the session ended', async () => {
  const { storage, reopenStorage } = await openStorage();

  void storage.saveDrafts('helena', DRAFTS);
  await storage.closeUser();

  expect((await reopenStorage())?.drafts).toEqual(DRAFTS);
});

it("gives another user neither the first user's cache nor their drafts", async () => {
  const { storage, reopenStorage } = await openStorage();
  await storage.saveCache('helena', [buildEntry('profile')]);
  await storage.saveDrafts('helena', DRAFTS);

  const userData = await reopenStorage('otavio');

  expect(userData).toEqual({ cacheEntries: [], drafts: {} });
  expect(await listCacheNames()).toEqual([]);
});

it("keeps the first user's drafts through another user's sign-in and sign-out", async () => {
  const { storage, reopenStorage } = await openStorage();
  await storage.saveDrafts('helena', DRAFTS);

  await storage.openUser('otavio');
  await storage.deleteOwnerData();

  expect((await reopenStorage())?.drafts).toEqual(DRAFTS);
});

it('ignores a late write for the previous user', async () => {
  const { storage } = await openStorage();
  await storage.openUser('otavio');

  await storage.saveCache('helena', [buildEntry('profile')]);

  expect(await listCacheNames()).toEqual([]);
});

it('deletes the rest when one deletion fails', async () => {
  const { adapters, storage } = await openStorage();
  await storage.saveDrafts('helena', DRAFTS);
  adapters.documents.deleteAllDocuments = () => Promise.reject(new Error('I/O error'));

  await storage.deleteOwnerData();

  expect(await AsyncStorage.getAllKeys()).toEqual([]);
});
