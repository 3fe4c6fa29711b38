import AsyncStorage from '@react-native-async-storage/async-storage';

import type { Adapters } from '../../platform/environment';
import { getSecureEncryptionKeyName } from './keys';

/** In characters of ciphertext. Android cannot read back a row of more than 2 MB. */
const MAX_ITEM_SIZE = 1_500_000;

/** JSON values in AsyncStorage, under one user's key. */
export interface EncryptedStore {
  /** Resolves to undefined for an absent or undecryptable item. Rejects when the read fails. */
  readItem<Value>(name: string): Promise<{ value: Value; size: number } | undefined>;
  /** Resolves to the stored size, which is 0 when `value` is too large to store. */
  writeItem(name: string, value: unknown): Promise<number>;
}

async function loadOrCreateKey({ cipher, secureStore }: Adapters, userId: string): Promise<string> {
  const keyName = getSecureEncryptionKeyName(userId);
  // A failed read must reject: a new key would make the stored drafts unreadable for good.
  const storedKey = await secureStore.getItem(keyName);
  if (storedKey) return storedKey;

  const key = await cipher.generateKey();
  await secureStore.setItem(keyName, key);
  return key;
}

export async function openEncryptedStore(
  adapters: Adapters,
  userId: string,
): Promise<EncryptedStore> {
  const key = await loadOrCreateKey(adapters, userId);
  return {
    readItem: async (name) => {
      const ciphertext = await AsyncStorage.getItem(name);
      if (ciphertext === null) return undefined;
      try {
        const value = JSON.parse(await adapters.cipher.decrypt(ciphertext, key));
        return { value, size: ciphertext.length };
      } catch {
        return undefined;
      }
    },
    writeItem: async (name, value) => {
      const ciphertext = await adapters.cipher.encrypt(JSON.stringify(value), key);
      if (ciphertext.length > MAX_ITEM_SIZE) {
        await AsyncStorage.removeItem(name);
        return 0;
      }
      await AsyncStorage.setItem(name, ciphertext);
      return ciphertext.length;
    },
  };
}
