import { createRequestHeaders } from '@/api/client';
import { useAdapters } from '@/hooks/use-adapters';
import { useSessionToken } from '@/stores/session';

export interface FileSource {
  uri: string;
  headers: Record<string, string>;
}

/** Returns the address and credentials that fetch an uploaded file. */
export function useFileSource(fileKey: string): FileSource {
  const { network } = useAdapters();
  const token = useSessionToken();
  return { uri: `${network.apiUrl}/files/${fileKey}`, headers: createRequestHeaders(token) };
}
