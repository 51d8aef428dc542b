import { API_URL, test } from '../support';
import { holdRequests } from '../support/held-requests';

/** Runs in the page. The app reports this failure, which is therefore marked as handled. */
function failSessionReads() {
  const getItem = localStorage.getItem.bind(localStorage);
  Storage.prototype.getItem = (key) => {
    if (key === 'session') throw new Error('The storage is locked');
    return getItem(key);
  };
  window.addEventListener('error', (event) => {
    if (event.message.includes('The stored session could not be read')) event.preventDefault();
  });
}

test('no saved copy of the account', async ({ openApp, team, t, captureScreen }) => {
  let failRequests = () => {};
  const page = await openApp(team.worker, {
    async preparePage(newPage) {
      failRequests = await holdRequests(newPage, `${API_URL}/me`);
    },
  });
  await page.getByRole('progressbar').waitFor();
  await captureScreen(page, 'loading');

  failRequests();
  await page.getByText(t('common.loadFailed')).waitFor();
  await captureScreen(page, 'failed');
});

test('unreadable storage', async ({ openApp, t, captureScreen }) => {
  const page = await openApp(null, {
    preparePage: (newPage) => newPage.addInitScript(failSessionReads),
  });
  await page.getByText(t('common.crash.title')).waitFor();
  await captureScreen(page, 'crash');
});
