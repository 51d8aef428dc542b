const path = require('node:path');

const { getDefaultConfig } = require('expo/metro-config');
const { withNativeWind } = require('nativewind/metro');

const appRoot = path.dirname(__dirname);

module.exports = withNativeWind(
  { ...getDefaultConfig(__dirname), watchFolders: [appRoot] },
  {
    input: path.join(appRoot, 'src/global.css'),
    configPath: path.join(appRoot, 'tailwind.config.js'),
    inlineRem: 16,
    disableTypeScriptGeneration: true,
  },
);
