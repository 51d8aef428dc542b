import type { Page } from '@playwright/test';

import { getMe, inviteMember, updateLivePosition, updateMe } from '@/api/generated';

import {
  createEmail,
  createUser,
  expect,
  expectAccessible,
  openManageSection,
  pressButton,
  recordPunch,
  type Team,
  test,
  type User,
} from './support';

function getWorkerRow(page: Page) {
  return page.getByRole('button', { name: /^Maya Lindqvist/ });
}

async function listInvitations({ client }: User) {
  return (await getMe({ client })).data.invitations;
}

async function createInvitee({ manager }: Team) {
  const invitee = await createUser(createEmail('Jon'));
  await inviteMember({ client: manager.client, body: { email: invitee.email, role: 'worker' } });
  return invitee;
}

test('the board follows a worker’s punches without a refresh', async ({ team, openApp, t }) => {
  const page = await openApp(team.manager);
  await openManageSection(page, t, 'team');
  await expect(getWorkerRow(page)).toContainText('Off');

  await recordPunch(team.worker, team.site, 'in');
  await expect(getWorkerRow(page)).toContainText('On clock');
  await recordPunch(team.worker, team.site, 'break_start', { breakPaid: false });

  await expect(getWorkerRow(page)).toContainText('On break');
  await expect(page.getByRole('checkbox', { name: 'On break: 1' })).toBeVisible();
  await expectAccessible(page);
});

test('a manager sends an invitation', async ({ team, openApp, t }) => {
  const invitee = await createUser(createEmail('Jon'));
  const page = await openApp(team.manager);
  await openManageSection(page, t, 'team');

  await pressButton(page, 'Invite someone');
  await page.getByLabel('E-mail').fill(invitee.email);
  await expectAccessible(page);
  await pressButton(page, 'Send invitation');
  await pressButton(page, invitee.email);

  await expect(page.getByRole('button', { name: 'Sites Riverside Depot' })).toBeVisible();
  expect(await listInvitations(invitee)).toHaveLength(1);
});

test('a manager resends an invitation', async ({ team, openApp, t }) => {
  const invitee = await createInvitee(team);
  const page = await openApp(team.manager);
  await openManageSection(page, t, 'team');
  await pressButton(page, invitee.email);

  const resendResponse = page.waitForResponse('**/resend');
  await pressButton(page, 'Resend invitation');

  expect((await resendResponse).status()).toBe(204);
});

test('a manager revokes an invitation', async ({ team, openApp, t }) => {
  const invitee = await createInvitee(team);
  const page = await openApp(team.manager);
  await openManageSection(page, t, 'team');
  await pressButton(page, invitee.email);

  await pressButton(page, 'Revoke invitation');
  await page.getByRole('button', { name: 'Revoke', exact: true }).click();

  await expect(getWorkerRow(page)).toBeVisible();
  await expect(page.getByRole('button', { name: invitee.email })).toBeHidden();
  expect(await listInvitations(invitee)).toEqual([]);
});

test('a promotion gives the member the Manage tab at once', async ({ team, openApp, t }) => {
  const workerPage = await openApp(team.worker);
  const page = await openApp(team.manager);
  await openManageSection(page, t, 'team');
  await getWorkerRow(page).click();
  await expect(page.getByRole('button', { name: 'Role Worker' })).toBeVisible();
  await expectAccessible(page);

  await pressButton(page, 'Role Worker');
  await page.getByRole('radio', { name: /^Manager/ }).click();
  await pressButton(page, 'Save');

  await expect(workerPage.getByRole('tab', { name: 'Manage' })).toBeVisible();
});

test('a removed member’s open app leaves the organisation', async ({ team, openApp, t }) => {
  const workerPage = await openApp(team.worker);
  await expect(workerPage.getByRole('tab', { name: 'Timesheet' })).toBeVisible();
  const page = await openApp(team.manager);
  await openManageSection(page, t, 'team');
  await getWorkerRow(page).click();

  await pressButton(page, 'Remove from team');
  await page.getByRole('button', { name: 'Remove', exact: true }).click();

  await expect(page.getByText('Bring your team in')).toBeVisible();
  await expect(workerPage.getByRole('tab', { name: 'Timesheet' })).toBeHidden();
});

test('the live map shows a sharing worker until they clock out', async ({ team, openApp, t }) => {
  const { client } = team.worker;
  await updateMe({ client, body: { shareLiveLocation: true } });
  await recordPunch(team.worker, team.site, 'in');
  const page = await openApp(team.manager);
  await openManageSection(page, t, 'team');
  await pressButton(page, 'Live map');
  const emptyHeading = page.getByRole('heading', { name: 'Nobody is sharing' });
  await expect(emptyHeading).toBeVisible();

  await updateLivePosition({ client, body: { lat: team.site.lat, lon: team.site.lon } });
  await expect(page.getByText('Updated just now')).toBeVisible();
  await expectAccessible(page);
  await recordPunch(team.worker, team.site, 'out');

  await expect(emptyHeading).toBeVisible();
});
