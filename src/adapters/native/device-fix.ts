import type { LocationObject } from 'expo-location';

import type { DeviceFix } from '@/adapters/location';

export function toDeviceFix({ coords, mocked }: LocationObject): DeviceFix {
  return {
    lat: coords.latitude,
    lon: coords.longitude,
    // An unknown accuracy is 0 on Android and negative on iOS.
    accuracyM: coords.accuracy !== null && coords.accuracy > 0 ? coords.accuracy : null,
    // On iOS, `mocked` comes from the expo-location patch in patches/.
    mocked: mocked === true,
  };
}
