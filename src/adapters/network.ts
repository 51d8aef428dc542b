import type { AxiosAdapter } from 'axios';

export interface WifiConnection {
  onWifi: boolean;
  /** Null off Wi-Fi, and without precise location permission. */
  wifiName: string | null;
}

export interface NetworkAdapter {
  /** The API's origin, with no trailing slash. */
  apiUrl: string;
  sendRequest: AxiosAdapter;
  openSocket: (url: string) => WebSocket;
  getWifiConnection: () => Promise<WifiConnection>;
  /** Calls `onChange` with the current state and on each change, until the returned function is called. */
  watchConnectivity: (onChange: (isOnline: boolean) => void) => () => void;
}
