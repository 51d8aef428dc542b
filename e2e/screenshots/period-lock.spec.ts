import { setPeriodLock } from '@/api/generated';
import { addCalendarDays } from '@/lib/calendar';
import { getZonedDate } from '@/lib/date-format';

import {
  API_URL,
  expect,
  openTeamMenuItem,
  pressButton,
  pressSheetButton,
  test,
  TIME_ZONE,
} from '../support';
import { recordEventfulWeek } from '../support/eventful-week';
import { getLastWeekDate, pickFieldValue } from '../support/shifts';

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

  await pressSheetButton(page, t('periodLock.unlock.action'));
  await pressButton(page, t('periodLock.history.title'));
  await expect(page.getByText('Monday’s overtime was missed.')).toBeVisible();
  await captureScreen(page, 'lock-history');
});

test('a period that is ready to lock', async ({ team, openApp, t, captureScreen }) => {
  const page = await openApp(team.manager);
  await openTeamMenuItem(page, t, 'periodLock');
  await expect(page.getByText(t('periodLock.ready'))).toBeVisible();
  await captureScreen(page, 'lock-ready');

  await pressButton(page, t('periodLock.history.title'));
  await expect(page.getByText(t('periodLock.history.emptyTitle'))).toBeVisible();
  await captureScreen(page, 'lock-history-empty');
  await pressButton(page, t('common.back'));

  await page.getByRole('button', { name: /\d{4}/ }).last().click();
  await expect(page.getByText(t('periodLock.confirm.message'))).toBeVisible();
  await captureScreen(page, 'lock-confirmation');

  const yesterday = addCalendarDays(getZonedDate(Date.now(), TIME_ZONE), -1);
  await setPeriodLock({ client: team.manager.client, body: { lockedThrough: yesterday } });
  await expect(page.getByText(t('periodLock.upToDate'))).toBeVisible();
  await captureScreen(page, 'lock-up-to-date');
});

test('loading and failure', async ({ team, openApp, t, captureScreen }) => {
  const lockUrl = (url: URL) => url.href.startsWith(`${API_URL}/period-lock`);
  const page = await openApp(team.manager, {
    preparePage: (newPage) => newPage.route(lockUrl, () => {}),
  });
  await openTeamMenuItem(page, t, 'periodLock');
  await captureScreen(page, 'loading');

  await page.route(lockUrl, (route) => route.abort());
  await page.reload();
  await openTeamMenuItem(page, t, 'periodLock');
  await expect(page.getByText(t('common.loadFailed'))).toBeVisible();
  await captureScreen(page, 'failed');
});
