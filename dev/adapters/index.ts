import type { Adapters } from '@/adapters';

import { fakeCamera } from './camera';
import { FakeDateTimePicker } from './date-time-picker';
import { browserFiles } from './files';
import { fakeBackgroundLocation, fakeLocation } from './location';
import { fakeMap } from './map';
import { fakeNetwork } from './network';
import { fakeNotifications } from './notifications';
import { browserPasskeys } from './passkeys';
import { fakePeriodicTask } from './periodic-task';
import { fakeSystem } from './system';
import { browserTokenStorage } from './token-storage';

export const browserAdapters: Adapters = {
  backgroundLocation: fakeBackgroundLocation,
  camera: fakeCamera,
  // The browser logs uncaught and reported errors, and Playwright fails a test on either.
  crashReports: { startReporting: () => {}, recordError: (error) => reportError(error) },
  DateTimePicker: FakeDateTimePicker,
  files: browserFiles,
  location: fakeLocation,
  map: fakeMap,
  network: fakeNetwork,
  notifications: fakeNotifications,
  passkeys: browserPasskeys,
  periodicTask: fakePeriodicTask,
  system: fakeSystem,
  tokenStorage: browserTokenStorage,
};
