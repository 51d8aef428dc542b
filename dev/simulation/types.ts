import type { LocationAccess } from '@/adapters/location';
import type { DeviceNotification, NotificationAccess } from '@/adapters/notifications';
import type { Coordinates } from '@/lib/geo';

export type PositionPreset = 'in_zone' | 'outside' | 'far' | 'weak' | 'mocked' | 'none';

export interface Zone {
  centre: Coordinates;
  radiusM: number;
}

/** The inputs of the simulated phone, set by the panel or by a Playwright test. */
export interface SimulationSettings {
  /** Overrides EXPO_PUBLIC_API_URL from the next launch. */
  apiUrl: string | null;
  position: PositionPreset;
  locationAccess: LocationAccess;
  cameraAccess: 'granted' | 'denied';
  notificationAccess: NotificationAccess;
  /** Null on mobile data. */
  wifiName: string | null;
  isOffline: boolean;
  clockOffsetMin: number;
  /** The system text size, where 1 is 100%. A change restarts the app. */
  fontScale: number;
}

/** What the app has done through the adapters. */
export interface DeviceActivity {
  /** The zone that a map last displayed. Position presets are relative to it. */
  zone: Zone;
  /** Tells the panel when to fetch the latest sign-in code. */
  codeRequestCount: number;
  locationReadCount: number;
  locationWatchCount: number;
  hasBackgroundUpdates: boolean;
  hasPeriodicTask: boolean;
  shownNotifications: DeviceNotification[];
  scheduledNotifications: (DeviceNotification & { at: string })[];
  layoutDirection: 'ltr' | 'rtl';
}

export interface SimulationControls {
  updateSettings: (changes: Partial<SimulationSettings>) => void;
  getActivity: () => DeviceActivity;
  runPeriodicTask: () => Promise<void>;
  switchSession: (token: string) => Promise<void>;
}

declare global {
  interface Window {
    /** Defined in the window that runs the app. */
    simulation: SimulationControls;
  }
}
