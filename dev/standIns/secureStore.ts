import type { SecureStore } from '../../src/platform/secureStore';

export function createSecureStore(): SecureStore {
  return {
    getItem: async (key) => localStorage.getItem(`secure:${key}`),
    setItem: async (key, value) => localStorage.setItem(`secure:${key}`, value),
    deleteItem: async (key) => localStorage.removeItem(`secure:${key}`),
  };
}
