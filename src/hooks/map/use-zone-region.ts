import { useState } from 'react';

import type { ZoneMapProps } from '@/adapters/map';
import { type Coordinates, computeDistanceM } from '@/lib/geo';
import { fitRegion, type MapRegion } from '@/lib/map-region';

interface CentreMove {
  from: Coordinates;
  to: Coordinates;
  radiusM: number;
}

interface ZoneRegion {
  region: MapRegion | null;
  moveCentre: (centre: Coordinates) => void;
}

/**
 * Fits a zone and its fix. The region ignores moves made through `moveCentre`, so that the map
 * does not jump under the finger that has just moved the pin.
 */
export function useZoneRegion({ centre, radiusM, fix, onCentreChange }: ZoneMapProps): ZoneRegion {
  const [move, setMove] = useState<CentreMove | null>(null);
  // The parent may round the coordinates that it receives, hence the tolerance of 1 m.
  const isMoveCurrent =
    centre !== null && move?.radiusM === radiusM && computeDistanceM(move.to, centre) < 1;
  const origin = isMoveCurrent ? move.from : centre;

  function moveCentre(to: Coordinates): void {
    setMove({ from: origin ?? to, to, radiusM });
    onCentreChange?.(to);
  }

  return { region: origin && fitRegion(origin, radiusM, fix ? [fix] : []), moveCentre };
}
