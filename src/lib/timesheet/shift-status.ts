import type { PunchRead } from '@/api/generated';
import type { LocalShift } from '@/lib/clock/local-shifts';

export type PunchStatus = 'verified' | 'flagged' | 'accepted' | 'rejected';

export type TimeStatus =
  | PunchStatus
  | 'pendingSync'
  | 'voided'
  | 'onClock'
  | 'onBreak'
  | 'correctionPending'
  | 'autoClosed'
  | 'corrected'
  | 'locked';

/** Returns what sets `shift` apart from an ordinary closed one, the most urgent first. */
export function listShiftStatuses(shift: LocalShift, hasPendingCorrection: boolean): TimeStatus[] {
  const { stored } = shift;
  if (stored?.voided) {
    return ['voided'];
  }
  const conditions: [TimeStatus, boolean | undefined][] = [
    ['pendingSync', shift.isPendingSync],
    ['onClock', shift.state === 'open'],
    ['onBreak', shift.state === 'on_break'],
    ['correctionPending', hasPendingCorrection],
    ['autoClosed', stored?.autoClosed && !stored.corrected],
    ['flagged', stored?.flagged && !stored.autoClosed],
    ['rejected', stored?.reviewStatus === 'rejected'],
    ['corrected', stored?.corrected],
    ['locked', stored?.locked],
  ];
  return conditions.filter(([, applies]) => applies).map(([status]) => status);
}

export function getPunchStatus({ reviewStatus, verdict }: PunchRead): PunchStatus {
  return reviewStatus === 'none' ? verdict : reviewStatus;
}
