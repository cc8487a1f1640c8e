const path = require('node:path');
const { getDefaultConfig } = require('expo/metro-config');

const config = getDefaultConfig(__dirname);

// The cache holds the absolute paths of DOM components, so two checkouts cannot share it.
config.cacheVersion = __dirname;

const generated = ['dist', '.data', 'screenshots', 'test-results', 'playwright-report'];
const literally = (text) => text.replace(/[^\w/]/g, '\\$&');
config.resolver.blockList = [
  config.resolver.blockList,
  generated.map((folder) => new RegExp(`^${literally(path.join(__dirname, folder, path.sep))}`)),
].flat();

module.exports = config;
