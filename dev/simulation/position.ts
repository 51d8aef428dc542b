import type { DeviceFix } from '@/adapters/location';
import type { Coordinates } from '@/lib/geo';
import { applyGroundOffset } from '@/lib/map-region';

import type { PositionPreset, Zone } from './types';

/** Returns the point `distanceM` south-east of `origin`. */
function offsetCoordinates(origin: Coordinates, distanceM: number): Coordinates {
  const offsetM = distanceM * Math.SQRT1_2;
  return applyGroundOffset(origin, { eastM: offsetM, northM: -offsetM });
}

export function computeFix(preset: PositionPreset, { centre, radiusM }: Zone): DeviceFix | null {
  const fix = { ...offsetCoordinates(centre, radiusM * 0.4), accuracyM: 10, mocked: false };
  switch (preset) {
    case 'in_zone':
      return fix;
    case 'outside':
      return { ...fix, ...offsetCoordinates(centre, radiusM + 300) };
    case 'far':
      return { ...fix, ...offsetCoordinates(centre, 90_000) };
    case 'weak':
      return { ...fix, accuracyM: 300 };
    case 'mocked':
      return { ...fix, mocked: true };
    case 'none':
      return null;
  }
}
