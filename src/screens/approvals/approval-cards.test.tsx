import { renderQueue } from '@test/approvals-screen';
import {
  buildCorrectionItem,
  buildExpenseItem,
  buildLeaveItem,
  buildOffsiteItem,
  buildPunchItem,
  buildRecentPunch,
} from '@test/builders/approval';
import { buildPunch } from '@test/builders/clock';
import { buildFile, buildLeaveRequest } from '@test/builders/request';
import { pressButton } from '@test/interactions';
import { screen } from '@testing-library/react-native';

const CONCURRENT_LEAVE = {
  id: 'leave-2',
  memberName: 'Amira Haddad',
  startDate: '2027-02-17',
  endDate: '2027-02-18',
  isPending: false,
};

test('the reason of a flagged punch opens its shift', async () => {
  const { navigation } = await renderQueue([buildPunchItem()]);

  await pressButton(/312 m outside site zone/);

  expect(navigation.getCurrentRoute()).toMatchObject({
    name: 'ShiftDetail',
    params: { shiftId: 'shift-1' },
  });
});

test('the distance chart has a text equivalent', async () => {
  const recentPunches = [
    buildRecentPunch(40),
    buildRecentPunch(null),
    buildRecentPunch(412, { verdict: 'flagged' }),
  ];
  await renderQueue([buildLeaveItem({ recentPunches })]);

  expect(await screen.findByRole('img')).toHaveAccessibleName(
    'Last 3 punches, 100 m zone. Distance from the site, oldest first: 40 m, No distance, 412 m. 1 flagged.',
  );
});

test('a card shows the hours of recent shifts', async () => {
  const recentShifts = [{ id: 'shift-4', date: '2027-01-04', netMin: 450 }];
  await renderQueue([buildExpenseItem({ recentShifts })]);

  expect(await screen.findByText('7 h 30 min')).toBeOnTheScreen();
});

test('an off-site request shows its reason', async () => {
  await renderQueue([buildOffsiteItem()]);

  expect(await screen.findByText(/Collecting equipment/)).toBeOnTheScreen();
});

test('a leave request names who else is off', async () => {
  await renderQueue([
    buildLeaveItem({ concurrentLeaves: [CONCURRENT_LEAVE], concurrentLeaveCount: 1 }),
  ]);

  expect(await screen.findByText('Amira Haddad')).toBeOnTheScreen();
  expect(screen.getByText('17–18 Feb')).toBeOnTheScreen();
});

test('a leave request counts the absences that it does not name', async () => {
  await renderQueue([
    buildLeaveItem({ concurrentLeaves: [CONCURRENT_LEAVE], concurrentLeaveCount: 5 }),
  ]);

  expect(await screen.findByText('and 4 more')).toBeOnTheScreen();
});

test('a leave request opens its document', async () => {
  const document = buildFile({ name: 'note.pdf', contentType: 'application/pdf' });
  const { adapters } = await renderQueue([
    buildLeaveItem({ request: buildLeaveRequest({ document }) }),
  ]);

  await pressButton('Open note.pdf');

  expect(adapters.files.shareFile).toHaveBeenCalledTimes(1);
});

test('an expense opens its receipt under the claimed total', async () => {
  await renderQueue([buildExpenseItem()]);

  await pressButton(/^Open Receipt/);

  expect(
    screen.getByRole('heading', { name: 'Receipt · €42.50 · Café Central' }),
  ).toBeOnTheScreen();
});

test('a correction compares the times before and after', async () => {
  await renderQueue([buildCorrectionItem()]);

  expect(await screen.findByLabelText(/^End: before .+, after .+/)).toBeOnTheScreen();
});

test('an own item needs another manager', async () => {
  await renderQueue([buildLeaveItem({ isOwn: true })]);

  expect(await screen.findByText('Needs another manager')).toBeOnTheScreen();
  expect(screen.queryByRole('button', { name: /^Approve:/ })).not.toBeOnTheScreen();
});

test('an auto-closed shift can be corrected from its card', async () => {
  const { navigation } = await renderQueue([
    buildPunchItem({ punch: buildPunch({ method: 'system' }) }),
  ]);

  await pressButton('Correct the shift');

  expect(navigation.getCurrentRoute()?.name).toBe('CorrectionForm');
});

test('a flagged punch leads to the off-site request that would cover it', async () => {
  const { navigation } = await renderQueue([buildPunchItem({ pendingOffsiteId: 'offsite-1' })]);

  await pressButton('Review the request');

  expect(navigation.getCurrentRoute()).toMatchObject({
    name: 'ApprovalDetail',
    params: { itemId: 'offsite-1' },
  });
});
