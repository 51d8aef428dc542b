import type { Page } from '@playwright/test';

import { getMe, updateLivePosition, updateMe } from '@/api/generated';

import { createEmail, createUser, expect, expectAccessible, recordPunch, test } from './support';

async function openTeam(page: Page) {
  await page.getByRole('tab', { name: 'Manage' }).click();
  await page.getByRole('tab', { name: 'Team' }).click();
}

function getWorkerRow(page: Page) {
  return page.getByRole('button', { name: /^Maya Lindqvist/ });
}

test('the board follows a worker’s punches without a refresh', async ({ team, openApp }) => {
  const page = await openApp(team.manager);
  await openTeam(page);
  await expect(getWorkerRow(page)).toContainText('Off');

  await recordPunch(team.worker, team.site, 'in');
  await expect(getWorkerRow(page)).toContainText('On clock');
  await recordPunch(team.worker, team.site, 'break_start', { breakPaid: false });

  await expect(getWorkerRow(page)).toContainText('On break');
  await expect(page.getByRole('checkbox', { name: 'On break: 1' })).toBeVisible();
  await expectAccessible(page);
});

test('a manager sends, resends and revokes an invitation', async ({ team, openApp }) => {
  const invitee = await createUser(createEmail('Jon'));
  const listInvitations = async () => (await getMe({ client: invitee.client })).data.invitations;
  const page = await openApp(team.manager);
  await openTeam(page);

  await page.getByRole('button', { name: 'Invite someone' }).click();
  await page.getByLabel('E-mail').fill(invitee.email);
  await expectAccessible(page);
  await page.getByRole('button', { name: 'Sites: Choose' }).click();
  await page.getByRole('checkbox', { name: 'Riverside Depot' }).click();
  await page.getByRole('button', { name: 'Done' }).click();
  await page.getByRole('button', { name: 'Send invitation' }).click();
  await page.getByRole('button', { name: invitee.email }).click();
  await expect(page.getByRole('button', { name: 'Sites Riverside Depot' })).toBeVisible();
  expect(await listInvitations()).toHaveLength(1);

  const resendResponse = page.waitForResponse('**/resend');
  await page.getByRole('button', { name: 'Resend invitation' }).click();
  expect((await resendResponse).status()).toBe(204);

  await page.getByRole('button', { name: 'Revoke invitation' }).click();
  await page.getByRole('button', { name: 'Revoke', exact: true }).click();
  await expect(getWorkerRow(page)).toBeVisible();
  await expect(page.getByRole('button', { name: invitee.email })).toBeHidden();
  expect(await listInvitations()).toEqual([]);
});

test('a promotion gives the member the Manage tab at once', async ({ team, openApp }) => {
  const workerPage = await openApp(team.worker);
  const page = await openApp(team.manager);
  await openTeam(page);
  await getWorkerRow(page).click();
  await expect(page.getByRole('button', { name: 'Role Worker' })).toBeVisible();
  await expectAccessible(page);

  await page.getByRole('button', { name: 'Role Worker' }).click();
  await page.getByRole('radio', { name: /^Manager/ }).click();
  await page.getByRole('button', { name: 'Save' }).click();

  await expect(workerPage.getByRole('tab', { name: 'Manage' })).toBeVisible();
});

test('a removed member’s open app leaves the organisation', async ({ team, openApp }) => {
  const workerPage = await openApp(team.worker);
  await expect(workerPage.getByRole('tab', { name: 'Timesheet' })).toBeVisible();
  const page = await openApp(team.manager);
  await openTeam(page);
  await getWorkerRow(page).click();

  await page.getByRole('button', { name: 'Remove from team' }).click();
  await page.getByRole('button', { name: 'Remove', exact: true }).click();

  await expect(page.getByText('Bring your team in')).toBeVisible();
  await expect(workerPage.getByRole('tab', { name: 'Timesheet' })).toBeHidden();
});

test('the live map shows a sharing worker until they clock out', async ({ team, openApp }) => {
  const { client } = team.worker;
  await updateMe({ client, body: { shareLiveLocation: true } });
  await recordPunch(team.worker, team.site, 'in');
  const page = await openApp(team.manager);
  await openTeam(page);
  await page.getByRole('button', { name: 'Live map' }).click();
  const emptyHeading = page.getByRole('heading', { name: 'Nobody is sharing' });
  await expect(emptyHeading).toBeVisible();

  await updateLivePosition({ client, body: { lat: team.site.lat, lon: team.site.lon } });
  await expect(page.getByText('Updated just now')).toBeVisible();
  await expectAccessible(page);
  await recordPunch(team.worker, team.site, 'out');

  await expect(emptyHeading).toBeVisible();
});
