import type { files as source } from '@/locales/en/files';
import type { Translation } from '@/locales/translation';

export const files: Translation<typeof source> = {
  open: 'فتح {{name}}',
  openFailed: 'تعذّر فتح الملف. تحقّق من اتصالك وحاول مرة أخرى.',
  loadFailedHint: 'تحقّق من اتصالك وحاول مرة أخرى.',
  zoomIn: 'تكبير',
  zoomOut: 'تصغير',
};
