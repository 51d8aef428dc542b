import { act, fireEvent, screen, userEvent, within } from '@testing-library/react-native';

import type { ShiftDetail } from '@/api/generated';
import { saveQueuedPunch } from '@/stores/punch-queue';
import { buildMe, buildOrganisation } from '@test/builders/account';
import { buildClock, buildQueuedPunch } from '@test/builders/clock';
import { buildCorrection, buildShiftDetail, buildTimesheet } from '@test/builders/timesheet';
import { buildApiError, failConnection } from '@test/fake-api';
import { pressButton } from '@test/interactions';
import { pickDateTime, type RenderOptions, renderScreen } from '@test/render';

const OPEN_SHIFT = { state: 'open', endAt: null, netMin: null } as const;

interface FormOptions extends RenderOptions {
  params?: ReactNavigation.RootParamList['CorrectionForm'];
  shift?: Partial<ShiftDetail>;
}

async function renderForm({
  params = { shiftId: 'shift-1' },
  shift,
  routes,
  ...options
}: FormOptions = {}) {
  const phone = await renderScreen('CorrectionForm', params, {
    ...options,
    routes: {
      'GET /clock': buildClock(),
      'GET /shifts': buildTimesheet([buildShiftDetail(shift)]),
      'GET /shifts/{id}': buildShiftDetail(shift),
      'GET /corrections/duration': { elapsedMin: 540 },
      'POST /corrections': buildCorrection(),
      ...routes,
    },
  });
  await screen.findByLabelText('Reason');
  return { ...phone, getSentBody: () => phone.api.getRequests('POST /corrections')[0]?.body };
}

async function pickTime(fieldName: RegExp, time: string) {
  await pressButton(fieldName);
  await pickDateTime(time);
}

async function submitWithReason(buttonName = 'Send for approval') {
  await fireEvent.changeText(screen.getByLabelText('Reason'), 'Late delivery');
  await pressButton(buttonName);
}

test('a request is sent with local times, which the server converts', async () => {
  const { getSentBody } = await renderForm();

  await pickTime(/^End:/, '18:00');
  await fireEvent.changeText(screen.getByLabelText('Unpaid break (min)'), '30');
  await submitWithReason();

  expect(getSentBody()).toMatchObject({
    shiftId: 'shift-1',
    localStartAt: '2027-01-06T09:00',
    localEndAt: '2027-01-06T18:00',
    unpaidBreakMin: 30,
    paidBreakMin: 0,
    reason: 'Late delivery',
  });
});

test('the net time is the duration from the server less the unpaid break', async () => {
  await renderForm({ shift: { unpaidBreakMin: 45 } });

  expect(await screen.findByText('8 h 15 min')).toBeOnTheScreen();
});

test('a request without a reason is not sent', async () => {
  const { getSentBody } = await renderForm();

  await pressButton('Send for approval');

  expect(screen.getByText('Give a reason.')).toBeOnTheScreen();
  expect(getSentBody()).toBeUndefined();
});

test('an auto-closed shift asks for its real end', async () => {
  await renderForm({ shift: { autoClosed: true } });

  await submitWithReason();

  expect(screen.getByText('Choose a time.')).toBeOnTheScreen();
});

test('a missing shift is added at the only site of the worker', async () => {
  const { getSentBody } = await renderForm({ params: { prefill: { date: '2027-01-05' } } });

  await pickTime(/^Start:/, '22:00');
  await pickTime(/^End:/, '06:00');
  await submitWithReason();

  expect(getSentBody()).toMatchObject({ siteId: 'site-1', localEndAt: '2027-01-06T06:00' });
});

test('a refused clock-out prefills the end of its shift', async () => {
  await renderForm({ params: { refusedPunchId: 'queued-1' }, shift: { autoClosed: true } });
  const punch = {
    kind: 'out',
    deviceAt: '2027-01-06T17:20:00Z',
    refusalMessage: 'Locked',
  } as const;

  await act(() => saveQueuedPunch(buildQueuedPunch(punch)));

  expect(await screen.findByRole('button', { name: 'End: 18:20' })).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: 'Start: 09:00' })).toBeOnTheScreen();
});

