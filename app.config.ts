import type { ExpoConfig } from 'expo/config';
import { withInfoPlist } from 'expo/config-plugins';

import englishTexts from './assets/permission-texts/en.json';
import { firebaseFiles } from './firebase-files';
import { version } from './package.json';
import type { BuildFeatures } from './src/adapters/native/build-features';
import palettes from './src/constants/palettes.json';

const applicationId = process.env.APPLICATION_ID || 'app.shiftmark';
const googleMapsApiKey = process.env.GOOGLE_MAPS_API_KEY;
const passkeyDomain = process.env.PASSKEY_DOMAIN;

const NOTIFICATION_ICON = './assets/icons/notification.png';
const FIREBASE_PLUGINS = ['@react-native-firebase/app', '@react-native-firebase/crashlytics'];

const buildFeatures: BuildFeatures = {
  firebase: firebaseFiles !== null,
  googleMaps: Boolean(googleMapsApiKey),
};

const config: ExpoConfig = {
  name: 'Shiftmark',
  slug: 'shiftmark',
  version,
  platforms: ['ios', 'android'],
  orientation: 'portrait',
  userInterfaceStyle: 'automatic',
  icon: './assets/icons/app.png',
  locales: { en: './assets/permission-texts/en.json', ar: './assets/permission-texts/ar.json' },
  experiments: { reactCompiler: true },
  extra: buildFeatures,
  ios: {
    bundleIdentifier: applicationId,
    googleServicesFile: firebaseFiles?.ios,
    associatedDomains: passkeyDomain ? [`webcredentials:${passkeyDomain}`] : undefined,
    entitlements: { 'com.apple.developer.networking.wifi-info': true },
    config: { usesNonExemptEncryption: false },
    infoPlist: { ...englishTexts.ios },
  },
  android: {
    package: applicationId,
    googleServicesFile: firebaseFiles?.android,
    // A backup would copy queued punches, with their coordinates, off the phone.
    allowBackup: false,
    adaptiveIcon: {
      foregroundImage: './assets/icons/adaptive-foreground.png',
      backgroundImage: './assets/icons/adaptive-background.png',
      monochromeImage: './assets/icons/adaptive-monochrome.png',
    },
    // expo-task-manager schedules persisted jobs, which Android refuses without this permission.
    permissions: ['android.permission.RECEIVE_BOOT_COMPLETED'],
    // The system's photo and document pickers need no storage permission.
    blockedPermissions: [
      'android.permission.READ_EXTERNAL_STORAGE',
      'android.permission.SYSTEM_ALERT_WINDOW',
      'android.permission.WRITE_EXTERNAL_STORAGE',
    ],
  },
  plugins: [
    '@react-native-community/datetimepicker',
    'expo-background-task',
    [
      'expo-build-properties',
      { ios: { enableSceneSupport: true, ...(firebaseFiles && { useFrameworks: 'dynamic' }) } },
    ],
    [
      'expo-camera',
      { microphonePermission: false, recordAudioAndroid: false, barcodeScannerEnabled: false },
    ],
    ['expo-image-picker', { microphonePermission: false }],
    // `supportsRTL` stays unset: on iOS it would overwrite the chosen direction at each start.
    ['expo-localization', { supportedLocales: ['en', 'ar'] }],
    [
      'expo-location',
      {
        // Updates that start in the foreground continue in the background with When In Use alone.
        locationAlwaysAndWhenInUsePermission: false,
        locationAlwaysPermission: false,
        motionUsagePermission: false,
        isIosBackgroundLocationEnabled: true,
        isAndroidBackgroundLocationEnabled: false,
        isAndroidForegroundServiceEnabled: true,
        androidForegroundServiceIcon: NOTIFICATION_ICON,
      },
    ],
    ['expo-notifications', { icon: NOTIFICATION_ICON, color: palettes.light.zone }],
    ['expo-secure-store', { faceIDPermission: false }],
    [
      'expo-splash-screen',
      {
        image: './assets/icons/splash.png',
        imageWidth: 188,
        backgroundColor: palettes.light.page,
        dark: { backgroundColor: palettes.dark.page },
      },
    ],
    ['react-native-maps', { androidGoogleMapsApiKey: googleMapsApiKey }],
    ...(firebaseFiles ? FIREBASE_PLUGINS : []),
  ],
};

// expo-task-manager always adds the `fetch` background mode, but the periodic task uses `processing`.
export default withInfoPlist(config, (plistConfig) => {
  const { modResults: plist } = plistConfig;
  plist.UIBackgroundModes = (plist.UIBackgroundModes as string[]).filter(
    (mode) => mode !== 'fetch',
  );
  return plistConfig;
});
