const { getDefaultConfig } = require('expo/metro-config');

const config = getDefaultConfig(__dirname);

// A module runs when it is first used, so that starting does not wait for libraries that only later screens need.
config.transformer.getTransformOptions = async () => ({
  transform: { experimentalImportSupport: true, inlineRequires: true },
});

// The web bundle has the app config written into it, and Metro's cache would otherwise keep an earlier address.
config.cacheVersion += process.env.CLICKWEIR_API_URL ?? '';

module.exports = config;
