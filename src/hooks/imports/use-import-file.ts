import { useMutation, type UseMutationResult } from '@tanstack/react-query';

import type { LocalFile } from '@/adapters/files';
import { importMembers, type ImportResult, importSites } from '@/api/generated';
import { createUploadOptions } from '@/api/uploads';
import { invalidateMembersAndSites } from '@/hooks/team/invalidate-members-and-sites';
import { useAdapters } from '@/hooks/use-adapters';

const IMPORT_OPERATIONS = { members: importMembers, sites: importSites };

export type ImportKind = keyof typeof IMPORT_OPERATIONS;

/** With `dryRun`, the server reports the result and stores nothing. */
export function useImportFile(
  kind: ImportKind,
  { dryRun }: { dryRun: boolean },
): UseMutationResult<ImportResult, Error, LocalFile> {
  const { files } = useAdapters();
  return useMutation({
    mutationFn: async (file) => {
      const uploadOptions = await createUploadOptions(files, file);
      return (await IMPORT_OPERATIONS[kind]({ ...uploadOptions, query: { dryRun } })).data;
    },
    onSuccess: async () => {
      if (!dryRun) {
        await invalidateMembersAndSites();
      }
    },
  });
}
