import { File } from 'expo-file-system';
import { ImageManipulator } from 'expo-image-manipulator';

import { compressImage } from '@/adapters/native/image-compression';

jest.mock('expo-file-system', () => ({ File: jest.fn() }));
jest.mock('expo-image-manipulator', () => ({
  ImageManipulator: { manipulate: jest.fn() },
  SaveFormat: { JPEG: 'jpeg' },
}));

const MAX_BYTES = 1000;

/** Each encoding attempt produces a file of the next size in `encodedSizes`. */
function mockImage({ width = 800, height = 600, encodedSizes = [500] } = {}) {
  const image = {
    width,
    height,
    release: jest.fn(),
    saveAsync: jest.fn(async () => ({ uri: 'file:///encoded.jpg' })),
  };
  const context = {
    release: jest.fn(),
    renderAsync: async () => image,
    resize: jest.fn().mockReturnThis(),
  };
  const deleteFile = jest.fn();
  (ImageManipulator.manipulate as jest.Mock).mockReturnValue(context);
  (File as unknown as jest.Mock).mockImplementation((uri) => ({
    uri,
    size: encodedSizes.shift(),
    delete: deleteFile,
  }));
  return { deleteFile, resizeImage: context.resize, saveImage: image.saveAsync };
}

test('an image under the limit is still re-encoded as JPEG', async () => {
  const { saveImage } = mockImage();

  await compressImage('file:///photo.heic', MAX_BYTES);

  expect(saveImage).toHaveBeenCalledWith(expect.objectContaining({ format: 'jpeg' }));
});

test('the longer side is limited to 2400 px', async () => {
  const { resizeImage } = mockImage({ width: 3000, height: 4000 });

  await compressImage('file:///photo.jpg', MAX_BYTES);

  expect(resizeImage).toHaveBeenCalledWith({ width: 1800 });
});

test('a small image is not enlarged', async () => {
  const { resizeImage } = mockImage({ width: 800 });

  await compressImage('file:///photo.jpg', MAX_BYTES);

  expect(resizeImage).toHaveBeenCalledWith({ width: 800 });
});

test('the first encoding that fits is returned', async () => {
  mockImage({ encodedSizes: [3000, 1001, 1000, 400] });

  expect(await compressImage('file:///photo.jpg', MAX_BYTES)).toMatchObject({ sizeBytes: 1000 });
});

test('an oversized encoding is deleted', async () => {
  const { deleteFile } = mockImage({ encodedSizes: [3000, 900] });

  await compressImage('file:///photo.jpg', MAX_BYTES);

  expect(deleteFile).toHaveBeenCalledTimes(1);
});

test('an image that never fits is refused', async () => {
  mockImage({ encodedSizes: [5000, 4000, 3000, 2000] });

  await expect(compressImage('file:///photo.jpg', MAX_BYTES)).rejects.toThrow('maxBytes=1000');
});
