import { z } from 'zod';

import { createAccountStore } from '@/stores/account-store';

/** Unsent form values by draft key. Each form validates its own values when it restores them. */
export const useDrafts = createAccountStore('drafts', 1, z.record(z.string(), z.unknown()), {});
