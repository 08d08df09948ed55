import { useEffect } from 'react';
import type { ViewProps } from 'react-native';
import Animated, {
  useAnimatedStyle,
  useReducedMotion,
  useSharedValue,
  withTiming,
} from 'react-native-reanimated';

const RISE = 12;

export function FadeIn({ style, ...props }: ViewProps) {
  const shown = useSharedValue(useReducedMotion() ? 1 : 0);
  useEffect(() => shown.set(withTiming(1, { duration: 220 })), [shown]);
  const entering = useAnimatedStyle(() => ({
    opacity: shown.get(),
    transform: [{ translateY: (1 - shown.get()) * RISE }],
  }));
  return <Animated.View {...props} style={[style, entering]} />;
}
