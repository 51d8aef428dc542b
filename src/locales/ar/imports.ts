import type { imports as source } from '@/locales/en/imports';
import type { Translation } from '@/locales/translation';

export const imports: Translation<typeof source> = {};
