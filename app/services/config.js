import Constants from 'expo-constants';

const { serverUrl, sentryDsn } = Constants.expoConfig.extra;

/** Has no trailing slash. A browser build without the setting uses the origin that served it. */
export const SERVER_URL = (serverUrl ?? window.location.origin).replace(/\/$/, '');
export const SENTRY_DSN = sentryDsn;
export const APP_VERSION = Constants.expoConfig.version;
