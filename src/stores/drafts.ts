import { z } from 'zod';
import { create } from 'zustand';
import { persist } from 'zustand/middleware';

import { createPersistOptions } from '@/stores/validated-persistence';

const draftsSchema = z.record(z.string(), z.unknown());

/** Unsent form values by draft key. Each form validates its own values when it restores them. */
export const useDrafts = create<z.infer<typeof draftsSchema>>()(
  persist(() => ({}), createPersistOptions('drafts', 1, draftsSchema)),
);
