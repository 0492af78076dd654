const { getDefaultConfig } = require('expo/metro-config');

const config = getDefaultConfig(__dirname);

// expo-sqlite runs as WebAssembly in the preview.
config.resolver.assetExts.push('wasm');

config.resolver.sourceExts.push('md');
config.transformer.babelTransformerPath = require.resolve('./metro.transformer');

module.exports = config;
