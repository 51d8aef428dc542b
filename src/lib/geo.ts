export interface Coordinates {
  lat: number;
  lon: number;
}

const EARTH_RADIUS_M = 6_371_000;

function toRadians(degrees: number): number {
  return (degrees * Math.PI) / 180;
}

/** Returns the haversine distance between `from` and `to`, with the server's Earth radius. */
export function computeDistanceM(from: Coordinates, to: Coordinates): number {
  const latTerm = Math.sin(toRadians(to.lat - from.lat) / 2) ** 2;
  const lonTerm = Math.sin(toRadians(to.lon - from.lon) / 2) ** 2;
  const haversine = latTerm + Math.cos(toRadians(from.lat)) * Math.cos(toRadians(to.lat)) * lonTerm;
  return 2 * EARTH_RADIUS_M * Math.asin(Math.sqrt(Math.min(1, haversine)));
}
