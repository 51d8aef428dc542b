import { createSite, updateSite } from '@/api/generated';

import {
  API_URL,
  createAdmin,
  expect,
  getDemoUser,
  openManageSection,
  openSiteForm,
  pressButton,
  tapBesidePin,
  test,
  updateSimulation,
} from '../support';
import { holdRequests } from '../support/held-requests';
import { applyLongNames, LONG_SITE_NAME } from '../support/long-names';

test('list and form of the demo company', async ({ openApp, t, captureScreen }) => {
  const page = await openApp(await getDemoUser('manager'), { wifiName: 'Depot-5G' });
  await openManageSection(page, t, 'sites');
  await expect(page.getByText('Airport Cargo Hub')).toBeVisible();
  await captureScreen(page, 'list');

  await page.getByLabel(t('sites.search')).fill('moon');
  await expect(page.getByText(t('sites.noMatch.title'))).toBeVisible();
  await captureScreen(page, 'list-no-match');

  await page.getByLabel(t('sites.search')).fill('river');
  await openSiteForm(page, t);
  await expect(page.getByText(t('sites.zone.hint'))).toBeVisible();
  await captureScreen(page, 'form');

  await tapBesidePin(page, t);
  await expect(page.getByRole('button', { name: t('sites.zone.resetPin') })).toBeVisible();
  await captureScreen(page, 'form-pin-moved');

  await pressButton(page, t('sites.wifi.title'));
  await captureScreen(page, 'wifi');
  await pressButton(page, t('sites.wifi.addCurrent'));
  await pressButton(page, t('sites.wifi.addIp'));
  await expect(page.getByText(t('sites.wifi.problems.noPublicIp'))).toBeVisible();
  await captureScreen(page, 'wifi-no-public-address');
  await pressButton(page, t('common.done'));

  await pressButton(page, new RegExp(`^${t('sites.members.title')}`));
  await expect(page.getByRole('checkbox').first()).toBeVisible();
  await captureScreen(page, 'workers');
});

test('a first site', async ({ openApp, t, captureScreen }) => {
  const page = await openApp(await createAdmin());
  const addressField = page.getByRole('textbox', { name: t('sites.address.label') });
  await openManageSection(page, t, 'sites');
  await expect(page.getByText(t('sites.empty.message'))).toBeVisible();
  await captureScreen(page, 'list-empty');

  await pressButton(page, t('sites.add'));
  await pressButton(page, t('sites.form.save'));
  await captureScreen(page, 'form-errors');

  await page.getByRole('textbox', { name: t('sites.form.name') }).fill('North Clinic');
  await addressField.fill('atocha 12');
  await expect(page.getByText('Calle de Atocha 12')).toBeVisible();
  await captureScreen(page, 'form-suggestions');

  await addressField.fill('Wharfside Mews 12');
  await expect(page.getByText(t('sites.address.noMatchTitle'))).toBeVisible();
  await captureScreen(page, 'form-no-match');

  await addressField.fill('40.4168, -3.7038');
  await expect(page.getByText(t('sites.address.kinds.coordinates'))).toBeVisible();
  await captureScreen(page, 'form-coordinates');

  await pressButton(page, t('sites.address.kinds.coordinates'));
  await pressButton(page, t('sites.form.save'));
  await expect(page.getByText(t('team.board.alone.title'))).toBeVisible();
  await captureScreen(page, 'list-first-site');
});

test('archiving', async ({ team, openApp, t, captureScreen }) => {
  await applyLongNames(team);
  const page = await openApp(team.manager);
  await openManageSection(page, t, 'sites');
  await openSiteForm(page, t, LONG_SITE_NAME);
  await pressButton(page, t('sites.archive.action'));
  await captureScreen(page, 'archive-confirmation');

  await pressButton(page, t('sites.archive.confirm'));
  await expect(page.getByText(t('sites.archive.noticeTitle'))).toBeVisible();
  await captureScreen(page, 'archived-form');

  await pressButton(page, t('common.back'));
  await captureScreen(page, 'list-none-active');

  await pressButton(page, t('sites.archive.link', { count: 1 }));
  await captureScreen(page, 'archived-list');
});

test('a site with a long name beside an archived site', async ({
  team,
  openApp,
  t,
  captureScreen,
}) => {
  const { client } = team.manager;
  await applyLongNames(team);
  const { data: oldSite } = await createSite({
    client,
    body: { name: 'Old Yard', address: '3 Dock Street', lat: 40.41, lon: -3.7, radiusM: 100 },
  });
  await updateSite({ client, path: { id: oldSite.id }, body: { archived: true } });
  const page = await openApp(team.manager);
  await openManageSection(page, t, 'sites');
  await expect(page.getByText(t('sites.archive.link', { count: 1 }))).toBeVisible();
  await captureScreen(page, 'list-long-name');

  await openSiteForm(page, t, LONG_SITE_NAME);
  await expect(page.getByText(t('sites.zone.hint'))).toBeVisible();
  await captureScreen(page, 'form-long-name');

  await updateSimulation(page, { isOffline: true });
  await page.getByRole('textbox', { name: t('sites.address.label') }).fill('Calle Mayor 1');
  await expect(page.getByRole('button', { name: t('common.retry') })).toBeVisible();
  await captureScreen(page, 'form-search-failed');
});

test('a form that is loading', async ({ team, openApp, t, captureScreen }) => {
  const page = await openApp(team.manager);
  await holdRequests(page, `${API_URL}/sites/*`);
  await openManageSection(page, t, 'sites');
  await openSiteForm(page, t);
  await captureScreen(page, 'form-loading');
});

test('a saved list while offline', async ({ team, openApp, t, captureScreen }) => {
  const page = await openApp(team.manager);
  await openManageSection(page, t, 'sites');
  await expect(page.getByText(t('sites.wifi.chip'), { exact: true })).toBeVisible();

  await updateSimulation(page, { isOffline: true });
  await expect(page.getByText(t('common.offline'))).toBeVisible();
  await captureScreen(page, 'list-offline');
});

test('a list that fails to load', async ({ team, openApp, t, captureScreen }) => {
  const page = await openApp(team.manager);
  const failRequests = await holdRequests(page, `${API_URL}/sites*`);
  await openManageSection(page, t, 'sites');
  await captureScreen(page, 'list-loading');

  failRequests();
  await expect(page.getByText(t('common.loadFailed'))).toBeVisible();
  await captureScreen(page, 'list-error');
});
