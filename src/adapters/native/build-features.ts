import Constants from 'expo-constants';

/** The optional services that a build was configured with. app.config.ts sets them in `extra`. */
export interface BuildFeatures {
  firebase: boolean;
  googleMaps: boolean;
}

export function hasBuildFeature(feature: keyof BuildFeatures): boolean {
  return Constants.expoConfig?.extra?.[feature] === true;
}
