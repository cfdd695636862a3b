import assert from 'node:assert/strict';
import { execFileSync } from 'node:child_process';
import { test } from 'node:test';
import { fileURLToPath } from 'node:url';
import sharp from 'sharp';

const APP_DIRECTORY_URL = new URL('../../app/', import.meta.url);
const config = JSON.parse(
  execFileSync('npx', ['expo', 'config', '--type', 'introspect', '--json'], {
    cwd: APP_DIRECTORY_URL,
    env: { ...process.env, EXPO_OFFLINE: '1', EXPO_NO_TELEMETRY: '1' },
  }),
);
const { infoPlist } = config.ios;
const { manifest } = config._internal.modResults.android.manifest;

test('iOS asks only for the calendar, the camera, photos and location while in use', () => {
  const usageKeys = Object.keys(infoPlist).filter((key) => key.endsWith('UsageDescription'));

  assert.deepEqual(usageKeys.sort(), [
    'NSCalendarsUsageDescription',
    'NSCameraUsageDescription',
    'NSLocationWhenInUseUsageDescription',
    'NSPhotoLibraryUsageDescription',
  ]);
  for (const key of usageKeys) assert.match(infoPlist[key], /^Bunkside /);
});

// expo-image-picker needs the storage permissions for the camera before Android 10.
test('the Android manifest asks only for the network, location and legacy storage', () => {
  const names = manifest['uses-permission']
    .filter(({ $: attributes }) => attributes['tools:node'] !== 'remove')
    .map(({ $: attributes }) => attributes['android:name'].replace('android.permission.', ''));

  assert.deepEqual(names.sort(), [
    'ACCESS_COARSE_LOCATION',
    'ACCESS_FINE_LOCATION',
    'INTERNET',
    'READ_EXTERNAL_STORAGE',
    'WRITE_EXTERNAL_STORAGE',
  ]);
});

test('both platforms register the bunkside scheme', () => {
  assert.ok(infoPlist.CFBundleURLTypes[0].CFBundleURLSchemes.includes('bunkside'));
  assert.match(JSON.stringify(manifest.application), /"android:scheme":"bunkside"/);
});

test('both platforms have a store identifier', () => {
  assert.deepEqual([config.ios.bundleIdentifier, config.android.package], ['app.bunkside', 'app.bunkside']);
});

test('the icon is 1024 pixels square and opaque, as the App Store requires', async () => {
  const { width, height, hasAlpha } = await sharp(
    fileURLToPath(new URL(config.icon, APP_DIRECTORY_URL)),
  ).metadata();

  assert.deepEqual({ width, height, hasAlpha }, { width: 1024, height: 1024, hasAlpha: false });
});
