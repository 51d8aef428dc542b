import { z } from 'zod';

import type { NotificationsAdapter } from '@/adapters/notifications';
import { listNotifications, type NotificationEvent } from '@/api/generated';
import { createAccountStore } from '@/stores/account-store';
import { isRemindedByDevice } from '@/stores/long-shift-reminder';
import { useSession } from '@/stores/session';

/** The most banners that one fetch shows. The inbox lists the rest. */
const MAX_BANNER_COUNT = 5;
const FETCH_LIMIT = 50;
const MAX_REMEMBERED_ID_COUNT = 200;

type Push = Omit<NotificationEvent, 'type'>;

const useShownNotifications = createAccountStore(
  'shown-notifications',
  1,
  z.object({
    shownIds: z.array(z.string()),
    /** The creation time of the newest fetched notification. Null before the first fetch. */
    fetchedThroughMs: z.number().nullable(),
  }),
  { shownIds: [], fetchedThroughMs: null },
);

/** Shows `push`, unless the socket, a fetch or the device's own reminder has shown it already. */
export async function showNotificationOnce(
  notifications: NotificationsAdapter,
  { id, title, body, kind, subjectType, subjectId, createdAt }: Push,
): Promise<void> {
  const { shownIds } = useShownNotifications.getState();
  if (shownIds.includes(id) || (kind === 'long_shift' && isRemindedByDevice(createdAt))) {
    return;
  }
  useShownNotifications.setState({ shownIds: [id, ...shownIds].slice(0, MAX_REMEMBERED_ID_COUNT) });
  const data = { id, kind, subjectType, subjectId };
  await notifications.showNotification({ id, title, body, data });
}

/**
 * Shows the unread notifications that arrived while the socket was closed. The first fetch after
 * sign-in shows none, because those predate this device's session.
 */
export async function showUnreadNotifications(notifications: NotificationsAdapter): Promise<void> {
  const { email } = useSession.getState();
  const { data } = await listNotifications({ query: { unread: true, limit: FETCH_LIMIT } });
  // A response that arrives after sign-out must not reach the next account.
  if (useSession.getState().email !== email) {
    return;
  }
  const { fetchedThroughMs } = useShownNotifications.getState();
  const creationTimesMs = data.items.map((item) => Date.parse(item.createdAt));
  useShownNotifications.setState({
    fetchedThroughMs: Math.max(fetchedThroughMs ?? 0, ...creationTimesMs),
  });
  if (fetchedThroughMs === null) {
    return;
  }
  const newestFirst = data.items
    .filter((item) => !item.muted && Date.parse(item.createdAt) > fetchedThroughMs)
    .slice(0, MAX_BANNER_COUNT);
  for (const item of newestFirst.reverse()) {
    await showNotificationOnce(notifications, item);
  }
}
