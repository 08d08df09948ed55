import type { ReactNode } from 'react';
import {
  Pressable,
  type GestureResponderEvent,
  type PressableProps,
  type StyleProp,
  type ViewStyle,
} from 'react-native';
import Animated, {
  useAnimatedStyle,
  useSharedValue,
  withSpring,
} from 'react-native-reanimated';
import { usePhone } from '../../../hooks/usePhone';

const AnimatedPressable = Animated.createAnimatedComponent(Pressable);
const SPRING = { duration: 160, dampingRatio: 0.7 };

export interface TappableProps extends Pick<
  PressableProps,
  | 'role'
  | 'accessibilityHint'
  | 'aria-checked'
  | 'disabled'
  | 'onLongPress'
  | 'delayLongPress'
> {
  /** What a screen reader calls it. */
  label: string;
  onPress(): void;
  style?: StyleProp<ViewStyle>;
  children?: ReactNode;
}

/** Everything that can be tapped: springs under the finger and ignores a double tap. */
export function Tappable({ label, onPress, style, ...props }: TappableProps) {
  const { device, isDeliberateTap } = usePhone();
  const scale = useSharedValue(1);
  const pressed = useAnimatedStyle(() => ({
    transform: [{ scale: scale.get() }],
  }));

  function handlePress({ nativeEvent }: GestureResponderEvent) {
    // A keyboard or screen reader presses without a place or time.
    const { pageX: x = 0, pageY: y = 0, timestamp = Date.now() } = nativeEvent;
    if (isDeliberateTap({ x, y }, timestamp)) {
      device.haptic('pressed');
      onPress();
    }
  }

  return (
    <AnimatedPressable
      role="button"
      aria-label={label}
      onPress={handlePress}
      onPressIn={() => scale.set(withSpring(0.97, SPRING))}
      onPressOut={() => scale.set(withSpring(1, SPRING))}
      style={[style, pressed]}
      {...props}
    />
  );
}
