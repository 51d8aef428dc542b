import * as BackgroundTask from 'expo-background-task';
import * as TaskManager from 'expo-task-manager';

import type { PeriodicTaskAdapter } from '@/adapters/periodic-task';

const TASK_NAME = 'periodic-sync';
const MINIMUM_INTERVAL_MIN = 15;

export const periodicTask: PeriodicTaskAdapter = {
  defineTask(runTask) {
    TaskManager.defineTask(TASK_NAME, async () => {
      try {
        await runTask();
        return BackgroundTask.BackgroundTaskResult.Success;
      } catch {
        return BackgroundTask.BackgroundTaskResult.Failed;
      }
    });
  },
  registerTask: () =>
    BackgroundTask.registerTaskAsync(TASK_NAME, { minimumInterval: MINIMUM_INTERVAL_MIN }),
  unregisterTask: () => BackgroundTask.unregisterTaskAsync(TASK_NAME),
};
