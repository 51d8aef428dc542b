import * as BackgroundTask from 'expo-background-task';
import * as TaskManager from 'expo-task-manager';

import { periodicTask } from '@/adapters/native/periodic-task';

jest.mock('expo-background-task', () => ({
  BackgroundTaskResult: { Success: 1, Failed: 2 },
  registerTaskAsync: jest.fn(),
  unregisterTaskAsync: jest.fn(),
}));
jest.mock('expo-task-manager', () => ({ defineTask: jest.fn() }));

function defineTask(runTask = jest.fn()) {
  periodicTask.defineTask(runTask);
  const [name, executeTask] = (TaskManager.defineTask as jest.Mock).mock.lastCall;
  return { name, executeTask };
}

test('a finished run reports success', async () => {
  const { executeTask } = defineTask();

  expect(await executeTask()).toBe(BackgroundTask.BackgroundTaskResult.Success);
});

test('a rejected run reports failure', async () => {
  const { executeTask } = defineTask(jest.fn().mockRejectedValue(new Error('Network Error')));

  expect(await executeTask()).toBe(BackgroundTask.BackgroundTaskResult.Failed);
});

test('the defined task is registered for every 15 minutes', async () => {
  const { name } = defineTask();

  await periodicTask.registerTask();

  expect(BackgroundTask.registerTaskAsync).toHaveBeenCalledWith(name, { minimumInterval: 15 });
});

test('the defined task is unregistered', async () => {
  const { name } = defineTask();

  await periodicTask.unregisterTask();

  expect(BackgroundTask.unregisterTaskAsync).toHaveBeenCalledWith(name);
});
