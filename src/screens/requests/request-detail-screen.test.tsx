import { buildExpense, buildFile, buildLeaveRequest, REJECTION } from '@test/builders/request';
import { pressButton } from '@test/interactions';
import { renderScreen } from '@test/render';
import { screen } from '@testing-library/react-native';

import type { OwnRequest } from '@/lib/requests/own-request';

async function openDetail(request: OwnRequest) {
  const phone = await renderScreen(
    'RequestDetail',
    { kind: request.kind, requestId: request.id },
    { routes: { 'GET /{kind}/request-1': request } },
  );
  await screen.findByText('Sent for approval');
  return phone;
}

test('a decision shows who made it, when, and their comment', async () => {
  await openDetail(buildLeaveRequest(REJECTION));

  expect(screen.getByText('Rejected by Daniel Okafor')).toBeOnTheScreen();
  expect(screen.getByText(/6 Jan, 11:00/)).toBeOnTheScreen();
  expect(screen.getByText('“Stocktake that week.”')).toBeOnTheScreen();
});

test('leave offers its document', async () => {
  await openDetail(buildLeaveRequest({ document: buildFile({ name: 'note.pdf' }) }));

  expect(screen.getByRole('button', { name: 'Open note.pdf' })).toBeOnTheScreen();
});

test('an expense offers its receipt', async () => {
  await openDetail(buildExpense());

  expect(screen.getByRole('button', { name: 'Open Receipt' })).toBeOnTheScreen();
});

test('Edit opens the form with the request’s values', async () => {
  await openDetail(buildExpense({ total: '42.50' }));

  await pressButton(/^Edit/);

  expect(await screen.findByLabelText('Total')).toHaveDisplayValue('42.50');
});

test('another member’s request cannot be edited or withdrawn', async () => {
  await openDetail(buildLeaveRequest({ memberId: 'member-2' }));

  expect(screen.queryByRole('button', { name: /^(Edit|Withdraw)/ })).toBeNull();
});
