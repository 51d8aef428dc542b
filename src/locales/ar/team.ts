import type { team as source } from '@/locales/en/team';
import type { Translation } from '@/locales/translation';

export const team: Translation<typeof source> = {};
