import type { CorrectionRead, ShiftRead } from '@/api/generated';
import { LONG_SHIFT_MS } from '@/lib/clock/clock-view';
import { applyQueuedPunches, type LocalShift } from '@/lib/clock/local-shifts';
import type { CorrectionPrefill } from '@/lib/corrections/correction-form';
import { getZonedDate } from '@/lib/date-format';
import { DAY_MS } from '@/lib/durations';
import { listFollowingPunches } from '@/lib/timesheet/following-punches';
import type { QueuedPunch } from '@/stores/punch-queue';

/** The server's limit for a corrected shift. */
export const MAX_SHIFT_DAYS = 2;

export interface CorrectionTarget {
  /** Undefined when the correction adds a missing shift. */
  shift?: ShiftRead;
  prefill: CorrectionPrefill;
}

function createPrefill(shift: ShiftRead | LocalShift): CorrectionPrefill {
  const { siteId, siteName, date, startAt, endAt, paidBreakMin, unpaidBreakMin } = shift;
  const site = { id: siteId, name: siteName };
  return { site, date, startAt, endAt, paidBreakMin, unpaidBreakMin };
}

/** The end of an auto-closed shift is not when the work ended. */
function getKnownEnd(shift: ShiftRead): string | null {
  return shift.autoClosed && !shift.corrected ? null : shift.endAt;
}

export function hasMissedClockOut(shift: ShiftRead, nowMs: number): boolean {
  return getKnownEnd(shift) === null && nowMs - Date.parse(shift.startAt) > LONG_SHIFT_MS;
}

export function createShiftPrefill(shift: ShiftRead): CorrectionPrefill {
  return createPrefill({ ...shift, endAt: getKnownEnd(shift) });
}

/** Returns the values that `correction` asked for, or null for a removal, which has none. */
export function createCorrectionPrefill(
  { siteId, siteName, after, reason }: CorrectionRead,
  timeZone: string,
): CorrectionPrefill | null {
  const site = { id: siteId, name: siteName };
  return after && { ...after, site, date: getZonedDate(after.startAt, timeZone), reason };
}

function findLatestStartedBy<Shift extends { startAt: string }>(
  shifts: Shift[],
  at: string,
): Shift | undefined {
  const getAgeMs = (shift: Shift): number => Date.parse(at) - Date.parse(shift.startAt);
  return shifts
    .filter((shift) => getAgeMs(shift) >= 0 && getAgeMs(shift) <= MAX_SHIFT_DAYS * DAY_MS)
    .sort((first, second) => getAgeMs(first) - getAgeMs(second))[0];
}

/**
 * Works out which shift `punch` was part of. One refusal causes the next, so all of
 * `refusedPunches` are replayed: they can be the end of a stored shift or a whole missing one.
 */
export function resolveRefusedPunch(
  punch: QueuedPunch,
  refusedPunches: QueuedPunch[],
  storedShifts: ShiftRead[],
  timeZone: string,
): CorrectionTarget {
  const refusedShifts = applyQueuedPunches([], refusedPunches, timeZone);
  const shift = findLatestStartedBy([...refusedShifts, ...storedShifts], punch.deviceAt);

  if (shift === undefined) {
    const site = { id: punch.siteId, name: punch.siteName };
    const endAt = punch.kind === 'out' ? punch.deviceAt : null;
    return { prefill: { site, date: getZonedDate(punch.deviceAt, timeZone), endAt } };
  }

  if ('stored' in shift) {
    const nearestShift = findLatestStartedBy(storedShifts, shift.endAt ?? shift.startAt);
    const isOverlap = Date.parse(nearestShift?.endAt ?? '') > Date.parse(shift.startAt);
    return { shift: isOverlap ? nearestShift : undefined, prefill: createPrefill(shift) };
  }

  const laterPunches = refusedPunches.filter(
    ({ deviceAt }) => Date.parse(deviceAt) >= Date.parse(shift.startAt),
  );
  const reopenedShift: ShiftRead = { ...shift, state: 'open', endAt: getKnownEnd(shift) };
  const [replayedShift = reopenedShift] = applyQueuedPunches(
    [reopenedShift],
    listFollowingPunches(shift, laterPunches),
    timeZone,
  );
  return { shift, prefill: createPrefill(replayedShift) };
}
