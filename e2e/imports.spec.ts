import { getSite, listSites } from '@/api/generated';

import {
  chooseCsvFile,
  createEmail,
  expect,
  expectAccessible,
  openManageSection,
  openTeamMenuItem,
  pressButton,
  test,
} from './support';

test('a manager corrects a file and imports a team', async ({ team, openApp, t }) => {
  const csv = [
    'Depot team, March',
    'E-mail;Name;Employee number;Sites',
    `${createEmail('Ana')};Ana Ruiz;007;Riverside Depot`,
    `${createEmail('Bilal')};Bilal Chaudhry;008;Moon Base`,
  ].join('\r\n');
  const page = await openApp(team.manager);
  await openTeamMenuItem(page, t, 'import');

  await chooseCsvFile(page, t, 'team.csv', csv);
  await expect(page.getByText('There is no site called “Moon Base”.')).toBeVisible();

  await chooseCsvFile(page, t, 'team.csv', csv.replace('Moon Base', 'Riverside Depot'));
  await expect(page.getByText('Bilal Chaudhry')).toBeVisible();
  await expectAccessible(page);
  await pressButton(page, 'Import 2 people');

  await expect(page.getByRole('button', { name: /Ana Ruiz.*Invited/ })).toBeVisible();
  const { data: site } = await getSite({ client: team.manager.client, path: { id: team.site.id } });
  expect(site.memberIds).toHaveLength(4);
});

test('a manager imports sites', async ({ team, openApp, t }) => {
  const page = await openApp(team.manager);
  await openManageSection(page, t, 'sites');
  await pressButton(page, 'Import sites');

  await chooseCsvFile(page, t, 'sites.csv', 'name;address;lat;lon\nClinic;Gran Vía 1;40,42;-3,7');
  await pressButton(page, 'Import 1 site');

  await expect(page.getByRole('button', { name: /Clinic.*No workers/ })).toBeVisible();
  const { data } = await listSites({ client: team.manager.client, query: { query: 'clinic' } });
  expect(data.items).toMatchObject([{ lat: 40.42, lon: -3.7 }]);
});
