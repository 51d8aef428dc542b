import type { DeviceFix } from '@/adapters/location';
import { computeDistanceM, type Coordinates } from '@/lib/geo';

export type ZoneStatus = 'in_zone' | 'outside_zone' | 'position_weak';

const MAX_USABLE_ACCURACY_M = 100;
const MAX_ZONE_ALLOWANCE_M = 50;

export function isUsableAccuracy(accuracyM: number | null): accuracyM is number {
  return accuracyM !== null && accuracyM > 0 && Math.round(accuracyM) <= MAX_USABLE_ACCURACY_M;
}

/** Repeats the server's zone check, so that the badge works offline and sends no position. */
export function getZoneStatus(
  distanceM: number,
  accuracyM: number | null,
  radiusM: number,
): ZoneStatus {
  if (!isUsableAccuracy(accuracyM)) {
    return 'position_weak';
  }
  const allowanceM = Math.min(Math.round(accuracyM), MAX_ZONE_ALLOWANCE_M);
  return Math.round(distanceM) <= radiusM + allowanceM ? 'in_zone' : 'outside_zone';
}

export function getFixStatus(fix: DeviceFix, site: Coordinates & { radiusM: number }): ZoneStatus {
  return getZoneStatus(computeDistanceM(fix, site), fix.accuracyM, site.radiusM);
}
