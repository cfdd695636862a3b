import { useSafeHeight } from './useSafeHeight';

const MIN_FULL_LAYOUT_HEIGHT = 740;

/** Returns true on small phones, where pictures and gaps shrink to keep text and buttons in view. */
export function useIsShortWindow() {
  return useSafeHeight() < MIN_FULL_LAYOUT_HEIGHT;
}
