import type { Adapters } from '@/adapters';
import { REQUEST_TIMEOUT_MS } from '@/api/client';
import { getRefusal } from '@/api/errors';
import { createPunch, type PunchCreate, type PunchResult } from '@/api/generated';
import { getClockOptions } from '@/api/generated/@tanstack/react-query.gen';
import { invalidateOperations, queryClient } from '@/api/query-client';
import { saveQueryCache } from '@/api/query-persistence';
import { applyPunchResult } from '@/lib/clock/clock-view';
import { MINUTE_MS } from '@/lib/durations';
import { NO_EVIDENCE } from '@/stores/punch-evidence';
import {
  deleteQueuedPunch,
  isUnsent,
  type QueuedPunch,
  saveQueuedPunch,
  usePunchQueue,
} from '@/stores/punch-queue';
import { loadSessionToken, useSession } from '@/stores/session';

const MAX_CLOCK_DRIFT_MS = MINUTE_MS;
const SEND_TIME_MISMATCH = 'send_time_mismatch';

function createPunchBody(punch: QueuedPunch, uptimeMs: number): PunchCreate {
  const { localId, kind, siteId, breakPaid, deviceAt, fix, mocked, wifiName, onWifi } = punch;
  const sentAt = new Date();
  const clockElapsedMs = sentAt.getTime() - Date.parse(deviceAt);
  const monotonicElapsedMs = uptimeMs - punch.uptimeMs;
  const clockChanged = Math.abs(clockElapsedMs - monotonicElapsedMs) > MAX_CLOCK_DRIFT_MS;
  return {
    localId,
    kind,
    siteId,
    breakPaid,
    deviceAt,
    deviceSentAt: sentAt.toISOString(),
    clockChanged,
    fix,
    mocked,
    wifiName,
    onWifi,
  };
}

async function postPunch(
  adapters: Adapters,
  punch: QueuedPunch,
  delayCheck: Pick<PunchCreate, 'checkSendTime' | 'resendBy'>,
): Promise<PunchResult> {
  // Otherwise the request would wait for the keychain with `deviceSentAt` already set.
  await loadSessionToken(adapters.tokenStorage);
  if (punch.email !== useSession.getState().email) {
    throw new Error('The account that made the punch has signed out');
  }
  // On iOS, axios's timeout limits only idle time. This timer also fires when a suspended app resumes.
  const controller = new AbortController();
  const timer = setTimeout(() => controller.abort(), REQUEST_TIMEOUT_MS);
  try {
    const body = { ...createPunchBody(punch, adapters.system.getUptimeMs()), ...delayCheck };
    return (await createPunch({ body, signal: controller.signal })).data;
  } finally {
    clearTimeout(timer);
  }
}

/**
 * The server cannot tell a delayed request from a wrong device clock, and would record the punch
 * late. It refuses both at first, with a deadline on its own clock. In a request that meets the
 * deadline, only the device clock can differ.
 */
async function submitPunch(adapters: Adapters, punch: QueuedPunch): Promise<PunchResult> {
  try {
    return await postPunch(adapters, punch, { checkSendTime: true });
  } catch (error) {
    const refusal = getRefusal(error);
    if (refusal?.code !== SEND_TIME_MISMATCH) {
      throw error;
    }
    return postPunch(adapters, punch, { resendBy: refusal.details?.resendBy });
  }
}

/** Returns the server's message when sending the same punch again cannot succeed. */
function getFinalRefusalMessage(error: unknown): string | null {
  const refusal = getRefusal(error);
  if (refusal === null || refusal.code === SEND_TIME_MISMATCH) {
    return null;
  }
  const isFinal = refusal.status < 500 && ![401, 429].includes(refusal.status);
  return isFinal ? (Object.values(refusal.fields ?? {})[0] ?? refusal.message) : null;
}

async function acceptResult(
  adapters: Adapters,
  punch: QueuedPunch,
  result: PunchResult,
): Promise<void> {
  // A proxy can answer 200 with JSON of its own.
  if (result.punch.localId !== punch.localId) {
    throw new Error('The response is not for the localId that was sent');
  }
  if (punch.email === useSession.getState().email) {
    const { queryKey } = getClockOptions();
    await queryClient.cancelQueries({ queryKey });
    queryClient.setQueryData(queryKey, (clock) => clock && applyPunchResult(clock, result));
    usePunchQueue.setState({ latestResult: { ...result, receivedAtMs: Date.now() } });
    // Saved before the punch is deleted, so that a restart offline shows the punch in either form.
    // A full disk must not hold back the punches behind this one.
    await saveQueryCache(punch.email).catch(adapters.crashReports.recordError);
  }
  await deleteQueuedPunch(punch.localId);
}

/** Resolves once the server has stored or refused `punch`, and rejects when it must be sent again. */
async function sendPunch(adapters: Adapters, punch: QueuedPunch): Promise<void> {
  try {
    await acceptResult(adapters, punch, await submitPunch(adapters, punch));
  } catch (error) {
    const refusalMessage = getFinalRefusalMessage(error);
    if (refusalMessage === null) {
      throw error;
    }
    usePunchQueue.setState({ latestResult: null });
    await saveQueuedPunch({ ...punch, ...NO_EVIDENCE, refusalMessage });
  }
  void invalidateOperations('getClock', 'listShifts', 'getShift');
}

function getSendablePunch(): QueuedPunch | undefined {
  const { punches, locatingIds } = usePunchQueue.getState();
  const punch = punches.find(isUnsent);
  return punch && !locatingIds.includes(punch.localId) ? punch : undefined;
}

async function sendUntilFailure(adapters: Adapters): Promise<void> {
  try {
    for (let punch = getSendablePunch(); punch; punch = getSendablePunch()) {
      await sendPunch(adapters, punch);
      usePunchQueue.setState({ failureCount: 0 });
    }
  } catch {
    usePunchQueue.setState(({ failureCount }) => ({ failureCount: failureCount + 1 }));
  }
}

/** Sends the queue in order, after any run that is in progress. It never rejects. */
export function sendQueuedPunches(adapters: Adapters): Promise<void> {
  const sendingRun = usePunchQueue.getState().sendingRun.then(() => sendUntilFailure(adapters));
  usePunchQueue.setState({ sendingRun });
  return sendingRun;
}
