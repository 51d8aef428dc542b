import type { DayTotals, ShiftRead } from '@/api/generated';
import { countNetMinutes, type LocalShift } from '@/lib/clock/local-shifts';

/** Returns `shifts` followed by `openShift`, keeping the more recent copy when both hold it. */
export function mergeOpenShift(shifts: ShiftRead[], openShift: ShiftRead | null): ShiftRead[] {
  const listedCopy = shifts.find((shift) => shift.id === openShift?.id);
  if (openShift === null || listedCopy?.state === 'closed') {
    return shifts;
  }
  return [...shifts.filter((shift) => shift !== listedCopy), openShift];
}

/** Adds to the server's `days` what queued punches have started or ended. */
export function addQueuedTotals(days: DayTotals[], shifts: LocalShift[]): DayTotals[] {
  return days.map((day) => {
    const queuedShifts = shifts.filter((shift) => shift.isPendingSync && shift.date === day.date);
    const endedShifts = queuedShifts.filter((shift) => shift.state === 'closed');
    return {
      date: day.date,
      shiftCount: day.shiftCount + queuedShifts.filter((shift) => shift.stored === null).length,
      netMin: day.netMin + sumField(endedShifts, 'netMin'),
      paidBreakMin: day.paidBreakMin + sumField(endedShifts, 'paidBreakMin'),
      unpaidBreakMin: day.unpaidBreakMin + sumField(endedShifts, 'unpaidBreakMin'),
    };
  });
}

export function sumField<Field extends string>(
  items: Record<Field, number | null>[],
  field: Field,
): number {
  return items.reduce((total, item) => total + (item[field] ?? 0), 0);
}

/** The minutes so far of a running shift, which no total includes until the shift ends. */
export type RunningTime = Pick<DayTotals, 'date' | 'netMin'>;

export function findRunningTime(shifts: LocalShift[], nowMs: number): RunningTime | undefined {
  const shift = shifts.find(({ state }) => state !== 'closed');
  return shift && { date: shift.date, netMin: countNetMinutes(shift, nowMs) };
}
