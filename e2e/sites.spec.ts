import { getClock, getSite } from '@/api/generated';

import { createAdmin, expect, expectAccessible, type Team, test } from './support';
import { openManageSection, tapBesidePin } from './support/sites';

async function fetchSite({ manager, site }: Team) {
  return (await getSite({ client: manager.client, path: { id: site.id } })).data;
}

test('a new admin adds a first site and clocks in there', async ({ openApp, t }) => {
  const page = await openApp(await createAdmin());
  await openManageSection(page, t, 'sites');
  await page.getByRole('button', { name: 'Add a site' }).click();

  await page.getByLabel('Name').fill('North Clinic');
  await page.getByLabel('Address').fill('alcala 45');
  await page.getByRole('button', { name: 'Calle de Alcalá 45, 28009 Madrid' }).click();
  await expectAccessible(page);
  await page.getByRole('button', { name: 'Workers' }).click();
  await page.getByRole('checkbox', { name: 'Daniel Okafor' }).click();
  await page.getByRole('button', { name: 'Done' }).click();
  await page.getByRole('button', { name: 'Save site' }).click();
  await expect(page.getByRole('button', { name: /North Clinic.*1 worker/ })).toBeVisible();
  await expectAccessible(page);

  await page.getByRole('tab', { name: 'Clock' }).click();
  await page.getByRole('button', { name: 'Clock in' }).click();
  await expect(page.getByText('Verified')).toBeVisible();
});

test('pasted coordinates and a tap on the map move a site', async ({ team, openApp, t }) => {
  const page = await openApp(team.manager);
  await openManageSection(page, t, 'sites');
  await page.getByRole('button', { name: /Riverside Depot.*2 workers/ }).click();

  await page.getByLabel('Address').fill('https://maps.google.com/?q=53.7965,-1.5478');
  await page.getByRole('button', { name: '53.79650, -1.54780' }).click();
  await tapBesidePin(page, t);
  await expect(page.getByText(/Pin moved \d+\sm/)).toBeVisible();
  await page.getByRole('button', { name: 'Save site' }).click();
  await expect(page.getByText('Site saved')).toBeVisible();

  const { lat, lon } = await fetchSite(team);
  expect(lat).toBeCloseTo(53.7965, 2);
  expect(lon).toBeGreaterThan(-1.5478);
});

test('a manager adds the Wi-Fi network that the phone is on', async ({ team, openApp, t }) => {
  const page = await openApp(team.manager, { wifiName: 'Depot-5G' });
  await openManageSection(page, t, 'sites');
  await page.getByRole('button', { name: /Riverside Depot.*2 workers/ }).click();

  await page.getByRole('button', { name: 'Office Wi-Fi' }).click();
  await page.getByRole('button', { name: 'Add the network I’m on' }).click();
  await expectAccessible(page);
  await page.getByRole('button', { name: 'Done' }).click();
  await page.getByRole('button', { name: 'Save site' }).click();
  await expect(page.getByText('Site saved')).toBeVisible();

  expect((await fetchSite(team)).wifiNames).toEqual(['Depot-Staff', 'Depot-5G']);
});

test('an archived site leaves the clock of its workers until it is restored', async ({
  team,
  openApp,
  t,
}) => {
  const countWorkerSites = async () =>
    (await getClock({ client: team.worker.client })).data.sites.length;
  const page = await openApp(team.manager);
  await openManageSection(page, t, 'sites');
  await page.getByRole('button', { name: /Riverside Depot.*2 workers/ }).click();

  await page.getByRole('button', { name: 'Archive' }).click();
  await page.getByRole('button', { name: 'Archive site' }).click();
  await expect(page.getByText('This site is archived')).toBeVisible();
  expect(await countWorkerSites()).toBe(0);

  await page.getByRole('button', { name: 'Restore site' }).click();
  await expect(page.getByText('Site restored')).toBeVisible();
  expect(await countWorkerSites()).toBe(1);
});
