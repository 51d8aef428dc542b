import * as Notifications from 'expo-notifications';
import { Platform } from 'react-native';

import type {
  DeviceNotification,
  NotificationAccess,
  NotificationsAdapter,
} from '@/adapters/notifications';

const CHANNEL_ID = 'default';

// Without a handler, a notification that arrives in the foreground is not displayed.
Notifications.setNotificationHandler({
  handleNotification: () =>
    Promise.resolve({
      shouldShowBanner: true,
      shouldShowList: true,
      shouldPlaySound: true,
      shouldSetBadge: false,
    }),
});

async function submitNotification(
  { id, ...content }: DeviceNotification,
  trigger: Notifications.NotificationTriggerInput,
): Promise<void> {
  await Notifications.scheduleNotificationAsync({
    identifier: id,
    content: { ...content, sound: true },
    trigger,
  });
}

export const notifications: NotificationsAdapter = {
  async getAccess(): Promise<NotificationAccess> {
    const permission = await Notifications.getPermissionsAsync();
    if (permission.granted) return 'granted';
    // Android 13 reports the status as denied before it has ever asked.
    return permission.canAskAgain ? 'undetermined' : 'denied';
  },

  async requestAccess(channelName) {
    // Android 13 shows the permission prompt only once a channel exists.
    if (Platform.OS === 'android') {
      await Notifications.setNotificationChannelAsync(CHANNEL_ID, {
        name: channelName,
        importance: Notifications.AndroidImportance.HIGH,
      });
    }
    return (await Notifications.requestPermissionsAsync()).granted ? 'granted' : 'denied';
  },

  async getDeviceToken() {
    try {
      const token = await Notifications.getDevicePushTokenAsync();
      return token.type === 'ios' || token.type === 'android'
        ? { platform: token.type, token: String(token.data) }
        : null;
    } catch {
      // Android rejects without Firebase, and iOS without a push entitlement.
      return null;
    }
  },

  showNotification: (notification) =>
    submitNotification(notification, Platform.OS === 'android' ? { channelId: CHANNEL_ID } : null),

  scheduleNotification: (notification, at) =>
    submitNotification(notification, {
      type: Notifications.SchedulableTriggerInputTypes.DATE,
      date: at,
      channelId: CHANNEL_ID,
    }),

  cancelNotification: (id) => Notifications.cancelScheduledNotificationAsync(id),

  async clearNotifications() {
    await Notifications.cancelAllScheduledNotificationsAsync();
    await Notifications.dismissAllNotificationsAsync();
  },

  watchTaps(onTap) {
    function reportTap(response: Notifications.NotificationResponse): void {
      // The library keeps the last response, which the next watcher would otherwise report again.
      Notifications.clearLastNotificationResponse();
      onTap(response.notification.request.content.data ?? {});
    }

    const launchResponse = Notifications.getLastNotificationResponse();
    if (launchResponse) reportTap(launchResponse);
    const subscription = Notifications.addNotificationResponseReceivedListener(reportTap);
    return () => subscription.remove();
  },
};
