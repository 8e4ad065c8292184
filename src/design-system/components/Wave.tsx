import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { Path } from 'react-native-svg';
import { useTheme, type ColorName } from '../tokens';

const CREST_HEIGHT = 4;

interface WaveProps {
  width: number;
  /** From the wave's centre line to the parent's bottom edge. */
  depth: number;
  color: ColorName;
  crestWidth: number;
  /** Shifts the wave to the left, so that stacked waves are out of phase. */
  offset?: number;
}

/** Fills the bottom of its parent below a wavy line. */
export function Wave({ width, depth, color, crestWidth, offset = 0 }: WaveProps): ReactElement {
  const { colors } = useTheme();
  // One extra point overlaps the next view, which hides the seam at fractional pixel densities.
  const height = depth + CREST_HEIGHT + 1;
  const firstCrest = `q${crestWidth / 2} ${-2 * CREST_HEIGHT} ${crestWidth} 0`;
  const otherCrests = `t${crestWidth} 0`.repeat(Math.ceil((width + offset) / crestWidth));

  return (
    <View aria-hidden style={styles.wave}>
      <Svg width={width} height={height}>
        <Path
          d={`M${-offset} ${CREST_HEIGHT}${firstCrest}${otherCrests}V${height}H${-offset}Z`}
          fill={colors[color]}
        />
      </Svg>
    </View>
  );
}

const styles = StyleSheet.create({
  wave: { position: 'absolute', left: 0, bottom: -1, pointerEvents: 'none' },
});
