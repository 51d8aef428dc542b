import type { Adapters } from '@/adapters';
import type { FilesAdapter } from '@/adapters/files';
import type { LocationAdapter } from '@/adapters/location';
import type { NetworkAdapter } from '@/adapters/network';
import type { NotificationsAdapter } from '@/adapters/notifications';
import { MarkerDiagram } from '@/components/map/marker-diagram';
import { ZoneDiagram } from '@/components/map/zone-diagram';

import { API_URL, failConnection, FakeApi } from './fake-api';
import { createFakeDevice, type FakeDevice } from './fake-device';
import { FakeCameraPreview, FakeDateTimePicker } from './fake-views';

const FIRST_FIX_DELAY_MS = 10;

function createAsyncMock() {
  return jest.fn(async () => {});
}

/** Grants a permission that has not been asked for, and returns the device's state. */
function answerPrompt(device: FakeDevice, permission: 'locationAccess' | 'notificationAccess') {
  if (device.getState()[permission] === 'undetermined')
    device.setState({ [permission]: 'granted' });
  return device.getState();
}

function createFakeLocation(device: FakeDevice): LocationAdapter {
  function addWatches(count: number) {
    device.setState((state) => ({ locationWatchCount: state.locationWatchCount + count }));
  }

  return {
    getAccess: jest.fn(async () => device.getState().locationAccess),
    requestAccess: jest.fn(async () => answerPrompt(device, 'locationAccess').locationAccess),
    watchFixes: jest.fn((onFix) => {
      function deliverFix() {
        const { fix } = device.getState();
        if (fix) onFix(fix);
      }

      addWatches(1);
      const timeoutId = setTimeout(deliverFix, FIRST_FIX_DELAY_MS);
      const unsubscribe = device.subscribe(({ fix }, previousState) => {
        if (fix !== previousState.fix) deliverFix();
      });
      return () => {
        clearTimeout(timeoutId);
        unsubscribe();
        addWatches(-1);
      };
    }),
  };
}

function createFakeNetwork(device: FakeDevice, api: FakeApi): NetworkAdapter {
  return {
    apiUrl: API_URL,
    sendRequest: async (config) =>
      device.getState().isOnline ? api.sendRequest(config) : failConnection(),
    openSocket: jest.fn(() => api.openSocket()),
    getWifiConnection: jest.fn(async () => {
      const { wifiName } = device.getState();
      return { onWifi: wifiName !== null, wifiName };
    }),
    watchConnectivity(onChange) {
      onChange(device.getState().isOnline);
      return device.subscribe(({ isOnline }, previousState) => {
        if (isOnline !== previousState.isOnline) onChange(isOnline);
      });
    },
  };
}

function createFakeNotifications(device: FakeDevice): NotificationsAdapter {
  return {
    getAccess: jest.fn(async () => device.getState().notificationAccess),
    requestAccess: jest.fn(
      async () => answerPrompt(device, 'notificationAccess').notificationAccess,
    ),
    getDeviceToken: jest.fn(async () => null),
    showNotification: createAsyncMock(),
    scheduleNotification: createAsyncMock(),
    cancelNotification: createAsyncMock(),
    clearNotifications: createAsyncMock(),
    watchTaps: jest.fn(() => jest.fn()),
  };
}

function createFakeFiles(): FilesAdapter {
  const image = { name: 'photo.jpg', mimeType: 'image/jpeg', sizeBytes: 200_000 };
  return {
    pickImage: jest.fn(async () => ({ ...image, uri: 'file:///cache/gallery/photo.jpg' })),
    pickDocument: jest.fn(async () => null),
    compressImage: jest.fn(async () => ({ ...image, uri: 'file:///cache/compressed/photo.jpg' })),
    createUploadBody: jest.fn(async () => new FormData()),
    downloadFile: jest.fn(async ({ name, mimeType }) => ({
      uri: `file:///cache/${name}`,
      name,
      mimeType,
      sizeBytes: 1000,
    })),
    shareFile: createAsyncMock(),
    clearCache: createAsyncMock(),
  };
}

/** Creates adapters whose functions are Jest mocks that answer from `device` and `api`. */
export function createFakeAdapters(device = createFakeDevice(), api = new FakeApi()) {
  return jest.mocked<Adapters>({
    backgroundLocation: {
      defineTask: jest.fn(),
      startUpdates: createAsyncMock(),
      stopUpdates: createAsyncMock(),
    },
    camera: {
      requestAccess: jest.fn(async () => device.getState().hasCameraAccess),
      Preview: FakeCameraPreview,
    },
    crashReports: { startReporting: jest.fn(), recordError: jest.fn() },
    DateTimePicker: FakeDateTimePicker,
    files: createFakeFiles(),
    location: createFakeLocation(device),
    map: { ZoneMap: ZoneDiagram, MarkerMap: MarkerDiagram },
    network: createFakeNetwork(device, api),
    notifications: createFakeNotifications(device),
    passkeys: {
      isSupported: jest.fn(() => true),
      createCredential: jest.fn(async () => null),
      getCredential: jest.fn(async () => null),
    },
    periodicTask: {
      defineTask: jest.fn(),
      registerTask: createAsyncMock(),
      unregisterTask: createAsyncMock(),
    },
    system: {
      deviceName: 'Test phone',
      getUptimeMs: jest.fn(() => performance.now()),
      openSettings: createAsyncMock(),
      setLayoutDirection: createAsyncMock(),
    },
    tokenStorage: {
      readToken: jest.fn(async () => device.getState().token),
      writeToken: jest.fn(async (token) => device.setState({ token })),
      deleteToken: jest.fn(async () => device.setState({ token: null })),
    },
  });
}
