import {
  DuplicatePasskeyError,
  type PasskeysAdapter,
  type WebAuthnJson,
} from '@/adapters/passkeys';

async function serialiseCredential(
  ceremony: Promise<Credential | null>,
): Promise<WebAuthnJson | null> {
  try {
    const credential = await ceremony;
    return credential instanceof PublicKeyCredential ? { ...credential.toJSON() } : null;
  } catch (error) {
    if (!(error instanceof DOMException)) throw error;
    // WebAuthn reports a cancelled ceremony as NotAllowedError.
    if (error.name === 'NotAllowedError') return null;
    throw error.name === 'InvalidStateError' ? new DuplicatePasskeyError() : error;
  }
}

export const browserPasskeys: PasskeysAdapter = {
  isSupported: () => 'PublicKeyCredential' in window,

  createCredential(options) {
    const publicKey = PublicKeyCredential.parseCreationOptionsFromJSON(
      options as unknown as PublicKeyCredentialCreationOptionsJSON,
    );
    return serialiseCredential(navigator.credentials.create({ publicKey }));
  },

  getCredential(options) {
    const publicKey = PublicKeyCredential.parseRequestOptionsFromJSON(
      options as unknown as PublicKeyCredentialRequestOptionsJSON,
    );
    return serialiseCredential(navigator.credentials.get({ publicKey }));
  },
};
