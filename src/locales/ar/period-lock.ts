import type { periodLock as source } from '@/locales/en/period-lock';
import type { Translation } from '@/locales/translation';

export const periodLock: Translation<typeof source> = {};
