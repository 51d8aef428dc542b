/** WebAuthn options or a credential, in the JSON serialisation of the WebAuthn specification. */
export type WebAuthnJson = Record<string, unknown>;

/** `createCredential` rejects with this when the device holds one of `excludeCredentials`. */
export class DuplicatePasskeyError extends Error {
  constructor() {
    super('The authenticator already holds a credential listed in excludeCredentials');
  }
}

export interface PasskeysAdapter {
  isSupported: () => boolean;
  /** Both ceremonies resolve to null when the user cancels. */
  createCredential: (options: WebAuthnJson) => Promise<WebAuthnJson | null>;
  getCredential: (options: WebAuthnJson) => Promise<WebAuthnJson | null>;
}
