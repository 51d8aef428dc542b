import { useMutation, type UseMutationResult } from '@tanstack/react-query';

import { createRequestHeaders } from '@/api/client';
import type { DownloadMyDataData } from '@/api/generated';
import { useAdapters } from '@/hooks/use-adapters';
import { useSessionToken } from '@/stores/session';

const ARCHIVE_PATH: DownloadMyDataData['url'] = '/me/data';

/** Streams the archive to disk and opens the system's share sheet for it. */
export function useDownloadMyData(): UseMutationResult<void, Error, void> {
  const { files, network } = useAdapters();
  const token = useSessionToken();

  return useMutation({
    mutationFn: async () => {
      const archive = await files.downloadFile({
        url: network.apiUrl + ARCHIVE_PATH,
        headers: createRequestHeaders(token),
        name: 'shiftmark-my-data.zip',
        mimeType: 'application/zip',
      });
      await files.shareFile(archive);
    },
  });
}
