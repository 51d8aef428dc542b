import { focusManager } from '@tanstack/react-query';
import { useEffect } from 'react';

import type { NotificationsAdapter } from '@/adapters/notifications';
import { getChangedOperations, INBOX_OPERATIONS, LIVE_OPERATIONS } from '@/api/event-operations';
import { connectEventSocket } from '@/api/event-socket';
import type { ServerEvent } from '@/api/generated';
import { invalidateOperations } from '@/api/query-client';
import { createQueryRefresher, type QueryRefresher } from '@/api/query-refresher';
import { runUnattended } from '@/api/unattended';
import { moveCachedLivePosition } from '@/hooks/team/use-live-positions';
import { useAdapters } from '@/hooks/use-adapters';
import { useIsOnline } from '@/hooks/use-is-online';
import { useSessionToken } from '@/stores/session';
import { showNotificationOnce, showUnreadNotifications } from '@/stores/shown-notifications';

async function applyEvent(
  event: ServerEvent,
  refresher: QueryRefresher,
  notifications: NotificationsAdapter,
): Promise<void> {
  switch (event.type) {
    case 'ready':
      refresher.requestRefresh(LIVE_OPERATIONS);
      await showUnreadNotifications(notifications);
      break;
    case 'change':
      refresher.requestRefresh(getChangedOperations(event));
      break;
    case 'notification':
      refresher.requestRefresh(INBOX_OPERATIONS);
      await showNotificationOnce(notifications, event);
      break;
    case 'live_position':
      moveCachedLivePosition(event);
      break;
    case 'heartbeat':
      break;
  }
}

/** Keeps the event socket open while the phone is online, and applies its events. */
export function useServerEvents(): void {
  const { crashReports, network, notifications } = useAdapters();
  const token = useSessionToken();
  const isOnline = useIsOnline();

  useEffect(() => {
    if (token === null || !isOnline) {
      return undefined;
    }
    const refresher = createQueryRefresher();
    const socket = connectEventSocket({
      network,
      token,
      onEvent: (event) => {
        runUnattended(applyEvent(event, refresher, notifications), crashReports);
      },
      onAccessEnded: () => void invalidateOperations('getMe'),
    });
    // The system can drop a suspended app's connection without a close event.
    const unsubscribeFromFocus = focusManager.subscribe((isFocused) => {
      if (isFocused) {
        socket.reconnect();
      }
    });
    return () => {
      unsubscribeFromFocus();
      socket.disconnect();
      refresher.stop();
    };
  }, [crashReports, network, notifications, token, isOnline]);
}
