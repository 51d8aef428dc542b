import type * as CrashlyticsModule from '@react-native-firebase/crashlytics';

import type { CrashReportsAdapter } from '@/adapters/crash-reports';
import { hasBuildFeature } from '@/adapters/native/build-features';

/** A build without Firebase does not link its native module, and importing the library then throws. */
function loadCrashlytics(): typeof CrashlyticsModule | null {
  if (!hasBuildFeature('firebase')) return null;
  // eslint-disable-next-line @typescript-eslint/no-require-imports -- the import is conditional
  return require('@react-native-firebase/crashlytics') as typeof CrashlyticsModule;
}

/** A report holds the error's message and stack. No user id, attribute or log line is attached. */
export const crashReports: CrashReportsAdapter = {
  startReporting() {
    // Creating the instance installs the handlers for uncaught errors and unhandled rejections.
    loadCrashlytics()?.getCrashlytics();
  },

  recordError(error) {
    const crashlytics = loadCrashlytics();
    crashlytics?.recordError(crashlytics.getCrashlytics(), error);
  },
};
