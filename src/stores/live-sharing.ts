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

interface LiveSharingState {
  /** The monotonic time of the task's latest upload. */
  lastUploadUptimeMs: number;
  /** The latest fix that arrived while a punch was unsent. */
  deferredFix: DeviceFix | null;
}

const useLiveSharing = create<LiveSharingState>(() => ({
  lastUploadUptimeMs: -Infinity,
  deferredFix: null,
}));

export function resetLiveSharing(): void {
  useLiveSharing.setState(useLiveSharing.getInitialState());
}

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

/** Fetches with no screen mounted too, so that the next launch does not resume the reads. */
async function refreshSharingState(): Promise<void> {
  await Promise.all([
    queryClient.prefetchQuery({ ...getMeOptions(), staleTime: 0, retry: false }),
    queryClient.prefetchQuery({ ...getClockOptions(), staleTime: 0, retry: false }),
  ]);
}

async function uploadFix(adapters: Adapters, { lat, lon }: DeviceFix): Promise<void> {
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

/** Handles one fix of the background location task, and stops the task when sharing has ended. */
export async function shareFix(adapters: Adapters, fix: DeviceFix): Promise<void> {
  if (!isSharingNow()) {
    await adapters.backgroundLocation.stopUpdates();
    return;
  }
  // The server refuses a position until it has the punch that opened the shift or ended the break.
  if (usePunchQueue.getState().punches.some(isUnsent)) {
    useLiveSharing.setState({ deferredFix: fix });
    return;
  }
  const uptimeMs = adapters.system.getUptimeMs();
  if (uptimeMs - useLiveSharing.getState().lastUploadUptimeMs >= MIN_UPLOAD_GAP_MS) {
    useLiveSharing.setState({ lastUploadUptimeMs: uptimeMs, deferredFix: null });
    await uploadFix(adapters, fix);
  }
}

/** Uploads the fix that waited for the punch queue, without delaying the task's next upload. */
export async function shareDeferredFix(adapters: Adapters): Promise<void> {
  const { deferredFix } = useLiveSharing.getState();
  useLiveSharing.setState({ deferredFix: null });
  if (deferredFix) {
    await uploadFix(adapters, deferredFix);
  }
}
