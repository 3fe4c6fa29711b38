/** Stores each query's result as its own item, so that a change rewrites only that item. */
import AsyncStorage from '@react-native-async-storage/async-storage';
import { randomUUID } from 'expo-crypto';

import type { CacheEntry } from './cacheEntries';
import type { EncryptedStore } from './encryptedStore';
import { CACHE_PREFIX, CURRENT_CACHE_PREFIX } from './keys';

/** In characters of ciphertext. Android's database holds 6 MB, and drafts need room too. */
const MAX_CACHE_SIZE = 3_500_000;
const MAX_ENTRY_COUNT = 200;

interface CacheItem {
  /** Random, because item names are not encrypted. */
  name: string;
  entry: CacheEntry;
  /** 0 once evicted. The item is then written again only when its entry changes. */
  size: number;
}

export interface CacheStorage {
  restoredEntries: CacheEntry[];
  saveEntries(entries: CacheEntry[]): Promise<void>;
}

async function listCacheNames(): Promise<string[]> {
  return (await AsyncStorage.getAllKeys()).filter((name) => name.startsWith(CACHE_PREFIX));
}

/** Deletes the items that are unreadable or of another version, since the server has their data. */
async function readItems(store: EncryptedStore): Promise<CacheItem[]> {
  const items = await Promise.all(
    (await listCacheNames()).map(async (name) => {
      const item = name.startsWith(CURRENT_CACHE_PREFIX)
        ? await store.readItem<CacheEntry>(name).catch(() => undefined)
        : undefined;
      if (item) return [{ name, entry: item.value, size: item.size }];
      await AsyncStorage.removeItem(name);
      return [];
    }),
  );
  return items.flat();
}

async function evictOldestItems(items: CacheItem[]): Promise<void> {
  const newestFirst = items
    .filter(({ size }) => size > 0)
    .sort((a, b) => b.entry.fulfilledTimeStamp - a.entry.fulfilledTimeStamp);
  let totalSize = 0;
  for (const [index, item] of newestFirst.entries()) {
    totalSize += item.size;
    if (totalSize > MAX_CACHE_SIZE || index >= MAX_ENTRY_COUNT) {
      await AsyncStorage.removeItem(item.name);
      item.size = 0;
    }
  }
}

export async function openCacheStorage(store: EncryptedStore): Promise<CacheStorage> {
  const restoredItems = await readItems(store);
  const itemsByKey = new Map(restoredItems.map((item) => [item.entry.queryCacheKey, item]));

  const saveEntry = async (entry: CacheEntry) => {
    const item = itemsByKey.get(entry.queryCacheKey);
    const isSaved =
      item !== undefined &&
      item.entry.data === entry.data &&
      item.entry.fulfilledTimeStamp === entry.fulfilledTimeStamp;
    if (isSaved) return;

    const name = item?.name ?? `${CURRENT_CACHE_PREFIX}${randomUUID()}`;
    itemsByKey.set(entry.queryCacheKey, { name, entry, size: await store.writeItem(name, entry) });
    await evictOldestItems([...itemsByKey.values()]);
  };

  return {
    restoredEntries: restoredItems.map(({ entry }) => entry),
    saveEntries: async (entries) => {
      for (const entry of entries) await saveEntry(entry);
    },
  };
}

export async function deleteCache(): Promise<void> {
  const names = await listCacheNames();
  if (names.length > 0) await AsyncStorage.multiRemove(names);
}
