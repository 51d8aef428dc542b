export interface LocalFile {
  uri: string;
  name: string;
  mimeType: string;
  sizeBytes: number;
}

export interface FileDownload {
  url: string;
  headers: Record<string, string>;
  name: string;
  mimeType: string;
}

export interface FilesAdapter {
  /** The pickers resolve to null when the user cancels. */
  pickImage: () => Promise<LocalFile | null>;
  pickDocument: (mimeTypes: string[]) => Promise<LocalFile | null>;
  /** Re-encodes the image as a JPEG of at most `maxBytes`, without metadata. */
  compressImage: (uri: string, maxBytes: number) => Promise<LocalFile>;
  /** Builds a multipart body whose `file` field holds `file`. */
  createUploadBody: (file: LocalFile) => Promise<FormData>;
  /** Streams a response into the cache directory. Rejects on a status outside 200–299. */
  downloadFile: (download: FileDownload) => Promise<LocalFile>;
  shareFile: (file: LocalFile) => Promise<void>;
  /** Deletes every picked, captured and downloaded file, and the image cache. */
  clearCache: () => Promise<void>;
}
