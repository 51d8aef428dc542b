import type { exports as source } from '@/locales/en/exports';
import type { Translation } from '@/locales/translation';

export const exports: Translation<typeof source> = {};
