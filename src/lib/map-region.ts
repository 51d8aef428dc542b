import { type Coordinates, computeDistanceM } from '@/lib/geo';

/** The smallest area that a map has to show. */
export interface MapRegion extends Coordinates {
  widthM: number;
  heightM: number;
}

export interface GroundOffset {
  eastM: number;
  northM: number;
}

const REGION_MARGIN_FACTOR = 1.45;
const MIN_MARKER_SPAN_M = 600;
const METRES_PER_LAT_DEGREE = computeDistanceM({ lat: 0, lon: 0 }, { lat: 1, lon: 0 });

function wrapLongitude(lon: number): number {
  return lon - 360 * Math.round(lon / 360);
}

/** Returns the length of one degree of latitude and of longitude at latitude `lat`. */
export function getDegreeLengthsM(lat: number): Coordinates {
  return {
    lat: METRES_PER_LAT_DEGREE,
    lon: METRES_PER_LAT_DEGREE * Math.cos((lat * Math.PI) / 180),
  };
}

/** Equirectangular approximation: exact enough to draw with, but not to verify a punch. */
export function computeGroundOffset(origin: Coordinates, target: Coordinates): GroundOffset {
  const degreeM = getDegreeLengthsM(origin.lat);
  return {
    eastM: wrapLongitude(target.lon - origin.lon) * degreeM.lon,
    northM: (target.lat - origin.lat) * degreeM.lat,
  };
}

export function applyGroundOffset(origin: Coordinates, offset: GroundOffset): Coordinates {
  const degreeM = getDegreeLengthsM(origin.lat);
  return {
    lat: origin.lat + offset.northM / degreeM.lat,
    lon: wrapLongitude(origin.lon + offset.eastM / degreeM.lon),
  };
}

/** Returns the region that holds the circle of `radiusM` around `origin` and all `positions`. */
export function fitRegion(
  origin: Coordinates,
  radiusM: number,
  positions: Coordinates[],
): MapRegion {
  const offsets = positions.map((position) => computeGroundOffset(origin, position));
  const eastValues = [-radiusM, radiusM, ...offsets.map((offset) => offset.eastM)];
  const northValues = [-radiusM, radiusM, ...offsets.map((offset) => offset.northM)];
  const [west, east] = [Math.min(...eastValues), Math.max(...eastValues)];
  const [south, north] = [Math.min(...northValues), Math.max(...northValues)];
  return {
    ...applyGroundOffset(origin, { eastM: (west + east) / 2, northM: (south + north) / 2 }),
    widthM: (east - west) * REGION_MARGIN_FACTOR,
    heightM: (north - south) * REGION_MARGIN_FACTOR,
  };
}

/** Returns the region around the focused marker, or around all `markers` when none is focused. */
export function fitMarkerRegion(
  markers: (Coordinates & { id: string })[],
  focusedMarkerId?: string | null,
): MapRegion | null {
  const focusedMarker = markers.find((marker) => marker.id === focusedMarkerId);
  const [firstMarker, ...otherMarkers] = focusedMarker ? [focusedMarker] : markers;
  return firstMarker ? fitRegion(firstMarker, MIN_MARKER_SPAN_M / 2, otherMarkers) : null;
}
