import type { Coordinates } from '@/lib/geo';
import { applyGroundOffset, computeGroundOffset, type MapRegion } from '@/lib/map-region';

/** A position in points, measured from the middle of the view. */
export interface ViewPoint {
  x: number;
  y: number;
}

export interface MapProjection {
  metresPerPoint: number;
  project: (position: Coordinates) => ViewPoint;
  unproject: (point: ViewPoint) => Coordinates;
}

export const MIN_VISIBLE_HEIGHT = 80;

/** Scales `region` to fill the part of a view of `size` that `insets` leave uncovered. */
export function createProjection(
  region: MapRegion,
  size: { width: number; height: number },
  insets: { top: number; bottom: number } = { top: 0, bottom: 0 },
): MapProjection {
  const visibleHeight = Math.max(MIN_VISIBLE_HEIGHT, size.height - insets.top - insets.bottom);
  const metresPerPoint = Math.max(region.widthM / size.width, region.heightM / visibleHeight);
  const centreY = (insets.top - insets.bottom) / 2;

  return {
    metresPerPoint,
    project(position) {
      const { eastM, northM } = computeGroundOffset(region, position);
      return { x: eastM / metresPerPoint, y: centreY - northM / metresPerPoint };
    },
    unproject({ x, y }) {
      return applyGroundOffset(region, {
        eastM: x * metresPerPoint,
        northM: (centreY - y) * metresPerPoint,
      });
    },
  };
}
