import type { Coordinates } from '@/lib/geo';

export type LocationAccess = 'undetermined' | 'granted' | 'approximate' | 'denied' | 'services_off';

export interface DeviceFix extends Coordinates {
  /** Null when the device reports no accuracy. */
  accuracyM: number | null;
  mocked: boolean;
}

export interface LocationAdapter {
  /** Reads the permission and the location switch. It reads no position. */
  getAccess: () => Promise<LocationAccess>;
  requestAccess: () => Promise<LocationAccess>;
  /** Delivers fresh fixes until the returned function is called. */
  watchFixes: (onFix: (fix: DeviceFix) => void) => () => void;
}

export interface BackgroundLocationAdapter {
  /** Must be called at module scope: the system can start the task with no component mounted. */
  defineTask: (onFix: (fix: DeviceFix) => Promise<void>) => void;
  /**
   * Idempotent. `notice` is the text of Android's foreground service notification. Fixes can come
   * more often than `intervalMs`: every second on iOS in the foreground.
   */
  startUpdates: (intervalMs: number, notice: { title: string; body: string }) => Promise<void>;
  /** Idempotent. */
  stopUpdates: () => Promise<void>;
}
