import { endSession, startSession } from '@/stores/session-lifecycle';

import { browserAdapters } from '../adapters';
import { showDueNotifications } from '../adapters/notifications';
import { runPeriodicTask } from '../adapters/periodic-task';
import { installDeviceClock } from './device-clock';
import { useActivity, useSettings } from './stores';

const PERMISSION_KEYS = ['locationAccess', 'cameraAccess', 'notificationAccess'] as const;

/** Starts the simulated phone in the window that runs the app. */
export function startSimulation(): void {
  installDeviceClock();
  useActivity.setState({ locationWatchCount: 0, hasBackgroundUpdates: false });
  window.setInterval(showDueNotifications, 1000);

  // On a phone a permission changes outside the app, which then returns to the foreground.
  useSettings.subscribe((settings, previousSettings) => {
    if (PERMISSION_KEYS.some((key) => settings[key] !== previousSettings[key])) {
      document.dispatchEvent(new Event('visibilitychange', { bubbles: true }));
    }
  });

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
