import { AxiosError, getAdapter } from 'axios';

import type { NetworkAdapter } from '@/adapters/network';

import { useActivity, useSettings } from '../simulation/stores';

const DEFAULT_API_URL = 'http://127.0.0.1:8000';

function watchConnectivity(onChange: (isOnline: boolean) => void): () => void {
  onChange(!useSettings.getState().isOffline);
  return useSettings.subscribe(({ isOffline }, previousSettings) => {
    if (isOffline !== previousSettings.isOffline) onChange(!isOffline);
  });
}

export const fakeNetwork: NetworkAdapter = {
  apiUrl: useSettings.getState().apiUrl ?? process.env.EXPO_PUBLIC_API_URL ?? DEFAULT_API_URL,
  watchConnectivity,

  async sendRequest(config) {
    if (useSettings.getState().isOffline) {
      throw new AxiosError('Network Error', AxiosError.ERR_NETWORK, config);
    }
    const response = await getAdapter('xhr')(config);
    if (config.url?.endsWith('/auth/code/request')) {
      useActivity.setState(({ codeRequestCount }) => ({ codeRequestCount: codeRequestCount + 1 }));
    }
    return response;
  },

  openSocket(url) {
    const socket = new WebSocket(url);
    const stopWatching = watchConnectivity((isOnline) => {
      if (!isOnline) socket.close();
    });
    socket.addEventListener('close', stopWatching);
    return socket;
  },

  async getWifiConnection() {
    const { wifiName, locationAccess } = useSettings.getState();
    return { onWifi: wifiName !== null, wifiName: locationAccess === 'granted' ? wifiName : null };
  },
};
