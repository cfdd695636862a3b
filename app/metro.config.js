const { getSentryExpoConfig } = require('@sentry/react-native/metro');
const { getDefaultConfig } = require('expo/metro-config');
const { extra, version } = require('./app.config');

// Sentry's config adds the debug ids that match a bundle to its uploaded source map.
const config = process.env.SENTRY_PROJECT ? getSentryExpoConfig(__dirname) : getDefaultConfig(__dirname);
// The browser build inlines the Expo config during a transform, and Metro's cache key does not cover it.
config.cacheVersion = JSON.stringify({ extra, version });

module.exports = config;
