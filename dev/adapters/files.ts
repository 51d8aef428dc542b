import axios from 'axios';
import { getDocumentAsync } from 'expo-document-picker';

import type { FilesAdapter, LocalFile } from '@/adapters/files';

import { fakeNetwork } from './network';

const MAX_IMAGE_SIDE_PX = 2000;

const cachedUris = new Set<string>();

export function cacheBlob(blob: Blob, name: string): LocalFile {
  const uri = URL.createObjectURL(blob);
  cachedUris.add(uri);
  return { uri, name, mimeType: blob.type, sizeBytes: blob.size };
}

async function readBlob(uri: string): Promise<Blob> {
  return (await fetch(uri)).blob();
}

async function pickDocument(mimeTypes: string[]): Promise<LocalFile | null> {
  const { assets } = await getDocumentAsync({ type: mimeTypes, base64: false });
  const file = assets?.[0]?.file;
  return file ? cacheBlob(file, file.name) : null;
}

export function encodeJpeg(image: ImageBitmap | HTMLCanvasElement, scale = 1): Promise<Blob> {
  const canvas = new OffscreenCanvas(image.width * scale, image.height * scale);
  canvas.getContext('2d')?.drawImage(image, 0, 0, canvas.width, canvas.height);
  return canvas.convertToBlob({ type: 'image/jpeg', quality: 0.85 });
}

export const browserFiles: FilesAdapter = {
  pickDocument,
  pickImage: () => pickDocument(['image/*']),

  async compressImage(uri, maxBytes) {
    const image = await createImageBitmap(await readBlob(uri));
    let scale = Math.min(1, MAX_IMAGE_SIDE_PX / Math.max(image.width, image.height));
    let jpeg = await encodeJpeg(image, scale);
    while (jpeg.size > maxBytes) {
      scale *= 0.75;
      jpeg = await encodeJpeg(image, scale);
    }
    return cacheBlob(jpeg, 'photo.jpg');
  },

  async createUploadBody(file) {
    const body = new FormData();
    body.append('file', await readBlob(file.uri), file.name);
    return body;
  },

  async downloadFile({ url, headers, name, mimeType }) {
    const { data } = await axios.get<Blob>(url, {
      adapter: fakeNetwork.sendRequest,
      headers,
      responseType: 'blob',
    });
    return cacheBlob(new Blob([data], { type: mimeType }), name);
  },

  async shareFile({ uri, name }) {
    Object.assign(document.createElement('a'), { href: uri, download: name }).click();
  },

  async clearCache() {
    cachedUris.forEach((uri) => URL.revokeObjectURL(uri));
    cachedUris.clear();
  },
};
