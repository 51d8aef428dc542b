import type { timesheet as source } from '@/locales/en/timesheet';
import type { Translation } from '@/locales/translation';

export const timesheet: Translation<typeof source> = {};
