import { create } from 'zustand';

import type { DeviceNotification, NotificationsAdapter } from '@/adapters/notifications';

import { answerPrompt } from '../simulation/permissions';
import { useActivity, useSettings } from '../simulation/stores';

/** The notification that is displayed over the app. */
export const useBanner = create<{ notification: DeviceNotification | null }>(() => ({
  notification: null,
}));

const tapListeners = new Set<(data: Record<string, unknown>) => void>();

function removeNotification(id: string): void {
  useActivity.setState(({ shownNotifications, scheduledNotifications }) => ({
    shownNotifications: shownNotifications.filter((shown) => shown.id !== id),
    scheduledNotifications: scheduledNotifications.filter((scheduled) => scheduled.id !== id),
  }));
  if (useBanner.getState().notification?.id === id) useBanner.setState({ notification: null });
}

function showNotification(notification: DeviceNotification): void {
  removeNotification(notification.id);
  if (useSettings.getState().notificationAccess !== 'granted') return;
  useActivity.setState(({ shownNotifications }) => ({
    shownNotifications: [...shownNotifications, notification],
  }));
  useBanner.setState({ notification });
}

export function showDueNotifications(): void {
  for (const { at, ...notification } of useActivity.getState().scheduledNotifications) {
    if (Date.parse(at) <= Date.now()) showNotification(notification);
  }
}

export function tapNotification(notification: DeviceNotification): void {
  removeNotification(notification.id);
  tapListeners.forEach((onTap) => onTap(notification.data));
}

export const fakeNotifications: NotificationsAdapter = {
  getAccess: async () => useSettings.getState().notificationAccess,
  getDeviceToken: async () => null,
  showNotification: async (notification) => showNotification(notification),
  cancelNotification: async (id) => removeNotification(id),

  async requestAccess() {
    answerPrompt('notificationAccess');
    return useSettings.getState().notificationAccess;
  },

  async scheduleNotification(notification, at) {
    removeNotification(notification.id);
    useActivity.setState(({ scheduledNotifications }) => ({
      scheduledNotifications: [
        ...scheduledNotifications,
        { ...notification, at: at.toISOString() },
      ],
    }));
  },

  async clearNotifications() {
    useActivity.setState({ shownNotifications: [], scheduledNotifications: [] });
    useBanner.setState({ notification: null });
  },

  watchTaps(onTap) {
    tapListeners.add(onTap);
    return () => tapListeners.delete(onTap);
  },
};
