import { createLeaveRequest } from '@/api/generated';

import {
  addMember,
  API_URL,
  expect,
  getDemoUser,
  pressButton,
  test,
  updateSimulation,
} from '../support';
import { holdRequests } from '../support/held-requests';
import { LONG_MEMBER_NAME } from '../support/long-names';

test('unread and read notifications', async ({ openApp, captureScreen, t }) => {
  for (const role of ['worker', 'manager'] as const) {
    const page = await openApp(await getDemoUser(role));
    await pressButton(page, t('inbox.title'));
    await page.getByText(t('inbox.unread'), { exact: true }).first().waitFor();
    await captureScreen(page, role);
  }
});

test('loading, failed and empty', async ({ team, openApp, captureScreen, t }) => {
  const page = await openApp(team.worker);
  const failRequests = await holdRequests(page, `${API_URL}/notifications`);
  await pressButton(page, t('inbox.title'));
  await captureScreen(page, 'loading');

  failRequests();
  await expect(page.getByText(t('common.loadFailed'))).toBeVisible();
  await captureScreen(page, 'failed');

  await page.unrouteAll();
  await pressButton(page, t('common.retry'));
  await expect(page.getByText(t('inbox.empty.title'))).toBeVisible();
  await captureScreen(page, 'empty');
});

test('a new request and its subject', async ({ team, openApp, captureScreen, t }) => {
  const { client } = await addMember(team.manager, LONG_MEMBER_NAME);
  const body = { type: 'annual', startDate: '2030-03-04', endDate: '2030-03-08' } as const;
  await createLeaveRequest({ client, body });
  const page = await openApp(team.manager, { notificationAccess: 'undetermined' });
  const unreadMark = page.getByText(t('inbox.unread'), { exact: true });
  await pressButton(page, t('inbox.title'));
  await unreadMark.waitFor();
  await captureScreen(page, 'notifications-off');

  await pressButton(page, t('inbox.access.turnOn'));
  await unreadMark.click();
  await page.getByText(t('approvals.approve'), { exact: true }).waitFor();
  await captureScreen(page, 'subject');

  await pressButton(page, t('common.back'));
  await updateSimulation(page, { isOffline: true });
  await captureScreen(page, 'offline');
});
