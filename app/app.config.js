const { version } = require('./package.json');

const APP_IDENTIFIER = 'app.bunkside';
const BRAND_GREEN = '#22812C';

module.exports = {
  name: 'Bunkside',
  slug: 'bunkside',
  version,
  scheme: 'bunkside',
  orientation: 'portrait',
  userInterfaceStyle: 'automatic',
  ios: { bundleIdentifier: APP_IDENTIFIER, config: { usesNonExemptEncryption: false } },
  android: { package: APP_IDENTIFIER },
  web: { output: 'single', themeColor: BRAND_GREEN },
  experiments: { baseUrl: '/app' },
  extra: { serverUrl: process.env.BUNKSIDE_SERVER_URL, sentryDsn: process.env.BUNKSIDE_SENTRY_DSN },
};
