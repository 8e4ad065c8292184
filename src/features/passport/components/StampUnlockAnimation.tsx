import { motion } from '@/design-system';
import { useEffect, type ReactElement, type ReactNode } from 'react';
import Animated, {
  interpolate,
  ReduceMotion,
  useAnimatedStyle,
  useReducedMotion,
  useSharedValue,
  withDelay,
  withSpring,
  withTiming,
} from 'react-native-reanimated';

const START_SCALE = 1.9;
const START_ROTATION_DEG = -24;

/** Presses a new stamp onto the page once the screen transition is over. With reduced motion it fades in. */
export function StampUnlockAnimation({ children }: { children: ReactNode }): ReactElement {
  const isMotionReduced = useReducedMotion();
  const progress = useSharedValue(0);

  const animatedStyle = useAnimatedStyle(() => {
    const movement = isMotionReduced ? 1 : progress.get();
    return {
      opacity: Math.min(1, progress.get()),
      transform: [
        { scale: interpolate(movement, [0, 1], [START_SCALE, 1]) },
        { rotate: `${interpolate(movement, [0, 1], [START_ROTATION_DEG, 0])}deg` },
      ],
    };
  });

  useEffect(() => {
    progress.set(
      isMotionReduced
        ? withTiming(1, { duration: motion.crossFadeMs, reduceMotion: ReduceMotion.Never })
        : withDelay(motion.transitionMs, withSpring(1, motion.spring)),
    );
  }, [isMotionReduced, progress]);

  return (
    <Animated.View testID="stamp-unlock-animation" style={animatedStyle}>
      {children}
    </Animated.View>
  );
}
