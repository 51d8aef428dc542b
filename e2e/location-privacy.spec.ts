import type { Page } from '@playwright/test';

import { listLivePositions, updateMe } from '@/api/generated';

import { expect, getDeviceActivity, type Team, test, updateSimulation } from './support';

// Three intervals of the simulated location watch.
const OBSERVATION_MS = 3000;

async function countLivePositions({ manager }: Team) {
  return (await listLivePositions({ client: manager.client })).data.items.length;
}

async function expectNoFurtherReads(page: Page) {
  const { locationReadCount } = await getDeviceActivity(page);
  await page.waitForTimeout(OBSERVATION_MS);
  expect(await getDeviceActivity(page)).toMatchObject({
    locationReadCount,
    locationWatchCount: 0,
    hasBackgroundUpdates: false,
  });
}

test.beforeEach(async ({ team }) => {
  await updateMe({ client: team.worker.client, body: { shareLiveLocation: true } });
});

test('no location is read at launch off the clock', async ({ team, openApp }) => {
  const page = await openApp(team.worker);
  await expect(page.getByText('Your location is not being read')).toBeVisible();

  await page.waitForTimeout(OBSERVATION_MS);

  expect((await getDeviceActivity(page)).locationReadCount).toBe(0);
});

for (const isOffline of [false, true]) {
  test(`acceptance check 10: an ${isOffline ? 'offline' : 'online'} clock-out ends sharing and every read`, async ({
    team,
    openApp,
  }) => {
    const page = await openApp(team.worker);
    await page.getByRole('button', { name: 'Clock in' }).click();
    await expect.poll(() => countLivePositions(team)).toBe(1);
    await updateSimulation(page, { isOffline });

    await page.getByRole('button', { name: 'Clock out' }).click();

    await expect(page.getByText(/You worked/)).toBeVisible();
    await expect(page.getByText(isOffline ? 'Pending sync' : 'Verified')).toBeVisible();
    await expectNoFurtherReads(page);
    await updateSimulation(page, { isOffline: false });
    await expect.poll(() => countLivePositions(team)).toBe(0);
  });
}
