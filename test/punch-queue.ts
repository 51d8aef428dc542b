import { act } from '@testing-library/react-native';

import { type QueuedPunch, saveQueuedPunch } from '@/stores/punch-queue';
import { buildQueuedPunch } from '@test/builders/clock';

/** Stores `punches` in the queue, with the local ids `queued-0`, `queued-1` and so on. */
export async function queuePunches(...punches: Partial<QueuedPunch>[]) {
  for (const [sequence, punch] of punches.entries()) {
    const queuedPunch = buildQueuedPunch({ sequence, localId: `queued-${sequence}`, ...punch });
    await act(() => saveQueuedPunch(queuedPunch));
  }
}
