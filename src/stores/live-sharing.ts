import { create } from 'zustand';

import type { Adapters } from '@/adapters';
import type { DeviceFix } from '@/adapters/location';
import { getRefusal } from '@/api/errors';
import { updateLivePosition } from '@/api/generated';
import { getClockOptions, getMeOptions } from '@/api/generated/@tanstack/react-query.gen';
import { queryClient } from '@/api/query-client';
import { deriveClockView, isSharingPosition } from '@/lib/clock/clock-view';
import { MINUTE_MS } from '@/lib/durations';
import { isUnsent, usePunchQueue } from '@/stores/punch-queue';

export const SHARING_INTERVAL_MS = 5 * MINUTE_MS;

// Android delivers a fix slightly before or after the interval; iOS delivers fixes continuously.
const MIN_UPLOAD_GAP_MS = SHARING_INTERVAL_MS - 15_000;

/** The monotonic time of the latest upload, or null when the next fix is to be uploaded. */
export const useLastUploadUptimeMs = create<number | null>(() => null);

function isSharingNow(): boolean {
  const me = queryClient.getQueryData(getMeOptions().queryKey);
  const clock = queryClient.getQueryData(getClockOptions().queryKey);
  if (!me?.member || !me.organisation || !clock) {
    return false;
  }
  const unsentPunches = usePunchQueue.getState().punches.filter(isUnsent);
  const view = deriveClockView(clock, unsentPunches, me.organisation.timeZone, Date.now());
  return isSharingPosition(me.member, view);
}

function isUploadDue(uptimeMs: number): boolean {
  // The server refuses a position until it has the punch that opened the shift or ended the break.
  if (usePunchQueue.getState().punches.some(isUnsent)) {
    return false;
  }
  return uptimeMs - (useLastUploadUptimeMs.getState() ?? -Infinity) >= MIN_UPLOAD_GAP_MS;
}

/** Fetches with no screen mounted too, so that the next launch does not resume the reads. */
async function refreshSharingState(): Promise<void> {
  await Promise.all([
    queryClient.prefetchQuery({ ...getMeOptions(), staleTime: 0, retry: false }),
    queryClient.prefetchQuery({ ...getClockOptions(), staleTime: 0, retry: false }),
  ]);
}

/** Handles one fix of the background location task, and stops the task when sharing has ended. */
export async function shareFix(adapters: Adapters, { lat, lon }: DeviceFix): Promise<void> {
  if (!isSharingNow()) {
    await adapters.backgroundLocation.stopUpdates();
    return;
  }
  const uptimeMs = adapters.system.getUptimeMs();
  if (!isUploadDue(uptimeMs)) {
    return;
  }
  useLastUploadUptimeMs.setState(uptimeMs);
  try {
    await updateLivePosition({ body: { lat, lon } });
  } catch (error) {
    const refusal = getRefusal(error);
    if (refusal !== null && refusal.status < 500) {
      await adapters.backgroundLocation.stopUpdates();
      await refreshSharingState();
    }
  }
}
