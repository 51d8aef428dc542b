import type { Page } from '@playwright/test';
import type { TFunction } from 'i18next';

import { HOUR_MS } from '@/lib/durations';

import {
  API_URL,
  expect,
  getDemoUser,
  pressButton,
  recordPunch,
  test,
  updateSimulation,
} from '../support';
import { recordEventfulWeek } from '../support/eventful-week';
import { applyLongNames, LONG_MEMBER_NAME } from '../support/long-names';
import { getRecentInstant, openLastWeek, openMemberLastWeek } from '../support/shifts';

function openTimesheet(page: Page, t: TFunction) {
  return page.getByRole('tab', { name: t('common.tabs.timesheet') }).click();
}

test('the weeks of the demo worker', async ({ openApp, t, captureScreen }) => {
  const page = await openApp(await getDemoUser('worker'));
  await openTimesheet(page, t);
  await expect(page.getByTestId('week-total')).toBeVisible();
  await captureScreen(page, 'this-week');

  await page.getByRole('button', { name: t('timesheet.week.previous') }).click({ clickCount: 3 });
  await expect(page.getByText(t('timesheet.status.locked')).first()).toBeVisible();
  await captureScreen(page, 'locked-week');
});

test('shifts in every state', async ({ team, openApp, t, captureScreen }) => {
  await recordEventfulWeek(team);
  const page = await openApp(team.worker);
  await openLastWeek(page, t);
  await expect(page.getByTestId('week-total')).toBeVisible();
  await captureScreen(page, 'past-week');

  for (const status of ['autoClosed', 'corrected', 'rejected', 'flagged', 'locked'] as const) {
    await pressButton(page, t(`timesheet.status.${status}`));
    await expect(page.getByTestId('shift-net-time')).toBeVisible();
    await captureScreen(page, `shift-${status}`);
    await pressButton(page, t('common.back'));
  }
});

test('an empty week, a running shift and a queued punch', async ({
  team,
  openApp,
  t,
  captureScreen,
}) => {
  const page = await openApp(team.worker);
  await openTimesheet(page, t);
  await expect(page.getByText(t('timesheet.empty.title'))).toBeVisible();
  await captureScreen(page, 'empty');

  await recordPunch(team.worker, team.site, 'in', { at: getRecentInstant(3.2 * HOUR_MS) });
  await expect(page.getByRole('button', { name: t('timesheet.status.onClock') })).toBeVisible();
  await captureScreen(page, 'running');
  await pressButton(page, t('timesheet.status.onClock'));
  await expect(page.getByTestId('shift-net-time')).toBeVisible();
  await captureScreen(page, 'shift-running');
  await pressButton(page, t('common.back'));

  await updateSimulation(page, { isOffline: true });
  await page.getByRole('tab', { name: t('common.tabs.clock'), exact: true }).click();
  await pressButton(page, t('clock.punch.out'));
  await openTimesheet(page, t);
  await captureScreen(page, 'pending-sync');
  await pressButton(page, t('timesheet.status.pendingSync'));
  await captureScreen(page, 'shift-pending-sync');
});

test('a shift that is only in the queue', async ({ team, openApp, t, captureScreen }) => {
  const page = await openApp(team.worker);
  await expect(page.getByText(t('clock.privacy.idle'))).toBeVisible();
  await updateSimulation(page, { isOffline: true });
  await pressButton(page, t('clock.punch.in'));
  await pressButton(page, t('clock.punch.break_start'));
  await openTimesheet(page, t);
  await pressButton(page, t('timesheet.status.pendingSync'));
  await expect(page.getByTestId('shift-net-time')).toBeVisible();
  await captureScreen(page, 'shift-queued');
});

test('the timesheet of a member', async ({ team, openApp, t, captureScreen }) => {
  await recordEventfulWeek(team);
  await applyLongNames(team);
  const page = await openApp(team.manager);
  await openMemberLastWeek(page, t, LONG_MEMBER_NAME);
  await expect(page.getByTestId('week-total')).toBeVisible();
  await captureScreen(page, 'member');

  await pressButton(page, t('timesheet.status.autoClosed'));
  await expect(page.getByTestId('shift-net-time')).toBeVisible();
  await captureScreen(page, 'member-shift');
});

test('loading and failure', async ({ team, openApp, t, captureScreen }) => {
  const page = await openApp(team.worker, {
    preparePage: (newPage) => newPage.route(`${API_URL}/shifts*`, () => undefined),
  });
  await openTimesheet(page, t);
  await captureScreen(page, 'skeleton');

  await page.route(`${API_URL}/shifts*`, (route) => route.abort());
  await pressButton(page, t('timesheet.week.previous'));
  await expect(page.getByText(t('common.loadFailed'))).toBeVisible();
  await captureScreen(page, 'error');
});
