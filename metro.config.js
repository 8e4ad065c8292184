const { getSentryExpoConfig } = require('@sentry/react-native/metro');

// Sentry's wrapper adds the debug ids that match a crash to its source map.
const config = getSentryExpoConfig(__dirname, { includeWebReplay: false });
config.resolver.assetExts.push('tsv');

module.exports = config;
