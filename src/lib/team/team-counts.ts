import type { TeamCounts } from '@/api/generated';

/** Includes invited members. */
export function countMembers({ onClock, onBreak, onLeave, off, invited }: TeamCounts): number {
  return onClock + onBreak + onLeave + off + invited;
}
