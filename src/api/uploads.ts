import type { AxiosProgressEvent } from 'axios';

import type { FilesAdapter, LocalFile } from '@/adapters/files';
import { MINUTE_MS } from '@/lib/durations';

const UPLOAD_TIMEOUT_MS = 3 * MINUTE_MS;

interface UploadOptions {
  body: { file: Blob };
  bodySerializer: null;
  timeout: number;
  onUploadProgress: (event: AxiosProgressEvent) => void;
}

/**
 * Builds the options that send `file` through a generated multipart operation.
 * `onProgress` receives the uploaded fraction, from 0 to 1.
 */
export async function createUploadOptions(
  files: Pick<FilesAdapter, 'createUploadBody'>,
  file: LocalFile,
  onProgress?: (fraction: number) => void,
): Promise<UploadOptions> {
  const formData: unknown = await files.createUploadBody(file);
  return {
    // The generated serializer knows only a browser's Blob, and would turn a phone's
    // `{ uri, name, type }` part into JSON. Without it, the body is sent as it is.
    body: formData as UploadOptions['body'],
    bodySerializer: null,
    timeout: UPLOAD_TIMEOUT_MS,
    onUploadProgress: ({ progress = 0 }) => onProgress?.(Math.min(progress, 1)),
  };
}
