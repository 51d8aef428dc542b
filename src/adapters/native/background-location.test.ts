import { buildPosition } from '@test/builders/position';
import * as Location from 'expo-location';
import * as TaskManager from 'expo-task-manager';
import { AppState, Platform } from 'react-native';

import { backgroundLocation } from '@/adapters/native/background-location';

jest.mock('expo-location');
jest.mock('expo-task-manager', () => ({ defineTask: jest.fn() }));

const NOTICE = { title: 'Sharing your position', body: 'Until you clock out' };
const startUpdates = jest.mocked(Location.startLocationUpdatesAsync);
const hasStartedUpdates = jest.mocked(Location.hasStartedLocationUpdatesAsync);
const onFix = jest.fn();

beforeEach(() => {
  AppState.currentState = 'active';
});

async function runTask(body: object) {
  backgroundLocation.defineTask(onFix);
  await jest
    .mocked(TaskManager.defineTask)
    .mock.lastCall?.[1](body as TaskManager.TaskManagerTaskBody);
}

test('only the latest position of a batch is delivered', async () => {
  await runTask({
    data: { locations: [buildPosition({ latitude: 1 }), buildPosition({ latitude: 2 })] },
  });

  expect(onFix.mock.calls).toEqual([[expect.objectContaining({ lat: 2 })]]);
});

test('a task error delivers no fix', async () => {
  await runTask({ data: null, error: { code: 1, message: 'denied' } });

  expect(onFix).not.toHaveBeenCalled();
});

test("the interval goes into the platform's own option", async () => {
  await backgroundLocation.startUpdates(300_000, NOTICE);

  const optionName = Platform.OS === 'ios' ? 'deferredUpdatesInterval' : 'timeInterval';
  expect(startUpdates.mock.lastCall?.[1]).toHaveProperty(optionName, 300_000);
});

test('the system shows that updates are running', async () => {
  await backgroundLocation.startUpdates(300_000, NOTICE);

  expect(startUpdates.mock.lastCall?.[1]).toMatchObject({
    showsBackgroundLocationIndicator: true,
    foregroundService: { notificationTitle: NOTICE.title, notificationBody: NOTICE.body },
  });
});

test.each([
  ['active', 1],
  ['background', 0],
] as const)('in app state %s a registered task is started %i more times', async (state, count) => {
  AppState.currentState = state;
  hasStartedUpdates.mockResolvedValue(true);

  await backgroundLocation.startUpdates(300_000, NOTICE);

  expect(startUpdates).toHaveBeenCalledTimes(count);
});

test('a registered task is stopped', async () => {
  hasStartedUpdates.mockResolvedValue(true);

  await backgroundLocation.stopUpdates();

  expect(Location.stopLocationUpdatesAsync).toHaveBeenCalledTimes(1);
});

test('an unregistered task is not stopped', async () => {
  hasStartedUpdates.mockResolvedValue(false);

  await backgroundLocation.stopUpdates();

  expect(Location.stopLocationUpdatesAsync).not.toHaveBeenCalled();
});

test('a stop during a start leaves the task stopped', async () => {
  hasStartedUpdates.mockResolvedValue(false);
  startUpdates.mockImplementationOnce(async () => {
    await new Promise((resolve) => setTimeout(resolve));
    hasStartedUpdates.mockResolvedValue(true);
  });

  void backgroundLocation.startUpdates(300_000, NOTICE);
  await backgroundLocation.stopUpdates();

  expect(Location.stopLocationUpdatesAsync).toHaveBeenCalledTimes(1);
});
