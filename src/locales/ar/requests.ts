import type { requests as source } from '@/locales/en/requests';
import type { Translation } from '@/locales/translation';

export const requests: Translation<typeof source> = {};
