import { NotificationFeedbackType, notificationAsync } from 'expo-haptics';
import { useEffect } from 'react';
import {
  Easing,
  ReduceMotion,
  useReducedMotion,
  useSharedValue,
  withDelay,
  withSpring,
  withTiming,
  type SharedValue,
} from 'react-native-reanimated';
import { motion } from '@/design-system';

const FILL_DURATION_MS = 400;
const REVEAL_DELAY_MS = 700;
const REVEAL_DURATION_MS = 700;

/** Each value runs from 0 to 1. */
export interface Celebration {
  /** The bead fills with colour. */
  fill: SharedValue<number>;
  /** The bead springs to the centre. */
  arrival: SharedValue<number>;
  /** The rings expand. */
  expansion: SharedValue<number>;
  /** The text and the stamp fade in. */
  reveal: SharedValue<number>;
  skipAnimation: () => void;
}

function playSuccessHaptic(): void {
  // A device without a haptic engine rejects the call, which the celebration does not depend on.
  notificationAsync(NotificationFeedbackType.Success).catch(() => undefined);
}

/** Plays once on mount. With reduced motion only `reveal` animates, and the haptic remains. */
export function useCelebration(): Celebration {
  const isMotionReduced = useReducedMotion();
  const startValue = isMotionReduced ? 1 : 0;
  const fill = useSharedValue(startValue);
  const arrival = useSharedValue(startValue);
  const expansion = useSharedValue(startValue);
  const reveal = useSharedValue(0);

  useEffect(() => {
    if (isMotionReduced) {
      reveal.set(withTiming(1, { duration: motion.crossFadeMs, reduceMotion: ReduceMotion.Never }));
      playSuccessHaptic();
      return;
    }
    const revealTiming = { duration: REVEAL_DURATION_MS, easing: Easing.out(Easing.cubic) };
    fill.set(withTiming(1, { duration: FILL_DURATION_MS }));
    arrival.set(withDelay(FILL_DURATION_MS, withSpring(1, motion.spring)));
    expansion.set(withDelay(REVEAL_DELAY_MS, withTiming(1, revealTiming)));
    reveal.set(withDelay(REVEAL_DELAY_MS, withTiming(1, revealTiming)));
    const hapticTimer = setTimeout(playSuccessHaptic, FILL_DURATION_MS);
    return () => clearTimeout(hapticTimer);
  }, [arrival, expansion, fill, isMotionReduced, reveal]);

  function skipAnimation(): void {
    for (const value of [fill, arrival, expansion, reveal]) value.set(1);
  }

  return { fill, arrival, expansion, reveal, skipAnimation };
}
