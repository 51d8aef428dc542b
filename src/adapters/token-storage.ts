export interface TokenStorageAdapter {
  /** Resolves to null when no token is stored, and rejects when the keychain cannot be read. */
  readToken: () => Promise<string | null>;
  writeToken: (token: string) => Promise<void>;
  deleteToken: () => Promise<void>;
}
