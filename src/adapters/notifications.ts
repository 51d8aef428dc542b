export type NotificationAccess = 'undetermined' | 'granted' | 'denied';

export interface DeviceNotification {
  /** Showing or scheduling the same `id` again replaces the earlier notification. */
  id: string;
  title: string;
  body: string;
  data: Record<string, unknown>;
}

export interface NotificationsAdapter {
  getAccess: () => Promise<NotificationAccess>;
  /** `channelName` labels the Android notification channel in the system settings. */
  requestAccess: (channelName: string) => Promise<NotificationAccess>;
  /** Resolves to null when the platform's push service is not configured. */
  getDeviceToken: () => Promise<{ platform: 'ios' | 'android'; token: string } | null>;
  showNotification: (notification: DeviceNotification) => Promise<void>;
  scheduleNotification: (notification: DeviceNotification, at: Date) => Promise<void>;
  cancelNotification: (id: string) => Promise<void>;
  /** Removes every scheduled and displayed notification. */
  clearNotifications: () => Promise<void>;
  /** Reports taps, including the one that launched the app, until the returned function is called. */
  watchTaps: (onTap: (data: Record<string, unknown>) => void) => () => void;
}
