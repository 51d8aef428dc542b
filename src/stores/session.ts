import { z } from 'zod';
import { create } from 'zustand';
import { persist } from 'zustand/middleware';

import type { TokenStorageAdapter } from '@/adapters/token-storage';
import { createPersistOptions } from '@/stores/validated-persistence';

const sessionSchema = z.object({ email: z.string().nullable() });

type Session = z.infer<typeof sessionSchema>;

/**
 * The signed-in account; `email` is null when signed out. The keychain does not decide this,
 * because reading it can fail on a locked phone and its values survive a reinstall on iOS.
 */
export const useSession = create<Session>()(
  persist((): Session => ({ email: null }), createPersistOptions('session', 1, sessionSchema)),
);

/** The in-memory copy of the token in the keychain. */
export const useSessionToken = create<string | null>(() => null);

/** Resolves to the session's token, or to null when signed out. */
export async function loadSessionToken(tokenStorage: TokenStorageAdapter): Promise<string | null> {
  if (useSession.getState().email !== null && useSessionToken.getState() === null) {
    useSessionToken.setState(await tokenStorage.readToken());
  }
  return useSessionToken.getState();
}
