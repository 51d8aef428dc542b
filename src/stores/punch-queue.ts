import AsyncStorage from '@react-native-async-storage/async-storage';
import { z } from 'zod';
import { create } from 'zustand';

import type { PunchResult } from '@/api/generated';
import { parseJson } from '@/lib/json';
import { useSession } from '@/stores/session';

/** The stored format. A change needs a new `version` and a migration from each earlier one. */
const queuedPunchSchema = z.object({
  version: z.literal(1),
  email: z.string(),
  /** The sending order. `deviceAt` cannot give it, because the device clock can be set back. */
  sequence: z.number(),
  localId: z.string(),
  kind: z.enum(['in', 'out', 'break_start', 'break_end']),
  siteId: z.string(),
  siteName: z.string(),
  breakPaid: z.boolean().nullable(),
  deviceAt: z.string(),
  /** The monotonic clock at the tap. It never leaves the device. */
  uptimeMs: z.number(),
  fix: z.object({ lat: z.number(), lon: z.number(), accuracyM: z.number() }).nullable(),
  mocked: z.boolean(),
  wifiName: z.string().nullable(),
  onWifi: z.boolean(),
  /** The server's message. A refused punch is not sent again. */
  refusalMessage: z.string().nullable(),
});

export type QueuedPunch = z.infer<typeof queuedPunchSchema>;

interface PunchQueue {
  /** The signed-in account's stored punches, in sending order. */
  punches: QueuedPunch[];
  /** The `localId` of each punch that is still waiting for its fix. */
  locatingIds: string[];
  /** Failed attempts since the server last answered. */
  failureCount: number;
  latestResult: (PunchResult & { receivedAtMs: number }) | null;
  /** The latest run of `sendQueuedPunches`, which the next run waits for. */
  sendingRun: Promise<void>;
}

export const usePunchQueue = create<PunchQueue>(() => ({
  punches: [],
  locatingIds: [],
  failureCount: 0,
  latestResult: null,
  sendingRun: Promise.resolve(),
}));

const STORAGE_PREFIX = 'punch:';

export function isUnsent(punch: QueuedPunch): boolean {
  return punch.refusalMessage === null;
}

function setPunches(punches: QueuedPunch[]): void {
  usePunchQueue.setState({
    punches: punches.sort((first, second) => first.sequence - second.sequence),
  });
}

function getOtherPunches(localId: string): QueuedPunch[] {
  return usePunchQueue.getState().punches.filter((punch) => punch.localId !== localId);
}

export async function loadPunchQueue(email: string): Promise<void> {
  const keys = (await AsyncStorage.getAllKeys()).filter((key) => key.startsWith(STORAGE_PREFIX));
  const entries = await AsyncStorage.multiGet(keys);
  const punches = entries.flatMap(([, text]) => parseJson(text, queuedPunchSchema) ?? []);
  setPunches(punches.filter((punch) => punch.email === email));
}

/** Empties the in-memory queue. The stored punches remain. */
export function unloadPunchQueue(): void {
  usePunchQueue.setState(usePunchQueue.getInitialState());
}

/**
 * Adds or replaces `punch`. It appears on screen only once it is stored, and each punch has its
 * own storage key, so that a failed write or an unreadable value affects no other punch.
 */
export async function saveQueuedPunch(punch: QueuedPunch): Promise<void> {
  await AsyncStorage.setItem(STORAGE_PREFIX + punch.localId, JSON.stringify(punch));
  if (punch.email === useSession.getState().email) {
    setPunches([...getOtherPunches(punch.localId), punch]);
  }
}

export async function deleteQueuedPunch(localId: string): Promise<void> {
  await AsyncStorage.removeItem(STORAGE_PREFIX + localId);
  setPunches(getOtherPunches(localId));
}
