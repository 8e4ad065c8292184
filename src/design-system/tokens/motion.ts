export const motion = {
  pressScale: 0.97,
  pressMs: 100,
  transitionMs: 240,
  crossFadeMs: 150,
  skeletonDelayMs: 200,
  skeletonPulseMs: 1200,
  spring: { damping: 14, stiffness: 160, mass: 1 },
} as const;
