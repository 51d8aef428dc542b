import * as Location from 'expo-location';

import type { LocationAccess, LocationAdapter } from '@/adapters/location';
import { watchFixes } from '@/adapters/native/location-watch';

function getGrantedAccess({ ios, android }: Location.LocationPermissionResponse): LocationAccess {
  return ios?.accuracy === 'reduced' || android?.accuracy === 'coarse' ? 'approximate' : 'granted';
}

export const location: LocationAdapter = {
  async getAccess() {
    // The switch comes first: while it is off, iOS reports every app's permission as denied.
    if (!(await Location.hasServicesEnabledAsync())) return 'services_off';

    const permission = await Location.getForegroundPermissionsAsync();
    if (permission.granted) return getGrantedAccess(permission);
    // Android reports an expired "Only this time" as denied, yet shows the prompt again.
    return permission.canAskAgain ? 'undetermined' : 'denied';
  },

  async requestAccess() {
    await Location.requestForegroundPermissionsAsync();
    const access = await location.getAccess();
    return access === 'undetermined' ? 'denied' : access;
  },

  watchFixes,
};
