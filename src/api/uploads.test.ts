import { files } from '@/adapters/native/files';
import { uploadFile } from '@/api/generated';
import { createClient } from '@/api/generated/client';
import { createUploadOptions } from '@/api/uploads';

const NativeFormData = require('react-native/Libraries/Network/FormData').default;

const NOTE = {
  uri: 'file:///cache/note.pdf',
  name: 'note.pdf',
  mimeType: 'application/pdf',
  sizeBytes: 900,
};

beforeAll(() => {
  globalThis.FormData = NativeFormData;
});

async function sendNote(onProgress?: (fraction: number) => void) {
  const adapter = jest.fn().mockResolvedValue({ status: 201, headers: {}, data: {} });
  const options = await createUploadOptions(files, NOTE, onProgress);
  await uploadFile({ ...options, client: createClient({ adapter }) });
  return adapter.mock.calls[0][0];
}

test('a phone’s file reaches the transport as a multipart part with its URI', async () => {
  const { data } = await sendNote();

  expect(data.getParts()).toMatchObject([
    { fieldName: 'file', uri: NOTE.uri, name: 'note.pdf', type: 'application/pdf' },
  ]);
});

test('upload progress is reported as a fraction', async () => {
  const onProgress = jest.fn();
  const { onUploadProgress } = await sendNote(onProgress);

  onUploadProgress({ progress: 0.4 });

  expect(onProgress).toHaveBeenCalledWith(0.4);
});
