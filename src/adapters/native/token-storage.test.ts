import * as SecureStore from 'expo-secure-store';

import { tokenStorage } from '@/adapters/native/token-storage';

jest.mock('expo-secure-store', () => {
  const keychain = new Map();
  return {
    AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY: 1,
    deleteItemAsync: async (key: string) => keychain.delete(key),
    getItemAsync: jest.fn(async (key) => keychain.get(key) ?? null),
    setItemAsync: jest.fn(async (key, value) => keychain.set(key, value)),
  };
});

beforeEach(() => tokenStorage.writeToken('secret'));

test('a written token is read back', async () => {
  expect(await tokenStorage.readToken()).toBe('secret');
});

test('the token is readable while the phone is locked', () => {
  expect(SecureStore.setItemAsync).toHaveBeenCalledWith(expect.any(String), 'secret', {
    keychainAccessible: SecureStore.AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY,
  });
});

test('a deleted token is gone', async () => {
  await tokenStorage.deleteToken();

  expect(await tokenStorage.readToken()).toBeNull();
});

test('a failed keychain read is not reported as a missing token', async () => {
  jest.mocked(SecureStore.getItemAsync).mockRejectedValueOnce(new Error('Keychain is locked'));

  await expect(tokenStorage.readToken()).rejects.toThrow('Keychain is locked');
});
