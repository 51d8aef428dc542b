import { decideApproval, listCorrections } from '@/api/generated';

import { expect, pressButton, test, updateSimulation } from '../support';
import { recordEventfulWeek } from '../support/eventful-week';
import { applyLongNames, LONG_MEMBER_NAME } from '../support/long-names';
import { openLastWeek, openMemberLastWeek, pickFieldValue } from '../support/shifts';

test('a worker requests a correction', async ({ team, openApp, t, captureScreen }) => {
  await recordEventfulWeek(team);
  const page = await openApp(team.worker, { notificationAccess: 'denied' });
  await openLastWeek(page, t);
  await pressButton(page, t('timesheet.status.autoClosed'));
  await pressButton(page, t('corrections.request'));
  await pressButton(page, t('requests.form.send'));
  await captureScreen(page, 'form-errors');

  await pickFieldValue(page, t('corrections.form.endTime'), '16:30');
  await page.getByLabel(t('corrections.form.unpaidBreakMin')).fill('30');
  await page.getByLabel(t('corrections.form.reason')).fill('My battery died after lunch.');
  await captureScreen(page, 'form');

  await pressButton(page, t('common.back'));
  await updateSimulation(page, { isOffline: true });
  await pressButton(page, t('corrections.request'));
  await captureScreen(page, 'form-offline-draft');

  await updateSimulation(page, { isOffline: false });
  await pressButton(page, t('requests.form.send'));
  await pressButton(page, t('corrections.action.edit'));
  await expect(page.getByRole('button', { name: t('corrections.openShift') })).toBeVisible();
  await captureScreen(page, 'status');

  const [correction] = (await listCorrections({ client: team.worker.client })).data.items;
  await decideApproval({
    client: team.manager.client,
    path: { id: correction?.id ?? '' },
    body: { decision: 'reject', version: 1, comment: 'The gate log has you leaving at 16:00.' },
  });
  await expect(page.getByRole('button', { name: t('requests.form.resend') })).toBeVisible();
  await captureScreen(page, 'rejected');

  await page.reload();
  await page.getByRole('tab', { name: t('common.tabs.timesheet') }).click();
  await pressButton(page, t('corrections.title'));
  await expect(page.getByRole('button', { name: t('corrections.action.add') })).toBeVisible();
  await captureScreen(page, 'list');
});

test('a manager adds, corrects and removes', async ({ team, openApp, t, captureScreen }) => {
  await recordEventfulWeek(team);
  await applyLongNames(team);
  const page = await openApp(team.manager);
  await openMemberLastWeek(page, t, LONG_MEMBER_NAME);
  await pressButton(page, t('timesheet.status.corrected'));
  await pressButton(page, t('corrections.correct'));
  await captureScreen(page, 'manager-form');

  await pressButton(page, t('corrections.void.open'));
  await captureScreen(page, 'remove');

  await page.reload();
  await openMemberLastWeek(page, t, LONG_MEMBER_NAME);
  await pressButton(page, t('corrections.add'));
  await captureScreen(page, 'add-on-locked-day');

  await pressButton(page, t('common.back'));
  await pressButton(page, t('corrections.title'));
  await pressButton(page, t('corrections.action.add'));
  await expect(page.getByRole('button', { name: t('timesheet.punch.review') })).toBeVisible();
  await captureScreen(page, 'manager-detail');
});

test('no corrections', async ({ team, openApp, t, captureScreen }) => {
  const page = await openApp(team.worker);
  await openLastWeek(page, t);
  await pressButton(page, t('corrections.title'));
  await expect(page.getByText(t('corrections.emptyTitle'))).toBeVisible();
  await captureScreen(page, 'empty');
});
