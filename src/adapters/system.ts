export interface SystemAdapter {
  /** The model name that identifies this phone in the list of signed-in devices. */
  deviceName: string;
  /** Milliseconds since boot, sleep included. Changing the device clock does not affect it. */
  getUptimeMs: () => number;
  openSettings: () => Promise<void>;
  /** Restarts the app when the direction changes; otherwise does nothing. */
  setLayoutDirection: (direction: 'ltr' | 'rtl') => Promise<void>;
}
