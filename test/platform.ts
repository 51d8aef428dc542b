import { Platform } from 'react-native';

/** Declares tests of behaviour that only `platform` has. The other platform's project omits them. */
export function describePlatform(platform: 'android' | 'ios', declareTests: () => void) {
  if (Platform.OS === platform) describe(`on ${platform}`, declareTests);
}
