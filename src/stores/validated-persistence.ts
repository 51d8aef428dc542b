import AsyncStorage from '@react-native-async-storage/async-storage';
import { z, type ZodType } from 'zod';
import type { PersistOptions } from 'zustand/middleware';

import { parseJson } from '@/lib/json';

/** Builds `persist` options that keep the initial state when the stored value fails `schema`. */
export function createPersistOptions<State extends object>(
  name: string,
  version: number,
  schema: ZodType<State>,
): PersistOptions<State> {
  const valueSchema = z.object({ state: schema, version: z.literal(version) });
  return {
    name,
    version,
    skipHydration: true,
    storage: {
      getItem: async (key) => parseJson(await AsyncStorage.getItem(key), valueSchema) ?? null,
      setItem: (key, value) => AsyncStorage.setItem(key, JSON.stringify(value)),
      removeItem: (key) => AsyncStorage.removeItem(key),
    },
  };
}
