import { createSite, deleteMe, inviteMember, removeMember, updateMe } from '@/api/generated';

import {
  addMember,
  API_URL,
  createAdmin,
  createEmail,
  expect,
  getDemoUser,
  openManageSection,
  openTeamMenuItem,
  pressButton,
  pressSheetButton,
  recordPunch,
  test,
  updateSimulation,
} from '../support';
import { holdRequests } from '../support/held-requests';
import { applyLongNames, LONG_MEMBER_NAME, LONG_SITE_NAME } from '../support/long-names';

test('the board', async ({ openApp, captureScreen, t }) => {
  const page = await openApp(await getDemoUser('admin'));
  await openManageSection(page, t, 'team');
  await expect(page.getByText('Aisha Rahman')).toBeVisible();
  await captureScreen(page, 'board');

  await pressButton(page, t('team.menu.title'));
  await captureScreen(page, 'menu');
  await pressSheetButton(page, t('common.close'));

  await pressButton(page, t('team.board.filterBySite'));
  await page.getByRole('radio', { name: 'Riverside Depot' }).click();
  await page.getByRole('checkbox', { name: t('team.presence.on_clock') }).click();
  await captureScreen(page, 'board-filtered');

  await page.getByLabel(t('team.board.search')).fill('Zoe');
  await expect(page.getByText(t('team.board.noMatch.title'))).toBeVisible();
  await captureScreen(page, 'board-no-match');
});

test('long names', async ({ team, openApp, captureScreen, t }) => {
  await applyLongNames(team);
  await updateMe({ client: team.worker.client, body: { shareLiveLocation: true } });
  await recordPunch(team.worker, team.site, 'in');
  const page = await openApp(team.manager);
  await openManageSection(page, t, 'team');
  await pressButton(page, t('team.board.filterBySite'));
  await page.getByRole('radio', { name: LONG_SITE_NAME }).click();
  await captureScreen(page, 'board-long-names');

  await pressButton(page, LONG_MEMBER_NAME);
  await expect(page.getByText(t('team.member.sharing'))).toBeVisible();
  await captureScreen(page, 'member-long-name');

  await pressButton(page, t('team.remove.action'));
  await captureScreen(page, 'member-removal');
});

test('a new organisation’s board', async ({ openApp, captureScreen, t }) => {
  const page = await openApp(await createAdmin());
  await openManageSection(page, t, 'team');
  await expect(page.getByText(t('team.board.alone.title'))).toBeVisible();
  await captureScreen(page, 'board-empty');

  await updateSimulation(page, { isOffline: true });
  await captureScreen(page, 'board-offline');
});

test('a board that fails to load', async ({ openApp, captureScreen, t }) => {
  const page = await openApp(await createAdmin());
  const failRequests = await holdRequests(page, `${API_URL}/team{,/counts}`);
  await openManageSection(page, t, 'team');
  await captureScreen(page, 'board-loading');

  failRequests();
  await expect(page.getByText(t('common.loadFailed'))).toBeVisible();
  await captureScreen(page, 'board-failed');
});

test('the invitation form', async ({ openApp, captureScreen, t }) => {
  const admin = await getDemoUser('admin');
  const page = await openApp(admin);
  await openManageSection(page, t, 'team');
  await pressButton(page, t('team.invite.title'));
  await captureScreen(page, 'invite');

  await page.getByLabel(t('team.invite.email')).fill(admin.email);
  await pressButton(page, t('team.invite.send'));
  await expect(page.getByRole('alert')).toBeVisible();
  await captureScreen(page, 'invite-refused');
});

test('a member', async ({ openApp, captureScreen, t }) => {
  const page = await openApp(await getDemoUser('admin'));
  await openManageSection(page, t, 'team');
  await pressButton(page, 'Aisha Rahman');
  await expect(page.getByRole('button', { name: t('team.member.timesheet') })).toBeVisible();
  await captureScreen(page, 'member');

  const sheetButtons = {
    sites: t('team.fields.sites'),
    role: t('team.fields.role'),
    'employee-number': t('team.fields.employeeNumber'),
  };
  for (const [sheetName, buttonName] of Object.entries(sheetButtons)) {
    await pressButton(page, buttonName);
    await captureScreen(page, `member-${sheetName}`);
    await pressSheetButton(page, t('common.close'));
    await expect(page.getByRole('dialog')).toBeHidden();
  }
});

test('a member’s site picker with search', async ({ team, openApp, captureScreen, t }) => {
  const siteNames = [
    'Airport Cargo',
    'East Warehouse',
    'Harbour Office',
    'Market Hall',
    'Mill Lane School',
    'North Clinic',
    LONG_SITE_NAME,
  ];
  for (const [index, name] of siteNames.entries()) {
    const body = { name, address: `${index + 3} Station Road`, lat: 40, lon: -3, radiusM: 150 };
    await createSite({ client: team.manager.client, body });
  }
  const page = await openApp(team.manager);
  await openManageSection(page, t, 'team');
  await pressButton(page, team.worker.member.name);
  await pressButton(page, t('team.fields.sites'));
  await expect(page.getByRole('checkbox', { name: 'Airport Cargo' })).toBeVisible();
  await captureScreen(page, 'member-sites-many');

  await page.getByRole('textbox', { name: t('sites.search') }).fill('river');
  await expect(page.getByRole('checkbox', { name: 'Airport Cargo' })).toBeHidden();
  await captureScreen(page, 'member-sites-search');
});

