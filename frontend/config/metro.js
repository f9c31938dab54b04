const { getDefaultConfig } = require('expo/metro-config');
const { withNativeWind } = require('nativewind/metro');

/** Metro's settings for an Expo project that runs this app. */
exports.metroConfigFor = (projectRoot) => {
  const config = getDefaultConfig(projectRoot);
  // expo-sqlite is WebAssembly in a browser.
  config.resolver.assetExts.push('wasm');
  return withNativeWind(config, {
    input: require.resolve('../theme/global.css'),
    inlineRem: 16,
    disableTypeScriptGeneration: true,
  });
};
