import type { Page } from '@playwright/test';

import { createEmail, expect, test } from './support';

function widenWindow(page: Page) {
  return page.setViewportSize({ width: 1280, height: 900 });
}

test('a test login in the panel signs the framed app in', async ({ openApp }) => {
  const page = await openApp(null, { preparePage: widenWindow });

  await page.getByRole('button', { name: 'manager' }).click();

  await expect(page.frameLocator('iframe').getByRole('tab', { name: 'Manage' })).toBeVisible();
});

test('a permission changed in the panel reaches the framed app', async ({ openApp, team }) => {
  const page = await openApp(team.worker, { preparePage: widenWindow });
  const phone = page.frameLocator('iframe');
  await phone.getByRole('button', { name: 'Clock in' }).waitFor();

  await page.getByRole('button', { name: 'Switched off' }).click();

  await expect(phone.getByRole('button', { name: 'Settings' })).toBeVisible();
});

test('in a phone-sized window the panel opens from the status bar, with the sign-in code', async ({
  openApp,
}) => {
  const page = await openApp(null);
  await page.getByRole('textbox', { name: 'E-mail' }).fill(createEmail());
  await page.getByRole('button', { name: 'Send me a code' }).click();

  await page.getByRole('button', { name: 'Simulation' }).click();

  await expect(page.getByRole('status')).toHaveText(/^\d{6}$/);
});
