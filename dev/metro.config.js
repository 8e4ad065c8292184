const path = require('node:path');
const { getDefaultConfig } = require('expo/metro-config');

const SOURCE_DIRECTORIES = ['src', 'domain', 'assets', 'content', 'test/fakes'];

const config = getDefaultConfig(__dirname);
config.watchFolders.push(...SOURCE_DIRECTORIES.map((name) => path.resolve(__dirname, '..', name)));
config.resolver.assetExts.push('tsv');

module.exports = config;
