import * as SecureStore from 'expo-secure-store';
import { createMMKV } from 'react-native-mmkv';

import type { KeyValueStorage } from '../types';

export function createDeviceStorage(): KeyValueStorage {
  const mmkv = createMMKV({ id: 'jianlin' });
  return {
    getItem: (key) => mmkv.getString(key) ?? null,
    setItem: (key, value) => mmkv.set(key, value),
    removeItem: (key) => mmkv.remove(key),
  };
}

// iOS can start the app while the phone is locked, and a token must not move to another phone in a backup.
const SECURE_STORE_OPTIONS = { keychainAccessible: SecureStore.AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY };

export const secureStorage: KeyValueStorage = {
  getItem(key) {
    try {
      return SecureStore.getItem(key, SECURE_STORE_OPTIONS);
    } catch {
      // A value that Android's keystore can no longer decrypt would otherwise crash every launch.
      return null;
    }
  },
  setItem: (key, value) => SecureStore.setItem(key, value, SECURE_STORE_OPTIONS),
  removeItem: (key) => void SecureStore.deleteItemAsync(key, SECURE_STORE_OPTIONS),
};
