import { focusManager } from '@tanstack/react-query';

import type { Adapters } from '@/adapters';
import type { LocationAdapter } from '@/adapters/location';
import { canReadLocation } from '@/lib/clock/location-access';
import { isUsableAccuracy } from '@/lib/clock/zone';
import { watchPosition } from '@/stores/position';
import type { QueuedPunch } from '@/stores/punch-queue';

const FIX_TIMEOUT_MS = 10_000;

type FixEvidence = Pick<QueuedPunch, 'fix' | 'mocked'>;
export type PunchEvidence = FixEvidence & Pick<QueuedPunch, 'wifiName' | 'onWifi'>;

export const NO_EVIDENCE: PunchEvidence = {
  fix: null,
  mocked: false,
  wifiName: null,
  onWifi: false,
};

/** Resolves with the first usable fix, or with the most accurate one after `FIX_TIMEOUT_MS`. */
async function readFix(location: LocationAdapter): Promise<FixEvidence> {
  const evidence: FixEvidence = { fix: null, mocked: false };
  if (!canReadLocation(await location.getAccess())) {
    return evidence;
  }

  const cleanups: (() => void)[] = [];
  await new Promise<void>((resolve) => {
    const timer = setTimeout(resolve, FIX_TIMEOUT_MS);
    cleanups.push(
      () => {
        clearTimeout(timer);
      },
      // The timer pauses with a suspended app, whose next fix could come from anywhere.
      focusManager.subscribe((isForeground) => {
        if (!isForeground) {
          resolve();
        }
      }),
      watchPosition(location, ({ lat, lon, accuracyM, mocked }) => {
        evidence.mocked ||= mocked;
        if (accuracyM !== null && accuracyM <= (evidence.fix?.accuracyM ?? Infinity)) {
          evidence.fix = { lat, lon, accuracyM };
        }
        if (isUsableAccuracy(accuracyM)) {
          resolve();
        }
      }),
    );
  });
  cleanups.forEach((cleanUp) => {
    cleanUp();
  });
  return evidence;
}

/** Reads the fix and the Wi-Fi network for a punch. A source that fails is left empty. */
export async function collectPunchEvidence(adapters: Adapters): Promise<PunchEvidence> {
  const [fixEvidence, wifiConnection] = await Promise.all([
    readFix(adapters.location).catch(() => null),
    adapters.network.getWifiConnection().catch(() => null),
  ]);
  return { ...NO_EVIDENCE, ...fixEvidence, ...wifiConnection };
}
