import type { PunchResult } from '@/api/generated';
import { useNow } from '@/hooks/use-now';
import { MINUTE_MS } from '@/lib/durations';
import { usePunchQueue } from '@/stores/punch-queue';

const RESULT_LIFETIME_MS = 15 * MINUTE_MS;

/** Returns the server's answer to the latest punch, for 15 minutes after it arrived. */
export function useRecentResult(): PunchResult | null {
  const result = usePunchQueue((queue) => queue.latestResult);
  const nowMs = useNow(MINUTE_MS);
  return result && nowMs - result.receivedAtMs < RESULT_LIFETIME_MS ? result : null;
}
