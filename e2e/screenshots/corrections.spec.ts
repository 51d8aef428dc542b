import { setPeriodLock } from '@/api/generated';
import { addCalendarDays } from '@/lib/calendar';
import { getZonedDate } from '@/lib/date-format';

import { expect, test, TIME_ZONE, updateSimulation } from '../support';
import { recordEventfulWeek } from '../support/eventful-week';
import {
  getLastWeekDate,
  openLastWeek,
  openMemberLastWeek,
  openTeamMenuItem,
  pickFieldValue,
  pressButton,
} from '../support/shifts';

test('a worker requests a correction', async ({ team, openApp, t, captureScreen }) => {
  await recordEventfulWeek(team);
  const page = await openApp(team.worker);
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

  await page.reload();
  await page.getByRole('tab', { name: t('common.tabs.timesheet') }).click();
  await pressButton(page, t('corrections.title'));
  await expect(page.getByRole('button', { name: t('corrections.action.add') })).toBeVisible();
  await captureScreen(page, 'list');
});

test('a manager adds, corrects and removes', async ({ team, openApp, t, captureScreen }) => {
  await recordEventfulWeek(team);
  const page = await openApp(team.manager);
  await openMemberLastWeek(page, t, team.worker.member.name);
  await pressButton(page, t('timesheet.status.corrected'));
  await pressButton(page, t('corrections.correct'));
  await captureScreen(page, 'manager-form');

  await pressButton(page, t('corrections.void.open'));
  await captureScreen(page, 'remove');

  await page.reload();
  await openMemberLastWeek(page, t, team.worker.member.name);
  await pressButton(page, t('corrections.add'));
  await captureScreen(page, 'add-on-locked-day');
});

test('a period with unresolved shifts', async ({ team, openApp, t, captureScreen }) => {
  await recordEventfulWeek(team);
  const page = await openApp(team.manager);
  await openTeamMenuItem(page, t, 'periodLock');
  await pickFieldValue(page, t('periodLock.dateLabel'), getLastWeekDate(7));
  await expect(page.getByText(t('periodLock.unresolvedCount', { count: 3 }))).toBeVisible();
  await captureScreen(page, 'lock-unresolved');

  await pressButton(page, t('periodLock.unlock.open'));
  await page.getByLabel(t('corrections.form.reason')).fill('Monday’s overtime was missed.');
  await captureScreen(page, 'unlock');

  await pressButton(page, t('periodLock.unlock.action'));
  await pressButton(page, t('periodLock.history.title'));
  await expect(page.getByText('Monday’s overtime was missed.')).toBeVisible();
  await captureScreen(page, 'lock-history');
});

test('a period that is ready to lock', async ({ team, openApp, t, captureScreen }) => {
  const page = await openApp(team.manager);
  await openTeamMenuItem(page, t, 'periodLock');
  await expect(page.getByText(t('periodLock.ready'))).toBeVisible();
  await captureScreen(page, 'lock-ready');

  await page.getByRole('button').last().click();
  await captureScreen(page, 'lock-confirmation');

  const yesterday = addCalendarDays(getZonedDate(Date.now(), TIME_ZONE), -1);
  await setPeriodLock({ client: team.manager.client, body: { lockedThrough: yesterday } });
  await expect(page.getByText(t('periodLock.upToDate'))).toBeVisible();
  await captureScreen(page, 'lock-up-to-date');
});
