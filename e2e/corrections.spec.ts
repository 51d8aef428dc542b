import { listCorrections, updateSite } from '@/api/generated';
import { getZonedTime } from '@/lib/date-format';
import { HOUR_MS } from '@/lib/durations';

import {
  downloadText,
  expect,
  expectAccessible,
  openTeamMenuItem,
  pressButton,
  recordPunch,
  test,
  TIME_ZONE,
  updateSimulation,
} from './support';
import {
  getLastWeekDate,
  getLocalInstant,
  openLastWeek,
  openMemberLastWeek,
  pickFieldValue,
  punchAt,
  waitForAutoClose,
} from './support/shifts';

const MONDAY = getLastWeekDate(1);

test('an auto-closed shift is corrected, approved, locked and exported with the right minutes', async ({
  team: { worker, manager, site },
  openApp,
  t,
}) => {
  test.slow();

  await test.step('the job closes a shift without a clock-out', async () => {
    const { shift } = await recordPunch(worker, site, 'in', {
      at: getLocalInstant(MONDAY, '09:00'),
    });
    await waitForAutoClose(worker, shift.id);
  });

  const workerPage = await openApp(worker);
  await test.step('the worker asks for the real end', async () => {
    await openLastWeek(workerPage, t);
    await workerPage.getByRole('button', { name: /Auto-closed/ }).click();
    await workerPage.getByRole('button', { name: 'Request a correction' }).click();
    await pickFieldValue(workerPage, 'End', '17:20');
    await workerPage.getByLabel('Unpaid break (min)').fill('30');
    await workerPage.getByLabel('Reason').fill('My battery died');
    await expect(workerPage.getByText('7 h 50 min')).toBeVisible();
    await expectAccessible(workerPage);
    await workerPage.getByRole('button', { name: 'Send for approval' }).click();
    await expect(
      workerPage.getByRole('button', { name: /Change of times.*Pending/ }),
    ).toBeVisible();
  });

  const page = await openApp(manager);
  await test.step('the manager approves it from the unresolved list', async () => {
    await openTeamMenuItem(page, t, 'periodLock');
    await pickFieldValue(page, 'Lock through', MONDAY);
    await expect(page.getByText('2 to resolve first')).toBeVisible();
    await expectAccessible(page);
    await page.getByRole('button', { name: /Maya Lindqvist.*Correction/ }).click();
    await page.getByRole('button', { name: /^Approve:/ }).click();
    await expect(workerPage.getByTestId('shift-net-time')).toHaveText('7 h 50 min');
    await page.getByRole('button', { name: 'Back' }).click();
  });

  await test.step('the manager locks the day', async () => {
    await page.getByRole('button', { name: /^Lock through \d/ }).click();
    await page.getByRole('button', { name: 'Lock', exact: true }).click();
    await expect(workerPage.getByText('Locked for payroll')).toBeVisible();
    await page.getByRole('button', { name: 'Back' }).click();
  });

  await test.step('the export has the corrected minutes', async () => {
    await openTeamMenuItem(page, t, 'export');
    await page.getByText('Last week', { exact: true }).click();
    await page.getByText('Times, breaks and reviews').click();
    const csv = await downloadText(page, 'Export as CSV');
    expect(csv).toMatch(/T09:00:00\+0\d:00,[\d-]+T17:20:00\+0\d:00,0,30,470,7\.83,accepted/);
  });
});

test('"Forgot to clock out?" requests the real end of the open shift', async ({
  team: { worker, site },
  openApp,
}) => {
  const startMs = Date.now() - 23 * HOUR_MS;
  const { shift } = await recordPunch(worker, site, 'in', { at: new Date(startMs) });
  const page = await openApp(worker);

  await page.getByRole('button', { name: 'Enter when I finished' }).click();
  await pickFieldValue(page, 'End', getZonedTime(startMs + 8 * HOUR_MS, TIME_ZONE));
  await page.getByLabel('Reason').fill('I forgot to clock out');
  await page.getByRole('button', { name: 'Send for approval' }).click();

  await expect
    .poll(async () => (await listCorrections({ client: worker.client })).data.items)
    .toMatchObject([{ shiftId: shift.id, status: 'pending', after: { netMin: 480 } }]);
});

test('a refused shift prefills the request for a missing one', async ({
  team: { worker, manager, site },
  openApp,
}) => {
  const page = await openApp(worker, { preparePage: (newPage) => newPage.clock.install() });
  await expect(page.getByRole('button', { name: 'Clock in' })).toBeVisible();
  await updateSimulation(page, { isOffline: true });
  await punchAt(page, 'Clock in', getLocalInstant(MONDAY, '09:00'));
  await punchAt(page, 'Clock out', getLocalInstant(MONDAY, '13:00'));
  await updateSite({ client: manager.client, path: { id: site.id }, body: { archived: true } });
  await page.clock.setSystemTime(new Date());
  await updateSimulation(page, { isOffline: false });
  await expect(page.getByText('These punches weren’t recorded')).toBeVisible();

  await pressButton(page, 'Request a correction');
  await page.getByLabel('Reason').fill('The site was archived before I had signal');
  await page.getByRole('button', { name: 'Send for approval' }).click();

  await expect
    .poll(async () => (await listCorrections({ client: worker.client })).data.items)
    .toMatchObject([{ action: 'add', date: MONDAY, after: { netMin: 240 } }]);
});

test('a manager adds a missing shift', async ({ team, openApp, t }) => {
  const page = await openApp(team.manager);
  await openMemberLastWeek(page, t, 'Maya Lindqvist');

  await page.getByRole('button', { name: 'Add a missing shift' }).click();
  await page.getByRole('button', { name: /^Site:/ }).click();
  await page.getByRole('dialog').getByText('Riverside Depot').click();
  await pickFieldValue(page, 'Start', '22:00');
  await pickFieldValue(page, 'End', '06:00');
  await page.getByLabel('Reason').fill('Covered the night shift');
  await page.getByRole('button', { name: 'Apply correction' }).click();

  await expect(page.getByTestId('week-total')).toHaveText('8 h');
});

test('a manager removes a shift', async ({ team: { manager, worker, site }, openApp, t }) => {
  await recordPunch(worker, site, 'in', { at: getLocalInstant(MONDAY, '09:00') });
  await recordPunch(worker, site, 'out', { at: getLocalInstant(MONDAY, '09:05') });
  const page = await openApp(manager);
  await openMemberLastWeek(page, t, 'Maya Lindqvist');

  await page.getByRole('button', { name: /09:00 – 09:05/ }).click();
  await page.getByRole('button', { name: 'Correct shift' }).click();
  await page.getByRole('button', { name: 'Remove this shift' }).click();
  await page.getByRole('dialog').getByLabel('Reason').fill('Clocked in on a day off');
  await page.getByRole('button', { name: 'Remove shift' }).click();
  await expect(page.getByRole('button', { name: /Removal of shift/ })).toBeVisible();
  await expectAccessible(page);
  await page.getByRole('button', { name: 'Back' }).click();

  await expect(page.getByTestId('week-total')).toHaveText('0 min');
});
