import type { ShiftRead } from '@/api/generated';
import type { QueuedPunch } from '@/stores/punch-queue';

/** Returns the `punches` that continue `shift`: those it does not hold, up to the next clock-in. */
export function listFollowingPunches(shift: ShiftRead, punches: QueuedPunch[]): QueuedPunch[] {
  const newPunches = punches.filter(({ localId }) => !shift.punchLocalIds.includes(localId));
  const clockInIndex = newPunches.findIndex((punch) => punch.kind === 'in');
  return clockInIndex === -1 ? newPunches : newPunches.slice(0, clockInIndex);
}
