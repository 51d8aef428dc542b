import AsyncStorage from '@react-native-async-storage/async-storage';
import type { ZodType } from 'zod';
import { createJSONStorage, type PersistOptions } from 'zustand/middleware';

/** Builds `persist` options that keep the initial state when the stored value fails `schema`. */
export function createPersistOptions<State extends object>(
  name: string,
  version: number,
  schema: ZodType<State>,
): PersistOptions<State> {
  return {
    name,
    version,
    storage: createJSONStorage(() => AsyncStorage),
    skipHydration: true,
    merge: (storedState, initialState) => schema.safeParse(storedState).data ?? initialState,
  };
}
