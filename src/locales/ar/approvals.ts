import type { approvals as source } from '@/locales/en/approvals';
import type { Translation } from '@/locales/translation';

export const approvals: Translation<typeof source> = {};
