import * as Location from 'expo-location';
import { showToast } from './toast';

const WATCH_OPTIONS = {
  accuracy: Location.Accuracy.High,
  distanceInterval: 10,
  mayShowUserSettingsDialog: false,
};

function convertToPoint({ coords }) {
  return { lat: coords.latitude, lng: coords.longitude };
}

/** Never prompts. Browsers with no Permissions API reject the query, which counts as not granted. */
export async function hasLocationPermission() {
  const permission = await Location.getForegroundPermissionsAsync().catch(() => null);
  return permission?.granted === true;
}

/** Prompts for permission if needed. Resolves with `{ lat, lng }`, or shows a toast and resolves with null. */
export async function requestPosition() {
  try {
    const { status } = await Location.requestForegroundPermissionsAsync();
    if (status === 'granted') return convertToPoint(await Location.getCurrentPositionAsync());
    showToast('Allow location in your settings to see where you are');
  } catch {
    showToast('We couldn’t find you. Check that location is on.');
  }
  return null;
}

/** Calls `onChange({ lat, lng })` until the returned function is called. Does nothing while location is off. */
export function watchPosition(onChange) {
  const pendingSubscription = Location.watchPositionAsync(WATCH_OPTIONS, (location) =>
    onChange(convertToPoint(location)),
  ).catch(() => null);
  return () => {
    pendingSubscription.then((subscription) => subscription?.remove());
  };
}
