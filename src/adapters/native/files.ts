import { getDocumentAsync } from 'expo-document-picker';
import { Directory, File, Paths } from 'expo-file-system';
import { Image } from 'expo-image';
import { launchImageLibraryAsync } from 'expo-image-picker';
import { shareAsync } from 'expo-sharing';

import type { FilesAdapter, LocalFile } from '@/adapters/files';
import { compressImage } from '@/adapters/native/image-compression';

const DOWNLOAD_DIRECTORY_NAME = 'Downloads';
/** Where the Expo libraries write. The rest of the cache directory belongs to other libraries. */
const CACHE_DIRECTORY_NAMES = [
  'Camera',
  'DocumentPicker',
  'ImageManipulator',
  'ImagePicker',
  DOWNLOAD_DIRECTORY_NAME,
];

function describeFile(uri: string, name?: string | null, mimeType?: string): LocalFile {
  const file = new File(uri);
  return { uri, name: name ?? file.name, mimeType: mimeType ?? file.type, sizeBytes: file.size };
}

export const files: FilesAdapter = {
  async pickImage() {
    const { assets } = await launchImageLibraryAsync({ mediaTypes: 'images', exif: false });
    const asset = assets?.[0];
    return asset ? describeFile(asset.uri, asset.fileName, asset.mimeType) : null;
  },

  async pickDocument(mimeTypes) {
    const { assets } = await getDocumentAsync({ type: mimeTypes, copyToCacheDirectory: true });
    const asset = assets?.[0];
    return asset ? describeFile(asset.uri, asset.name, asset.mimeType) : null;
  },

  compressImage,

  createUploadBody({ uri, name, mimeType }) {
    const body = new FormData();
    // React Native streams a `{ uri }` part from disk. The DOM's FormData type does not know it.
    body.append('file', { uri, name, type: mimeType } as unknown as Blob);
    return Promise.resolve(body);
  },

  async downloadFile({ url, headers, name, mimeType }) {
    const directory = new Directory(Paths.cache, DOWNLOAD_DIRECTORY_NAME);
    directory.create({ idempotent: true });
    // An attachment is named by its uploader, so `name` may contain path and URI delimiters.
    const destination = new File(directory, name.replace(/[/\\?#%]/g, '_'));
    const file = await File.downloadFileAsync(url, destination, { headers, idempotent: true });
    return describeFile(file.uri, name, mimeType);
  },

  shareFile: ({ uri, name, mimeType }) => shareAsync(uri, { mimeType, dialogTitle: name }),

  async clearCache() {
    for (const name of CACHE_DIRECTORY_NAMES) {
      const directory = new Directory(Paths.cache, name);
      if (directory.exists) directory.delete();
    }
    await Promise.all([Image.clearMemoryCache(), Image.clearDiskCache()]);
  },
};
