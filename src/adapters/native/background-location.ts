import * as Location from 'expo-location';
import * as TaskManager from 'expo-task-manager';
import { AppState, Platform } from 'react-native';

import type { BackgroundLocationAdapter } from '@/adapters/location';
import { toDeviceFix } from '@/adapters/native/device-fix';

const TASK_NAME = 'share-live-position';

let latestStart: Promise<void> | undefined;

export const backgroundLocation: BackgroundLocationAdapter = {
  defineTask(onFix) {
    TaskManager.defineTask<{ locations?: Location.LocationObject[] } | null>(
      TASK_NAME,
      async ({ data }) => {
        const latestPosition = data?.locations?.at(-1);
        if (latestPosition) await onFix(toDeviceFix(latestPosition));
      },
    );
  },

  async startUpdates(intervalMs, notice) {
    // Android refuses a start from the background, even of a running task. In the foreground a
    // repeated start is needed: the registration outlives the process, but its service does not.
    const isInBackground = AppState.currentState === 'background';
    if (isInBackground && (await Location.hasStartedLocationUpdatesAsync(TASK_NAME))) return;

    latestStart = Location.startLocationUpdatesAsync(TASK_NAME, {
      accuracy: Location.Accuracy.High,
      distanceInterval: 0,
      // iOS ignores `timeInterval`, and defers updates only while the app is in the background.
      ...(Platform.OS === 'ios'
        ? { deferredUpdatesInterval: intervalMs }
        : { timeInterval: intervalMs }),
      pausesUpdatesAutomatically: false,
      showsBackgroundLocationIndicator: true,
      foregroundService: {
        notificationTitle: notice.title,
        notificationBody: notice.body,
        killServiceOnDestroy: false,
      },
    });
    await latestStart;
  },

  async stopUpdates() {
    // A start that is still in progress would otherwise register the task after this stop.
    await Promise.allSettled([latestStart]);
    // Stopping an unregistered task throws.
    if (await Location.hasStartedLocationUpdatesAsync(TASK_NAME)) {
      await Location.stopLocationUpdatesAsync(TASK_NAME);
    }
  },
};
