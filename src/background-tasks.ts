import type { Adapters } from '@/adapters';
import { shareFix } from '@/stores/live-sharing';
import { sendQueuedPunches } from '@/stores/punch-sending';
import { showUnreadNotifications } from '@/stores/shown-notifications';

/** The system can start these tasks with no screen mounted, so each loads the stored state. */
export function defineBackgroundTasks(
  adapters: Adapters,
  loadStoredState: () => Promise<void>,
): void {
  adapters.backgroundLocation.defineTask(async (fix) => {
    await loadStoredState();
    await shareFix(adapters, fix);
  });

  adapters.periodicTask.defineTask(async () => {
    await loadStoredState();
    await sendQueuedPunches(adapters);
    await showUnreadNotifications(adapters.notifications);
  });
}
