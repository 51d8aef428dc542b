import type { ZodType } from 'zod';
import { create, type StoreApi, type UseBoundStore } from 'zustand';
import { persist } from 'zustand/middleware';

import { createPersistOptions } from '@/stores/validated-persistence';

const accountStores: { restore: () => Promise<void> | void; clear: () => void }[] = [];

/** Creates a persisted store that is restored at launch and cleared at sign-out. */
export function createAccountStore<State extends object>(
  name: string,
  version: number,
  schema: ZodType<State>,
  initialState: NoInfer<State>,
): UseBoundStore<StoreApi<State>> {
  const store = create<State>()(
    persist(() => initialState, createPersistOptions(name, version, schema)),
  );
  accountStores.push({
    restore: store.persist.rehydrate,
    clear: () => {
      store.setState(initialState, true);
      store.persist.clearStorage();
    },
  });
  return store;
}

export async function restoreAccountStores(): Promise<void> {
  await Promise.all(accountStores.map(async (store) => store.restore()));
}

export function clearAccountStores(): void {
  accountStores.forEach((store) => {
    store.clear();
  });
}
