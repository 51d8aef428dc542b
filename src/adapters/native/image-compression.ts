import { File } from 'expo-file-system';
import { ImageManipulator, type ImageRef, SaveFormat } from 'expo-image-manipulator';

import type { LocalFile } from '@/adapters/files';

interface JpegSettings {
  maxSidePx: number;
  quality: number;
}

/** Tried in order. The first keeps a receipt's small print legible and nearly always fits 2 MB. */
const JPEG_SETTINGS: JpegSettings[] = [
  { maxSidePx: 2400, quality: 0.8 },
  { maxSidePx: 2000, quality: 0.65 },
  { maxSidePx: 1400, quality: 0.5 },
  { maxSidePx: 900, quality: 0.4 },
];

async function saveJpeg(source: ImageRef, { maxSidePx, quality }: JpegSettings): Promise<File> {
  const scale = Math.min(1, maxSidePx / Math.max(source.width, source.height));
  const context = ImageManipulator.manipulate(source);
  const resizedImage = await context
    .resize({ width: Math.round(source.width * scale) })
    .renderAsync();
  try {
    const { uri } = await resizedImage.saveAsync({ format: SaveFormat.JPEG, compress: quality });
    return new File(uri);
  } finally {
    resizedImage.release();
    context.release();
  }
}

export async function compressImage(uri: string, maxBytes: number): Promise<LocalFile> {
  const context = ImageManipulator.manipulate(uri);
  const source = await context.renderAsync();
  try {
    for (const settings of JPEG_SETTINGS) {
      const file = await saveJpeg(source, settings);
      if (file.size <= maxBytes) {
        return { uri: file.uri, name: file.name, mimeType: 'image/jpeg', sizeBytes: file.size };
      }
      file.delete();
    }
    throw new Error(`The image exceeds maxBytes=${maxBytes} at the lowest JPEG settings`);
  } finally {
    // A decoded photo holds about 50 MB of native memory, which the garbage collector frees late.
    source.release();
    context.release();
  }
}
