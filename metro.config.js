const { getDefaultConfig } = require('expo/metro-config');

const config = getDefaultConfig(__dirname);

// In the browser, expo-sqlite is WebAssembly.
config.resolver.assetExts.push('wasm');

// Phones take these from their sources, which is what patches/ changes. So must the browser.
const FROM_SOURCE = ['react-native-draggable-flatlist', 'react-native-element-dropdown'];
config.resolver.resolveRequest = (context, name, platform) =>
  context.resolveRequest(context, FROM_SOURCE.includes(name) ? `${name}/src` : name, platform);

// A module runs when it is first used, so start-up runs only what the list needs.
config.transformer.getTransformOptions = async () => ({
  transform: { experimentalImportSupport: true, inlineRequires: true },
});

module.exports = config;
