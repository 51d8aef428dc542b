import { randomUUID } from 'expo-crypto';

import type { Adapters } from '@/adapters';
import { SECOND_MS } from '@/lib/durations';
import { collectPunchEvidence, NO_EVIDENCE } from '@/stores/punch-evidence';
import { type QueuedPunch, saveQueuedPunch, usePunchQueue } from '@/stores/punch-queue';
import { sendQueuedPunches } from '@/stores/punch-sending';

export type PunchIntent = Pick<QueuedPunch, 'kind' | 'siteId' | 'siteName' | 'breakPaid'>;

/** A fix that is read later than this after the tap would not show where the punch was made. */
const PROMPT_TIMEOUT_MS = 30 * SECOND_MS;

async function addEvidence(
  adapters: Adapters,
  punch: QueuedPunch,
  requestAccess?: () => Promise<unknown>,
): Promise<void> {
  if (requestAccess) {
    const timeout = new Promise((resolve) => setTimeout(resolve, PROMPT_TIMEOUT_MS));
    await Promise.race([requestAccess(), timeout]);
  }
  if (adapters.system.getUptimeMs() - punch.uptimeMs < PROMPT_TIMEOUT_MS) {
    await saveQueuedPunch({ ...punch, ...(await collectPunchEvidence(adapters)) });
  }
}

/**
 * Stores a punch at once, then adds its evidence and starts to send it. Rejects if it was not
 * stored. `requestAccess` shows the location prompt before the evidence is read.
 */
export async function recordPunch(
  adapters: Adapters,
  email: string,
  intent: PunchIntent,
  requestAccess?: () => Promise<unknown>,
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
    // If this fails, the stored punch is still sent, and the server flags it.
    await addEvidence(adapters, punch, requestAccess).catch(adapters.crashReports.recordError);
  } finally {
    usePunchQueue.setState(({ locatingIds }) => ({
      locatingIds: locatingIds.filter((localId) => localId !== punch.localId),
    }));
  }
  void sendQueuedPunches(adapters);
}
