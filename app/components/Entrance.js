import { useEffect, useState } from 'react';
import { Animated, Platform } from 'react-native';
import { isMotionReduced } from '../services/motion';

const TIMING = { toValue: 1, duration: 220, useNativeDriver: Platform.OS !== 'web' };

/**
 * Fades and raises its children on mount.
 * It uses Animated because every screen has one, and Reanimated would then be part of a browser's first load.
 */
export default function Entrance({ distance = 12, style, ...viewProps }) {
  const [progress] = useState(() => new Animated.Value(0));
  const [isAnimated] = useState(!isMotionReduced());

  useEffect(() => {
    if (isAnimated) Animated.timing(progress, TIMING).start();
  }, [isAnimated, progress]);

  const translateY = progress.interpolate({ inputRange: [0, 1], outputRange: [distance, 0] });
  return (
    <Animated.View
      style={[style, isAnimated && { opacity: progress, transform: [{ translateY }] }]}
      {...viewProps}
    />
  );
}
