import * as Location from 'expo-location';
import { AppState, Platform } from 'react-native';

import type { DeviceFix } from '@/adapters/location';
import { toDeviceFix } from '@/adapters/native/device-fix';

const WATCH_OPTIONS: Location.LocationOptions = {
  accuracy: Location.Accuracy.High,
  timeInterval: 1000,
  // With any larger distance, a stationary Android phone gets no updates.
  distanceInterval: 0,
  mayShowUserSettingsDialog: false,
};
const MAX_FIX_AGE_MS = 5000;
const IOS_MIN_WATCH_DURATION_MS = 500;

/** Android can stamp a fix with satellite time, so only on iOS does the device clock give its age. */
function isCachedFix(position: Location.LocationObject): boolean {
  return Platform.OS === 'ios' && Date.now() - position.timestamp > MAX_FIX_AGE_MS;
}

/** iOS starts updates after the subscription resolves; removing it sooner leaves them running. */
async function waitUntilRemovable(): Promise<void> {
  if (Platform.OS === 'ios') {
    await new Promise((resolve) => setTimeout(resolve, IOS_MIN_WATCH_DURATION_MS));
  }
}

function startWatch(onFix: (fix: DeviceFix) => void): () => void {
  let isStopped = false;
  const removableSubscription = Location.watchPositionAsync(WATCH_OPTIONS, (position) => {
    if (!isStopped && !isCachedFix(position)) onFix(toDeviceFix(position));
  }).then(
    (subscription) => waitUntilRemovable().then(() => subscription),
    // A watch is refused without permission. The caller gets no fix, and `getAccess` says why.
    () => null,
  );

  return () => {
    isStopped = true;
    void removableSubscription.then((subscription) => subscription?.remove());
  };
}

export function watchFixes(onFix: (fix: DeviceFix) => void): () => void {
  let stopWatch = startWatch(onFix);
  // iOS can end a watch silently while the app is in the background.
  const appStateSubscription = AppState.addEventListener('change', (state) => {
    if (state !== 'active') return;
    stopWatch();
    stopWatch = startWatch(onFix);
  });

  return () => {
    appStateSubscription.remove();
    stopWatch();
  };
}
