import Constants from 'expo-constants';
import { Platform } from 'react-native';

const { serverUrl, sentryDsn } = Constants.expoConfig.extra;

if (!serverUrl && Platform.OS !== 'web')
  throw new Error('BUNKSIDE_SERVER_URL was not set when the app was built');

/** Has no trailing slash. A browser build without the setting uses the origin that served it. */
export const SERVER_URL = (serverUrl ?? window.location.origin).replace(/\/$/, '');
export const SENTRY_DSN = sentryDsn;
export const APP_VERSION = Constants.expoConfig.version;
