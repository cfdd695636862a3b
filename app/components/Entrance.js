import { useEffect } from 'react';
import Animated, {
  useAnimatedStyle,
  useReducedMotion,
  useSharedValue,
  withDelay,
  withTiming,
} from 'react-native-reanimated';

const DURATION_MS = 220;
const STAGGER_MS = 50;
const MAX_ANIMATED_INDEX = 5;

/** Fades and raises its children on mount. `index` staggers the first rows of a list. */
export default function Entrance({ index = 0, distance = 12, style, ...viewProps }) {
  const isAnimated = !useReducedMotion() && index <= MAX_ANIMATED_INDEX;
  const progress = useSharedValue(isAnimated ? 0 : 1);
  const animatedStyle = useAnimatedStyle(() => ({
    opacity: progress.get(),
    transform: [{ translateY: (1 - progress.get()) * distance }],
  }));

  useEffect(() => {
    if (isAnimated) progress.set(withDelay(index * STAGGER_MS, withTiming(1, { duration: DURATION_MS })));
  }, [index, isAnimated, progress]);

  return <Animated.View style={[style, animatedStyle]} {...viewProps} />;
}
