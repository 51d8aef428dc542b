import { AUTO_CLOSE_MS } from '@/lib/clock/clock-view';
import type { QueuedPunch } from '@/stores/punch-queue';

/** The queued punches of one shift, in order. */
export type PunchGroup = [QueuedPunch, ...QueuedPunch[]];

function continuesGroup(group: PunchGroup, punch: QueuedPunch): boolean {
  const elapsedMs = Date.parse(punch.deviceAt) - Date.parse(group[0].deviceAt);
  return punch.kind !== 'in' && group.at(-1)?.kind !== 'out' && elapsedMs <= AUTO_CLOSE_MS;
}

export function groupPunchesByShift(punches: QueuedPunch[]): PunchGroup[] {
  const groups: PunchGroup[] = [];
  for (const punch of punches) {
    const group = groups.at(-1);
    if (group && continuesGroup(group, punch)) {
      group.push(punch);
    } else {
      groups.push([punch]);
    }
  }
  return groups;
}
