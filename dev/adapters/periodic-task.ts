import type { PeriodicTaskAdapter } from '@/adapters/periodic-task';

import { useActivity } from '../simulation/stores';

let runDefinedTask: (() => Promise<void>) | undefined;

/** Runs the task once, as the system would, if the app has registered it. */
export async function runPeriodicTask(): Promise<void> {
  if (useActivity.getState().hasPeriodicTask) await runDefinedTask?.();
}

export const fakePeriodicTask: PeriodicTaskAdapter = {
  defineTask(runTask) {
    runDefinedTask = runTask;
  },
  registerTask: async () => useActivity.setState({ hasPeriodicTask: true }),
  unregisterTask: async () => useActivity.setState({ hasPeriodicTask: false }),
};
