const {getDefaultConfig} = require('expo/metro-config');

const config = getDefaultConfig(__dirname);

// A module then runs when it is first used, so launch pays only for the first screen.
config.transformer.getTransformOptions = async () => ({
  transform: {experimentalImportSupport: true, inlineRequires: true},
});

// The preview and the browser tests make short-lived folders, and Metro crashes if one vanishes as it starts watching.
config.resolver.blockList.push(/[\\/](\.vite(-temp)?|test-results)([\\/]|$)/);

module.exports = config;
