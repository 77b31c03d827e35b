import * as SecureStore from 'expo-secure-store';

import { createDeviceStorage, secureStorage } from './storage';

// Under Jest, react-native-mmkv uses its own in-memory instance and never calls Nitro.
jest.mock('react-native-nitro-modules', () => ({}));
jest.mock('expo-secure-store', () => {
  const items = new Map<string, string>();
  return {
    getItem: jest.fn((key: string) => items.get(key) ?? null),
    setItem: (key: string, value: string) => items.set(key, value),
    deleteItemAsync: async (key: string) => items.delete(key),
  };
});

describe.each([
  ['device storage', createDeviceStorage()],
  ['secure storage', secureStorage],
])('%s', (_, storage) => {
  it('returns a stored value', () => {
    storage.setItem('key', '柬邻');

    expect(storage.getItem('key')).toBe('柬邻');
  });

  it('returns null for a removed key', () => {
    storage.setItem('key', '柬邻');

    storage.removeItem('key');

    expect(storage.getItem('key')).toBeNull();
  });
});

it('returns null for a secure value that cannot be decrypted', () => {
  jest.mocked(SecureStore.getItem).mockImplementationOnce(() => {
    throw new Error('Could not decrypt the value');
  });

  expect(secureStorage.getItem('key')).toBeNull();
});
