import type { BeadKey } from '@domain/beads';
import Lock from 'lucide-react-native/icons/lock';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import Svg, { Circle, Path } from 'react-native-svg';
import { Icon, type IconComponent } from '../primitives/Icon';
import { artworkColors, beadColors, createThemedStyles, radii, useTheme } from '../tokens';
import { BeadIcon } from './BeadIcon';

const SCALLOP_COUNT = 18;
const SCALLOP_BASE_RADIUS = 32;
const ICON_SCALE = 0.4;

function buildRosettePath(): string {
  const arcs = Array.from({ length: SCALLOP_COUNT }, (_, index) => {
    const angle = (2 * Math.PI * (index + 1)) / SCALLOP_COUNT;
    return `A6.4 6.4 0 0 1 ${(SCALLOP_BASE_RADIUS * Math.cos(angle)).toFixed(2)} ${(SCALLOP_BASE_RADIUS * Math.sin(angle)).toFixed(2)}`;
  });
  return `M${SCALLOP_BASE_RADIUS} 0${arcs.join('')}Z`;
}

const ROSETTE_PATH = buildRosettePath();

interface StampProps {
  /** Selects the colour, and the symbol unless `icon` is set. */
  beadKey?: BeadKey;
  icon?: IconComponent;
  isLocked?: boolean;
  size?: number;
}

/** Decorative: adjacent text names the stamp. */
export function Stamp({
  beadKey = 'turn',
  icon: Glyph,
  isLocked = false,
  size = 70,
}: StampProps): ReactElement {
  const { colors } = useTheme();
  const styles = useStyles();
  const { base, highlight } = beadColors[beadKey];
  const iconColor = isLocked ? colors.borderStrong : artworkColors.ink;

  return (
    <View aria-hidden style={[styles.stamp, { width: size, height: size }]}>
      <View style={styles.canvas}>
        <Svg width={size} height={size} viewBox="-36 -36 72 72">
          {isLocked ? (
            <Circle
              r={32}
              fill={colors.background}
              stroke={colors.borderStrong}
              strokeWidth={1.2}
              strokeDasharray="4 3.2"
            />
          ) : (
            <>
              <Path d={ROSETTE_PATH} fill={base} opacity={0.85} />
              <Circle
                r={26.5}
                fill={highlight}
                stroke={artworkColors.ink}
                strokeOpacity={0.7}
                strokeWidth={1.4}
              />
              <Circle
                r={22.5}
                fill="none"
                stroke={artworkColors.ink}
                strokeOpacity={0.6}
                strokeLinecap="round"
                strokeDasharray="0.2 2.7"
              />
            </>
          )}
        </Svg>
      </View>
      <View style={!isLocked && styles.symbol}>
        {Glyph ? (
          <Glyph color={iconColor} size={size * ICON_SCALE} />
        ) : (
          <BeadIcon beadKey={beadKey} color={iconColor} size={size * ICON_SCALE} />
        )}
      </View>
      {isLocked && (
        <View style={styles.lock}>
          <Icon icon={Lock} color="textSecondary" size={13} strokeWidth={2.4} />
        </View>
      )}
    </View>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  stamp: { alignItems: 'center', justifyContent: 'center' },
  canvas: { position: 'absolute', top: 0, left: 0 },
  symbol: { opacity: 0.78 },
  lock: {
    position: 'absolute',
    right: 0,
    bottom: 0,
    padding: 5,
    borderRadius: radii.pill,
    backgroundColor: colors.surface,
  },
}));
