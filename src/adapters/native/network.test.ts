import NetInfo from '@react-native-community/netinfo';

import { createNetworkAdapter } from '@/adapters/native/network';

jest.mock('@react-native-community/netinfo', () =>
  require('@react-native-community/netinfo/jest/netinfo-mock'),
);

const API_URL = 'https://time.example.com';

test("the library's reachability check is switched off", () => {
  createNetworkAdapter(API_URL);

  expect(jest.mocked(NetInfo.configure).mock.lastCall?.[0].reachabilityShouldRun?.()).toBe(false);
});

test('the library is asked for the Wi-Fi name', () => {
  createNetworkAdapter(API_URL);

  expect(NetInfo.configure).toHaveBeenCalledWith(
    expect.objectContaining({ shouldFetchWiFiSSID: true }),
  );
});

test.each([
  ['wifi', 'Depot-Staff', { onWifi: true, wifiName: 'Depot-Staff' }],
  ['wifi', undefined, { onWifi: true, wifiName: null }],
  ['cellular', undefined, { onWifi: false, wifiName: null }],
])('a %s connection named %p gives %j', async (type, ssid, expected) => {
  (NetInfo.refresh as jest.Mock).mockResolvedValue({ type, details: { ssid } });

  expect(await createNetworkAdapter(API_URL).getWifiConnection()).toEqual(expected);
});

test.each([
  [true, true],
  [null, true],
  [false, false],
])('isConnected=%p is reported as isOnline=%p', (isConnected, expected) => {
  const onChange = jest.fn();
  createNetworkAdapter(API_URL).watchConnectivity(onChange);

  (NetInfo.addEventListener as jest.Mock).mock.lastCall[0]({ isConnected });

  expect(onChange).toHaveBeenCalledWith(expected);
});
