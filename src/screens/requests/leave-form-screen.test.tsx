import { buildMe, buildOrganisation } from '@test/builders/account';
import { buildFile, buildLeaveRequest } from '@test/builders/request';
import { buildApiError, failConnection } from '@test/fake-api';
import { pressButton } from '@test/interactions';
import { pickDateTime, type RenderOptions, renderScreen } from '@test/render';
import { screen, userEvent } from '@testing-library/react-native';

import type { LocalFile } from '@/adapters/files';

const NOTE = {
  uri: 'file:///note.pdf',
  name: 'note.pdf',
  mimeType: 'application/pdf',
  sizeBytes: 900,
};

async function openForm({ routes, ...options }: RenderOptions = {}) {
  const phone = await renderScreen(
    'LeaveForm',
    {},
    {
      routes: { 'POST /leave': buildLeaveRequest(), 'POST /files': buildFile(), ...routes },
      ...options,
    },
  );

  async function chooseFile(overrides: Partial<LocalFile> = {}) {
    phone.adapters.files.pickDocument.mockResolvedValue({ ...NOTE, ...overrides });
    await pressButton(/Attach a document/);
    await pressButton('Choose a file');
  }

  return { ...phone, chooseFile };
}

async function chooseDay(field: 'First day' | 'Last day', date: string) {
  await pressButton(new RegExp(`^${field}:`));
  await pickDateTime(date);
}

async function sendOneDay(date = '2027-03-08') {
  await chooseDay('First day', date);
  await pressButton('Send for approval');
}

test('working days follow the dates and the organisation’s holidays', async () => {
  await openForm({
    me: buildMe({ organisation: buildOrganisation({ holidays: ['2027-03-05'] }) }),
  });

  await chooseDay('First day', '2027-03-04');
  await chooseDay('Last day', '2027-03-09');

  expect(screen.getByText('3 working days')).toBeOnTheScreen();
});

test('choosing only the first day sends leave for that day', async () => {
  const { api } = await openForm();
  await userEvent.press(await screen.findByRole('radio', { name: 'Sick' }));

  await sendOneDay('2027-03-08');

  expect(api.getRequests('POST /leave')).toMatchObject([
    { body: { type: 'sick', startDate: '2027-03-08', endDate: '2027-03-08' } },
  ]);
});

test('missing dates are refused in place', async () => {
  await openForm();

  await pressButton('Send for approval');

  expect(await screen.findAllByText('Choose a date.')).toHaveLength(2);
});

test.each([
  ['2027-03-05', /can’t be before the first day/],
  ['2027-03-07', /have no working days/],
  ['2028-03-06', /a year at most/],
])('leave from Saturday 6 March to %s is refused in place', async (endDate, expected) => {
  await openForm();
  await chooseDay('First day', '2027-03-06');
  await chooseDay('Last day', endDate);

  await pressButton('Send for approval');

  expect(await screen.findByText(expected)).toBeOnTheScreen();
});

test('an overlap shows the server’s message', async () => {
  await openForm({
    routes: { 'POST /leave': buildApiError(409, 'leave_overlap', 'They overlap.') },
  });

  await sendOneDay();

  expect(await screen.findByText('They overlap.')).toBeOnTheScreen();
});

test('an uploaded document is sent by its key', async () => {
  const { api, chooseFile } = await openForm();
  await chooseFile();

  await sendOneDay();

  expect(api.getRequests('POST /leave')).toMatchObject([{ body: { documentKey: 'file-1' } }]);
});

test('a removed document is not sent', async () => {
  const { api, chooseFile } = await openForm();
  await chooseFile();
  await pressButton('Remove document');

  await sendOneDay();

  expect(api.getRequests('POST /leave')).toMatchObject([{ body: { documentKey: null } }]);
});

test('an image over 10 MB is uploaded as a compressed JPEG', async () => {
  const { adapters, chooseFile } = await openForm();

  await chooseFile({ name: 'scan.heic', mimeType: 'image/heic', sizeBytes: 12_000_000 });

  await screen.findByText('Attached');
  expect(adapters.files.createUploadBody).toHaveBeenCalledWith(
    expect.objectContaining({ name: 'scan.jpg', mimeType: 'image/jpeg' }),
  );
});

test.each([
  [{ sizeBytes: 10 * 1024 * 1024 + 1 }, /larger than 10 MB/],
  [{ mimeType: 'text/plain' }, /Choose a PDF or an image/],
])('a file with %o is refused without an upload', async (file, expected) => {
  const { api, chooseFile } = await openForm();

  await chooseFile(file);

  expect(await screen.findByText(expected)).toBeOnTheScreen();
  expect(api.getRequests('POST /files')).toEqual([]);
});

test('leave is not sent without a document whose upload failed', async () => {
  const { chooseFile } = await openForm({ routes: { 'POST /files': failConnection } });
  await chooseFile();

  await sendOneDay();

  expect(await screen.findByText(/uploaded before you can send/)).toBeOnTheScreen();
});

test('Retry uploads the document again', async () => {
  const { api, chooseFile } = await openForm({ routes: { 'POST /files': failConnection } });
  await chooseFile();
  await screen.findByText('Upload failed');
  api.setRoutes({ 'POST /files': buildFile() });

  await pressButton('Retry');

  expect(await screen.findByText('Attached')).toBeOnTheScreen();
});

test('going back from the camera returns to the form', async () => {
  await openForm();
  await userEvent.paste(await screen.findByLabelText('Note (optional)'), 'Flu');
  await pressButton(/Attach a document/);
  await pressButton('Take a photo');
  await screen.findByTestId('camera-preview');

  await pressButton('Back');

  expect(screen.getByLabelText('Note (optional)')).toHaveDisplayValue('Flu');
});
