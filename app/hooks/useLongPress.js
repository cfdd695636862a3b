import { useRef } from 'react';

/**
 * Returns Pressable props that call `onLongPress`. They also cancel the click that a browser can emit when
 * that touch ends, which would press whatever `onLongPress` has rendered under the finger.
 */
export function useLongPress(onLongPress) {
  const isLongPressRef = useRef(false);
  return {
    onTouchStart() {
      isLongPressRef.current = false;
    },
    onLongPress() {
      isLongPressRef.current = true;
      onLongPress?.();
    },
    onTouchEnd(event) {
      if (isLongPressRef.current && event.cancelable) event.preventDefault();
    },
  };
}
