const { getDefaultConfig } = require('expo/metro-config');
const path = require('node:path');

const config = getDefaultConfig(__dirname);
// The app's source lies outside this project; unwatched, its changes would not be rebuilt.
config.watchFolders = [path.resolve(__dirname, '..')];
// The browser build of expo-sqlite loads SQLite as WebAssembly.
config.resolver.assetExts.push('wasm');

module.exports = config;
