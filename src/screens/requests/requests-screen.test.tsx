import { buildPage } from '@test/builders/page';
import {
  buildExpense,
  buildFile,
  buildLeaveRequest,
  buildOffsiteRequest,
  REJECTION,
} from '@test/builders/request';
import { type ApiRoutes, buildApiError, failConnection } from '@test/fake-api';
import { pressButton } from '@test/interactions';
import { advanceTime, renderScreen } from '@test/render';
import { screen, userEvent } from '@testing-library/react-native';

const PENDING_OFFSITE = { 'GET /offsite': buildPage([buildOffsiteRequest()]) };

async function openRequestsTab(tabName: string, routes: ApiRoutes) {
  const phone = await renderScreen('Tabs', { screen: 'Requests' }, { routes });
  await userEvent.press(await screen.findByRole('tab', { name: tabName }));
  return phone;
}

test('an empty tab offers the form of its kind', async () => {
  const { navigation } = await openRequestsTab('Leave', { 'GET /leave': buildPage([]) });

  await pressButton('Request leave');

  expect(navigation.getCurrentRoute()?.name).toBe('LeaveForm');
});

test.each([
  ['pending', 'Pending'],
  ['approved', 'Approved'],
  ['rejected', 'Rejected'],
  ['withdrawn', 'Withdrawn'],
] as const)('a request that is %s has the chip %s', async (status, expected) => {
  await openRequestsTab('Leave', { 'GET /leave': buildPage([buildLeaveRequest({ status })]) });

  expect(await screen.findByText(expected)).toBeOnTheScreen();
});

test('pending and earlier requests each have one heading', async () => {
  const leaves = [
    buildLeaveRequest({ id: '1' }),
    buildLeaveRequest({ id: '2', status: 'approved' }),
    buildLeaveRequest({ id: '3', status: 'withdrawn' }),
  ];
  await openRequestsTab('Leave', { 'GET /leave': buildPage(leaves) });

  expect(await screen.findAllByText(/^(Waiting|Earlier)$/)).toHaveLength(2);
});

test('leave shows its dates and working days', async () => {
  await openRequestsTab('Leave', { 'GET /leave': buildPage([buildLeaveRequest()]) });

  expect(await screen.findByText('15–19 Feb · 5 working days')).toBeOnTheScreen();
});

test('leave names its document', async () => {
  const leave = buildLeaveRequest({ document: buildFile({ name: 'doctors-note.pdf' }) });
  await openRequestsTab('Leave', { 'GET /leave': buildPage([leave]) });

  expect(await screen.findByText('doctors-note.pdf')).toBeOnTheScreen();
});

test('a rejected request shows the comment in place of Edit and Withdraw', async () => {
  await openRequestsTab('Leave', { 'GET /leave': buildPage([buildLeaveRequest(REJECTION)]) });

  expect(await screen.findByText('“Stocktake that week.”')).toBeOnTheScreen();
  expect(screen.queryByRole('button', { name: /^(Edit|Withdraw)/ })).toBeNull();
});

test('expenses show one total per currency', async () => {
  const pending = [
    { currency: 'EUR', total: '60.90' },
    { currency: 'GBP', total: '30.00' },
  ];
  await openRequestsTab('Expenses', {
    'GET /expenses': buildPage([buildExpense()]),
    'GET /expenses/totals': { pending, approvedThisMonth: [] },
  });

  expect(await screen.findByText('€60.90')).toBeOnTheScreen();
  expect(screen.getByText('£30.00')).toBeOnTheScreen();
});

test('a confirmed withdrawal updates the list', async () => {
  const { api } = await openRequestsTab('Off-site', PENDING_OFFSITE);
  await pressButton('Withdraw Harbour warehouse');
  api.setRoutes({
    'POST /requests/request-1/withdrawal': null,
    'GET /offsite': buildPage([buildOffsiteRequest({ status: 'withdrawn' })]),
  });

  await pressButton('Withdraw request');

  expect(await screen.findByText('Withdrawn')).toBeOnTheScreen();
});

test('a refused withdrawal shows the server’s message', async () => {
  await openRequestsTab('Off-site', {
    ...PENDING_OFFSITE,
    'POST /requests/{id}/withdrawal': buildApiError(409, 'not_pending', 'Already decided.'),
  });
  await pressButton('Withdraw Harbour warehouse');

  await pressButton('Withdraw request');

  expect(await screen.findByText('Already decided.')).toBeOnTheScreen();
});

test('Retry loads a list that failed', async () => {
  const { api } = await openRequestsTab('Off-site', { 'GET /offsite': failConnection });
  await advanceTime(2000);
  api.setRoutes(PENDING_OFFSITE);

  await pressButton('Retry');

  expect(await screen.findByText('Harbour warehouse')).toBeOnTheScreen();
});

test('a request opens its detail', async () => {
  const { navigation } = await openRequestsTab('Off-site', PENDING_OFFSITE);

  await userEvent.press(await screen.findByText('Harbour warehouse'));

  expect(navigation.getCurrentRoute()).toMatchObject({
    name: 'RequestDetail',
    params: { kind: 'offsite', requestId: 'request-1' },
  });
});
