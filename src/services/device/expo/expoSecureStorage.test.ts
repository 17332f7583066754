import * as SecureStore from 'expo-secure-store';

import { expoSecureStorage } from './expoSecureStorage';

jest.mock('expo-secure-store', () => {
  const items = new Map<string, string>();
  return {
    AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY: 1,
    getItemAsync: async (key: string) => items.get(key) ?? null,
    setItemAsync: jest.fn(async (key: string, value: string) => void items.set(key, value)),
    deleteItemAsync: async (key: string) => void items.delete(key),
  };
});

test('returns a stored secret', async () => {
  await expoSecureStorage.setItem('session', 'token');

  expect(await expoSecureStorage.getItem('session')).toBe('token');
});

test('returns null for a removed secret', async () => {
  await expoSecureStorage.setItem('session', 'token');

  await expoSecureStorage.removeItem('session');

  expect(await expoSecureStorage.getItem('session')).toBeNull();
});

test('keeps a secret out of backups for other phones', async () => {
  await expoSecureStorage.setItem('session', 'token');

  expect(SecureStore.setItemAsync).toHaveBeenLastCalledWith('session', 'token', {
    keychainAccessible: SecureStore.AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY,
  });
});
