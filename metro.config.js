const {existsSync} = require('node:fs');
const path = require('node:path');
const {getDefaultConfig, mergeConfig} = require('@react-native/metro-config');

const environmentPath = path.join(__dirname, '.env');
if (existsSync(environmentPath)) {
  process.loadEnvFile(environmentPath);
}

const buildSettings = Object.entries(process.env).filter(([name]) => name.startsWith('QUOIN_'));

module.exports = mergeConfig(getDefaultConfig(__dirname), {
  // Babel inlines the build settings, so a cached transform is stale once one of them changes.
  cacheVersion: JSON.stringify(buildSettings.sort()),
});
