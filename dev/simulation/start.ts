import { endSession, startSession } from '@/stores/session-lifecycle';

import { browserAdapters } from '../adapters';
import { showDueNotifications } from '../adapters/notifications';
import { runPeriodicTask } from '../adapters/periodic-task';
import { installDeviceClock } from './device-clock';
import { installFontScale } from './font-scale';
import { watchPermissionChanges } from './permissions';
import { useActivity, useSettings } from './stores';

/** Starts the simulated phone in the window that runs the app. */
export function startSimulation(): void {
  installDeviceClock();
  installFontScale();
  useActivity.setState({ locationWatchCount: 0, hasBackgroundUpdates: false });
  window.setInterval(showDueNotifications, 1000);
  watchPermissionChanges();

  window.simulation = {
    updateSettings: (changes) => useSettings.setState(changes),
    getActivity: useActivity.getState,
    runPeriodicTask,
    async switchSession(token) {
      await endSession(browserAdapters);
      await startSession(browserAdapters, token);
    },
  };
}
