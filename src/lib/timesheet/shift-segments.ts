import type { PunchRead } from '@/api/generated';
import { countMinutes, type LocalShift } from '@/lib/clock/local-shifts';
import type { QueuedPunch } from '@/stores/punch-queue';

export interface ShiftSegment {
  type: 'work' | 'paidBreak' | 'unpaidBreak';
  durationMin: number;
}

export type TimedPunch = Pick<PunchRead, 'kind' | 'at' | 'breakPaid'>;

export function toTimedPunch({ kind, deviceAt, breakPaid }: QueuedPunch): TimedPunch {
  return { kind, at: deviceAt, breakPaid };
}

export function getBreakType({ breakPaid }: TimedPunch): 'paidBreak' | 'unpaidBreak' {
  return breakPaid ? 'paidBreak' : 'unpaidBreak';
}

/** Splits `shift` into work and breaks. A running shift is counted up to `nowMs`. */
export function listShiftSegments(
  shift: LocalShift,
  punches: TimedPunch[],
  nowMs: number,
): ShiftSegment[] {
  if (shift.stored?.corrected) {
    // A correction gives the length of the breaks, not their times.
    return [
      { type: 'work', durationMin: (shift.netMin ?? 0) - shift.paidBreakMin },
      { type: 'paidBreak', durationMin: shift.paidBreakMin },
      { type: 'unpaidBreak', durationMin: shift.unpaidBreakMin },
    ];
  }
  return punches
    .filter((punch) => punch.kind !== 'out')
    .map((punch, index) => ({
      type: punch.kind === 'break_start' ? getBreakType(punch) : 'work',
      durationMin: countMinutes(punch.at, punches[index + 1]?.at ?? nowMs),
    }));
}
