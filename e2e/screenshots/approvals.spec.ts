import type { Page } from '@playwright/test';
import type { TFunction } from 'i18next';

import {
  type ApprovalRead,
  createLeaveRequest,
  createOffsiteRequest,
  updateLeaveRequest,
  withdrawRequest,
} from '@/api/generated';
import { APPROVAL_TYPES } from '@/constants/approval-styles';
import { getZonedDate } from '@/lib/date-format';
import { DAY_MS, HOUR_MS, MINUTE_MS } from '@/lib/durations';

import {
  API_URL,
  expect,
  getDemoUser,
  openManageSection,
  pressButton,
  pressSheetButton,
  recordPunch,
  test,
  TIME_ZONE,
  updateSimulation,
} from '../support';
import { holdRequests } from '../support/held-requests';
import { applyLongNames, LONG_SITE_NAME } from '../support/long-names';
import { LEAVE } from '../support/requests';

async function filterByType(page: Page, t: TFunction, type: ApprovalRead['type']) {
  await pressButton(page, t('approvals.filter.title'));
  await page.getByRole('radio', { name: t(`approvals.filter.types.${type}`) }).click();
  await pressSheetButton(page, t('common.done'));
  await expect(page.getByRole('dialog')).toBeHidden();
}

test('the queue and its five types', async ({ openApp, t, captureScreen }) => {
  const page = await openApp(await getDemoUser('manager'));
  await openManageSection(page, t, 'approvals');
  await expect(page.getByRole('button', { name: t('approvals.selection.start') })).toBeVisible();
  await captureScreen(page, 'queue');

  for (const type of APPROVAL_TYPES) {
    await filterByType(page, t, type);
    await captureScreen(page, type);
  }

  await pressButton(page, t('approvals.filter.title'));
  await captureScreen(page, 'filter');
});

test('a receipt', async ({ openApp, t, captureScreen }) => {
  const page = await openApp(await getDemoUser('manager'));
  await page.route(`${API_URL}/files/*`, (route) => route.abort());
  await openManageSection(page, t, 'approvals');
  await filterByType(page, t, 'expense');
  await pressButton(page, t('requests.receipt.title'));
  await expect(page.getByText(t('files.loadFailedHint'))).toBeVisible();
  await captureScreen(page, 'receipt-failed');

  await page.unrouteAll();
  await pressSheetButton(page, t('common.retry'));
  await expect(page.getByRole('progressbar')).toBeHidden();
  await captureScreen(page, 'receipt');
});

test('long names', async ({ team, openApp, t, captureScreen }) => {
  const { worker, site } = team;
  await applyLongNames(team);
  await recordPunch(worker, site, 'in', { at: new Date(Date.now() - 20 * MINUTE_MS) });
  await recordPunch(worker, site, 'out', { position: 'far', mocked: true });
  const page = await openApp(team.manager);
  await openManageSection(page, t, 'approvals');
  await expect(page.getByText(t('approvals.chart.thisOne'))).toBeVisible();
  await captureScreen(page, 'long-names');

  await filterByType(page, t, 'leave');
  await pressButton(page, t('approvals.filter.title'));
  await pressSheetButton(page, t('approvals.filter.allSites'));
  await page.getByRole('radio', { name: LONG_SITE_NAME }).click();
  await pressSheetButton(page, t('common.done'));
  await expect(page.getByText(t('approvals.noMatch.title'))).toBeVisible();
  await captureScreen(page, 'no-match');
});

test('multi-select', async ({ openApp, t, captureScreen }) => {
  const page = await openApp(await getDemoUser('manager'));
  await openManageSection(page, t, 'approvals');
  await pressButton(page, t('approvals.selection.start'));
  await page.getByRole('checkbox').first().click();
  await captureScreen(page, 'multi-select');

  await pressButton(page, t('approvals.selection.all'));
  await pressButton(page, t('approvals.approve'));
  await captureScreen(page, 'multi-select-confirm');
});

