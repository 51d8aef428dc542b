import { describePlatform } from '@test/platform';

import { notifications } from '@/adapters/native/notifications';

jest.mock('expo-notifications', () => ({
  AndroidImportance: { HIGH: 6 },
  SchedulableTriggerInputTypes: { DATE: 'date' },
  addNotificationResponseReceivedListener: jest.fn(),
  cancelAllScheduledNotificationsAsync: jest.fn(),
  clearLastNotificationResponse: jest.fn(),
  dismissAllNotificationsAsync: jest.fn(),
  getDevicePushTokenAsync: jest.fn(),
  getLastNotificationResponse: jest.fn(),
  getPermissionsAsync: jest.fn(),
  requestPermissionsAsync: jest.fn(async () => ({ granted: false })),
  scheduleNotificationAsync: jest.fn(),
  setNotificationChannelAsync: jest.fn(),
  setNotificationHandler: jest.fn(),
}));

const library = jest.requireMock('expo-notifications');
const [foregroundHandler] = library.setNotificationHandler.mock.lastCall;
const NOTIFICATION = {
  id: 'reminder',
  title: 'Still working?',
  body: 'Clock out.',
  data: { shiftId: '1' },
};
const TAP_RESPONSE = { notification: { request: { content: NOTIFICATION } } };

test('a notification is displayed in the foreground too', async () => {
  expect(await foregroundHandler.handleNotification()).toMatchObject({ shouldShowBanner: true });
});

test.each([
  [{ granted: true }, 'granted'],
  [{ granted: false, canAskAgain: true }, 'undetermined'],
  [{ granted: false, canAskAgain: false }, 'denied'],
])('permission %j is %s', async (permission, expectedAccess) => {
  library.getPermissionsAsync.mockResolvedValue(permission);

  expect(await notifications.getAccess()).toBe(expectedAccess);
});

test('a refused prompt is denied', async () => {
  expect(await notifications.requestAccess('Updates')).toBe('denied');
});

test('the device token comes with its platform', async () => {
  library.getDevicePushTokenAsync.mockResolvedValue({ type: 'ios', data: 'abc' });

  expect(await notifications.getDeviceToken()).toEqual({ platform: 'ios', token: 'abc' });
});

test('there is no device token without a push service', async () => {
  library.getDevicePushTokenAsync.mockRejectedValue(new Error('FirebaseApp is not initialized'));

  expect(await notifications.getDeviceToken()).toBeNull();
});

test('a notification is scheduled under its id for its time', async () => {
  const at = new Date('2027-03-02T01:00:00Z');

  await notifications.scheduleNotification(NOTIFICATION, at);

  expect(library.scheduleNotificationAsync.mock.lastCall[0]).toMatchObject({
    identifier: 'reminder',
    content: { title: 'Still working?', data: { shiftId: '1' } },
    trigger: { type: 'date', date: at },
  });
});

test('clearing removes scheduled and displayed notifications', async () => {
  await notifications.clearNotifications();

  expect(library.cancelAllScheduledNotificationsAsync).toHaveBeenCalledTimes(1);
  expect(library.dismissAllNotificationsAsync).toHaveBeenCalledTimes(1);
});

test('a tap reports the data of its notification', () => {
  const onTap = jest.fn();
  notifications.watchTaps(onTap);

  library.addNotificationResponseReceivedListener.mock.lastCall[0](TAP_RESPONSE);

  expect(onTap.mock.calls).toEqual([[{ shiftId: '1' }]]);
});

test('the tap that launched the app is consumed', () => {
  library.getLastNotificationResponse.mockReturnValueOnce(TAP_RESPONSE);
  const onTap = jest.fn();

  notifications.watchTaps(onTap);

  expect(onTap).toHaveBeenCalledWith({ shiftId: '1' });
  expect(library.clearLastNotificationResponse).toHaveBeenCalledTimes(1);
});

describePlatform('android', () => {
  test('the channel exists before the prompt is shown', async () => {
    await notifications.requestAccess('Updates');

    const [promptCallOrder] = library.requestPermissionsAsync.mock.invocationCallOrder;
    expect(library.setNotificationChannelAsync.mock.invocationCallOrder[0]).toBeLessThan(
      promptCallOrder,
    );
  });

  test('an immediate notification uses the channel', async () => {
    await notifications.showNotification(NOTIFICATION);

    expect(library.scheduleNotificationAsync.mock.lastCall[0].trigger).toEqual({
      channelId: 'default',
    });
  });
});

describePlatform('ios', () => {
  test('an immediate notification has no trigger', async () => {
    await notifications.showNotification(NOTIFICATION);

    expect(library.scheduleNotificationAsync.mock.lastCall[0].trigger).toBeNull();
  });
});
