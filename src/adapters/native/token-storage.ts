import AsyncStorage from '@react-native-async-storage/async-storage';
import * as SecureStore from 'expo-secure-store';

import type { TokenStorageAdapter } from '@/adapters/token-storage';

const TOKEN_KEY = 'session-token';
const INSTALL_MARKER_KEY = 'token-written-by-this-install';
/** Background tasks read the token while the phone is locked. */
const KEYCHAIN_OPTIONS: SecureStore.SecureStoreOptions = {
  keychainAccessible: SecureStore.AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY,
};

export const tokenStorage: TokenStorageAdapter = {
  async readToken() {
    // The iOS keychain survives a reinstall and AsyncStorage does not. A new install starts signed out.
    if ((await AsyncStorage.getItem(INSTALL_MARKER_KEY)) === null) return null;
    return SecureStore.getItemAsync(TOKEN_KEY, KEYCHAIN_OPTIONS);
  },

  async writeToken(token) {
    await SecureStore.setItemAsync(TOKEN_KEY, token, KEYCHAIN_OPTIONS);
    await AsyncStorage.setItem(INSTALL_MARKER_KEY, 'true');
  },

  deleteToken: () => SecureStore.deleteItemAsync(TOKEN_KEY, KEYCHAIN_OPTIONS),
};
