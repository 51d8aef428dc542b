import { buildPosition } from '@test/builders/position';

import { toDeviceFix } from '@/adapters/native/device-fix';

test('a position becomes a fix', () => {
  expect(toDeviceFix(buildPosition())).toEqual({
    lat: 52.52,
    lon: 13.405,
    accuracyM: 10,
    mocked: false,
  });
});

test.each([null, 0, -1])('an accuracy of %p is unknown', (accuracy) => {
  expect(toDeviceFix(buildPosition({ accuracy })).accuracyM).toBeNull();
});

test('a simulated position is marked as mocked', () => {
  expect(toDeviceFix({ ...buildPosition(), mocked: true }).mocked).toBe(true);
});
