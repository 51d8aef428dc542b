import type { SystemAdapter } from '@/adapters/system';

import { getHostTimeMs } from '../simulation/device-clock';
import { useActivity } from '../simulation/stores';

export const SETTINGS_POPOVER_ID = 'simulation-settings';

export const fakeSystem: SystemAdapter = {
  deviceName: 'Browser preview',
  // performance.now() restarts at each reload, which the app would take for a reboot.
  getUptimeMs: getHostTimeMs,
  openSettings: async () => document.getElementById(SETTINGS_POPOVER_ID)?.showPopover(),

  async setLayoutDirection(layoutDirection) {
    document.documentElement.dir = layoutDirection;
    useActivity.setState({ layoutDirection });
  },
};
