import { useEffect } from 'react';
import { useTranslation } from 'react-i18next';

import type { NotificationsAdapter } from '@/adapters/notifications';
import { registerDeviceToken } from '@/api/generated';
import { runUnattended } from '@/api/unattended';
import { useNotificationAccess } from '@/hooks/inbox/use-notification-access';
import { useAdapters } from '@/hooks/use-adapters';
import { useIsOnline } from '@/hooks/use-is-online';

async function registerDevice(
  notifications: NotificationsAdapter,
  channelName: string,
): Promise<void> {
  // With access granted this shows no prompt. It creates the channel, which Android 12 and older
  // would otherwise lack because they grant access without being asked.
  await notifications.requestAccess(channelName);
  const deviceToken = await notifications.getDeviceToken();
  if (deviceToken) {
    await registerDeviceToken({ body: deviceToken });
  }
}

/** Sends the device's push token to the server whenever notifications are allowed and it can. */
export function useDeviceRegistration(): void {
  const { t } = useTranslation();
  const { crashReports, notifications } = useAdapters();
  const { access } = useNotificationAccess();
  const isOnline = useIsOnline();
  const channelName = t('inbox.channelName');

  useEffect(() => {
    if (access === 'granted' && isOnline) {
      runUnattended(registerDevice(notifications, channelName), crashReports);
    }
  }, [crashReports, notifications, access, isOnline, channelName]);
}
