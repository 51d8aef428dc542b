import * as SecureStore from 'expo-secure-store';

import type { TokenStorageAdapter } from '@/adapters/token-storage';

const TOKEN_KEY = 'session-token';
/** Background tasks read the token while the phone is locked. */
const KEYCHAIN_OPTIONS: SecureStore.SecureStoreOptions = {
  keychainAccessible: SecureStore.AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY,
};

export const tokenStorage: TokenStorageAdapter = {
  readToken: () => SecureStore.getItemAsync(TOKEN_KEY, KEYCHAIN_OPTIONS),
  writeToken: (token) => SecureStore.setItemAsync(TOKEN_KEY, token, KEYCHAIN_OPTIONS),
  deleteToken: () => SecureStore.deleteItemAsync(TOKEN_KEY, KEYCHAIN_OPTIONS),
};
