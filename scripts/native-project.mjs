import { execFileSync } from 'node:child_process';
import { cpSync, mkdtempSync, readFileSync, rmSync, symlinkSync, writeFileSync } from 'node:fs';
import { createRequire } from 'node:module';
import { tmpdir } from 'node:os';
import path from 'node:path';

const require = createRequire(import.meta.url);
const { default: plist } = require('@expo/plist');
const { AndroidConfig } = require('expo/config-plugins');

const INPUT_PATHS = [
  'app.config.ts',
  'assets',
  'firebase-files.js',
  'modules',
  'package.json',
  'react-native.config.js',
  'src/constants/palettes.json',
];
const BASE_ENVIRONMENT = {
  ...process.env,
  APPLICATION_ID: '',
  CI: '1',
  EXPO_NO_TELEMETRY: '1',
  EXPO_OFFLINE: '1',
  GOOGLE_MAPS_API_KEY: '',
  PASSKEY_DOMAIN: '',
};

/**
 * Runs `expo prebuild` with `environment` and `extraFiles`, and returns what it generated. It works
 * in a temporary copy, which leaves a developer's own ios/ and android/ untouched.
 */
export async function generateNativeProject({ environment = {}, extraFiles = {} } = {}) {
  const directory = mkdtempSync(path.join(tmpdir(), 'shiftmark-prebuild-'));
  const readText = (file) => readFileSync(path.join(directory, file), 'utf8');
  const runTool = (tool, ...args) =>
    execFileSync(path.resolve('node_modules/.bin', tool), args, {
      cwd: directory,
      encoding: 'utf8',
      env: { ...BASE_ENVIRONMENT, ...environment },
      stdio: 'pipe',
    });
  const listLinkedPackages = (platform) => {
    const runAutolinking = (command) =>
      JSON.parse(runTool('expo-modules-autolinking', command, '--json', '--platform', platform));
    return [
      ...runAutolinking('resolve').modules.map((module) => module.packageName),
      ...Object.keys(runAutolinking('react-native-config').dependencies),
    ];
  };

  try {
    for (const input of INPUT_PATHS)
      cpSync(input, path.join(directory, input), { recursive: true });
    symlinkSync(path.resolve('node_modules'), path.join(directory, 'node_modules'));
    for (const [name, text] of Object.entries(extraFiles)) {
      writeFileSync(path.join(directory, name), text);
    }
    runTool('expo', 'prebuild', '--no-install');

    const { manifest } = await AndroidConfig.Manifest.readAndroidManifestAsync(
      path.join(directory, 'android/app/src/main/AndroidManifest.xml'),
    );
    return {
      manifest,
      appBuildGradle: readText('android/app/build.gradle'),
      appDelegate: readText('ios/Shiftmark/AppDelegate.swift'),
      arabicStrings: readText('ios/Shiftmark/Supporting/ar.lproj/InfoPlist.strings'),
      entitlements: plist.parse(readText('ios/Shiftmark/Shiftmark.entitlements')),
      infoPlist: plist.parse(readText('ios/Shiftmark/Info.plist')),
      linkedPackages: { android: listLinkedPackages('android'), ios: listLinkedPackages('ios') },
    };
  } finally {
    rmSync(directory, { recursive: true });
  }
}
