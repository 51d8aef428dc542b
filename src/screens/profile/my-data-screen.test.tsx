import { API_URL } from '@test/fake-api';
import { pressButton } from '@test/interactions';
import { renderScreen } from '@test/render';
import { screen } from '@testing-library/react-native';

test("the archive is fetched with the session's token", async () => {
  const { adapters } = await renderScreen('MyData');

  await pressButton('Download');

  expect(adapters.files.downloadFile.mock.lastCall?.[0]).toMatchObject({
    url: `${API_URL}/me/data`,
    headers: { Authorization: 'Bearer session-token' },
  });
});

test('the archive goes to the share sheet', async () => {
  const { adapters } = await renderScreen('MyData');

  await pressButton('Download');

  expect(adapters.files.shareFile.mock.lastCall?.[0].name).toBe('shiftmark-my-data.zip');
});

test('a failed download is shown', async () => {
  const { adapters } = await renderScreen('MyData');
  adapters.files.downloadFile.mockRejectedValue(new Error('Unable to download'));

  await pressButton('Download');

  expect(await screen.findByText(/Couldn’t download your data/)).toBeOnTheScreen();
});
