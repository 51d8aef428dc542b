import type { ShiftRead } from '@/api/generated';
import { getZonedDate, type Instant } from '@/lib/date-format';
import { MINUTE_MS } from '@/lib/durations';
import type { QueuedPunch } from '@/stores/punch-queue';

/** A shift as the worker sees it: the server's state plus the queued punches. */
export interface LocalShift extends Pick<
  ShiftRead,
  | 'siteId'
  | 'siteName'
  | 'date'
  | 'state'
  | 'startAt'
  | 'endAt'
  | 'paidBreakMin'
  | 'unpaidBreakMin'
  | 'netMin'
  | 'runningBreak'
> {
  /** Stays the same when the shift is synced. */
  key: string;
  /** The server's record, or null while the clock-in is queued. */
  stored: ShiftRead | null;
  isPendingSync: boolean;
}

/** Returns the minutes from `start` to `end`, each truncated to the minute as on the server. */
export function countMinutes(start: Instant, end: Instant): number {
  const toEpochMinute = (instant: Instant): number =>
    Math.floor(new Date(instant).getTime() / MINUTE_MS);
  return Math.max(0, toEpochMinute(end) - toEpochMinute(start));
}

export function toLocalShift(shift: ShiftRead): LocalShift {
  return { ...shift, key: shift.punchLocalIds[0] ?? shift.id, stored: shift, isPendingSync: false };
}

function openShift(punch: QueuedPunch, timeZone: string): LocalShift {
  return {
    key: punch.localId,
    stored: null,
    isPendingSync: true,
    siteId: punch.siteId,
    siteName: punch.siteName,
    date: getZonedDate(punch.deviceAt, timeZone),
    state: 'open',
    startAt: punch.deviceAt,
    endAt: null,
    paidBreakMin: 0,
    unpaidBreakMin: 0,
    netMin: null,
    runningBreak: null,
  };
}

function endBreak(shift: LocalShift, at: Instant): LocalShift {
  if (shift.runningBreak === null) {
    return shift;
  }
  const totalName = shift.runningBreak.paid ? 'paidBreakMin' : 'unpaidBreakMin';
  const breakMin = countMinutes(shift.runningBreak.startAt, at);
  return { ...shift, state: 'open', runningBreak: null, [totalName]: shift[totalName] + breakMin };
}

/** Returns the net minutes that `shift` would have if it ended at `at`. */
export function countNetMinutes(shift: LocalShift, at: Instant): number {
  return Math.max(0, countMinutes(shift.startAt, at) - endBreak(shift, at).unpaidBreakMin);
}

function continueShift(shift: LocalShift, { kind, deviceAt, breakPaid }: QueuedPunch): LocalShift {
  if (kind === 'break_start') {
    return {
      ...shift,
      state: 'on_break',
      runningBreak: { startAt: deviceAt, paid: breakPaid === true },
    };
  }
  if (kind === 'break_end') {
    return endBreak(shift, deviceAt);
  }
  return {
    ...endBreak(shift, deviceAt),
    state: 'closed',
    endAt: deviceAt,
    netMin: countNetMinutes(shift, deviceAt),
  };
}

/**
 * Returns `storedShifts` with `unsentPunches` applied, followed by the shifts that were started
 * offline. A punch that the server stored without its response arriving is counted once.
 */
export function applyQueuedPunches(
  storedShifts: ShiftRead[],
  unsentPunches: QueuedPunch[],
  timeZone: string,
): LocalShift[] {
  const storedIds = new Set(storedShifts.flatMap((shift) => shift.punchLocalIds));
  const shifts = storedShifts.map(toLocalShift);
  for (const punch of unsentPunches.filter(({ localId }) => !storedIds.has(localId))) {
    const runningIndex = shifts.findLastIndex((shift) => shift.state !== 'closed');
    const runningShift = shifts[runningIndex];
    if (punch.kind === 'in') {
      shifts.push(openShift(punch, timeZone));
    } else if (runningShift) {
      shifts[runningIndex] = { ...continueShift(runningShift, punch), isPendingSync: true };
    }
  }
  return shifts;
}
