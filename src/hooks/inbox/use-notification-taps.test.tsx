import { advanceTime, renderScreen } from '@test/render';

/** Taps a system notification while Profile is shown, and returns the resulting route. */
async function tapNotification(data: Record<string, unknown>) {
  const { adapters, navigation } = await renderScreen(
    'Tabs',
    { screen: 'Profile' },
    { role: 'manager' },
  );
  jest.mocked(adapters.notifications.watchTaps).mock.lastCall?.[0](data);
  await advanceTime(1);
  return navigation.getCurrentRoute();
}

test.each([
  ['request_approved', 'leave', 'RequestDetail', { kind: 'leave', requestId: '7' }],
  ['request_rejected', 'correction', 'CorrectionDetail', { correctionId: '7' }],
  ['request_submitted', 'expense', 'ApprovalDetail', { itemId: '7' }],
  ['auto_closed', 'shift', 'ShiftDetail', { shiftId: '7' }],
  ['account_deleted', 'member', 'MemberDetail', { memberId: '7' }],
])('%s with subject %s opens %s', async (kind, subjectType, name, params) => {
  const route = await tapNotification({ id: 'notification-1', kind, subjectType, subjectId: '7' });

  expect(route).toMatchObject({ name, params });
});

test('the device’s reminder opens Clock', async () => {
  expect(await tapNotification({ kind: 'long_shift' })).toMatchObject({ name: 'Clock' });
});

test('a notification without a subject opens nothing', async () => {
  expect(await tapNotification({})).toMatchObject({ name: 'Profile' });
});
