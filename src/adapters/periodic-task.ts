export interface PeriodicTaskAdapter {
  /** Must be called at module scope: the system can start the task with no component mounted. */
  defineTask: (runTask: () => Promise<void>) => void;
  /** Idempotent. The system chooses when the task runs, at most every 15 minutes. */
  registerTask: () => Promise<void>;
  /** Idempotent. */
  unregisterTask: () => Promise<void>;
}
