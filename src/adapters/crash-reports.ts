export interface CrashReportsAdapter {
  /** Installs the handlers for uncaught errors. */
  startReporting: () => void;
  recordError: (error: Error) => void;
}
