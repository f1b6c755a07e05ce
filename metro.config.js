const {getDefaultConfig, mergeConfig} = require('@react-native/metro-config');
const {getDefaultConfig: getExpoConfig} = require('expo/metro-config');

const expoConfig = getExpoConfig(__dirname);

// The preview and the browser tests make these, and Metro crashes if one vanishes as it starts to watch it.
const SHORT_LIVED_FOLDERS = /[\\/](\.vite(-temp)?|test-results)([\\/]|$)/;

module.exports = mergeConfig(getDefaultConfig(__dirname), expoConfig, {
  // These values are written into the cached code, and with CI set, Expo ignores a native build's --reset-cache.
  cacheVersion: JSON.stringify(
    Object.entries(process.env).filter(([name]) =>
      name.startsWith('EXPO_PUBLIC_'),
    ),
  ),
  resolver: {
    blockList: [...expoConfig.resolver.blockList, SHORT_LIVED_FOLDERS],
  },
  transformer: {
    // A module then runs when it is first used, so launch pays only for the first screen.
    getTransformOptions: async () => ({
      transform: {experimentalImportSupport: true, inlineRequires: true},
    }),
  },
});
