import { z } from 'zod';
import { create } from 'zustand';
import { persist } from 'zustand/middleware';

import { createPersistOptions } from '@/stores/validated-persistence';

const preferencesSchema = z.object({
  appearance: z.enum(['system', 'light', 'dark']),
  language: z.enum(['system', 'en', 'ar']),
});

export type Preferences = z.infer<typeof preferencesSchema>;

/** Settings of the device. They outlive a sign-out. */
export const usePreferences = create<Preferences>()(
  persist(
    (): Preferences => ({ appearance: 'system', language: 'system' }),
    createPersistOptions('preferences', 1, preferencesSchema),
  ),
);
