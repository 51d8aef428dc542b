import { getClock, getSite, updateSite } from '@/api/generated';

import {
  createAdmin,
  expect,
  expectAccessible,
  openManageSection,
  openSiteForm,
  pressButton,
  tapBesidePin,
  type Team,
  test,
} from './support';

async function fetchSite({ manager, site }: Team) {
  return (await getSite({ client: manager.client, path: { id: site.id } })).data;
}

async function countWorkerSites({ worker }: Team) {
  return (await getClock({ client: worker.client })).data.sites.length;
}

test('a new admin adds a first site and clocks in there', async ({ openApp, t }) => {
  const page = await openApp(await createAdmin());
  await openManageSection(page, t, 'sites');
  await pressButton(page, 'Add a site');

  await page.getByLabel('Name').fill('North Clinic');
  await page.getByLabel('Address').fill('alcala 45');
  await pressButton(page, 'Calle de Alcalá 45, 28009 Madrid');
  await expectAccessible(page);
  await pressButton(page, 'Save site');
  await expect(page.getByRole('button', { name: /North Clinic.*1 worker/ })).toBeVisible();
  await expectAccessible(page);

  await page.getByRole('tab', { name: 'Clock' }).click();
  await pressButton(page, 'Clock in');
  await expect(page.getByText('Verified')).toBeVisible();
});

test('pasted coordinates and a tap on the map move a site', async ({ team, openApp, t }) => {
  const page = await openApp(team.manager);
  await openManageSection(page, t, 'sites');
  await openSiteForm(page, t);

  await page.getByLabel('Address').fill('https://maps.google.com/?q=53.7965,-1.5478');
  await pressButton(page, '53.79650, -1.54780');
  await tapBesidePin(page, t);
  await expect(page.getByText(/Pin moved \d+\sm/)).toBeVisible();
  await pressButton(page, 'Save site');
  await expect(page.getByText('Site saved')).toBeVisible();

  const { lat, lon } = await fetchSite(team);
  expect(lat).toBeCloseTo(53.7965, 2);
  expect(lon).toBeGreaterThan(-1.5478);
});

test('a manager adds the Wi-Fi network that the phone is on', async ({ team, openApp, t }) => {
  const page = await openApp(team.manager, { wifiName: 'Depot-5G' });
  await openManageSection(page, t, 'sites');
  await openSiteForm(page, t);

  await pressButton(page, 'Office Wi-Fi');
  await pressButton(page, 'Add the network I’m on');
  await expectAccessible(page);
  await pressButton(page, 'Done');
  await pressButton(page, 'Save site');
  await expect(page.getByText('Site saved')).toBeVisible();

  expect((await fetchSite(team)).wifiNames).toEqual(['Depot-Staff', 'Depot-5G']);
});

test('an archived site leaves the clock of its workers', async ({ team, openApp, t }) => {
  const page = await openApp(team.manager);
  await openManageSection(page, t, 'sites');
  await openSiteForm(page, t);

  await pressButton(page, 'Archive');
  await pressButton(page, 'Archive site');

  await expect(page.getByText('This site is archived')).toBeVisible();
  expect(await countWorkerSites(team)).toBe(0);
});

test('a restored site returns to the clock of its workers', async ({ team, openApp, t }) => {
  const { manager, site } = team;
  await updateSite({ client: manager.client, path: { id: site.id }, body: { archived: true } });
  const page = await openApp(manager);
  await openManageSection(page, t, 'sites');
  await pressButton(page, 'Archived · 1');
  await pressButton(page, site.name);

  await pressButton(page, 'Restore site');

  await expect(page.getByText('Site restored')).toBeVisible();
  expect(await countWorkerSites(team)).toBe(1);
});
