import type { StorageAdapter } from '../../src/device/types';
import { APP_STORAGE_PREFIX } from './storageEntries';

/** `sessionStorage` belongs to one tab and survives a reload, so each tab is its own device. */
export const tabStorage: StorageAdapter = {
  getItem: async (key) => sessionStorage.getItem(APP_STORAGE_PREFIX + key),
  setItem: async (key, value) => sessionStorage.setItem(APP_STORAGE_PREFIX + key, value),
  removeItem: async (key) => sessionStorage.removeItem(APP_STORAGE_PREFIX + key),
  getAllKeys: async () =>
    Object.keys(sessionStorage)
      .filter((key) => key.startsWith(APP_STORAGE_PREFIX))
      .map((key) => key.slice(APP_STORAGE_PREFIX.length)),
};
