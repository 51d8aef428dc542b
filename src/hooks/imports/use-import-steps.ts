import { useTranslation } from 'react-i18next';

import type { LocalFile } from '@/adapters/files';
import type { ImportResult } from '@/api/generated';
import { showErrorToast, showToast } from '@/components/ui/toast';
import { type ImportKind, useImportFile } from '@/hooks/imports/use-import-file';
import { useAdapters } from '@/hooks/use-adapters';

const MAX_FILE_BYTES = 5 * 1024 * 1024;
// Android's file providers and mail apps disagree on the type of a .csv file.
const CSV_MIME_TYPES = [
  'text/csv',
  'text/comma-separated-values',
  'text/tab-separated-values',
  'text/plain',
  'application/csv',
  'application/vnd.ms-excel',
];

interface ImportSteps {
  file?: LocalFile;
  result?: ImportResult;
  error: unknown;
  isChecking: boolean;
  isApplying: boolean;
  /** Opens the document picker, and previews the chosen file. */
  chooseFile: () => void;
  clearFile: () => void;
  applyFile: (onApplied: (result: ImportResult) => void) => void;
}

export function useImportSteps(kind: ImportKind): ImportSteps {
  const { t } = useTranslation();
  const { files } = useAdapters();
  const preview = useImportFile(kind, { dryRun: true });
  const application = useImportFile(kind, { dryRun: false });
  const file = preview.variables;

  function previewFile(pickedFile: LocalFile | null): void {
    if (!pickedFile) {
      return;
    }
    if (pickedFile.sizeBytes > MAX_FILE_BYTES) {
      showToast(t('imports.tooLarge'), 'danger');
      return;
    }
    application.reset();
    preview.mutate(pickedFile);
  }

  function clearFile(): void {
    preview.reset();
    application.reset();
  }

  function applyFile(onApplied: (result: ImportResult) => void): void {
    if (!file) {
      return;
    }
    application.mutate(file, {
      onSuccess: (result) => {
        // A site can be renamed or archived between the preview and the import.
        if (result.errorCount === 0) {
          onApplied(result);
        }
      },
    });
  }

  return {
    file,
    result: application.data ?? preview.data,
    error: application.error ?? preview.error,
    isChecking: preview.isPending,
    isApplying: application.isPending,
    chooseFile: () => void files.pickDocument(CSV_MIME_TYPES).then(previewFile, showErrorToast),
    clearFile,
    applyFile,
  };
}
