import type { Page } from '@playwright/test';

import type { SimulationSettings } from '../../dev/simulation/types';

export async function updateSimulation(page: Page, changes: Partial<SimulationSettings>) {
  await page.evaluate((settings) => window.simulation.updateSettings(settings), changes);
}

export function getDeviceActivity(page: Page) {
  return page.evaluate(() => window.simulation.getActivity());
}

export async function runPeriodicTask(page: Page) {
  await page.evaluate(() => window.simulation.runPeriodicTask());
}

/** Confirms `value` (`YYYY-MM-DD` or `HH:MM`) in the open date or time picker. */
export async function pickDateTime(page: Page, value: string) {
  const picker = page.getByTestId('date-time-picker');
  await picker.locator('input').fill(value);
  await picker.locator('[type=submit]').click();
}

/** Gives `page` a platform authenticator that approves every passkey ceremony. */
export async function addVirtualAuthenticator(page: Page) {
  const session = await page.context().newCDPSession(page);
  await session.send('WebAuthn.enable');
  await session.send('WebAuthn.addVirtualAuthenticator', {
    options: {
      protocol: 'ctap2',
      transport: 'internal',
      hasResidentKey: true,
      hasUserVerification: true,
      isUserVerified: true,
    },
  });
}
