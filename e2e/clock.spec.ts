import { decideApproval, getShift, listOffsiteRequests, listShifts } from '@/api/generated';

import {
  expect,
  expectAccessible,
  pressButton,
  recordPunch,
  SITE_WIFI_NAME,
  test,
  updateSimulation,
  type User,
} from './support';

async function fetchLatestShift({ client }: User) {
  const [shift] = (await listShifts({ client })).data.items;
  return (await getShift({ client, path: { id: shift?.id ?? '' } })).data;
}

test('acceptance check 2: a clock-in 40 m from the site is verified and stores no coordinates', async ({
  team,
  openApp,
}) => {
  const page = await openApp(team.worker, { position: 'in_zone' });

  await pressButton(page, 'Clock in');

  await expect(page.getByText('Verified')).toBeVisible();
  expect(await fetchLatestShift(team.worker)).toMatchObject({
    state: 'open',
    punches: [{ verdict: 'verified', distanceM: 40, accuracyM: 10, lat: null, lon: null }],
  });
});

test('a clock-in 400 m from the site shows its reason accessibly', async ({ team, openApp }) => {
  const page = await openApp(team.worker, { position: 'outside' });

  await pressButton(page, 'Clock in');

  await expect(page.getByText('Flagged: 300 m outside site zone')).toBeVisible();
  await expectAccessible(page);
});

test('acceptance check 4: a mocked location is flagged', async ({ team, openApp }) => {
  const page = await openApp(team.worker, { position: 'mocked' });

  await pressButton(page, 'Clock in');

  await expect(page.getByText('Flagged: Simulated location detected')).toBeVisible();
});

test('acceptance check 5: weak GPS on the office Wi-Fi is verified by Wi-Fi', async ({
  team,
  openApp,
}) => {
  const page = await openApp(team.worker, { position: 'weak', wifiName: SITE_WIFI_NAME });

  await pressButton(page, 'Clock in');

  await expect(page.getByText('Confirmed by the office Wi-Fi.')).toBeVisible();
  expect((await fetchLatestShift(team.worker)).punches).toMatchObject([
    { verdict: 'verified', method: 'wifi', distanceM: null },
  ]);
});

test('acceptance check 9: a clock-out in airplane mode is pending, then closes the shift', async ({
  team,
  openApp,
}) => {
  await recordPunch(team.worker, team.site, 'in');
  const page = await openApp(team.worker);
  await expect(page.getByText('In zone')).toBeVisible();
  await updateSimulation(page, { isOffline: true });

  await pressButton(page, 'Clock out');
  await expect(page.getByText('Pending sync')).toBeVisible();
  await updateSimulation(page, { isOffline: false });

  await expect(page.getByText('Verified')).toBeVisible();
  expect((await fetchLatestShift(team.worker)).state).toBe('closed');
});

test('a whole shift made offline across restarts syncs with its real times', async ({
  team,
  openApp,
}) => {
  const page = await openApp(team.worker);
  await page.waitForFunction(() => localStorage.getItem('query-cache')?.includes('getClock'));
  await updateSimulation(page, { isOffline: true });

  for (const name of ['Clock in', 'Start break', 'End break', 'Clock out']) {
    await page.reload();
    await pressButton(page, name);
    await page.waitForFunction(
      () => !JSON.stringify(localStorage).includes(String.raw`\"fix\":null`),
    );
  }
  const reconnectedAt = new Date();
  await updateSimulation(page, { isOffline: false });

  await expect(page.getByText('Verified')).toBeVisible();
  const { punches, endAt } = await fetchLatestShift(team.worker);
  expect(punches.map(({ kind, verdict }) => `${kind} ${verdict}`)).toEqual([
    'in verified',
    'break_start verified',
    'break_end verified',
    'out verified',
  ]);
  expect(Date.parse(endAt ?? '')).toBeLessThan(reconnectedAt.getTime());
});

test('a punch from a clock that is 10 minutes behind is recorded and flagged', async ({
  team,
  openApp,
}) => {
  const page = await openApp(team.worker, { clockOffsetMin: -10 });

  await pressButton(page, 'Clock in');

  await expect(page.getByText(/Device clock differs from server/)).toBeVisible();
});

test('setting the clock back while offline does not earn a verified punch', async ({
  team,
  openApp,
}) => {
  const page = await openApp(team.worker);
  await expect(page.getByRole('button', { name: 'Clock in' })).toBeVisible();
  await updateSimulation(page, { isOffline: true, clockOffsetMin: -60 });
  await pressButton(page, 'Clock in');
  await expect(page.getByText('Pending sync')).toBeVisible();

  await updateSimulation(page, { isOffline: false, clockOffsetMin: 0 });

  await expect(page.getByText(/Flagged: Phone restarted or its clock changed/)).toBeVisible();
});

test('a flagged punch becomes verified on the clock once its off-site request is approved', async ({
  team,
  openApp,
}) => {
  const page = await openApp(team.worker, { position: 'outside' });
  await pressButton(page, 'Clock in');
  await page.getByText(/^Flagged:/).waitFor();
  await pressButton(page, 'Request off-site');
  await page.getByLabel('Place').fill('North Clinic');
  await page.getByLabel('Reason').fill('Covering for a colleague');
  await pressButton(page, 'Send for approval');
  await page.getByRole('button', { name: 'View off-site request' }).waitFor();
  const [request] = (await listOffsiteRequests({ client: team.worker.client })).data.items;

  await decideApproval({
    client: team.manager.client,
    path: { id: request?.id ?? '' },
    body: { decision: 'approve', version: 1 },
  });

  await expect(page.getByText('Covered by off-site request')).toBeVisible();
});
