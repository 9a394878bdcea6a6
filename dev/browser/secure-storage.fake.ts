import type { SecureStorageAdapter } from '@/adapters/secure-storage';

const KEY_PREFIX = 'preview-secure/';

export const browserSecureStorage: SecureStorageAdapter = {
  getItem: async (key) => localStorage.getItem(KEY_PREFIX + key),
  setItem: async (key, value) => localStorage.setItem(KEY_PREFIX + key, value),
  removeItem: async (key) => localStorage.removeItem(KEY_PREFIX + key),
};
