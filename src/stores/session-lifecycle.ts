import type { Adapters } from '@/adapters';
import { createRequestHeaders } from '@/api/client';
import { getMe } from '@/api/generated';
import { getMeQueryKey } from '@/api/generated/@tanstack/react-query.gen';
import { isOperationQuery, queryClient } from '@/api/query-client';
import { deleteQueryCache, restoreQueryCache } from '@/api/query-persistence';
import { clearAccountStores, restoreAccountStores } from '@/stores/account-store';
import { resetLiveSharing } from '@/stores/live-sharing';
import { cancelLongShiftReminder } from '@/stores/long-shift-reminder';
import { loadPunchQueue, unloadPunchQueue } from '@/stores/punch-queue';
import { useSession, useSessionToken } from '@/stores/session';

/**
 * Loads what the device holds for the signed-in account, with no request. Rejects if the session or
 * the punch queue is unreadable, because a new punch would then overtake the stored ones.
 */
export async function restoreSession(): Promise<void> {
  await useSession.persist.rehydrate();
  if (!useSession.persist.hasHydrated()) {
    throw new Error('The stored session could not be read');
  }
  const { email } = useSession.getState();
  if (email !== null) {
    await Promise.all([restoreQueryCache(email), restoreAccountStores(), loadPunchQueue(email)]);
  }
}

export async function startSession(adapters: Adapters, token: string): Promise<void> {
  const { data: me } = await getMe({ headers: createRequestHeaders(token) });
  await adapters.tokenStorage.writeToken(token);
  await loadPunchQueue(me.email);
  queryClient.setQueryData(getMeQueryKey(), me);
  useSessionToken.setState(token);
  useSession.setState({ email: me.email });
}

/** Stops what a removed member's last shift left running, and drops that organisation's data. */
export async function endMembership(adapters: Adapters): Promise<void> {
  queryClient.removeQueries({
    type: 'inactive',
    predicate: (query) => !isOperationQuery(query, ['getMe']),
  });
  await Promise.allSettled([
    adapters.backgroundLocation.stopUpdates(),
    cancelLongShiftReminder(adapters.notifications),
  ]);
}

/** Removes the account from the device, except its unsent punches, which its next sign-in resumes. */
export async function endSession(adapters: Adapters): Promise<void> {
  useSession.setState({ email: null });
  useSessionToken.setState(null);
  queryClient.clear();
  clearAccountStores();
  unloadPunchQueue();
  resetLiveSharing();
  // One step that fails must not prevent the others.
  await Promise.allSettled([
    adapters.backgroundLocation.stopUpdates(),
    adapters.tokenStorage.deleteToken(),
    adapters.periodicTask.unregisterTask(),
    adapters.notifications.clearNotifications(),
    adapters.files.clearCache(),
    deleteQueryCache(),
  ]);
}
