import { buildFile } from '@test/builders/request';
import { API_URL } from '@test/fake-api';
import { renderComponent } from '@test/render';
import { fireEvent, screen, userEvent } from '@testing-library/react-native';

import { AttachmentThumbnail } from '@/components/files/attachment-thumbnail';

const IMAGE = buildFile({ key: 'a1.jpg', name: 'lunch.jpg' });
const PDF = buildFile({ key: 'b2.pdf', name: 'note.pdf', contentType: 'application/pdf' });

function pressThumbnail() {
  return userEvent.press(screen.getByRole('button', { name: /^Open/ }));
}

test('an image opens in a viewer that zooms', async () => {
  await renderComponent(<AttachmentThumbnail file={IMAGE} />);

  await pressThumbnail();

  expect(screen.getByRole('button', { name: 'Zoom in' })).toBeOnTheScreen();
});

test('the viewer closes', async () => {
  await renderComponent(<AttachmentThumbnail file={IMAGE} />);
  await pressThumbnail();

  await userEvent.press(screen.getByRole('button', { name: 'Close' }));

  expect(screen.queryByRole('heading', { name: 'lunch.jpg' })).not.toBeOnTheScreen();
});

test('an image that fails to load offers a retry', async () => {
  await renderComponent(<AttachmentThumbnail file={IMAGE} />);
  await pressThumbnail();

  await fireEvent(screen.getByTestId('viewer-image'), 'error', { nativeEvent: { error: '' } });

  expect(screen.getByRole('button', { name: 'Retry' })).toBeOnTheScreen();
});

test('a PDF is downloaded with the session token and handed to the system', async () => {
  const { adapters } = await renderComponent(<AttachmentThumbnail file={PDF} />);

  await pressThumbnail();

  expect(adapters.files.downloadFile).toHaveBeenCalledWith({
    url: `${API_URL}/files/b2.pdf`,
    headers: expect.objectContaining({ Authorization: 'Bearer session-token' }),
    name: 'note.pdf',
    mimeType: 'application/pdf',
  });
  expect(adapters.files.shareFile).toHaveBeenCalledTimes(1);
});

test('a failed download says so', async () => {
  const { adapters } = await renderComponent(<AttachmentThumbnail file={PDF} />);
  jest.mocked(adapters.files.downloadFile).mockRejectedValue(new Error('Network failure'));

  await pressThumbnail();

  expect(await screen.findByText(/Couldn’t open the file/)).toBeOnTheScreen();
});
