import type { Page } from '@playwright/test';

import { createLeaveRequest, decideApproval, updateMe } from '@/api/generated';
import { HOUR_MS, SECOND_MS } from '@/lib/durations';

import {
  API_URL,
  expect,
  expectAccessible,
  getDeviceActivity,
  recordPunch,
  runPeriodicTask,
  type Team,
  test,
  updateSimulation,
} from './support';

async function requestLeave({ worker }: Team) {
  const body = { type: 'annual', startDate: '2030-03-04', endDate: '2030-03-08' } as const;
  return (await createLeaveRequest({ client: worker.client, body })).data;
}

async function approveNewLeave(team: Team) {
  const { id, version } = await requestLeave(team);
  const body = { decision: 'approve', version } as const;
  await decideApproval({ client: team.manager.client, path: { id }, body });
}

/** The app stores this value after the fetch that follows its socket's first `ready` event. */
async function waitForSocket(page: Page) {
  await page.waitForFunction(() => localStorage.getItem('shown-notifications'));
}

async function getShownTitles(page: Page) {
  return (await getDeviceActivity(page)).shownNotifications.map(({ title }) => title);
}

test('a decision shows a banner that opens the request', async ({ team, openApp }) => {
  const page = await openApp(team.worker);
  await waitForSocket(page);

  await approveNewLeave(team);
  await page.getByTestId('notification-banner').getByText('Leave approved').click();

  await expect(page.getByText('Annual leave')).toBeVisible();
});

test('a new request reaches the manager’s inbox and count', async ({ team, openApp }) => {
  const page = await openApp(team.manager, { notificationAccess: 'denied' });
  await waitForSocket(page);

  await requestLeave(team);

  await expect(page.getByLabel('Manage, 1 waiting')).toBeVisible();
  await page.getByRole('button', { name: 'Inbox, 1 unread' }).click();
  await expect(page.getByText('New leave request')).toBeVisible();
  await expectAccessible(page);
  await page.getByText('New leave request').click();
  await expect(page.getByRole('button', { name: /^Approve:/ })).toBeVisible();
});

test('a decision made while the phone was offline is shown once', async ({ team, openApp }) => {
  const page = await openApp(team.worker);
  await waitForSocket(page);
  await updateSimulation(page, { isOffline: true });
  await approveNewLeave(team);

  await updateSimulation(page, { isOffline: false });
  await page.getByTestId('notification-banner').getByText('Leave approved').waitFor();
  await page.reload();
  await runPeriodicTask(page);

  await expect(page.getByRole('button', { name: 'Inbox, 1 unread' })).toBeVisible();
  expect(await page.getByTestId('notification-banner').count()).toBe(0);
});

test('the periodic task shows a decision when there is no socket', async ({ team, openApp }) => {
  const page = await openApp(team.worker, {
    preparePage: (newPage) =>
      newPage.routeWebSocket(`${API_URL.replace('http', 'ws')}/events`, () => {}),
  });
  await expect(page.getByRole('button', { name: 'Inbox' })).toBeVisible();
  await runPeriodicTask(page);
  await approveNewLeave(team);

  await runPeriodicTask(page);

  expect(await getShownTitles(page)).toEqual(['Leave approved']);
});

test('a decision with its setting off reaches only the inbox', async ({ team, openApp }) => {
  await updateMe({ client: team.worker.client, body: { notifyDecisions: false } });
  const page = await openApp(team.worker);
  await waitForSocket(page);

  await approveNewLeave(team);

  await expect(page.getByRole('button', { name: 'Inbox, 1 unread' })).toBeVisible();
  await runPeriodicTask(page);
  expect(await getShownTitles(page)).toEqual([]);
});

test('the device and the server together give one 16-hour reminder', async ({ team, openApp }) => {
  const page = await openApp(team.worker);
  await waitForSocket(page);
  const at = new Date(Date.now() - 16 * HOUR_MS + 10 * SECOND_MS);

  await recordPunch(team.worker, team.site, 'in', { at });

  await expect(page.getByRole('button', { name: 'Inbox, 1 unread' })).toBeVisible({
    timeout: 90 * SECOND_MS,
  });
  await runPeriodicTask(page);
  await expect.poll(() => getShownTitles(page)).toEqual(['Still on the clock?']);
});
