import { randomUUID } from 'expo-crypto';

import type { Adapters } from '@/adapters';
import { collectPunchEvidence, NO_EVIDENCE } from '@/stores/punch-evidence';
import { type QueuedPunch, saveQueuedPunch, usePunchQueue } from '@/stores/punch-queue';
import { sendQueuedPunches } from '@/stores/punch-sending';

export type PunchIntent = Pick<QueuedPunch, 'kind' | 'siteId' | 'siteName' | 'breakPaid'>;

/** Stores a punch at once, then adds its evidence and starts to send it. Rejects if it was not stored. */
export async function recordPunch(
  adapters: Adapters,
  email: string,
  intent: PunchIntent,
): Promise<void> {
  const punch: QueuedPunch = {
    ...intent,
    ...NO_EVIDENCE,
    version: 1,
    email,
    sequence: (usePunchQueue.getState().punches.at(-1)?.sequence ?? 0) + 1,
    localId: randomUUID(),
    deviceAt: new Date().toISOString(),
    uptimeMs: adapters.system.getUptimeMs(),
    refusalMessage: null,
  };

  usePunchQueue.setState(({ locatingIds }) => ({
    locatingIds: [...locatingIds, punch.localId],
    latestResult: null,
  }));
  try {
    await saveQueuedPunch(punch);
    const evidence = await collectPunchEvidence(adapters);
    // If this write fails, the stored punch is still sent, and the server flags it.
    await saveQueuedPunch({ ...punch, ...evidence }).catch(adapters.crashReports.recordError);
  } finally {
    usePunchQueue.setState(({ locatingIds }) => ({
      locatingIds: locatingIds.filter((localId) => localId !== punch.localId),
    }));
  }
  void sendQueuedPunches(adapters);
}
