// UIKit ignores a request to present or dismiss a view controller while another is being dismissed.
import { Platform } from 'react-native';

const IOS_DISMISSAL_MS = 150;
let dismissal = Promise.resolve();
let dismissalCount = 0;
const listeners = new Set();

export function recordSheetDismissal() {
  if (Platform.OS === 'ios') dismissal = new Promise((resolve) => setTimeout(resolve, IOS_DISMISSAL_MS));
  dismissalCount += 1;
  listeners.forEach((listener) => listener());
}

export function getDismissalCount() {
  return dismissalCount;
}

export function subscribeToDismissals(listener) {
  listeners.add(listener);
  return () => listeners.delete(listener);
}

export function waitForSheetDismissal() {
  return dismissal;
}
