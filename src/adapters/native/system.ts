import AsyncStorage from '@react-native-async-storage/async-storage';
import { reloadAppAsync } from 'expo';
import * as Device from 'expo-device';
import { I18nManager, Linking, Platform } from 'react-native';

import type { SystemAdapter } from '@/adapters/system';

import { getUptimeMs } from '../../../modules/uptime';

const PENDING_DIRECTION_KEY = 'pending-layout-direction';

export const system: SystemAdapter = {
  // Not `Device.deviceName`, which often holds the owner's name.
  deviceName: Device.modelName ?? (Platform.OS === 'ios' ? 'iPhone' : 'Android'),
  getUptimeMs,
  openSettings: () => Linking.openSettings(),

  async setLayoutDirection(direction) {
    const isRtl = direction === 'rtl';
    // `allowRTL(false)` keeps English left to right on a phone whose own language is Arabic.
    I18nManager.allowRTL(isRtl);
    I18nManager.forceRTL(isRtl);
    if (I18nManager.isRTL === isRtl) return AsyncStorage.removeItem(PENDING_DIRECTION_KEY);

    // If a reload did not apply the direction, another would loop. The next launch applies it.
    if ((await AsyncStorage.getItem(PENDING_DIRECTION_KEY)) === direction) return;
    await AsyncStorage.setItem(PENDING_DIRECTION_KEY, direction);
    await reloadAppAsync('The layout direction changed');
  },
};
