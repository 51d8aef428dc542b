import type { Page } from '@playwright/test';
import type { TFunction } from 'i18next';

import { removeMember } from '@/api/generated';

import {
  downloadText,
  expect,
  expectAccessible,
  openTeamMenuItem,
  pressButton,
  pressSheetButton,
  recordPunch,
  test,
} from './support';
import { getLastWeekDate, getLocalInstant, pickFieldValue } from './support/shifts';

const MONDAY = getLastWeekDate(1);

async function openUnresolvedShift(page: Page, t: TFunction) {
  await openTeamMenuItem(page, t, 'periodLock');
  await pickFieldValue(page, 'Lock through', MONDAY);
  await pressButton(page, 'Flagged');
}

test('the only manager resolves their own flagged punch', async ({
  team: { manager, site },
  openApp,
  t,
}) => {
  await recordPunch(manager, site, 'in', {
    at: getLocalInstant(MONDAY, '09:00'),
    position: 'outside',
  });
  await recordPunch(manager, site, 'out', { at: getLocalInstant(MONDAY, '17:00') });
  const page = await openApp(manager);
  await openUnresolvedShift(page, t);

  await pressButton(page, 'Review');
  await pressButton(page, 'Confirm the times');
  await page.getByLabel('Reason').fill('I started at the supplier');
  await pressButton(page, /Send for approval|Apply correction/);
  await expect(page.getByText('Approved by Daniel Okafor')).toBeVisible();
  await pressButton(page, 'Back');
  await pressButton(page, 'Back');

  await expect(page.getByText('Ready to lock')).toBeVisible();
});

test('the last shift of a removed worker is corrected, locked and exported', async ({
  team: { manager, worker, site },
  openApp,
  t,
}) => {
  await recordPunch(worker, site, 'in', { at: getLocalInstant(MONDAY, '09:00') });
  await removeMember({ client: manager.client, path: { id: worker.member.id } });
  const page = await openApp(manager);
  await openUnresolvedShift(page, t);

  await pressButton(page, 'Correct shift');
  await pickFieldValue(page, 'End', '15:00');
  await page.getByLabel('Reason').fill('Left at three on her last day');
  await pressButton(page, 'Apply correction');
  await expect(page.getByTestId('shift-net-time')).toHaveText('6 h');
  await pressButton(page, 'Back');
  await pressButton(page, /^Lock through \d/);
  await pressSheetButton(page, 'Lock');
  await pressButton(page, 'Export');
  await expect(page.getByText('This period is locked')).toBeVisible();
  await expectAccessible(page);

  expect(await downloadText(page, 'Export as CSV')).toContain(`${worker.email},360,`);
});
