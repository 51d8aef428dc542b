import type { profile as source } from '@/locales/en/profile';
import type { Translation } from '@/locales/translation';

export const profile: Translation<typeof source> = {};
