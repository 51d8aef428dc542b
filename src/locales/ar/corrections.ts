import type { corrections as source } from '@/locales/en/corrections';
import type { Translation } from '@/locales/translation';

export const corrections: Translation<typeof source> = {};
