import type { SecureStore } from '../../src/platform/secureStore';

export function createSecureStore() {
  const items = new Map<string, string>();
  const secureStore: SecureStore = {
    getItem: async (key) => items.get(key) ?? null,
    setItem: async (key, value) => void items.set(key, value),
    deleteItem: async (key) => void items.delete(key),
  };
  return { ...secureStore, items };
}