test('member details that fail to load', async ({ team, openApp, captureScreen, t }) => {
  const page = await openApp(team.manager);
  const failRequests = await holdRequests(page, `${API_URL}/members/*`);
  await openManageSection(page, t, 'team');
  await pressButton(page, team.worker.member.name);
  await captureScreen(page, 'member-loading');

  failRequests();
  await expect(page.getByText(t('common.loadFailed'))).toBeVisible();
  await captureScreen(page, 'member-failed');
});

test('an admin who leaves', async ({ openApp, captureScreen, t }) => {
  const admin = await createAdmin();
  const page = await openApp(admin);
  await openManageSection(page, t, 'team');
  await pressButton(page, admin.member.name);
  await pressButton(page, t('team.removeSelf.action'));
  await captureScreen(page, 'member-self-removal');
});

test('an invitation without a name', async ({ team, openApp, captureScreen, t }) => {
  const email = createEmail('Yasmin Farouk');
  await inviteMember({ client: team.manager.client, body: { email, role: 'worker' } });
  const page = await openApp(team.manager);
  await openManageSection(page, t, 'team');
  await page.getByLabel(t('team.board.search')).fill('yasmin');
  await pressButton(page, email);
  await expect(page.getByText(t('team.member.resend'))).toBeVisible();
  await captureScreen(page, 'member-invited');

  await pressButton(page, t('team.revoke.action'));
  await captureScreen(page, 'member-revocation');
});

test('a member with a long name who deleted their account', async ({
  team,
  openApp,
  captureScreen,
  t,
}) => {
  const name = 'María de los Ángeles Fernández-Villaverde y Santibáñez';
  const member = await addMember(team.manager, name);
  await deleteMe({ client: member.client });
  const page = await openApp(team.manager);

  await pressButton(page, t('inbox.title'));
  await pressButton(page, name);
  await expect(page.getByRole('button', { name: t('team.member.timesheet') })).toBeVisible();
  await captureScreen(page, 'member-deleted');
});

test('former members', async ({ team, openApp, captureScreen, t }) => {
  const page = await openApp(team.manager);
  await openTeamMenuItem(page, t, 'formerMembers');
  await expect(page.getByText(t('team.former.emptyTitle'))).toBeVisible();
  await captureScreen(page, 'former-empty');

  await removeMember({ client: team.manager.client, path: { id: team.worker.member.id } });
  await expect(page.getByText(team.worker.email)).toBeVisible();
  await captureScreen(page, 'former');

  await pressButton(page, team.worker.email);
  await expect(page.getByText(t('team.member.removed'), { exact: true })).toBeVisible();
  await captureScreen(page, 'member-removed');

  await pressButton(page, t('common.back'));
  await page.getByRole('textbox', { name: t('team.board.search') }).fill('Zoe');
  await expect(page.getByText(t('team.former.noMatchMessage'))).toBeVisible();
  await captureScreen(page, 'former-no-match');
});

test('former members that fail to load', async ({ team, openApp, captureScreen, t }) => {
  const page = await openApp(team.manager);
  const failRequests = await holdRequests(page, `${API_URL}/members?*`);
  await openTeamMenuItem(page, t, 'formerMembers');
  await expect(page.getByRole('dialog')).toBeHidden();
  await captureScreen(page, 'former-loading');

  failRequests();
  await expect(page.getByText(t('common.loadFailed'))).toBeVisible();
  await captureScreen(page, 'former-failed');
});

test('the live map', async ({ openApp, captureScreen, t }) => {
  const page = await openApp(await getDemoUser('manager'));
  await openManageSection(page, t, 'team');
  await pressButton(page, t('team.liveMap.title'));
  await expect(page.getByLabel(t('team.liveMap.mapLabel'))).toBeVisible();
  await captureScreen(page, 'live-map');

  await pressButton(page, 'Jonas Weber');
  await captureScreen(page, 'live-map-selected');
});

test('the live map with nobody sharing', async ({ team, openApp, captureScreen, t }) => {
  const page = await openApp(team.manager);
  const failRequests = await holdRequests(page, `${API_URL}/live-positions?*`);
  await openManageSection(page, t, 'team');
  await pressButton(page, t('team.liveMap.title'));
  await captureScreen(page, 'live-map-loading');

  failRequests();
  await expect(page.getByText(t('common.loadFailed'))).toBeVisible();
  await page.unrouteAll();
  await pressButton(page, t('common.retry'));
  await expect(page.getByText(t('team.liveMap.empty.message'))).toBeVisible();
  await captureScreen(page, 'live-map-empty');
});
