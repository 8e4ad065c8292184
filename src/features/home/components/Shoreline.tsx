import { Image } from 'expo-image';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { Circle, G, Path } from 'react-native-svg';
import { artworkColors, illustrations, useIsTablet, useTheme, Wave } from '@/design-system';

/** The otters and the sky are laid out for this illustration size, then scaled together. */
const OTTERS_WIDTH = 198;
const OTTERS_HEIGHT = 104.5;
const SKY_WIDTH = 320;
const SKY_HEIGHT = 200;
const WATERLINE_HEIGHT = 23;
const REFERENCE_PHONE_WIDTH = 390;
const REFERENCE_TABLET_WIDTH = 520;
const MAX_SCALE = 1.85;
const MOON_PATH = 'M4-17A17 17 0 1 0 17 5 14 14 0 0 1 4-17Z';
const CLOUD_PATH = 'M-32 14a12 12 0 0 1-1-24 19 19 0 0 1 36-7 13 13 0 0 1 22 8 11.5 11.5 0 0 1 5 23Z';
const STARS = [
  { x: 106, y: 34, radius: 1.4 },
  { x: 148, y: 56, radius: 1 },
  { x: 180, y: 26, radius: 1.2 },
  { x: 92, y: 86, radius: 1 },
  { x: 252, y: 80, radius: 1.2 },
  { x: 30, y: 98, radius: 1 },
];

/** The sky, otters and waves behind Home's heading. It fills its parent from the bottom. */
export function Shoreline({ width }: { width: number }): ReactElement {
  const { isDark } = useTheme();
  const isTablet = useIsTablet();
  const scale = isTablet
    ? Math.min(width / REFERENCE_TABLET_WIDTH, MAX_SCALE)
    : Math.min(width / REFERENCE_PHONE_WIDTH, 1);
  const right = isTablet ? width * 0.09 : 2;
  // The scene grows from the waterline, so the otters float at the same depth at every scale.
  const bottom = WATERLINE_HEIGHT * (1 - scale);

  return (
    <View aria-hidden style={styles.scene}>
      <View style={[styles.layer, { right: right - 48 * scale, bottom }]}>
        <Svg width={SKY_WIDTH * scale} height={SKY_HEIGHT * scale} viewBox={`0 0 ${SKY_WIDTH} ${SKY_HEIGHT}`}>
          {isDark ? <NightSky /> : <DaySky hasClouds={scale === MAX_SCALE} />}
        </Svg>
      </View>
      <Wave width={width} depth={29} color="waveBack" crestWidth={62} offset={40} />
      <Image
        source={illustrations.home}
        accessibilityLabel=""
        style={[
          styles.layer,
          { right, bottom: bottom + 1, width: OTTERS_WIDTH * scale, height: OTTERS_HEIGHT * scale },
        ]}
      />
      <Wave width={width} depth={19} color="waveFront" crestWidth={70} offset={8} />
      <Wave width={width} depth={5} color="chainBackgroundStart" crestWidth={88} offset={64} />
    </View>
  );
}

function DaySky({ hasClouds }: { hasClouds: boolean }): ReactElement {
  return (
    <>
      <Circle cx={231} cy={151} r={54} fill={artworkColors.sunHalo} opacity={0.4} />
      <Circle cx={231} cy={151} r={36} fill={artworkColors.sun} />
      {hasClouds && (
        <G fill={artworkColors.white} opacity={0.9}>
          <Path d={CLOUD_PATH} transform="translate(32 110) scale(0.55)" />
          <Path d={CLOUD_PATH} transform="translate(288 100) scale(0.38)" />
        </G>
      )}
    </>
  );
}

function NightSky(): ReactElement {
  return (
    <G fill={artworkColors.moon}>
      <Path d={MOON_PATH} transform="translate(234 104) scale(0.85)" />
      {STARS.map(({ x, y, radius }) => (
        <Circle key={x} cx={x} cy={y} r={radius} opacity={0.8} />
      ))}
    </G>
  );
}

const styles = StyleSheet.create({
  scene: {
    position: 'absolute',
    top: 0,
    right: 0,
    bottom: 0,
    left: 0,
    overflow: 'hidden',
    pointerEvents: 'none',
  },
  layer: { position: 'absolute' },
});
