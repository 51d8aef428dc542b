import AsyncStorage from '@react-native-async-storage/async-storage';
import { reloadAppAsync, requireNativeModule } from 'expo';
import { I18nManager } from 'react-native';

import { system } from '@/adapters/native/system';

jest.mock('expo', () => ({ reloadAppAsync: jest.fn(), requireNativeModule: jest.fn() }));
jest.mock('expo-device', () => ({ deviceName: "Maya's phone", modelName: 'Pixel 9' }));

const forceRtl = jest.spyOn(I18nManager, 'forceRTL');

beforeEach(() => AsyncStorage.clear());

test('the device is named by its model', () => {
  expect(system.deviceName).toBe('Pixel 9');
});

test('the uptime comes from the native module', () => {
  jest.mocked(requireNativeModule).mockReturnValue({ getUptimeMs: () => 1234 });

  expect(system.getUptimeMs()).toBe(1234);
});

test('the current direction causes no reload', async () => {
  await system.setLayoutDirection('ltr');

  expect(reloadAppAsync).not.toHaveBeenCalled();
});

test('another direction is applied by a reload', async () => {
  await system.setLayoutDirection('rtl');

  expect(forceRtl).toHaveBeenCalledWith(true);
  expect(reloadAppAsync).toHaveBeenCalledTimes(1);
});

test('a reload that did not apply the direction is not repeated', async () => {
  await system.setLayoutDirection('rtl');
  await system.setLayoutDirection('rtl');

  expect(reloadAppAsync).toHaveBeenCalledTimes(1);
});
