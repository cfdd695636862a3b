import { useIsFocused } from '@react-navigation/native';
import { useEffect, useState } from 'react';
import { useWindowDimensions } from 'react-native';

const POLL_INTERVAL_MS = 250;

/** Returns true from when the view in `viewRef` first lies in the window. React Native has no event for this. */
export function useHasEnteredWindow(viewRef) {
  const isFocused = useIsFocused();
  const { height: windowHeight } = useWindowDimensions();
  const [hasEntered, setHasEntered] = useState(false);

  useEffect(() => {
    if (hasEntered || !isFocused) return;
    const timer = setInterval(() => {
      viewRef.current?.measureInWindow((left, top, width, height) => {
        if (top < windowHeight && top + height > 0) setHasEntered(true);
      });
    }, POLL_INTERVAL_MS);
    return () => clearInterval(timer);
  }, [hasEntered, isFocused, viewRef, windowHeight]);

  return hasEntered;
}
