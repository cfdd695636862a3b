import { AccessibilityInfo } from 'react-native';

/** Has a running screen reader speak `text`, without interrupting it on iOS. */
export function announceText(text) {
  AccessibilityInfo.announceForAccessibilityWithOptions(text, { queue: true });
}
