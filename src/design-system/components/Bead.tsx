import type { BeadKey, BeadState } from '@domain/beads';
import { useId, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { Circle, ClipPath, Defs, Ellipse, G, Path, RadialGradient, Stop } from 'react-native-svg';
import { artworkColors, beadColors, useTheme, type BeadColor } from '../tokens';
import { BeadIcon } from './BeadIcon';

/** Shapes are centred on the origin. The canvas exceeds the bead to hold its ring and badge. */
const RADIUS = 27;
const CANVAS_RADIUS = 42;
const RING_RADIUS = 33.5;
const RING_LENGTH = 2 * Math.PI * RING_RADIUS;
const MIN_VISIBLE_PROGRESS = 0.2;
const ICON_SCALE = 0.52;

interface BeadProps {
  beadKey: BeadKey;
  state: BeadState;
  /** The diameter. The progress ring extends beyond it. */
  size?: number;
  /** From 0 to 1: the water level and the ring of an `inProgress` bead. */
  progress?: number;
  /** Draws the shadow, ring and pale outline that suit the chain's background. */
  isOnWater?: boolean;
  hasCheckBadge?: boolean;
}

/** Decorative: the control that contains it carries the label. */
export function Bead({
  beadKey,
  state,
  size = 2 * RADIUS,
  progress = 0.5,
  isOnWater = false,
  hasCheckBadge = false,
}: BeadProps): ReactElement {
  const { colors } = useTheme();
  const color = beadColors[beadKey];
  const canvasSize = (size * CANVAS_RADIUS) / RADIUS;
  const canvasOffset = (size - canvasSize) / 2;
  const outlineColor = isOnWater ? artworkColors.beadOutline : colors.textSecondary;

  return (
    <View aria-hidden style={[styles.bead, { width: size, height: size }]}>
      <View style={[styles.canvas, { top: canvasOffset, left: canvasOffset }]}>
        <Svg
          width={canvasSize}
          height={canvasSize}
          viewBox={`${-CANVAS_RADIUS} ${-CANVAS_RADIUS} ${2 * CANVAS_RADIUS} ${2 * CANVAS_RADIUS}`}
        >
          {state === 'earned' && <EarnedShape color={color} hasShadow={isOnWater} />}
          {state === 'inProgress' && isOnWater && (
            <ProgressRing progress={progress} trackColor={colors.chainBackgroundStart} />
          )}
          {state === 'inProgress' && (
            <PartialShape color={color} progress={progress} hasOutline={!isOnWater} />
          )}
          {state === 'empty' && (
            <EmptyShape
              fill={isOnWater ? colors.emptyBead : colors.surfaceMuted}
              outlineColor={outlineColor}
            />
          )}
          <Gloss opacity={state === 'empty' ? 0.28 : 1} />
          {state === 'earned' && hasCheckBadge && <CheckBadge />}
        </Svg>
      </View>
      <BeadIcon
        beadKey={beadKey}
        size={size * ICON_SCALE}
        color={state === 'empty' ? outlineColor : artworkColors.ink}
      />
    </View>
  );
}

function EarnedShape({ color, hasShadow }: { color: BeadColor; hasShadow: boolean }): ReactElement {
  const gradientId = useId();

  return (
    <>
      <Defs>
        <RadialGradient id={gradientId} gradientUnits="userSpaceOnUse" cx={-7.6} cy={-10.8} r={42}>
          <Stop offset={0} stopColor={color.highlight} />
          <Stop offset={0.55} stopColor={color.base} />
          <Stop offset={1} stopColor={color.shade} />
        </RadialGradient>
      </Defs>
      {hasShadow && <Circle cy={3.8} r={RADIUS} fill={artworkColors.waterShadow} opacity={0.28} />}
      <Circle r={RADIUS} fill={`url(#${gradientId})`} />
    </>
  );
}

function PartialShape({
  color,
  progress,
  hasOutline,
}: {
  color: BeadColor;
  progress: number;
  hasOutline: boolean;
}): ReactElement {
  const clipId = useId();
  const waterLevel = RADIUS - 2 * RADIUS * Math.max(progress, MIN_VISIBLE_PROGRESS);

  return (
    <>
      <Defs>
        <ClipPath id={clipId}>
          <Circle r={RADIUS} />
        </ClipPath>
      </Defs>
      <Circle r={RADIUS} fill={artworkColors.beadGlass} />
      <Path
        clipPath={`url(#${clipId})`}
        d={`M-27 ${waterLevel}q13.5-7 27 0t27 0V27H-27Z`}
        fill={color.base}
      />
      {hasOutline && <Circle r={RADIUS - 1} fill="none" stroke={color.shade} strokeWidth={2.4} />}
    </>
  );
}

function EmptyShape({ fill, outlineColor }: { fill: string; outlineColor: string }): ReactElement {
  return (
    <Circle
      r={RADIUS}
      fill={fill}
      stroke={outlineColor}
      strokeOpacity={0.85}
      strokeWidth={1.85}
      strokeLinecap="round"
      strokeDasharray="4.71 4.71"
    />
  );
}

function ProgressRing({ progress, trackColor }: { progress: number; trackColor: string }): ReactElement {
  return (
    <>
      <Circle r={CANVAS_RADIUS - 0.5} fill={artworkColors.white} opacity={0.1} />
      <Circle
        r={RING_RADIUS}
        fill={trackColor}
        stroke={artworkColors.white}
        strokeOpacity={0.28}
        strokeWidth={4}
      />
      <Circle
        r={RING_RADIUS}
        fill="none"
        stroke={artworkColors.white}
        strokeWidth={4}
        strokeLinecap="round"
        strokeDasharray={`${Math.max(progress, MIN_VISIBLE_PROGRESS) * RING_LENGTH} ${RING_LENGTH}`}
        transform="rotate(-90)"
      />
    </>
  );
}

function Gloss({ opacity }: { opacity: number }): ReactElement {
  return (
    <G opacity={opacity}>
      <Ellipse
        rx={7.3}
        ry={3.5}
        transform="translate(-11.3 -16.7) rotate(-34)"
        fill={artworkColors.white}
        opacity={0.85}
      />
      <Path
        d="M22.1 5.9A23 23 0 0 1 2.7 22.8"
        fill="none"
        stroke={artworkColors.white}
        strokeOpacity={0.38}
        strokeWidth={1.6}
        strokeLinecap="round"
      />
    </G>
  );
}

function CheckBadge(): ReactElement {
  return (
    <G transform="translate(20 -19.4)">
      <Circle r={9} fill={artworkColors.white} />
      <Path
        d="M-3.8 .2l2.6 2.6 5-5.4"
        fill="none"
        stroke={artworkColors.beadCheck}
        strokeWidth={2.4}
        strokeLinecap="round"
        strokeLinejoin="round"
      />
    </G>
  );
}

const styles = StyleSheet.create({
  bead: { alignItems: 'center', justifyContent: 'center' },
  canvas: { position: 'absolute', pointerEvents: 'none' },
});
