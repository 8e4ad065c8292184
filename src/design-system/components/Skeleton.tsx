import { useEffect, type ReactElement } from 'react';
import type { DimensionValue, StyleProp, ViewStyle } from 'react-native';
import Animated, {
  ReduceMotion,
  useAnimatedStyle,
  useReducedMotion,
  useSharedValue,
  withDelay,
  withRepeat,
  withSequence,
  withTiming,
} from 'react-native-reanimated';
import { Stack } from '../primitives/Stack';
import { motion, radii, useTheme } from '../tokens';

const PULSE_OPACITY = 0.55;

interface SkeletonProps {
  width?: DimensionValue;
  height?: DimensionValue;
  radius?: number;
  style?: StyleProp<ViewStyle>;
}

/** Stays invisible for the first 200 ms, so that a fast load does not flash. */
export function Skeleton({
  width = '100%',
  height = 16,
  radius = radii.row,
  style,
}: SkeletonProps): ReactElement {
  const { colors } = useTheme();
  const isMotionReduced = useReducedMotion();
  const opacity = useSharedValue(0);
  const opacityStyle = useAnimatedStyle(() => ({ opacity: opacity.get() }));

  useEffect(() => {
    const fadeIn = withTiming(1, { duration: motion.crossFadeMs });
    const pulse = withRepeat(withTiming(PULSE_OPACITY, { duration: motion.skeletonPulseMs / 2 }), -1, true);
    opacity.set(
      withDelay(
        motion.skeletonDelayMs,
        isMotionReduced ? fadeIn : withSequence(fadeIn, pulse),
        ReduceMotion.Never,
      ),
    );
  }, [isMotionReduced, opacity]);

  return (
    <Animated.View
      aria-hidden
      style={[
        { width, height, borderRadius: radius, backgroundColor: colors.surfaceMuted },
        style,
        opacityStyle,
      ]}
    />
  );
}

interface SkeletonListProps {
  rowCount?: number;
  rowHeight?: number;
}

export function SkeletonList({ rowCount = 4, rowHeight = 76 }: SkeletonListProps): ReactElement {
  return (
    <Stack gap="md">
      {Array.from({ length: rowCount }, (_, index) => (
        <Skeleton key={index} height={rowHeight} />
      ))}
    </Stack>
  );
}
