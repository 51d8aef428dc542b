import type { auth as source } from '@/locales/en/auth';
import type { Translation } from '@/locales/translation';

export const auth: Translation<typeof source> = {};
