import { focusManager } from '@tanstack/react-query';

import type { Adapters } from '@/adapters';
import type { LocationAdapter } from '@/adapters/location';
import { canReadLocation } from '@/lib/clock/location-access';
import { isUsableAccuracy } from '@/lib/clock/zone';
import { watchPosition } from '@/stores/position';
import type { QueuedPunch } from '@/stores/punch-queue';
import { useSession } from '@/stores/session';

const FIX_TIMEOUT_MS = 10_000;

export type PunchEvidence = Pick<QueuedPunch, 'fix' | 'mocked' | 'wifiName' | 'onWifi'>;

export const NO_EVIDENCE: PunchEvidence = {
  fix: null,
  mocked: false,
  wifiName: null,
  onWifi: false,
};

/** Timers pause in a suspended app, and its next fix could come from anywhere. */
function canCollectEvidence(): boolean {
  return focusManager.isFocused() && useSession.getState().email !== null;
}

/** Resolves after `FIX_TIMEOUT_MS`, or earlier when the app is left or the user signs out. */
function waitForDeadline(signal: AbortSignal): Promise<void> {
  return new Promise((resolve) => {
    const timer = setTimeout(resolve, FIX_TIMEOUT_MS);
    signal.addEventListener('abort', () => clearTimeout(timer));
    for (const store of [focusManager, useSession]) {
      const unsubscribe = store.subscribe(() => {
        if (!canCollectEvidence()) {
          resolve();
        }
      });
      signal.addEventListener('abort', unsubscribe);
    }
  });
}

/** Keeps the most accurate fix in `evidence` until `signal` aborts. Resolves once one is usable. */
async function readFix(
  location: LocationAdapter,
  evidence: PunchEvidence,
  signal: AbortSignal,
): Promise<void> {
  if (!canReadLocation(await location.getAccess()) || signal.aborted) {
    return;
  }
  await new Promise<void>((resolve) => {
    const stopWatch = watchPosition(location, ({ lat, lon, accuracyM, mocked }) => {
      evidence.mocked ||= mocked;
      if (accuracyM !== null && accuracyM <= (evidence.fix?.accuracyM ?? Infinity)) {
        evidence.fix = { lat, lon, accuracyM };
      }
      if (isUsableAccuracy(accuracyM)) {
        resolve();
      }
    });
    signal.addEventListener('abort', stopWatch);
  });
}

/** Reads the fix and the Wi-Fi network for a punch. A source that fails or is late is left empty. */
export async function collectPunchEvidence(adapters: Adapters): Promise<PunchEvidence> {
  if (!canCollectEvidence()) {
    return NO_EVIDENCE;
  }
  const evidence = { ...NO_EVIDENCE };
  const controller = new AbortController();
  const readings = Promise.allSettled([
    readFix(adapters.location, evidence, controller.signal),
    adapters.network.getWifiConnection().then((connection) => Object.assign(evidence, connection)),
  ]);
  await Promise.race([readings, waitForDeadline(controller.signal)]);
  controller.abort();
  return { ...evidence };
}
