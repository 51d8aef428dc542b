import { DECISION_ROUTE, renderQueue } from '@test/approvals-screen';
import { buildExpenseItem, buildLeaveItem, buildPunchItem } from '@test/builders/approval';
import { buildPage } from '@test/builders/page';
import { buildApiError, failConnection } from '@test/fake-api';
import { pressButton } from '@test/interactions';
import { act, screen, userEvent } from '@testing-library/react-native';
import { BackHandler } from 'react-native';

import { invalidateOperations } from '@/api/query-client';

const ITEMS = [buildPunchItem(), buildLeaveItem(), buildExpenseItem()];

async function selectAll() {
  await pressButton('Select several');
  await pressButton('Select all');
}

async function approveSelection() {
  await pressButton('Approve');
  await pressButton('Approve selected');
}

test('only the selected items are approved, oldest first', async () => {
  const { api } = await renderQueue(ITEMS);
  await pressButton('Select several');
  await userEvent.press(screen.getByRole('checkbox', { name: /Expense/ }));
  await userEvent.press(screen.getByRole('checkbox', { name: /Punch/ }));

  await approveSelection();

  await screen.findByText('2 items approved');
  expect(api.getRequests(DECISION_ROUTE).map(({ path }) => path)).toEqual([
    '/requests/punch-1/decision',
    '/requests/expense-1/decision',
  ]);
});

test("Android's back button ends selecting", async () => {
  const addListener = jest.spyOn(BackHandler, 'addEventListener');
  await renderQueue(ITEMS);
  await pressButton('Select several');

  await act(async () => (addListener.mock.lastCall?.[1] as () => boolean)());

  expect(screen.getByRole('button', { name: 'Select several' })).toBeOnTheScreen();
});

test('Select all leaves out own items', async () => {
  await renderQueue([buildPunchItem(), buildLeaveItem(), buildExpenseItem({ isOwn: true })]);

  await selectAll();

  expect(screen.getByRole('heading', { name: '2 selected' })).toBeOnTheScreen();
});

test('a refused item does not stop the others', async () => {
  await renderQueue(ITEMS, {
    'POST /requests/leave-1/decision': buildApiError(409, 'leave_overlap', 'This overlaps.'),
  });
  await selectAll();

  await approveSelection();

  expect(await screen.findByText(/^2 of 3 approved/)).toBeOnTheScreen();
  expect(screen.getByText('This overlaps.')).toBeOnTheScreen();
});

test('an unreachable server stops after the first item', async () => {
  const { api } = await renderQueue(ITEMS, { [DECISION_ROUTE]: failConnection });
  await selectAll();

  await approveSelection();

  await screen.findByText(/^0 of 3 approved/);
  expect(api.getRequests(DECISION_ROUTE)).toHaveLength(1);
});

test('an item edited after its selection is sent with the version that was selected', async () => {
  const { api } = await renderQueue(ITEMS);
  await selectAll();
  api.setRoutes({ 'GET /approvals': buildPage([buildLeaveItem({ version: 2 })]) });
  await act(() => invalidateOperations('listApprovals'));
  await screen.findByText(/edited/);

  await approveSelection();

  expect(api.getRequests(DECISION_ROUTE)).toMatchObject([{ body: { version: 1 } }]);
});
