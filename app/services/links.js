import { buildDirectionsUrl } from '@bunkside/rules/directions.js';
import * as Linking from 'expo-linking';
import * as WebBrowser from 'expo-web-browser';
import { Platform } from 'react-native';
import { showToast } from './toast';

function reportOpenFailure() {
  showToast('No app on this device can open that');
  return null;
}

/**
 * Resolves with expo-web-browser's result, or null on failure. Call it before any `await` in a press
 * handler: browsers block a pop-up that opens later.
 */
export function openInAppBrowser(url) {
  return WebBrowser.openBrowserAsync(url, { windowFeatures: { noopener: true } }).catch(reportOpenFailure);
}

/** Opens a `tel:` or `mailto:` URL. */
export function openDeviceApp(url) {
  return Linking.openURL(url).catch(reportOpenFailure);
}

export function openDirections({ lat, lng, label }) {
  // Parentheses delimit the label in a geo: URL, and encodeURIComponent leaves them unescaped.
  const geoLabel = encodeURIComponent(label.replace(/[()]/g, ''));
  const mapsAppUrl = Platform.select({
    ios: `https://maps.apple.com/?daddr=${lat},${lng}`,
    android: `geo:0,0?q=${lat},${lng}(${geoLabel})`,
  });
  const openWebDirections = () => openInAppBrowser(buildDirectionsUrl({ lat, lng }));
  return mapsAppUrl ? Linking.openURL(mapsAppUrl).catch(openWebDirections) : openWebDirections();
}
