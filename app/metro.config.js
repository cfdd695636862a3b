const { getDefaultConfig } = require('expo/metro-config');
const { extra, version } = require('./app.config');

const config = getDefaultConfig(__dirname);
// The browser build inlines the Expo config during a transform, and Metro's cache key does not cover it.
config.cacheVersion = JSON.stringify({ extra, version });

module.exports = config;
