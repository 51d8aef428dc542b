import { Platform } from 'react-native';

import type { Adapters } from '@/adapters';
import { parseApiUrl } from '@/adapters/native/api-url';
import { backgroundLocation } from '@/adapters/native/background-location';
import { camera } from '@/adapters/native/camera';
import { crashReports } from '@/adapters/native/crash-reports';
import { DateTimeDialog } from '@/adapters/native/date-time-dialog';
import { DateTimeModal } from '@/adapters/native/date-time-modal';
import { files } from '@/adapters/native/files';
import { location } from '@/adapters/native/location';
import { createMapAdapter } from '@/adapters/native/map';
import { createNetworkAdapter } from '@/adapters/native/network';
import { notifications } from '@/adapters/native/notifications';
import { passkeys } from '@/adapters/native/passkeys';
import { periodicTask } from '@/adapters/native/periodic-task';
import { system } from '@/adapters/native/system';
import { tokenStorage } from '@/adapters/native/token-storage';

export function createNativeAdapters(): Adapters {
  return {
    backgroundLocation,
    camera,
    crashReports,
    DateTimePicker: Platform.OS === 'ios' ? DateTimeModal : DateTimeDialog,
    files,
    location,
    map: createMapAdapter(),
    network: createNetworkAdapter(parseApiUrl(process.env.EXPO_PUBLIC_API_URL, __DEV__)),
    notifications,
    passkeys,
    periodicTask,
    system,
    tokenStorage,
  };
}
