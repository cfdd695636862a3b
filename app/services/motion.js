import { AccessibilityInfo } from 'react-native';

let isReduced = false;

function setReduced(value) {
  isReduced = value;
}

AccessibilityInfo.isReduceMotionEnabled().then(setReduced);
AccessibilityInfo.addEventListener('reduceMotionChanged', setReduced);

export function isMotionReduced() {
  return isReduced;
}
