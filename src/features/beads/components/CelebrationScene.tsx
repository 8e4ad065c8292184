import { BEAD_KEYS, type BeadKey, type BeadState } from '@domain/beads';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import Animated, { interpolate, useAnimatedStyle } from 'react-native-reanimated';
import Svg, { Path } from 'react-native-svg';
import { artworkColors, Bead, beadColors, radii } from '@/design-system';
import type { Celebration } from '../hooks/useCelebration';
import { Bubble } from './Bubble';
import { Cord } from './Cord';

/** Positions are relative to the earned bead's centre, in points at `scale` 1. */
const SCENE_HEIGHT = 270;
const CENTER_Y = 160;
const BEAD_SIZE = 152;
const CORD_REACH = 450;
const BURST_SIZE = 360;
const START_SCALE = 0.36;
const RING_SIZES = [208, 276, 356];
const NEIGHBOURS = [
  { indexOffset: -2, x: -189, size: 44 },
  { indexOffset: -1, x: -129, size: 56 },
  { indexOffset: 1, x: 129, size: 46 },
  { indexOffset: 2, x: 192, size: 42 },
];
const SPARKLES = [
  { x: -89, y: -114, scale: 1.3, color: beadColors.surface.base },
  { x: 9, y: -134, scale: 0.6, color: beadColors.face.base },
  { x: 89, y: -106, scale: 0.9, color: artworkColors.white },
  { x: -103, y: 80, scale: 0.8, color: artworkColors.white },
  { x: 101, y: 84, scale: 1.2, color: beadColors.surface.base },
];
const BUBBLES = [
  { x: -45, y: -150, radius: 6 },
  { x: 57, y: -148, radius: 9 },
  { x: -157, y: 28, radius: 4 },
  { x: -145, y: 54, radius: 8 },
  { x: 143, y: 50, radius: 6 },
];
const SPARKLE_PATH = 'M0-10Q1.5-1.5 10 0 1.5 1.5 0 10-1.5 1.5-10 0-1.5-1.5 0-10Z';

function getCordY(x: number): number {
  return -(x * x) / 620;
}

function buildCordPath(endX: number): string {
  return `M0 0Q${endX / 2} 0 ${endX} ${getCordY(endX)}`;
}

function getCenteredFrame(
  size: number,
  x = 0,
  y = 0,
): { left: number; top: number; width: number; height: number } {
  return { left: x - size / 2, top: y - size / 2, width: size, height: size };
}

interface CelebrationSceneProps {
  beadKey: BeadKey;
  states: Record<BeadKey, BeadState>;
  celebration: Celebration;
  scale: number;
}

export function CelebrationScene({
  beadKey,
  states,
  celebration,
  scale,
}: CelebrationSceneProps): ReactElement {
  const { expansion } = celebration;
  const burstStyle = useAnimatedStyle(() => ({
    opacity: expansion.get(),
    transform: [{ scale: interpolate(expansion.get(), [0, 1], [0.4, 1]) }],
  }));

  return (
    <View aria-hidden style={[styles.scene, { height: SCENE_HEIGHT * scale }]}>
      <View style={[styles.origin, { top: CENTER_Y * scale, transform: [{ scale }] }]}>
        <Animated.View style={[styles.origin, burstStyle]}>
          {RING_SIZES.map((size) => (
            <View key={size} style={[styles.ring, getCenteredFrame(size)]} />
          ))}
          <View style={[styles.layer, getCenteredFrame(BURST_SIZE)]}>
            <Svg
              width={BURST_SIZE}
              height={BURST_SIZE}
              viewBox={`${-BURST_SIZE / 2} ${-BURST_SIZE / 2} ${BURST_SIZE} ${BURST_SIZE}`}
            >
              {SPARKLES.map((sparkle) => (
                <Path
                  key={sparkle.x}
                  d={SPARKLE_PATH}
                  fill={sparkle.color}
                  transform={`translate(${sparkle.x} ${sparkle.y}) scale(${sparkle.scale})`}
                />
              ))}
              {BUBBLES.map((bubble) => (
                <Bubble key={bubble.x} {...bubble} />
              ))}
            </Svg>
          </View>
        </Animated.View>
        <View style={styles.cord}>
          <Svg
            width={2 * CORD_REACH}
            height={CORD_REACH}
            viewBox={`${-CORD_REACH} ${10 - CORD_REACH} ${2 * CORD_REACH} ${CORD_REACH}`}
          >
            <Cord path={buildCordPath(-CORD_REACH)} isThick />
            <Cord path={buildCordPath(CORD_REACH)} isThick={states.glide === 'earned'} />
          </Svg>
        </View>
        {NEIGHBOURS.map(({ indexOffset, x, size }) => {
          const neighbourKey = BEAD_KEYS[BEAD_KEYS.indexOf(beadKey) + indexOffset];
          return (
            neighbourKey && (
              <View key={neighbourKey} style={[styles.layer, getCenteredFrame(size, x, getCordY(x))]}>
                <Bead
                  beadKey={neighbourKey}
                  state={states[neighbourKey]}
                  size={size}
                  progress={0}
                  isOnWater
                />
              </View>
            )
          );
        })}
        <FillingBead beadKey={beadKey} celebration={celebration} />
      </View>
    </View>
  );
}

/** The earned bead is uncovered from the bottom: a mask slides up while its content slides down. */
function FillingBead({
  beadKey,
  celebration: { fill, arrival },
}: Pick<CelebrationSceneProps, 'beadKey' | 'celebration'>): ReactElement {
  const arrivalStyle = useAnimatedStyle(() => ({
    transform: [{ scale: interpolate(arrival.get(), [0, 1], [START_SCALE, 1]) }],
  }));
  const maskStyle = useAnimatedStyle(() => ({ transform: [{ translateY: (1 - fill.get()) * BEAD_SIZE }] }));
  const maskContentStyle = useAnimatedStyle(() => ({
    transform: [{ translateY: (fill.get() - 1) * BEAD_SIZE }],
  }));

  return (
    <Animated.View style={[styles.layer, getCenteredFrame(BEAD_SIZE), arrivalStyle]}>
      <View style={styles.shadow} />
      <Bead beadKey={beadKey} state="inProgress" size={BEAD_SIZE} progress={0} />
      <Animated.View style={[styles.mask, maskStyle]}>
        <Animated.View style={maskContentStyle}>
          <Bead beadKey={beadKey} state="earned" size={BEAD_SIZE} />
        </Animated.View>
      </Animated.View>
    </Animated.View>
  );
}

const styles = StyleSheet.create({
  scene: { alignItems: 'center', pointerEvents: 'none' },
  origin: { position: 'absolute', width: 1, height: 1 },
  layer: { position: 'absolute' },
  cord: { position: 'absolute', left: -CORD_REACH, top: 10 - CORD_REACH },
  ring: {
    position: 'absolute',
    borderRadius: radii.pill,
    backgroundColor: artworkColors.white,
    opacity: 0.05,
  },
  shadow: {
    position: 'absolute',
    top: 10,
    width: BEAD_SIZE,
    height: BEAD_SIZE,
    borderRadius: radii.pill,
    backgroundColor: artworkColors.waterShadow,
    opacity: 0.28,
  },
  mask: { position: 'absolute', top: -1, left: -1, padding: 1, overflow: 'hidden' },
});
