import { listShifts } from '@/api/generated';

import {
  expect,
  expectAccessible,
  pressButton,
  recordPunch,
  test,
  updateSimulation,
} from './support';
import { getLastWeekDate, getLocalInstant, openLastWeek, punchAt } from './support/shifts';

const MONDAY = getLastWeekDate(1);

test('acceptance check 6: 09:00 to 17:00 with a 30 min unpaid and a 15 min paid break is 7 h 30 min', async ({
  team,
  openApp,
  t,
}) => {
  const page = await openApp(team.worker, { preparePage: (newPage) => newPage.clock.install() });
  await expect(page.getByRole('button', { name: 'Clock in' })).toBeVisible();

  // Offline, the phone's clock gives each punch its time, so a day can pass in seconds.
  await updateSimulation(page, { isOffline: true });
  await punchAt(page, 'Clock in', getLocalInstant(MONDAY, '09:00'));
  await page.getByText('Paid', { exact: true }).click();
  await punchAt(page, 'Start break', getLocalInstant(MONDAY, '11:00'));
  await punchAt(page, 'End break', getLocalInstant(MONDAY, '11:15'));
  await page.getByText('Unpaid', { exact: true }).click();
  await punchAt(page, 'Start break', getLocalInstant(MONDAY, '13:00'));
  await punchAt(page, 'End break', getLocalInstant(MONDAY, '13:30'));
  await punchAt(page, 'Clock out', getLocalInstant(MONDAY, '17:00'));
  await expect(page.getByText('You worked 7 h 30 min')).toBeVisible();

  await page.clock.setSystemTime(new Date());
  await updateSimulation(page, { isOffline: false });
  await expect
    .poll(
      async () => (await listShifts({ client: team.worker.client, query: { week: MONDAY } })).data,
    )
    .toMatchObject({ items: [{ netMin: 450, paidBreakMin: 15, unpaidBreakMin: 30 }] });

  await openLastWeek(page, t);
  await expect(page.getByTestId('week-total')).toHaveText('7 h 30 min');
  await expectAccessible(page);
  await page.getByRole('button', { name: /09:00 – 17:00/ }).click();
  await expect(page.getByTestId('shift-net-time')).toHaveText('7 h 30 min');
  await expectAccessible(page);
});

test('the detail of a queued shift gets its verdict on reconnection', async ({ team, openApp }) => {
  const page = await openApp(team.worker);
  await page.getByRole('button', { name: 'Clock in' }).waitFor();
  await updateSimulation(page, { isOffline: true });
  await pressButton(page, 'Clock in');
  await pressButton(page, 'Clock out');
  await page.getByRole('tab', { name: 'Timesheet' }).click();
  await pressButton(page, 'Pending sync');
  await expectAccessible(page);

  await updateSimulation(page, { isOffline: false });

  await expect(page.getByText('Verified · 40 m from site')).toHaveCount(2);
});

test.describe('on a phone in another time zone', () => {
  test.use({ timezoneId: 'America/Los_Angeles' });

  test('a shift keeps the day and times of the organisation', async ({ team, openApp, t }) => {
    await recordPunch(team.worker, team.site, 'in', { at: getLocalInstant(MONDAY, '00:30') });
    await recordPunch(team.worker, team.site, 'out', { at: getLocalInstant(MONDAY, '06:00') });
    const page = await openApp(team.worker);

    await openLastWeek(page, t);

    await expect(page.getByRole('button', { name: /^Mon.*00:30 – 06:00/ })).toBeVisible();
  });
});
