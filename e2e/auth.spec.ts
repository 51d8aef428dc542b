import type { Page } from '@playwright/test';

import { deleteMe, getMe, inviteMember } from '@/api/generated';

import {
  addVirtualAuthenticator,
  createEmail,
  createUser,
  expect,
  expectAccessible,
  getSignInCode,
  test,
} from './support';

async function requestCode(page: Page, email: string) {
  await page.getByRole('textbox', { name: 'E-mail' }).fill(email);
  await page.getByRole('button', { name: 'Send me a code' }).click();
  await page.getByRole('heading', { name: 'Check your inbox' }).waitFor();
  return getSignInCode(email);
}

async function enterCode(page: Page, code: string) {
  await page.getByRole('textbox', { name: 'Sign-in code' }).fill(code);
}

async function signInWithCode(page: Page, email: string) {
  await enterCode(page, await requestCode(page, email));
}

async function declinePasskey(page: Page) {
  await page.getByRole('button', { name: 'Not now' }).click();
  await page.getByRole('dialog').waitFor({ state: 'hidden' });
}

test('acceptance check 1: a new user creates an organisation, is its admin and sees the empty Sites state', async ({
  openApp,
}) => {
  const email = createEmail();
  const page = await openApp(null);
  await signInWithCode(page, email);
  await declinePasskey(page);

  await page.getByRole('button', { name: 'Create an organisation' }).click();
  await page.getByRole('textbox', { name: 'Organisation name' }).fill('Harbour Logistics');
  await page.getByRole('textbox', { name: 'Your name' }).fill('Maya Lindqvist');
  await expectAccessible(page);
  await page.getByRole('button', { name: 'Create organisation' }).click();

  await expect(page.getByRole('heading', { name: 'Add your first site' })).toBeVisible();
  const { client } = await createUser(email);
  expect((await getMe({ client })).data).toMatchObject({
    member: { name: 'Maya Lindqvist', role: 'admin' },
    organisation: { name: 'Harbour Logistics', timeZone: 'Europe/Madrid', country: 'ES' },
  });
});

test('an invited worker joins and can clock in at their site', async ({ openApp, team }) => {
  const email = createEmail('Jonas');
  await inviteMember({ client: team.manager.client, body: { email, siteIds: [team.site.id] } });
  const page = await openApp(null);
  await signInWithCode(page, email);
  await declinePasskey(page);

  await expect(page.getByRole('heading', { name: 'Join Harbour Logistics' })).toBeVisible();
  await expectAccessible(page);
  await page.getByRole('textbox', { name: 'Your name' }).fill('Jonas Weber');
  await page.getByRole('button', { name: 'Join the team' }).click();

  await expect(page.getByRole('button', { name: 'Clock in' })).toBeVisible();
});

test('a passkey created after a code sign-in signs in without a code', async ({
  openApp,
  team,
}) => {
  const page = await openApp(null, { preparePage: addVirtualAuthenticator });
  await signInWithCode(page, team.worker.email);
  await page.getByRole('button', { name: 'Create a passkey' }).click();
  await expect(page.getByRole('dialog')).toBeHidden();
  // As after a reinstall, only the authenticator remembers the account.
  await page.evaluate(() => localStorage.removeItem('session'));
  await page.reload();

  await page.getByRole('button', { name: 'Use a passkey' }).click();

  await expect(page.getByRole('button', { name: 'Clock in' })).toBeVisible();
});

test('five wrong codes lead to the wait notice', async ({ openApp }) => {
  const page = await openApp(null);
  const code = await requestCode(page, createEmail());
  const wrongCode = code === '000000' ? '111111' : '000000';

  for (let attempt = 1; attempt <= 5; attempt++) {
    await enterCode(page, wrongCode);
    await expect(page.getByText('That code is wrong or has expired.')).toBeVisible();
  }
  await enterCode(page, code);

  await expect(page.getByText(/You can try again in 15\smin/)).toBeVisible();
});

test('signing in during a pending deletion offers to keep the account', async ({
  openApp,
  team,
}) => {
  await deleteMe({ client: team.worker.client });
  const page = await openApp(null);
  await signInWithCode(page, team.worker.email);

  await page.getByRole('button', { name: 'Keep my account' }).click();

  await expect(page.getByRole('button', { name: 'Clock in' })).toBeVisible();
});

test('the sign-in screens pass the accessibility check', async ({ openApp }) => {
  const page = await openApp(null);
  await page.getByRole('button', { name: 'Use a passkey' }).waitFor();
  await expectAccessible(page);

  const code = await requestCode(page, createEmail());
  await expectAccessible(page);

  await enterCode(page, code);
  await declinePasskey(page);
  await expectAccessible(page);
});
