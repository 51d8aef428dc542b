import type { clock as source } from '@/locales/en/clock';
import type { Translation } from '@/locales/translation';

export const clock: Translation<typeof source> = {};
