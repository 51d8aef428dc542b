import { createLeaveRequest, getApprovalCount, getLeaveRequest } from '@/api/generated';

import {
  expect,
  expectAccessible,
  getDemoUser,
  openManageSection,
  pressButton,
  recordPunch,
  test,
  type User,
} from './support';
import { LEAVE } from './support/requests';

async function requestLeave({ client }: User) {
  const { id } = (await createLeaveRequest({ client, body: LEAVE })).data;
  return { fetchLeave: async () => (await getLeaveRequest({ client, path: { id } })).data };
}

test('acceptance check 3: a clock-in 400 m away is flagged and appears in the manager’s queue', async ({
  team,
  openApp,
  t,
}) => {
  const managerPage = await openApp(team.manager);
  await openManageSection(managerPage, t, 'approvals');
  await expect(managerPage.getByText('All caught up')).toBeVisible();
  const workerPage = await openApp(team.worker, { position: 'outside' });

  await pressButton(workerPage, 'Clock in');

  await expect(workerPage.getByText('Flagged: 300 m outside site zone')).toBeVisible();
  await expect(managerPage.getByText('300 m outside site zone')).toBeVisible();
  await expect(managerPage.getByRole('tab', { name: 'Manage, 1 waiting' })).toBeVisible();
  await expectAccessible(managerPage);
});

test('acceptance check 11: a rejection is blocked until it has a comment', async ({
  team,
  openApp,
  t,
}) => {
  const { fetchLeave } = await requestLeave(team.worker);
  const page = await openApp(team.manager);
  await openManageSection(page, t, 'approvals');
  await pressButton(page, /^Reject:/);
  const sheet = page.getByRole('dialog', { name: 'Reject this leave?' });

  await pressButton(sheet, 'Reject');

  await expect(sheet.getByText('Add a comment that says why.')).toBeVisible();
  expect(await fetchLeave()).toMatchObject({ status: 'pending' });

  await sheet.getByLabel('Comment').fill('Stocktake that week.');
  await pressButton(sheet, 'Reject');

  await expect(page.getByText('All caught up')).toBeVisible();
  expect(await fetchLeave()).toMatchObject({
    status: 'rejected',
    reviewComment: 'Stocktake that week.',
  });
});

test('a manager approves a punch and a request together', async ({ team, openApp, t }) => {
  await recordPunch(team.worker, team.site, 'in', { position: 'outside' });
  await requestLeave(team.worker);
  const page = await openApp(team.manager);
  await openManageSection(page, t, 'approvals');
  await pressButton(page, 'Select several');
  await pressButton(page, 'Select all');
  await expectAccessible(page);

  await page.getByRole('button', { name: 'Approve', exact: true }).click();
  await pressButton(page, 'Approve selected');

  await expect(page.getByText('2 items approved')).toBeVisible();
  await expect(page.getByRole('dialog')).toBeHidden();
  expect((await getApprovalCount({ client: team.manager.client })).data.count).toBe(0);
});

test('a manager opens a receipt and zooms into it', async ({ openApp, t }) => {
  const page = await openApp(await getDemoUser('manager'));
  await openManageSection(page, t, 'approvals');
  await pressButton(page, 'Filter');
  await page.getByRole('radio', { name: 'Expenses' }).click();
  await pressButton(page, 'Done');
  await pressButton(page, /^Open Receipt/);
  const receipt = page.getByAltText(/^Receipt/);
  await expect(receipt).not.toHaveJSProperty('naturalWidth', 0);
  const measureWidth = async () => Math.round((await receipt.boundingBox())?.width ?? NaN);
  const fittedWidth = await measureWidth();

  await receipt.dblclick();

  await expect.poll(measureWidth).toBe(2 * fittedWidth);
  await expectAccessible(page);
});
