import type { TokenStorageAdapter } from '@/adapters/token-storage';

import { TOKEN_STORAGE_KEY } from '../simulation/storage-keys';

export const browserTokenStorage: TokenStorageAdapter = {
  readToken: async () => localStorage.getItem(TOKEN_STORAGE_KEY),
  writeToken: async (token) => localStorage.setItem(TOKEN_STORAGE_KEY, token),
  deleteToken: async () => localStorage.removeItem(TOKEN_STORAGE_KEY),
};
