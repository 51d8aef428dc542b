import type { Adapters } from '@/adapters';
import { shareFix } from '@/stores/live-sharing';
import { sendQueuedPunches } from '@/stores/punch-sending';
import { showUnreadNotifications } from '@/stores/shown-notifications';

/** The system can start these tasks with no screen mounted, so each waits for `runtimeStart`. */
export function defineBackgroundTasks(adapters: Adapters, runtimeStart: Promise<void>): void {
  adapters.backgroundLocation.defineTask(async (fix) => {
    await runtimeStart;
    await shareFix(adapters, fix);
  });

  adapters.periodicTask.defineTask(async () => {
    await runtimeStart;
    await sendQueuedPunches(adapters);
    await showUnreadNotifications(adapters.notifications);
  });
}
