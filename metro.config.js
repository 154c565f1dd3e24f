const path = require('node:path');
const { getDefaultConfig, mergeConfig } = require('@react-native/metro-config');
const { withNativeWind } = require('nativewind/metro');
const { assertReleaseApiUrl } = require('./scripts/release/apiUrl');

const apiUrl = process.env.STILLGOOD_API_URL;
const defaultConfig = getDefaultConfig(__dirname);

function createDirectoryPattern(directory) {
  const prefix = path.join(__dirname, directory, path.sep);
  return new RegExp(`^${prefix.replace(/[^\w/]/g, '\\$&')}`);
}

const config = mergeConfig(defaultConfig, {
  // Babel inlines the address, and Metro's cache key does not otherwise cover the environment.
  cacheVersion: `api-url:${apiUrl ?? ''}`,
  resolver: { blockList: ['server', 'dist', 'test-results'].map(createDirectoryPattern) },
  transformer: {
    // Gradle, Xcode and `npm run bundle` all call this before they build a bundle.
    getTransformOptions(entryPoints, options, getDependencies) {
      if (!options.dev) {
        assertReleaseApiUrl(apiUrl);
      }
      return defaultConfig.transformer.getTransformOptions(entryPoints, options, getDependencies);
    },
  },
});

// With NativeWind's default of 14, `p-4` would differ between the phone and the preview.
module.exports = withNativeWind(config, { input: './global.css', inlineRem: 16 });
