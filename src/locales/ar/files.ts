import type { files as source } from '@/locales/en/files';
import type { Translation } from '@/locales/translation';

export const files: Translation<typeof source> = {};
