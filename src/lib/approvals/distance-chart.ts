import type { RecentPunch } from '@/api/generated';

export const ZONE_HEIGHT = 22;
const DOT_INSET = 5;
const OUTSIDE_START = ZONE_HEIGHT + 8;
const OUTSIDE_HEIGHT = 20;

/** Punches at different sites are compared in multiples of their own zone's radius. */
function getRadiusCount({ distanceM, radiusM }: RecentPunch): number {
  return (distanceM ?? radiusM / 2) / radiusM;
}

/**
 * Returns the height of each punch's dot above the baseline. The scale is linear inside the zone
 * and logarithmic outside, so that one punch 90 km away does not flatten one at 400 m.
 */
export function computeDotHeights(punches: readonly RecentPunch[]): number[] {
  const radiusCounts = punches.map(getRadiusCount);
  const maxRadiusCount = Math.max(2, ...radiusCounts);
  return radiusCounts.map((radiusCount) =>
    radiusCount <= 1
      ? DOT_INSET + radiusCount * (ZONE_HEIGHT - 2 * DOT_INSET)
      : OUTSIDE_START + (OUTSIDE_HEIGHT * Math.log(radiusCount)) / Math.log(maxRadiusCount),
  );
}

/** Returns the punch to label: the one under review, or else the farthest outside its zone. */
export function findLabelledPunch(
  punches: readonly RecentPunch[],
  itemId: string,
): RecentPunch | undefined {
  const outsidePunches = punches.filter((punch) => getRadiusCount(punch) > 1);
  return (
    punches.find(({ id, distanceM }) => id === itemId && distanceM !== null) ??
    outsidePunches.sort((first, second) => getRadiusCount(second) - getRadiusCount(first))[0]
  );
}
