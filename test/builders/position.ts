import type { LocationObject } from 'expo-location';

/** Builds a position as expo-location reports it. */
export function buildPosition({
  latitude = 52.52,
  accuracy = 10,
  timestamp = Date.now(),
}: { latitude?: number; accuracy?: number | null; timestamp?: number } = {}): LocationObject {
  return {
    coords: {
      latitude,
      longitude: 13.405,
      accuracy,
      altitude: null,
      altitudeAccuracy: null,
      heading: null,
      speed: null,
    },
    timestamp,
  };
}
