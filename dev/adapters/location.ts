import type { BackgroundLocationAdapter, DeviceFix, LocationAdapter } from '@/adapters/location';

import { answerPrompt } from '../simulation/permissions';
import { computeFix } from '../simulation/position';
import { useActivity, useSettings } from '../simulation/stores';

const FIRST_FIX_DELAY_MS = 400;
const WATCH_INTERVAL_MS = 1000;
const APPROXIMATE_ACCURACY_M = 2000;

function readFix(): DeviceFix | null {
  const { locationAccess, position } = useSettings.getState();
  const { zone, locationReadCount } = useActivity.getState();
  useActivity.setState({ locationReadCount: locationReadCount + 1 });

  const fix = computeFix(position, zone);
  if (fix && locationAccess === 'approximate') return { ...fix, accuracyM: APPROXIMATE_ACCURACY_M };
  return locationAccess === 'granted' ? fix : null;
}

/** Reads a fix every `intervalMs` until the returned function is called. */
function pollFixes(intervalMs: number, onFix: (fix: DeviceFix) => void): () => void {
  let timeoutId = window.setTimeout(deliverFix, FIRST_FIX_DELAY_MS);

  function deliverFix(): void {
    timeoutId = window.setTimeout(deliverFix, intervalMs);
    const fix = readFix();
    if (fix) onFix(fix);
  }

  return () => window.clearTimeout(timeoutId);
}

const activeWatches = new Set<() => void>();

export const fakeLocation: LocationAdapter = {
  getAccess: async () => useSettings.getState().locationAccess,

  async requestAccess() {
    answerPrompt('locationAccess');
    return useSettings.getState().locationAccess;
  },

  watchFixes(onFix) {
    const stopPolling = pollFixes(WATCH_INTERVAL_MS, onFix);
    activeWatches.add(stopPolling);
    useActivity.setState({ locationWatchCount: activeWatches.size });
    return () => {
      stopPolling();
      activeWatches.delete(stopPolling);
      useActivity.setState({ locationWatchCount: activeWatches.size });
    };
  },
};

let runBackgroundTask: ((fix: DeviceFix) => Promise<void>) | undefined;
let stopBackgroundPolling: (() => void) | undefined;

export const fakeBackgroundLocation: BackgroundLocationAdapter = {
  defineTask(onFix) {
    runBackgroundTask = onFix;
  },

  async startUpdates(intervalMs) {
    stopBackgroundPolling ??= pollFixes(intervalMs, (fix) => void runBackgroundTask?.(fix));
    useActivity.setState({ hasBackgroundUpdates: true });
  },

  async stopUpdates() {
    stopBackgroundPolling?.();
    stopBackgroundPolling = undefined;
    useActivity.setState({ hasBackgroundUpdates: false });
  },
};
