import { buildExpense, buildFile, buildLeaveRequest, REJECTION } from '@test/builders/request';
import { pressButton } from '@test/interactions';
import { renderScreen } from '@test/render';
import { fireEvent, screen } from '@testing-library/react-native';

import type { OwnRequest } from '@/lib/requests/own-request';

async function openDetail(request: OwnRequest) {
  const phone = await renderScreen(
    'RequestDetail',
    { kind: request.kind, requestId: request.id },
    {
      routes: {
        'GET /{kind}/request-1': request,
        'POST /expenses': buildExpense({ id: 'request-2' }),
      },
    },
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

describe('a rejected request', () => {
  test('is sent again as a new request with the same receipt', async () => {
    const expense = buildExpense(REJECTION);
    const { api } = await openDetail(expense);

    await pressButton('Edit and send again');
    await fireEvent.changeText(await screen.findByLabelText('Total'), '21.25');
    await pressButton('Send for approval');

    expect(api.getRequests('POST /expenses')[0]?.body).toMatchObject({
      total: '21.25',
      receiptKey: expense.receipt.key,
    });
  });

  test('shows the manager’s comment in its form', async () => {
    await openDetail(buildLeaveRequest(REJECTION));

    await pressButton('Edit and send again');
    await screen.findByText('New leave request');

    expect(screen.getByText('Stocktake that week.')).toBeOnTheScreen();
  });

  test('of another member cannot be sent again', async () => {
    await openDetail(buildLeaveRequest({ ...REJECTION, memberId: 'member-2' }));

    expect(screen.queryByRole('button', { name: 'Edit and send again' })).toBeNull();
  });
});
