import { getDocumentAsync } from 'expo-document-picker';
import { Directory, File, Paths } from 'expo-file-system';
import { Image } from 'expo-image';
import { launchImageLibraryAsync } from 'expo-image-picker';
import { shareAsync } from 'expo-sharing';

import { files } from '@/adapters/native/files';

jest.mock('expo-document-picker', () => ({ getDocumentAsync: jest.fn() }));
jest.mock('expo-image', () => ({
  Image: { clearDiskCache: jest.fn(), clearMemoryCache: jest.fn() },
}));
jest.mock('expo-image-manipulator', () => ({}));
jest.mock('expo-image-picker', () => ({ launchImageLibraryAsync: jest.fn() }));
jest.mock('expo-sharing', () => ({ shareAsync: jest.fn() }));

globalThis.FormData = require('react-native/Libraries/Network/FormData').default;

const DOCUMENT = {
  uri: 'file:///1.pdf',
  name: 'note.pdf',
  mimeType: 'application/pdf',
  sizeBytes: 5,
};
const DOWNLOAD = {
  url: 'https://time.example.com/files/key',
  headers: { Authorization: 'Bearer token' },
  name: 'note.pdf',
  mimeType: 'application/pdf',
};
const downloadFile = jest.spyOn(File, 'downloadFileAsync');

/** Writes five bytes into the in-memory file system that expo-file-system provides under Jest. */
function createCacheFile(directoryName: string, name: string) {
  new Directory(Paths.cache, directoryName).create({ idempotent: true });
  const file = new File(Paths.cache, directoryName, name);
  file.write('12345');
  return file;
}

test('a picked document keeps its original name', async () => {
  const { uri } = createCacheFile('DocumentPicker', '1.pdf');
  (getDocumentAsync as jest.Mock).mockResolvedValue({
    assets: [{ uri, name: 'note.pdf', mimeType: 'application/pdf' }],
  });

  expect(await files.pickDocument(['application/pdf'])).toEqual({ ...DOCUMENT, uri });
});

test('a picked image without a name takes the name of its copy', async () => {
  const { uri } = createCacheFile('ImagePicker', '2.jpg');
  (launchImageLibraryAsync as jest.Mock).mockResolvedValue({ assets: [{ uri, fileName: null }] });

  expect(await files.pickImage()).toMatchObject({ uri, name: '2.jpg' });
});

test('a cancelled document picker gives null', async () => {
  jest.mocked(getDocumentAsync).mockResolvedValue({ canceled: true, assets: null });

  expect(await files.pickDocument(['application/pdf'])).toBeNull();
});

test('a cancelled image picker gives null', async () => {
  jest.mocked(launchImageLibraryAsync).mockResolvedValue({ canceled: true, assets: null });

  expect(await files.pickImage()).toBeNull();
});

test('an upload body refers to the file by URI', async () => {
  const body = await files.createUploadBody(DOCUMENT);

  expect(body.getAll('file')).toEqual([
    { uri: DOCUMENT.uri, name: 'note.pdf', type: 'application/pdf' },
  ]);
});

test('a download sends its headers and may overwrite an earlier one', async () => {
  await files.downloadFile(DOWNLOAD);

  expect(downloadFile).toHaveBeenCalledWith(DOWNLOAD.url, expect.any(File), {
    headers: DOWNLOAD.headers,
    idempotent: true,
  });
});

test("a download's name cannot leave the download directory", async () => {
  const file = await files.downloadFile({ ...DOWNLOAD, name: '../note.pdf' });

  expect(file.uri).toBe(new File(Paths.cache, 'Downloads', '.._note.pdf').uri);
});

test('a file is shared with its type', async () => {
  await files.shareFile(DOCUMENT);

  expect(shareAsync).toHaveBeenCalledWith(
    DOCUMENT.uri,
    expect.objectContaining({ mimeType: 'application/pdf' }),
  );
});

test.each([
  ['Camera', false],
  ['Downloads', false],
  ['ExponentAsset', true],
])('after clearing the cache, a file in %s has exists=%p', async (directoryName, expected) => {
  const file = createCacheFile(directoryName, '3.jpg');

  await files.clearCache();

  expect(file.exists).toBe(expected);
});

test('clearing the cache removes cached images', async () => {
  await files.clearCache();

  expect(Image.clearDiskCache).toHaveBeenCalledTimes(1);
  expect(Image.clearMemoryCache).toHaveBeenCalledTimes(1);
});
