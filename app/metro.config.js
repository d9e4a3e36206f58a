const { getDefaultConfig } = require('expo/metro-config');

const config = getDefaultConfig(__dirname);
// Skia's engine for the web.
config.resolver.assetExts.push('wasm');

module.exports = config;
