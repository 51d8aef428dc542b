import { API_URL, expect, getDemoUser, test, updateSimulation } from '../support';
import { holdRequests } from '../support/held-requests';

test('unread and read notifications', async ({ openApp, captureScreen, t }) => {
  for (const role of ['worker', 'manager'] as const) {
    const page = await openApp(await getDemoUser(role));
    await page.getByRole('button', { name: t('inbox.title') }).click();
    await expect(page.getByText(t('inbox.earlier'))).toBeAttached();
    await captureScreen(page, role);
  }
});

test('loading, failed, empty and offline', async ({ team, openApp, captureScreen, t }) => {
  const page = await openApp(team.worker, { notificationAccess: 'undetermined' });
  const failRequests = await holdRequests(page, `${API_URL}/notifications`);
  await page.getByRole('button', { name: t('inbox.title') }).click();
  await captureScreen(page, 'loading');

  failRequests();
  await expect(page.getByText(t('common.loadFailed'))).toBeVisible();
  await captureScreen(page, 'failed');

  await page.unrouteAll();
  await page.getByRole('button', { name: t('common.retry') }).click();
  await expect(page.getByText(t('inbox.empty.title'))).toBeVisible();
  await captureScreen(page, 'empty');

  await page.getByRole('button', { name: t('inbox.access.turnOn') }).click();
  await updateSimulation(page, { isOffline: true });
  await captureScreen(page, 'offline');
});
