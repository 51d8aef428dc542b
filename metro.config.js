const { getDefaultConfig } = require('expo/metro-config');
const { withNativeWind } = require('nativewind/metro');

module.exports = withNativeWind(getDefaultConfig(__dirname), {
  input: './src/global.css',
  // NativeWind's default is 14, which would scale every Tailwind size by 0.875.
  inlineRem: 16,
  disableTypeScriptGeneration: true,
});
