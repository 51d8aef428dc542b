import { DECISION_ROUTE, rejectWithComment, renderQueue } from '@test/approvals-screen';
import { buildCorrectionItem, buildLeaveItem, buildPunchItem } from '@test/builders/approval';
import { buildPage } from '@test/builders/page';
import { buildLeaveRequest } from '@test/builders/request';
import { buildShiftDetail } from '@test/builders/timesheet';
import { buildApiError, failConnection } from '@test/fake-api';
import { pressButton } from '@test/interactions';
import { screen } from '@testing-library/react-native';

const STALE_VERSION = buildApiError(409, 'stale_version', 'This request was edited.');
const PERIOD_LOCKED = buildApiError(409, 'period_locked', 'That day is locked.');
const NOT_PENDING = buildApiError(409, 'not_pending', 'This has already been decided.');

test('an approval names the version on screen', async () => {
  const { api } = await renderQueue([buildLeaveItem({ version: 3 })]);

  await pressButton(/^Approve:/);

  expect(api.getRequests(DECISION_ROUTE)).toMatchObject([
    { path: '/requests/leave-1/decision', body: { decision: 'approve', version: 3 } },
  ]);
});

test('an approved item leaves the queue even if the refresh fails', async () => {
  const { api } = await renderQueue([buildLeaveItem()]);
  await screen.findByText('Annual leave');
  api.setRoutes({ 'GET /approvals': failConnection });

  await pressButton(/^Approve:/);

  expect(await screen.findByText('All caught up')).toBeOnTheScreen();
});

test('a double tap does not approve the card that moves up', async () => {
  const { api } = await renderQueue([buildLeaveItem(), buildPunchItem()]);

  await pressButton(/^Approve:.*Leave/);
  await pressButton(/^Approve:.*Punch/);

  expect(api.getRequests(DECISION_ROUTE)).toHaveLength(1);
});

test('a refused approval shows the reason on its card', async () => {
  const refusal = buildApiError(409, 'leave_overlap', 'This overlaps approved leave.');
  await renderQueue([buildLeaveItem()], { [DECISION_ROUTE]: refusal });

  await pressButton(/^Approve:/);

  expect(await screen.findByText('This overlaps approved leave.')).toBeOnTheScreen();
});

test('an item edited meanwhile is shown again with its new values', async () => {
  const { api } = await renderQueue([buildLeaveItem()], { [DECISION_ROUTE]: STALE_VERSION });
  await screen.findByText('Annual leave');
  const editedItem = buildLeaveItem({ version: 2, request: buildLeaveRequest({ type: 'unpaid' }) });
  api.setRoutes({ 'GET /approvals': buildPage([editedItem]) });

  await pressButton(/^Approve:/);

  expect(await screen.findByText('Unpaid leave')).toBeOnTheScreen();
  expect(screen.getByText('This request was edited.')).toBeOnTheScreen();
});

test('an item decided meanwhile says so', async () => {
  await renderQueue([buildLeaveItem()], { [DECISION_ROUTE]: NOT_PENDING });

  await pressButton(/^Approve:/);

  expect(await screen.findByText(/decided or withdrawn in the meantime/)).toBeOnTheScreen();
});

test('a rejection with a blank comment is not sent', async () => {
  const { api } = await renderQueue([buildLeaveItem()]);

  await rejectWithComment('   ');

  expect(await screen.findByText('Add a comment that says why.')).toBeOnTheScreen();
  expect(api.getRequests(DECISION_ROUTE)).toEqual([]);
});

test('a rejection sends its comment', async () => {
  const { api } = await renderQueue([buildLeaveItem()]);

  await rejectWithComment('Stocktake that week.');

  expect(api.getRequests(DECISION_ROUTE)[0]?.body).toEqual({
    decision: 'reject',
    version: 1,
    comment: 'Stocktake that week.',
  });
});

test('a comment survives a conflict that closes the sheet', async () => {
  await renderQueue([buildLeaveItem()], { [DECISION_ROUTE]: STALE_VERSION });
  await rejectWithComment('Stocktake that week.');
  await screen.findByText('This request was edited.');

  await pressButton(/^Reject:/);

  expect(screen.getByLabelText('Comment')).toHaveDisplayValue('Stocktake that week.');
});

test('rejecting a punch offers to correct its shift', async () => {
  const { navigation } = await renderQueue([buildPunchItem()]);
  await rejectWithComment('You were not on site.');

  await pressButton('Correct the shift');

  expect(navigation.getCurrentRoute()).toMatchObject({
    name: 'CorrectionForm',
    params: { shiftId: 'shift-1' },
  });
});

test('the rejection’s comment is the correction’s initial reason', async () => {
  await renderQueue([buildPunchItem()], { 'GET /shifts/{id}': buildShiftDetail() });
  await rejectWithComment('You arrived at 09:30.');

  await pressButton('Correct the shift');

  expect(await screen.findByLabelText('Reason')).toHaveDisplayValue('You arrived at 09:30.');
});

test('a correction refused for a locked day leads to the period lock', async () => {
  const { navigation } = await renderQueue([buildCorrectionItem()], {
    [DECISION_ROUTE]: PERIOD_LOCKED,
  });
  await pressButton(/^Approve:/);

  await pressButton('Open period lock');

  expect(navigation.getCurrentRoute()?.name).toBe('PeriodLock');
});

test('the refusal for a locked day is gone on return from the period lock', async () => {
  await renderQueue([buildCorrectionItem()], { [DECISION_ROUTE]: PERIOD_LOCKED });
  await pressButton(/^Approve:/);
  await pressButton('Open period lock');

  await pressButton('Back');

  await screen.findByRole('button', { name: /^Approve:/ });
  expect(screen.queryByText('That day is locked.')).not.toBeOnTheScreen();
});
