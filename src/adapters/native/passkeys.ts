import { Passkey, type PasskeyCreateRequest, type PasskeyGetRequest } from 'react-native-passkey';

import {
  DuplicatePasskeyError,
  type PasskeysAdapter,
  type WebAuthnJson,
} from '@/adapters/passkeys';

/** The library rejects with a plain `{ error, message }` object, where `error` is the code. */
function getErrorCode(rejection: unknown): unknown {
  return rejection instanceof Object && 'error' in rejection ? rejection.error : undefined;
}

async function completeCeremony(
  ceremony: Promise<{ id: string; rawId?: string }>,
): Promise<WebAuthnJson | null> {
  try {
    const credential = await ceremony;
    // The server requires `rawId` and `type`, which the platform may omit.
    return { ...credential, rawId: credential.rawId ?? credential.id, type: 'public-key' };
  } catch (rejection) {
    const code = getErrorCode(rejection);
    if (code === 'UserCancelled') return null;
    if (code === 'CredentialAlreadyExists') throw new DuplicatePasskeyError();
    throw new Error(`The passkey ceremony failed with code ${String(code)}`, { cause: rejection });
  }
}

export const passkeys: PasskeysAdapter = {
  isSupported: () => Passkey.isSupported(),
  createCredential: (options) =>
    completeCeremony(Passkey.create(options as unknown as PasskeyCreateRequest)),
  getCredential: (options) =>
    completeCeremony(Passkey.get(options as unknown as PasskeyGetRequest)),
};
