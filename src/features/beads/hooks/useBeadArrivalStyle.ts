import type { BeadState } from '@domain/beads';
import { useIsFocused } from '@react-navigation/native';
import { useEffect, useRef } from 'react';
import type { ViewStyle } from 'react-native';
import {
  Easing,
  ReduceMotion,
  useAnimatedStyle,
  useReducedMotion,
  useSharedValue,
  withDelay,
  withSequence,
  withTiming,
  type AnimatedStyle,
} from 'react-native-reanimated';
import { motion } from '@/design-system';

const RETURN_DURATION_MS = 400;
const EARNED_START_SCALE = 2.6;
const IN_PROGRESS_START_SCALE = 0.6;

/** Animates a change of `state` once the screen is in view: an earned bead returns to the cord, then the next appears. */
export function useBeadArrivalStyle(state: BeadState): AnimatedStyle<ViewStyle> {
  const isFocused = useIsFocused();
  const isMotionReduced = useReducedMotion();
  const shownState = useRef(state);
  const arrival = useSharedValue(1);
  const stateScale = state === 'earned' ? EARNED_START_SCALE : IN_PROGRESS_START_SCALE;
  const startScale = isMotionReduced ? 1 : stateScale;

  useEffect(() => {
    if (!isFocused || shownState.current === state) return;
    shownState.current = state;
    const duration = isMotionReduced ? motion.crossFadeMs : RETURN_DURATION_MS;
    const delayMs = state === 'earned' ? 0 : RETURN_DURATION_MS;
    const animation = withTiming(1, {
      duration,
      easing: Easing.out(Easing.cubic),
      reduceMotion: ReduceMotion.Never,
    });
    arrival.set(
      withSequence(ReduceMotion.Never, withTiming(0, { duration: 0 }), withDelay(delayMs, animation)),
    );
  }, [arrival, isFocused, isMotionReduced, state]);

  return useAnimatedStyle(() => ({
    opacity: Math.min(1, 2 * arrival.get()),
    transform: [{ scale: startScale + (1 - startScale) * arrival.get() }],
  }));
}
