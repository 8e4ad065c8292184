import type { ReactElement, ReactNode } from 'react';
import {
  Pressable as NativePressable,
  StyleSheet,
  type PressableProps as NativePressableProps,
  type StyleProp,
  type ViewStyle,
} from 'react-native';
import Animated, {
  useAnimatedStyle,
  useReducedMotion,
  useSharedValue,
  withTiming,
} from 'react-native-reanimated';
import { motion, sizes } from '../tokens';

const AnimatedPressable = Animated.createAnimatedComponent(NativePressable);
const PRESSED_OPACITY = 0.85;

export interface PressableProps extends Omit<
  NativePressableProps,
  'style' | 'children' | 'onPressIn' | 'onPressOut'
> {
  style?: StyleProp<ViewStyle>;
  children?: ReactNode;
}

export function Pressable({ role = 'button', style, ...props }: PressableProps): ReactElement {
  const pressedScale = useReducedMotion() ? 1 : motion.pressScale;
  const pressProgress = useSharedValue(0);
  const pressStyle = useAnimatedStyle(() => ({
    opacity: 1 - pressProgress.get() * (1 - PRESSED_OPACITY),
    transform: [{ scale: 1 - pressProgress.get() * (1 - pressedScale) }],
  }));

  return (
    <AnimatedPressable
      role={role}
      onPressIn={() => pressProgress.set(withTiming(1, { duration: motion.pressMs }))}
      onPressOut={() => pressProgress.set(withTiming(0, { duration: motion.pressMs }))}
      style={[styles.touchTarget, style, pressStyle]}
      {...props}
    />
  );
}

const styles = StyleSheet.create({
  touchTarget: { minWidth: sizes.touchTarget, minHeight: sizes.touchTarget, justifyContent: 'center' },
});
