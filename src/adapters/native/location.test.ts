import * as Location from 'expo-location';

import { location } from '@/adapters/native/location';

jest.mock('expo-location');

function mockPermission(permission: object, { areServicesEnabled = true } = {}) {
  jest.mocked(Location.hasServicesEnabledAsync).mockResolvedValue(areServicesEnabled);
  jest
    .mocked(Location.getForegroundPermissionsAsync)
    .mockResolvedValue(permission as Location.LocationPermissionResponse);
}

test.each([
  [{ granted: true, ios: { accuracy: 'full' } }, 'granted'],
  [{ granted: true, android: { accuracy: 'fine' } }, 'granted'],
  [{ granted: true, ios: { accuracy: 'reduced' } }, 'approximate'],
  [{ granted: true, android: { accuracy: 'coarse' } }, 'approximate'],
  [{ granted: false, canAskAgain: true }, 'undetermined'],
  [{ granted: false, canAskAgain: false }, 'denied'],
])('permission %j is %s', async (permission, expectedAccess) => {
  mockPermission(permission);

  expect(await location.getAccess()).toBe(expectedAccess);
});

test('the location switch takes precedence over the permission', async () => {
  mockPermission({ granted: false }, { areServicesEnabled: false });

  expect(await location.getAccess()).toBe('services_off');
});

test('requesting access shows the system prompt', async () => {
  mockPermission({ granted: true });

  await location.requestAccess();

  expect(Location.requestForegroundPermissionsAsync).toHaveBeenCalledTimes(1);
});

test('a refused prompt is denied even if the system would ask again', async () => {
  mockPermission({ granted: false, canAskAgain: true });

  expect(await location.requestAccess()).toBe('denied');
});
