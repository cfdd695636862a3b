const { version } = require('./package.json');

const APP_IDENTIFIER = 'app.bunkside';
const { SENTRY_ORG, SENTRY_PROJECT, SENTRY_URL } = process.env;

// The plugin uploads source maps and debug symbols, so a release build with it needs a Sentry project.
const SENTRY_PLUGINS = SENTRY_PROJECT
  ? [['@sentry/react-native/expo', { organization: SENTRY_ORG, project: SENTRY_PROJECT, url: SENTRY_URL }]]
  : [];

module.exports = {
  name: 'Bunkside',
  slug: 'bunkside',
  description: 'Your hostel’s chat, activities and local tips.',
  version,
  scheme: 'bunkside',
  orientation: 'portrait',
  userInterfaceStyle: 'automatic',
  icon: './assets/icon.png',
  ios: { bundleIdentifier: APP_IDENTIFIER, buildNumber: '2', config: { usesNonExemptEncryption: false } },
  android: {
    package: APP_IDENTIFIER,
    versionCode: 2,
    // The offline cache holds chat messages and sign-up lists, which must not reach a cloud backup.
    allowBackup: false,
    adaptiveIcon: { foregroundImage: './assets/icon-foreground.png', backgroundColor: '#FFFFFF' },
    // Expo's Android template and expo-calendar's plugin request these, and the app uses none of them.
    blockedPermissions: [
      'android.permission.SYSTEM_ALERT_WINDOW',
      'android.permission.VIBRATE',
      'android.permission.READ_CALENDAR',
      'android.permission.WRITE_CALENDAR',
    ],
  },
  web: { output: 'single', favicon: './assets/logo.png', themeColor: '#22812C' },
  plugins: [
    ...SENTRY_PLUGINS,
    '@rnmapbox/maps',
    ['expo-secure-store', { faceIDPermission: false }],
    [
      'expo-splash-screen',
      {
        image: './assets/logo.png',
        imageWidth: 120,
        backgroundColor: '#F8F9FA',
        dark: { backgroundColor: '#111613' },
      },
    ],
    [
      'expo-image-picker',
      {
        cameraPermission:
          'Bunkside uses the camera when you take a photo for your profile, an activity or your hostel.',
        photosPermission:
          'Bunkside uses the photos that you choose for your profile, an activity or your hostel.',
        microphonePermission: false,
      },
    ],
    [
      'expo-calendar',
      {
        // Only iOS 16 asks. writeOnlyAccess leaves out the full-access key of later versions.
        calendarPermission: 'Bunkside adds an activity to your calendar when you ask it to.',
        writeOnlyAccess: true,
        writeOnlyCalendarPermission: false,
        remindersPermission: false,
      },
    ],
    [
      'expo-location',
      {
        locationWhenInUsePermission:
          'Bunkside shows where you are on your hostel’s map. Your position stays on this device.',
        locationAlwaysAndWhenInUsePermission: false,
        locationAlwaysPermission: false,
        motionUsagePermission: false,
      },
    ],
  ],
  experiments: { baseUrl: '/app' },
  extra: { serverUrl: process.env.BUNKSIDE_SERVER_URL, sentryDsn: process.env.BUNKSIDE_SENTRY_DSN },
};
