const path = require('node:path');

const { getDefaultConfig, mergeConfig } = require('@react-native/metro-config');

const babelConfig = require('./babel.config');

const IGNORED_DIRECTORIES = ['.dev-data', 'build', 'screenshots', 'server', 'test-results'];

function createDirectoryPattern(directory) {
  const prefix = path.join(__dirname, directory, path.sep);
  return new RegExp(`^${prefix.replace(/[.*+?^${}()|[\]\\]/g, '\\$&')}`);
}

/** @type {import('@react-native/metro-config').MetroConfig} */
const config = {
  // A cached transform is valid only for one Babel configuration, and the API_URL that it inlines.
  cacheVersion: JSON.stringify([babelConfig, process.env.API_URL]),
  resolver: { blockList: IGNORED_DIRECTORIES.map(createDirectoryPattern) },
  transformer: {
    // Together these evaluate a module when its export is first used, not at start-up.
    getTransformOptions: async () => ({
      transform: { experimentalImportSupport: true, inlineRequires: true },
    }),
  },
};

module.exports = mergeConfig(getDefaultConfig(__dirname), config);
