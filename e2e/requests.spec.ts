import type { Page } from '@playwright/test';

import { listExpenses, listLeaveRequests, listShifts, updateOrganisation } from '@/api/generated';

import {
  chooseFile,
  expect,
  expectAccessible,
  getDeviceActivity,
  pressButton,
  test,
  updateSimulation,
} from './support';
import { DOCTORS_NOTE, openRequestForm } from './support/requests';
import { pickFieldValue } from './support/shifts';

async function sendOffsiteForm(page: Page) {
  await page.getByRole('textbox', { name: 'Place' }).fill('North Clinic');
  await page.getByRole('textbox', { name: 'Reason' }).fill('Covering for a colleague');
  await pressButton(page, 'Send for approval');
  await expect(page.getByText('Sent to your manager')).toBeVisible();
}

async function approveOffsiteRequest(managerPage: Page) {
  await managerPage.getByRole('tab', { name: /^Manage/ }).click();
  await managerPage.getByRole('button', { name: /^Approve:.*Off-site/ }).click();
}

test('acceptance check 7: a punch under an approved off-site request is verified as covered', async ({
  team,
  openApp,
  t,
}) => {
  const page = await openApp(team.worker, { position: 'outside' });
  await openRequestForm(page, t, 'offsite');
  await pickFieldValue(page, 'From', '00:00');
  await pickFieldValue(page, 'To', '23:59');
  await sendOffsiteForm(page);

  await approveOffsiteRequest(await openApp(team.manager));
  await expect
    .poll(async () => (await getDeviceActivity(page)).shownNotifications)
    .toMatchObject([{ title: 'Off-site request approved' }]);
  await page.getByRole('tab', { name: 'Clock' }).click();
  await pressButton(page, 'Clock in');

  await expect(page.getByText('Verified')).toBeVisible();
  await expect(page.getByText('Covered by off-site request')).toBeVisible();
});

test('a request made from a flagged punch covers that punch once approved', async ({
  team,
  openApp,
}) => {
  const page = await openApp(team.worker, { position: 'outside' });
  await pressButton(page, 'Clock in');
  await expect(page.getByText('outside site zone')).toBeVisible();
  await pressButton(page, 'Request off-site');
  await sendOffsiteForm(page);

  await approveOffsiteRequest(await openApp(team.manager));

  await expect
    .poll(async () => (await listShifts({ client: team.worker.client })).data.items)
    .toMatchObject([{ flagged: false, offsiteRequestId: expect.any(String) }]);
});

test('acceptance check 8: a photographed receipt prefills an editable total and currency', async ({
  team,
  openApp,
  t,
}) => {
  // With another default currency, EUR can only come from the receipt.
  await updateOrganisation({ client: team.manager.client, body: { currency: 'GBP' } });
  const page = await openApp(team.worker);
  await openRequestForm(page, t, 'expense');

  await pressButton(page, 'Take a photo');

  const total = page.getByRole('textbox', { name: 'Total' });
  await expect(total).toHaveValue('42.50');
  await expect(total).toBeEditable();
  await expect(page.getByRole('button', { name: 'Currency: EUR' })).toBeEnabled();
  await page.getByRole('radio', { name: 'Meals' }).click();
  await pressButton(page, 'Send for approval');
  await expect(page.getByText('Pending', { exact: true })).toBeVisible();
  expect((await listExpenses({ client: team.worker.client })).data.items).toMatchObject([
    { status: 'pending', total: '42.50', currency: 'EUR' },
  ]);
});

test('a leave draft made offline survives a restart and is sent later', async ({
  team,
  openApp,
  t,
}) => {
  const page = await openApp(team.worker);
  await openRequestForm(page, t, 'leave');
  await pressButton(page, 'Attach a document');
  await chooseFile(page, 'Choose a file', DOCTORS_NOTE);
  await expect(page.getByText('Attached')).toBeVisible();
  await updateSimulation(page, { isOffline: true });
  await pickFieldValue(page, 'First day', '2030-03-04');

  await updateSimulation(page, { isOffline: false });
  await page.reload();
  await openRequestForm(page, t, 'leave');
  await pressButton(page, 'Send for approval');

  await expect(page.getByText('Pending', { exact: true })).toBeVisible();
  expect((await listLeaveRequests({ client: team.worker.client })).data.items).toMatchObject([
    { startDate: '2030-03-04', document: { name: DOCTORS_NOTE.name } },
  ]);
});

test('the request screens are accessible', async ({ team, openApp, t }) => {
  const page = await openApp(team.worker);
  await openRequestForm(page, t, 'leave');
  await expectAccessible(page);
  await pressButton(page, 'Back');

  await openRequestForm(page, t, 'expense');
  await expectAccessible(page);
  await pressButton(page, 'Take a photo');
  await expect(page.getByText('Retake')).toBeVisible();
  await expectAccessible(page);
  await pressButton(page, 'Back');

  await openRequestForm(page, t, 'offsite');
  await sendOffsiteForm(page);
  await expectAccessible(page);
  await pressButton(page, /^North Clinic/);
  await expectAccessible(page);
});

test.describe('on a phone in America/Los_Angeles', () => {
  test.use({ timezoneId: 'America/Los_Angeles' });

  test('leave on 8 March is shown and sent as 8 March', async ({ team, openApp, t }) => {
    const page = await openApp(team.worker);
    await openRequestForm(page, t, 'leave');
    await pickFieldValue(page, 'First day', '2027-03-08');

    await pressButton(page, 'Send for approval');

    await expect(page.getByText(/^8\sMar.*\s· 1\sworking\sday/)).toBeVisible();
    expect((await listLeaveRequests({ client: team.worker.client })).data.items).toMatchObject([
      { startDate: '2027-03-08', endDate: '2027-03-08' },
    ]);
  });
});
