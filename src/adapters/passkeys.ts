/** WebAuthn options or a credential, in the JSON serialisation of the WebAuthn specification. */
export type WebAuthnJson = Record<string, unknown>;

export interface PasskeysAdapter {
  isSupported: () => boolean;
  /** Both ceremonies resolve to null when the user cancels. */
  createCredential: (options: WebAuthnJson) => Promise<WebAuthnJson | null>;
  getCredential: (options: WebAuthnJson) => Promise<WebAuthnJson | null>;
}
