import { MINUTE_MS } from '@/lib/durations';

/** Phones send every 5 minutes, so a position of this age has missed at least two updates. */
const STALE_AGE_MS = 15 * MINUTE_MS;

export function isPositionStale(at: string, nowMs: number): boolean {
  return nowMs - Date.parse(at) >= STALE_AGE_MS;
}