test('a refusal is shown', async () => {
  const refusal = buildApiError(409, 'shift_overlap', 'These times overlap another shift.');
  await renderForm({ routes: { 'POST /corrections': refusal } });

  await submitWithReason();

  expect(await screen.findByText('These times overlap another shift.')).toBeOnTheScreen();
});

test('times that both the preview and the submission refuse give one message', async () => {
  const refusal = buildApiError(422, 'invalid_input', 'The shift can’t end in the future.');
  await renderForm({
    routes: { 'GET /corrections/duration': refusal, 'POST /corrections': refusal },
  });

  await submitWithReason();

  expect(screen.getAllByText('The shift can’t end in the future.')).toHaveLength(1);
});

test('a refused form keeps its values', async () => {
  await renderForm({
    routes: { 'POST /corrections': buildApiError(409, 'shift_overlap', 'Overlap.') },
  });

  await submitWithReason();

  expect(screen.getByLabelText('Reason')).toHaveDisplayValue('Late delivery');
});

test('a request that could not be sent is restored as a draft', async () => {
  const { navigation } = await renderForm({ routes: { 'POST /corrections': failConnection } });
  await submitWithReason();

  await pressButton('Back');
  await act(async () => navigation.navigate('CorrectionForm', { shiftId: 'shift-1' }));

  expect(await screen.findByText('Draft restored')).toBeOnTheScreen();
  expect(screen.getByLabelText('Reason')).toHaveDisplayValue('Late delivery');
});

test('a worker is told that a locked day needs an unlock', async () => {
  const organisation = buildOrganisation({ lockedThrough: '2027-01-06' });

  await renderForm({ me: buildMe({ organisation }) });

  expect(screen.getByText(/A manager has to unlock the day/)).toBeOnTheScreen();
});

test('a manager applies a correction to the shift of a member', async () => {
  const { getSentBody } = await renderForm({
    role: 'manager',
    shift: { memberId: 'member-2' },
    routes: { 'POST /corrections': buildCorrection({ status: 'approved' }) },
  });

  await submitWithReason('Apply correction');

  expect(getSentBody()).toMatchObject({ memberId: 'member-2' });
  expect(await screen.findByText('Timesheet corrected')).toBeOnTheScreen();
});

test('a manager removes a shift with a reason', async () => {
  const { getSentBody } = await renderForm({ role: 'manager', shift: { memberId: 'member-2' } });

  await pressButton('Remove this shift');
  const sheet = within(screen.getByLabelText('Remove this shift?'));
  await fireEvent.changeText(sheet.getByLabelText('Reason'), 'Clocked in by mistake');
  await userEvent.press(sheet.getByRole('button', { name: 'Remove shift' }));

  expect(getSentBody()).toMatchObject({ void: true, reason: 'Clocked in by mistake' });
});

test('an open shift is described by its clock-in', async () => {
  await renderForm({ shift: OPEN_SHIFT });

  expect(screen.getByText('Clocked in at 09:00, no clock-out')).toBeOnTheScreen();
});

test.each<[string, string, Partial<ShiftDetail>]>([
  ['an open', 'Missed the clock-out.', OPEN_SHIFT],
  ['an auto-closed', 'Missed the clock-out.', { autoClosed: true }],
  ['a clocked-out', '', {}],
])('a day later, the reason for %s shift starts as "%s"', async (_, expected, shift) => {
  await renderForm({ shift, now: '2027-01-07T08:00:00Z' });

  expect(screen.getByLabelText('Reason')).toHaveDisplayValue(expected);
});

test('a shift that began an hour ago has not missed its clock-out', async () => {
  await renderForm({ shift: OPEN_SHIFT, now: '2027-01-06T09:00:00Z' });

  expect(screen.getByLabelText('Reason')).toHaveDisplayValue('');
});
