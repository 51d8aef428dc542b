import type { inbox as source } from '@/locales/en/inbox';
import type { Translation } from '@/locales/translation';

export const inbox: Translation<typeof source> = {};
