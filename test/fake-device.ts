import { createStore } from 'zustand';

import type { DeviceFix, LocationAccess } from '@/adapters/location';
import type { NotificationAccess } from '@/adapters/notifications';

/** What the fake adapters report. */
export interface DeviceState {
  token: string | null;
  isOnline: boolean;
  wifiName: string | null;
  fix: DeviceFix | null;
  locationAccess: LocationAccess;
  locationWatchCount: number;
  notificationAccess: NotificationAccess;
  hasCameraAccess: boolean;
}

export function createFakeDevice(overrides: Partial<DeviceState> = {}) {
  return createStore<DeviceState>(() => ({
    token: null,
    isOnline: true,
    wifiName: null,
    fix: null,
    locationAccess: 'granted',
    locationWatchCount: 0,
    notificationAccess: 'granted',
    hasCameraAccess: true,
    ...overrides,
  }));
}

export type FakeDevice = ReturnType<typeof createFakeDevice>;
