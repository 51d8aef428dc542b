import { createRequestHeaders } from '@/api/client';
import { useAdapters } from '@/hooks/use-adapters';
import { loadSessionToken } from '@/stores/session';

interface ApiDownload {
  /** The route with its query string, such as `/me/data`. */
  path: string;
  name: string;
  mimeType: string;
}

/** Returns a function that streams an API response to a file and opens the share sheet for it. */
export function useShareDownload(): (download: ApiDownload) => Promise<void> {
  const { files, network, tokenStorage } = useAdapters();

  return async ({ path, name, mimeType }) => {
    const headers = createRequestHeaders(await loadSessionToken(tokenStorage));
    const file = await files.downloadFile({ url: network.apiUrl + path, headers, name, mimeType });
    await files.shareFile(file);
  };
}
