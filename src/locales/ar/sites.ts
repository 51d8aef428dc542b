import type { sites as source } from '@/locales/en/sites';
import type { Translation } from '@/locales/translation';

export const sites: Translation<typeof source> = {};
