import { buildPosition } from '@test/builders/position';
import { describePlatform } from '@test/platform';
import * as Location from 'expo-location';
import { AppState } from 'react-native';

import { watchFixes } from '@/adapters/native/location-watch';

jest.mock('expo-location');
jest.useFakeTimers();

const watchPosition = jest.mocked(Location.watchPositionAsync);
const removeWatch = jest.fn();
const onFix = jest.fn();

beforeEach(() => watchPosition.mockResolvedValue({ remove: removeWatch }));
afterEach(() => jest.runAllTimersAsync());

function emitPosition(position = buildPosition()) {
  watchPosition.mock.lastCall?.[1](position);
}

test('a position is delivered as a fix', () => {
  watchFixes(onFix);

  emitPosition(buildPosition({ latitude: 48.1 }));

  expect(onFix).toHaveBeenCalledWith(expect.objectContaining({ lat: 48.1 }));
});

test('a stationary phone is asked for accurate updates', () => {
  watchFixes(onFix);

  expect(watchPosition.mock.lastCall?.[0]).toMatchObject({
    accuracy: Location.Accuracy.High,
    distanceInterval: 0,
  });
});

test('no fix is delivered after the watch is stopped', () => {
  const stopWatch = watchFixes(onFix);

  stopWatch();
  emitPosition();

  expect(onFix).not.toHaveBeenCalled();
});

test('a watch stopped before it has started is still removed', async () => {
  const stopWatch = watchFixes(onFix);

  stopWatch();
  await jest.runAllTimersAsync();

  expect(removeWatch).toHaveBeenCalledTimes(1);
});

test('a refused watch has nothing to remove', async () => {
  watchPosition.mockRejectedValue(new Error('Location permission is required'));
  const stopWatch = watchFixes(onFix);

  stopWatch();
  await jest.runAllTimersAsync();

  expect(removeWatch).not.toHaveBeenCalled();
});

test('returning to the foreground replaces the watch', async () => {
  watchFixes(onFix);

  jest.mocked(AppState.addEventListener).mock.lastCall?.[1]('active');
  await jest.runAllTimersAsync();

  expect(watchPosition).toHaveBeenCalledTimes(2);
  expect(removeWatch).toHaveBeenCalledTimes(1);
});

describePlatform('ios', () => {
  test('a cached position is dropped', () => {
    watchFixes(onFix);

    emitPosition(buildPosition({ timestamp: Date.now() - 60_000 }));

    expect(onFix).not.toHaveBeenCalled();
  });

  test('a watch is not removed right after it starts', async () => {
    const stopWatch = watchFixes(onFix);

    stopWatch();
    await jest.advanceTimersByTimeAsync(100);

    expect(removeWatch).not.toHaveBeenCalled();
  });
});

describePlatform('android', () => {
  test('a device clock ahead of satellite time drops no fix', () => {
    watchFixes(onFix);

    emitPosition(buildPosition({ timestamp: Date.now() - 600_000 }));

    expect(onFix).toHaveBeenCalledTimes(1);
  });
});
