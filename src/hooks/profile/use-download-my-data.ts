import { useMutation, type UseMutationResult } from '@tanstack/react-query';

import type { DownloadMyDataData } from '@/api/generated';
import { useShareDownload } from '@/hooks/use-share-download';

const ARCHIVE = {
  path: '/me/data' satisfies DownloadMyDataData['url'],
  name: 'shiftmark-my-data.zip',
  mimeType: 'application/zip',
};

export function useDownloadMyData(): UseMutationResult<void, Error, void> {
  const shareDownload = useShareDownload();
  return useMutation({ mutationFn: () => shareDownload(ARCHIVE) });
}
