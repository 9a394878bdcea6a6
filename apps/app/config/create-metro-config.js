const path = require('node:path');
const { getDefaultConfig } = require('expo/metro-config');
const { withNativeWind } = require('nativewind/metro');

module.exports = function createMetroConfig(projectRoot) {
  const config = getDefaultConfig(projectRoot);
  config.resolver.assetExts.push('pmtiles', 'pbf');
  return withNativeWind(config, {
    input: path.join(__dirname, '../global.css'),
    inlineRem: 16,
    disableTypeScriptGeneration: true,
  });
};
