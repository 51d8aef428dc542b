// Checks that the generated native projects ask for exactly what the app uses.
import assert from 'node:assert/strict';
import { describe, test } from 'node:test';

import { generateNativeProject } from './native-project.mjs';

const CRASHLYTICS_PACKAGE = '@react-native-firebase/crashlytics';
const PERMISSION_TEXT_KEYS = [
  'NSCameraUsageDescription',
  'NSLocationWhenInUseUsageDescription',
  'NSPhotoLibraryUsageDescription',
];
// A build phase of expo-dev-launcher deletes this key from release builds.
const DEVELOPMENT_TEXT_KEY = 'NSLocalNetworkUsageDescription';

const plainProject = await generateNativeProject();
const configuredProject = await generateNativeProject({
  environment: { GOOGLE_MAPS_API_KEY: 'maps-key', PASSKEY_DOMAIN: 'time.example.com' },
  extraFiles: {
    'google-services.json': '{}',
    'GoogleService-Info.plist': '<plist><dict/></plist>',
  },
});

function listAndroidPermissions({ isBlocked }) {
  return plainProject.manifest['uses-permission']
    .filter(({ $: attributes }) => (attributes['tools:node'] === 'remove') === isBlocked)
    .map(({ $: attributes }) => attributes['android:name'].replace('android.permission.', ''))
    .sort();
}

function listLinkingPlatforms({ linkedPackages }, packageName) {
  return ['android', 'ios'].filter((platform) => linkedPackages[platform].includes(packageName));
}

describe('a build without optional services', () => {
  const { arabicStrings, entitlements, infoPlist } = plainProject;

  test('requests only the Android permissions in use', () => {
    assert.deepEqual(listAndroidPermissions({ isBlocked: false }), [
      'ACCESS_COARSE_LOCATION',
      'ACCESS_FINE_LOCATION',
      'CAMERA',
      'FOREGROUND_SERVICE',
      'FOREGROUND_SERVICE_LOCATION',
      'INTERNET',
      'RECEIVE_BOOT_COMPLETED',
      'VIBRATE',
    ]);
  });

  test('blocks the unused Android permissions that libraries add', () => {
    assert.deepEqual(listAndroidPermissions({ isBlocked: true }), [
      'READ_EXTERNAL_STORAGE',
      'RECORD_AUDIO',
      'SYSTEM_ALERT_WINDOW',
      'WRITE_EXTERNAL_STORAGE',
    ]);
  });

  test('requests only the iOS permissions in use', () => {
    const keys = Object.keys(infoPlist).filter((key) => key.endsWith('UsageDescription'));

    assert.deepEqual(keys.sort(), [...PERMISSION_TEXT_KEYS, DEVELOPMENT_TEXT_KEY].sort());
  });

  for (const key of PERMISSION_TEXT_KEYS) {
    test(`has the app's own English and Arabic text for ${key}`, () => {
      assert.match(infoPlist[key], /^Shiftmark /);
      assert.match(arabicStrings, new RegExp(`${key}"? = "\\p{Script=Arabic}`, 'u'));
    });
  }

  test('declares only the iOS background modes in use', () => {
    assert.deepEqual(infoPlist.UIBackgroundModes.toSorted(), ['location', 'processing']);
  });

  test('declares only the iOS entitlements in use', () => {
    assert.deepEqual(Object.keys(entitlements).sort(), [
      'aps-environment',
      'com.apple.developer.networking.wifi-info',
    ]);
  });

  test('links the uptime module', () => {
    assert.deepEqual(listLinkingPlatforms(plainProject, 'uptime'), ['android', 'ios']);
  });

  test('does not link Crashlytics', () => {
    assert.deepEqual(listLinkingPlatforms(plainProject, CRASHLYTICS_PACKAGE), []);
  });
});

describe('a build with every optional service', () => {
  const { appBuildGradle, appDelegate, entitlements, manifest } = configuredProject;

  test('associates the passkey domain', () => {
    assert.deepEqual(entitlements['com.apple.developer.associated-domains'], [
      'webcredentials:time.example.com',
    ]);
  });

  test('passes the key to Google Maps', () => {
    const entry = manifest.application[0]['meta-data'].find(
      ({ $: attributes }) => attributes['android:name'] === 'com.google.android.geo.API_KEY',
    );

    assert.equal(entry.$['android:value'], 'maps-key');
  });

  test('links Crashlytics', () => {
    assert.deepEqual(listLinkingPlatforms(configuredProject, CRASHLYTICS_PACKAGE), [
      'android',
      'ios',
    ]);
  });

  test('sets up Firebase in both native projects', () => {
    assert.match(appDelegate, /FirebaseApp\.configure\(\)/);
    assert.match(appBuildGradle, /com\.google\.firebase\.crashlytics/);
  });
});
