import { DECISION_ROUTE } from '@test/approvals-screen';
import { buildLeaveItem, buildPunchItem } from '@test/builders/approval';
import { buildPunch } from '@test/builders/clock';
import { buildLeaveRequest, REJECTION } from '@test/builders/request';
import { pressButton } from '@test/interactions';
import { renderScreen } from '@test/render';
import { screen } from '@testing-library/react-native';

import type { ApprovalRead } from '@/api/generated';

function renderItem(item: ApprovalRead) {
  const routes = { [`GET /approvals/${item.id}`]: item, [DECISION_ROUTE]: null };
  return renderScreen('ApprovalDetail', { itemId: item.id }, { role: 'admin', routes });
}

test('an approved punch shows its outcome', async () => {
  const { api } = await renderItem(buildPunchItem());
  await screen.findByText('312 m outside site zone');
  const punch = buildPunch({ reviewStatus: 'accepted', reviewerName: 'Daniel Okafor' });
  api.setRoutes({ 'GET /approvals/punch-1': buildPunchItem({ isPending: false, punch }) });

  await pressButton(/^Approve:/);

  expect(await screen.findByText('Approved by Daniel Okafor')).toBeOnTheScreen();
});

test('a request that another manager decided shows the decision in place of the buttons', async () => {
  await renderItem(buildLeaveItem({ isPending: false, request: buildLeaveRequest(REJECTION) }));

  expect(await screen.findByText(/Stocktake that week/)).toBeOnTheScreen();
  expect(screen.queryByRole('button', { name: /^Approve:/ })).not.toBeOnTheScreen();
});

test.each([
  ['Confirm the times', 'CorrectionForm', buildPunchItem({ isOwn: true })],
  ['Open Team', 'Manage', buildLeaveItem({ isOwn: true })],
])('"%s" on an admin’s own item opens %s', async (buttonName, expectedRoute, item) => {
  const { navigation } = await renderItem(item);

  await pressButton(buttonName);

  expect(navigation.getCurrentRoute()?.name).toBe(expectedRoute);
});
