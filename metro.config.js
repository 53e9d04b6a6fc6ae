const { readFileSync } = require('node:fs');
const path = require('node:path');

const { getDefaultConfig, mergeConfig } = require('@react-native/metro-config');

const babelConfigText = readFileSync(path.join(__dirname, 'babel.config.js'), 'utf8');

const IGNORED_DIRECTORIES = ['.dev-data', 'build', 'screenshots', 'server', 'test-results'];

function createDirectoryPattern(directory) {
  const prefix = path.join(__dirname, directory, path.sep);
  return new RegExp(`^${prefix.replace(/[.*+?^${}()|[\]\\]/g, '\\$&')}`);
}

/** @type {import('@react-native/metro-config').MetroConfig} */
const config = {
  // A cached transform is valid only for one Babel configuration, and the API_URL that it inlines.
  cacheVersion: `${babelConfigText} API_URL=${process.env.API_URL}`,
  resolver: { blockList: IGNORED_DIRECTORIES.map(createDirectoryPattern) },
};

module.exports = mergeConfig(getDefaultConfig(__dirname), config);
