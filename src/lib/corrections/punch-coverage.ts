import type { CorrectionRead } from '@/api/generated';
import { countMinutes } from '@/lib/clock/local-shifts';
import type { QueuedPunch } from '@/stores/punch-queue';

/** Returns whether `correction` sets times that include the minute of `punch`. */
export function includesPunch({ after }: CorrectionRead, { deviceAt }: QueuedPunch): boolean {
  if (!after?.endAt) {
    return false;
  }
  const isBeforeStart = countMinutes(deviceAt, after.startAt) > 0;
  const isAfterEnd = countMinutes(after.endAt, deviceAt) > 0;
  return !isBeforeStart && !isAfterEnd;
}