test('rejecting a punch', async ({ team, openApp, t, captureScreen }) => {
  for (const dayCount of [5, 4, 3, 2, 1]) {
    const startMs = Date.now() - dayCount * DAY_MS;
    const position = dayCount === 1 ? 'outside' : 'in_zone';
    await recordPunch(team.worker, team.site, 'in', { at: new Date(startMs) });
    await recordPunch(team.worker, team.site, 'out', {
      at: new Date(startMs + 8 * HOUR_MS),
      position,
    });
  }
  const page = await openApp(team.manager);
  await openManageSection(page, t, 'approvals');
  await expect(page.getByText(t('approvals.chart.thisOne'))).toBeVisible();
  await captureScreen(page, 'outside-zone');

  await pressButton(page, t('approvals.reject'));
  await captureScreen(page, 'reject');

  await pressSheetButton(page, t('approvals.reject'));
  await expect(page.getByText(t('approvals.rejection.commentRequired'))).toBeVisible();
  await captureScreen(page, 'reject-without-comment');

  await page.getByLabel(t('approvals.rejection.comment')).fill('You were not at the depot.');
  await pressSheetButton(page, t('approvals.reject'));
  await expect(page.getByText(t('approvals.offer.message'))).toBeVisible();
  await captureScreen(page, 'correction-offer');
});

test('a punch with a pending off-site request', async ({ team, openApp, t, captureScreen }) => {
  const at = new Date();
  await recordPunch(team.worker, team.site, 'in', { at, position: 'outside' });
  await createOffsiteRequest({
    client: team.worker.client,
    body: {
      date: getZonedDate(at.getTime(), TIME_ZONE),
      fromTime: '00:00',
      toTime: '23:59',
      place: LONG_SITE_NAME,
      reason: 'Covering the morning round for a colleague who is off sick.',
    },
  });
  const page = await openApp(team.manager);
  await openManageSection(page, t, 'approvals');
  await expect(page.getByText(t('approvals.pendingCover.title'))).toBeVisible();
  await captureScreen(page, 'pending-cover');
});

test('an own item', async ({ team, openApp, t, captureScreen }) => {
  await createLeaveRequest({ client: team.manager.client, body: LEAVE });
  const page = await openApp(team.manager);
  await openManageSection(page, t, 'approvals');
  await expect(page.getByText(t('approvals.own.title'))).toBeVisible();
  await captureScreen(page, 'own-item');
});

test('changed and withdrawn meanwhile', async ({ team, openApp, t, captureScreen }) => {
  const { client } = team.worker;
  const path = { id: (await createLeaveRequest({ client, body: LEAVE })).data.id };
  // Without live updates, the manager learns of a change only by deciding.
  const page = await openApp(team.manager, {
    preparePage: (newPage) => newPage.routeWebSocket(/\/events/, () => {}),
  });
  await openManageSection(page, t, 'approvals');
  await expect(page.getByText(t('approvals.leave.nobodyElse'))).toBeVisible();

  await updateLeaveRequest({ client, path, body: { endDate: '2027-03-19' } });
  await pressButton(page, `${t('approvals.approve')}:`);
  await expect(page.getByRole('alert')).toBeVisible();
  await captureScreen(page, 'changed-meanwhile');

  await withdrawRequest({ client, path });
  await pressButton(page, `${t('approvals.approve')}:`);
  await expect(page.getByText(t('approvals.empty.title'))).toBeVisible();
  await captureScreen(page, 'decided-meanwhile');
});

test('one item, opened from the inbox', async ({ team, openApp, t, captureScreen }) => {
  await createLeaveRequest({ client: team.worker.client, body: LEAVE });
  await createLeaveRequest({ client: team.manager.client, body: LEAVE });
  const page = await openApp(team.manager, { notificationAccess: 'denied' });
  await pressButton(page, t('inbox.title'));
  await pressButton(page, team.worker.member.name);
  await expect(page.getByText(t('approvals.leave.alsoOff'))).toBeVisible();
  await captureScreen(page, 'item');

  await pressButton(page, `${t('approvals.approve')}:`);
  await expect(page.getByText(t('requests.progress.title'), { exact: true })).toBeVisible();
  await captureScreen(page, 'item-decided');
});

test('loading, failed and offline', async ({ openApp, t, captureScreen }) => {
  const page = await openApp(await getDemoUser('manager'));
  const failRequests = await holdRequests(page, `${API_URL}/approvals`);
  await openManageSection(page, t, 'approvals');
  await captureScreen(page, 'loading');

  failRequests();
  await expect(page.getByText(t('common.loadFailed'))).toBeVisible();
  await captureScreen(page, 'error');

  await page.unrouteAll();
  await pressButton(page, t('common.retry'));
  await expect(page.getByRole('button', { name: t('approvals.selection.start') })).toBeVisible();
  await updateSimulation(page, { isOffline: true });
  await captureScreen(page, 'offline');

  await pressButton(page, `${t('approvals.approve')}:`);
  await page.getByRole('alert').scrollIntoViewIfNeeded();
  await captureScreen(page, 'offline-approval');
});
