import { readFile } from 'node:fs/promises';

import type { Page } from '@playwright/test';

import { getMe, listPasskeys } from '@/api/generated';

import {
  addVirtualAuthenticator,
  createUser,
  expect,
  expectAccessible,
  getDeviceActivity,
  pickDateTime,
  test,
  type User,
} from './support';

async function openProfile(page: Page, rowName?: string) {
  await page.getByRole('tab', { name: 'Profile' }).click();
  if (rowName) await page.getByRole('button', { name: rowName }).click();
}

async function fetchAccount({ client }: User) {
  return (await getMe({ client })).data;
}

test('a worker changes their name', async ({ openApp, team }) => {
  const page = await openApp(team.worker);
  await openProfile(page, 'Edit your name');

  await page.getByRole('textbox', { name: 'Your name' }).fill('Maya Berg');
  await page.getByRole('button', { name: 'Save', exact: true }).click();

  await expect(page.getByText('Maya Berg')).toBeVisible();
  await expectAccessible(page);
});

test('a worker turns sharing on after reading what it shares', async ({ openApp, team }) => {
  const page = await openApp(team.worker);
  await openProfile(page);

  await page.getByRole('switch', { name: 'Share live coordinates with my manager' }).click();
  await page.getByRole('button', { name: 'Turn on sharing' }).click();

  await expect(page.getByRole('switch')).toBeChecked();
  expect((await fetchAccount(team.worker)).member?.shareLiveLocation).toBe(true);
});

test('a notification setting is saved on the server', async ({ openApp, team }) => {
  const page = await openApp(team.worker);
  await openProfile(page, 'Notifications');

  await page.getByRole('switch', { name: 'Decisions' }).click();

  await expect
    .poll(() => fetchAccount(team.worker))
    .toMatchObject({ member: { notifyDecisions: false } });
  await expectAccessible(page);
});

test('a press on a switch changes its setting once', async ({ openApp, team }) => {
  const page = await openApp(team.worker);
  await openProfile(page, 'Notifications');
  const updates: unknown[] = [];
  page.on('request', (request) => {
    if (request.postData()?.includes('notify')) updates.push(request.postDataJSON());
  });

  await page.getByRole('switch', { name: 'Decisions' }).click();
  // Updates are sent in order, so a repeat of the first would precede this one.
  await page.getByText('Shift reminders').click();

  await expect
    .poll(() => updates)
    .toEqual([{ notifyDecisions: false }, { notifyReminders: false }]);
});

test('Arabic lays the app out right to left and survives a restart', async ({ openApp, team }) => {
  const page = await openApp(team.worker);
  await openProfile(page, 'Language');

  await page.getByRole('radio', { name: 'العربية' }).click();
  await page.reload();

  await expect(page.getByRole('tab', { name: 'حسابي' })).toBeVisible();
  expect((await getDeviceActivity(page)).layoutDirection).toBe('rtl');
});

test('a worker adds a passkey and removes it', async ({ openApp, team }) => {
  const page = await openApp(team.worker, { preparePage: addVirtualAuthenticator });
  await openProfile(page, 'Passkeys');

  await page.getByRole('button', { name: 'Add a passkey' }).click();
  await expect(page.getByText('Browser preview')).toBeVisible();
  await expectAccessible(page);
  await page.getByRole('button', { name: 'Remove the passkey of Browser preview' }).click();
  await page.getByRole('button', { name: 'Remove passkey' }).click();

  await expect(page.getByText('No passkeys yet')).toBeVisible();
  await expect(page.getByRole('dialog')).toBeHidden();
  expect((await listPasskeys({ client: team.worker.client })).data.items).toEqual([]);
});

test('a revoked device loses access', async ({ openApp, team }) => {
  const page = await openApp(await createUser(team.worker.email));
  await openProfile(page, 'Signed-in devices');
  await expect(page.getByText('This device')).toBeVisible();
  await expectAccessible(page);

  await page.getByRole('button', { name: /^Sign out ./ }).click();
  await page.getByRole('button', { name: 'Sign out device' }).click();

  await expect(page.getByText('Device signed out')).toBeVisible();
  await expect(fetchAccount(team.worker)).rejects.toThrow('401');
});

test('a worker downloads their data from the privacy page', async ({ openApp, team }) => {
  const page = await openApp(team.worker);
  await openProfile(page, 'What’s stored and who sees it');
  await expectAccessible(page);
  await page.getByRole('button', { name: 'Download my data' }).click();
  await expectAccessible(page);

  const download = page.waitForEvent('download');
  await page.getByRole('button', { name: 'Download', exact: true }).click();

  // A ZIP archive starts with "PK" and stores the names of its entries uncompressed.
  expect(await readFile(await (await download).path(), 'latin1')).toMatch(/^PK.*data\.json/s);
});

test("an admin changes the organisation's settings", async ({ openApp, team }) => {
  const page = await openApp(team.manager);
  await openProfile(page, 'Organisation settings');
  await expectAccessible(page);

  await page.getByLabel('Organisation name').fill('Harbour Group');
  await page.getByRole('button', { name: 'Currency: Euro' }).click();
  await page.getByRole('dialog').getByLabel('Search', { exact: true }).fill('AED');
  await page.getByRole('radio', { name: 'AED' }).click();
  await page.getByRole('checkbox', { name: 'Saturday' }).click();
  await page.getByLabel('Overtime after').fill('37,5');
  await page.getByRole('button', { name: 'Add a holiday' }).click();
  await pickDateTime(page, '2027-12-02');
  await page.getByRole('button', { name: 'Save settings' }).click();

  await expect(page.getByText('Harbour Group')).toBeVisible();
  expect((await fetchAccount(team.manager)).organisation).toMatchObject({
    currency: 'AED',
    workingDays: [1, 2, 3, 4, 5, 6],
    weeklyOvertimeMin: 2250,
    holidays: ['2027-12-02'],
  });
});

test('signing out leaves nothing of the account on the phone', async ({ openApp, team }) => {
  const page = await openApp(team.worker);
  const readStorage = () => page.evaluate(() => JSON.stringify(localStorage));
  await expect.poll(readStorage).toContain('Riverside Depot');
  await openProfile(page, 'Sign out');

  await page.getByRole('dialog').getByRole('button', { name: 'Sign out' }).click();

  await expect
    .poll(readStorage)
    .not.toMatch(new RegExp(`maya|Harbour|Riverside|${team.worker.token}`, 'i'));
  await expect(fetchAccount(team.worker)).rejects.toThrow('401');
});

test('deleting the account signs out and schedules the purge', async ({ openApp, team }) => {
  const page = await openApp(team.worker);
  await openProfile(page, 'Delete account');
  await expectAccessible(page);

  await page.getByRole('button', { name: 'Delete my account' }).click();
  await page.getByRole('button', { name: 'Yes, delete it' }).click();

  await expect(page.getByText('Your account will be erased on')).toBeVisible();
  await expect(page.getByRole('tab', { name: 'Profile' })).toBeHidden();
  expect((await fetchAccount(await createUser(team.worker.email))).purgeAt).not.toBeNull();
});
