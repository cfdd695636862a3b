import { useWindowDimensions } from 'react-native';

const MIN_REGULAR_HEIGHT = 680;

/** Returns true on small phones, where pictures shrink to keep text and buttons in view. */
export function useIsShortWindow() {
  return useWindowDimensions().height < MIN_REGULAR_HEIGHT;
}
