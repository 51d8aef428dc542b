import NetInfo, { NetInfoStateType } from '@react-native-community/netinfo';
import { getAdapter } from 'axios';

import type { NetworkAdapter } from '@/adapters/network';

export function createNetworkAdapter(apiUrl: string): NetworkAdapter {
  // Configuring drops existing listeners, so it happens once. The reachability check would poll a
  // Google address from iOS.
  NetInfo.configure({ shouldFetchWiFiSSID: true, reachabilityShouldRun: () => false });

  return {
    apiUrl,
    // axios's fetch adapter rejects `{ uri }` parts in a multipart body.
    sendRequest: (config) => getAdapter('xhr')(config),
    openSocket: (url) => new WebSocket(url),

    async getWifiConnection() {
      // `fetch()` is cached, and on Android `fetch('wifi')` reports a connection on mobile data too.
      const state = await NetInfo.refresh();
      return state.type === NetInfoStateType.wifi
        ? { onWifi: true, wifiName: state.details.ssid || null }
        : { onWifi: false, wifiName: null };
    },

    // `isConnected` is null while unknown, and then a request is worth trying.
    watchConnectivity: (onChange) =>
      NetInfo.addEventListener((state) => onChange(state.isConnected !== false)),
  };
}
