import { useEffect, useState } from 'react';
import { Animated, Platform } from 'react-native';
import { isMotionReduced } from '../services/motion';

const STAGGER_MS = 50;
const MAX_ANIMATED_INDEX = 5;
const TIMING = { toValue: 1, duration: 220, useNativeDriver: Platform.OS !== 'web' };

/**
 * Fades and raises its children on mount. `index` staggers the first rows of a list.
 * It uses Animated because every screen has one, and Reanimated would then be part of a browser's first load.
 */
export default function Entrance({ index = 0, distance = 12, style, ...viewProps }) {
  const [progress] = useState(() => new Animated.Value(0));
  const [delay] = useState(isMotionReduced() || index > MAX_ANIMATED_INDEX ? null : index * STAGGER_MS);

  useEffect(() => {
    if (delay !== null) Animated.timing(progress, { ...TIMING, delay }).start();
  }, [delay, progress]);

  const translateY = progress.interpolate({ inputRange: [0, 1], outputRange: [distance, 0] });
  return (
    <Animated.View
      style={[style, delay !== null && { opacity: progress, transform: [{ translateY }] }]}
      {...viewProps}
    />
  );
}
