import { SECOND_MS } from '@/lib/durations';

/**
 * Doubles from 1 s with each failure, up to `maxDelayMs`. The jitter of up to half the delay keeps
 * phones from all retrying at once after an outage.
 */
export function computeRetryDelayMs(failureCount: number, maxDelayMs: number): number {
  return Math.min(2 ** failureCount * SECOND_MS, maxDelayMs) * (0.5 + Math.random() / 2);
}
