import { files } from '@/adapters/native/files';
import { uploadFile } from '@/api/generated';
import { createUploadOptions } from '@/api/uploads';

// axios reads the global FormData as it loads, so it is loaded again after the phone's is set.
globalThis.FormData = require('react-native/Libraries/Network/FormData').default;
jest.resetModules();
const { createClient } = require('@/api/generated/client');

const NOTE = {
  uri: 'file:///cache/note.pdf',
  name: 'note.pdf',
  mimeType: 'application/pdf',
  sizeBytes: 900,
};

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
