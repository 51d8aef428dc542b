import { create, type StoreApi, type UseBoundStore } from 'zustand';
import { persist } from 'zustand/middleware';

import { ACTIVITY_STORAGE_KEY, SETTINGS_STORAGE_KEY } from './storage-keys';
import type { DeviceActivity, SimulationSettings } from './types';

/** Creates a store that survives a reload and is shared by the panel's window and the iframe. */
function createSharedStore<State>(
  storageKey: string,
  initialState: State,
): UseBoundStore<StoreApi<State>> {
  const store = create<State>()(persist(() => initialState, { name: storageKey }));
  window.addEventListener('storage', (event) => {
    if (event.key === storageKey) void store.persist.rehydrate();
  });
  return store;
}

export const useSettings = createSharedStore<SimulationSettings>(SETTINGS_STORAGE_KEY, {
  apiUrl: null,
  position: 'in_zone',
  locationAccess: 'undetermined',
  cameraAccess: 'granted',
  notificationAccess: 'undetermined',
  wifiName: null,
  isOffline: false,
  clockOffsetMin: 0,
  fontScale: 1,
});

export const useActivity = createSharedStore<DeviceActivity>(ACTIVITY_STORAGE_KEY, {
  zone: { centre: { lat: 52.52, lon: 13.405 }, radiusM: 100 },
  codeRequestCount: 0,
  locationReadCount: 0,
  locationWatchCount: 0,
  hasBackgroundUpdates: false,
  hasPeriodicTask: false,
  shownNotifications: [],
  scheduledNotifications: [],
  layoutDirection: 'ltr',
});
