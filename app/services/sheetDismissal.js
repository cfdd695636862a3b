// UIKit ignores a request to present or dismiss a view controller while another is being dismissed.
import { Platform } from 'react-native';

const IOS_DISMISSAL_MS = 150;
let dismissal = Promise.resolve();

export function recordSheetDismissal() {
  if (Platform.OS === 'ios') dismissal = new Promise((resolve) => setTimeout(resolve, IOS_DISMISSAL_MS));
}

export function waitForSheetDismissal() {
  return dismissal;
}
