import type { PunchResult, ClockRead } from '@/api/generated';
import { applyQueuedPunches, type LocalShift } from '@/lib/clock/local-shifts';
import { getZonedDate } from '@/lib/date-format';
import { DAY_MS, HOUR_MS } from '@/lib/durations';
import type { QueuedPunch } from '@/stores/punch-queue';

export const LONG_SHIFT_MS = 16 * HOUR_MS;
export const AUTO_CLOSE_MS = 24 * HOUR_MS;

export type ClockSite = ClockRead['sites'][number];

export interface ClockView {
  /** Null off the clock, which includes a shift that the server closes for being 24 hours old. */
  runningShift: LocalShift | null;
  /** The latest shift, when a queued clock-out has ended it. */
  endedShift: LocalShift | null;
  /** The net minutes of this week's ended shifts. */
  weekNetMin: number;
}

/** Drops the punches that the server stored without their responses arriving. */
export function dropStoredPunches(clock: ClockRead, unsentPunches: QueuedPunch[]): QueuedPunch[] {
  const lastStoredIndex = unsentPunches.findIndex(
    (punch) => punch.localId === clock.lastPunchLocalId,
  );
  return unsentPunches.slice(lastStoredIndex + 1);
}

export function deriveClockView(
  clock: ClockRead,
  unsentPunches: QueuedPunch[],
  timeZone: string,
  nowMs: number,
): ClockView {
  const shifts = applyQueuedPunches(
    clock.shift ? [clock.shift] : [],
    dropStoredPunches(clock, unsentPunches),
    timeZone,
  );
  const latestShift = shifts.at(-1);
  const isRunning =
    latestShift !== undefined &&
    latestShift.state !== 'closed' &&
    nowMs - Date.parse(latestShift.startAt) < AUTO_CLOSE_MS;

  // Offline, `clock` can date from an earlier week.
  const getWeekIndex = (date: string): number =>
    Math.floor((Date.parse(date) - Date.parse(clock.weekStartDate)) / (7 * DAY_MS));
  const thisWeekIndex = getWeekIndex(getZonedDate(nowMs, timeZone));
  const weekNetMin = shifts
    .filter((shift) => getWeekIndex(shift.date) === thisWeekIndex)
    .reduce(
      (totalMin, shift) => totalMin + (shift.netMin ?? 0),
      thisWeekIndex === 0 ? clock.weekNetMin : 0,
    );

  return {
    runningShift: isRunning ? latestShift : null,
    endedShift: latestShift?.state === 'closed' ? latestShift : null,
    weekNetMin,
  };
}

/** Returns `clock` as the server reports it once the punch of `result` is stored. */
export function applyPunchResult(clock: ClockRead, { punch, shift }: PunchResult): ClockRead {
  const isCounted = clock.lastPunchLocalId === punch.localId || shift.date < clock.weekStartDate;
  return {
    ...clock,
    shift: shift.state === 'closed' ? null : shift,
    lastPunchLocalId: punch.localId,
    weekNetMin: clock.weekNetMin + (isCounted ? 0 : (shift.netMin ?? 0)),
  };
}

/** A break is not on the clock, so sharing pauses for it. */
export function isSharingPosition(
  member: { shareLiveLocation: boolean },
  view: ClockView | undefined,
): boolean {
  return member.shareLiveLocation && view?.runningShift?.state === 'open';
}
