import { z } from 'zod';

import { createAccountStore } from '@/stores/account-store';

const siteChoiceSchema = z.object({
  siteId: z.string().nullable(),
  /** The key of the shift that was running when `siteId` was chosen. */
  shiftKey: z.string().nullable(),
});

export const useSiteChoice = createAccountStore('site-choice', 1, siteChoiceSchema, {
  siteId: null,
  shiftKey: null,
});
