import type { ComponentType } from 'react';

import type { CameraAdapter } from '@/adapters/camera';
import type { CrashReportsAdapter } from '@/adapters/crash-reports';
import type { DateTimePickerProps } from '@/adapters/date-time-picker';
import type { FilesAdapter } from '@/adapters/files';
import type { BackgroundLocationAdapter, LocationAdapter } from '@/adapters/location';
import type { MapAdapter } from '@/adapters/map';
import type { NetworkAdapter } from '@/adapters/network';
import type { NotificationsAdapter } from '@/adapters/notifications';
import type { PasskeysAdapter } from '@/adapters/passkeys';
import type { PeriodicTaskAdapter } from '@/adapters/periodic-task';
import type { SystemAdapter } from '@/adapters/system';
import type { TokenStorageAdapter } from '@/adapters/token-storage';

/** The device capabilities that an entry point hands to `createApp`. */
export interface Adapters {
  backgroundLocation: BackgroundLocationAdapter;
  camera: CameraAdapter;
  crashReports: CrashReportsAdapter;
  /** The system picker. It is open for as long as it is mounted. */
  DateTimePicker: ComponentType<DateTimePickerProps>;
  files: FilesAdapter;
  location: LocationAdapter;
  map: MapAdapter;
  network: NetworkAdapter;
  notifications: NotificationsAdapter;
  passkeys: PasskeysAdapter;
  periodicTask: PeriodicTaskAdapter;
  system: SystemAdapter;
  tokenStorage: TokenStorageAdapter;
}
