import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import Svg, { Defs, G, Path, Pattern, Rect } from 'react-native-svg';
import { useTheme } from '@/design-system';

const PATTERN_SIZE = 480;

// Every line leaves the pattern where it enters on the opposite edge, so that the tiles join.
const MINOR_ROADS = `M0 30H480M0 72H300M0 165H480M130 210H480M0 255H480M0 395H480M190 440H480
  M28 0V480M75 30V395M170 0V480M215 72V300M300 0V480M345 0V255M440 0V480M255 255V480`;
const MAJOR_ROADS =
  'M0 118C150 100 330 136 480 118M122 0C104 170 140 310 122 480M392 0C408 150 376 330 392 480';
const RIVER = 'M0 325C80 285 160 290 240 325S400 365 480 325';
const PARKS = [
  { x: 34, y: 171, width: 76, height: 78 },
  { x: 306, y: 36, width: 78, height: 72 },
  { x: 176, y: 401, width: 73, height: 33 },
  { x: 221, y: 171, width: 73, height: 33 },
];

interface MapBackdropProps {
  offsetX: number;
  offsetY: number;
  scale: number;
}

/** A schematic street pattern. It depicts no real place and needs no map tiles. */
export function MapBackdrop({ offsetX, offsetY, scale }: MapBackdropProps): ReactElement {
  const { colors, isDark } = useTheme();
  const roadColor = isDark ? colors.border : colors.surface;

  return (
    <Svg aria-hidden width="100%" height="100%" style={StyleSheet.absoluteFill}>
      <Defs>
        <Pattern
          id="streets"
          patternUnits="userSpaceOnUse"
          patternTransform={`translate(${offsetX} ${offsetY}) rotate(-14) scale(${scale})`}
          width={PATTERN_SIZE}
          height={PATTERN_SIZE}
        >
          {PARKS.map((park) => (
            <Rect key={park.x} {...park} rx={10} fill={colors.successContainer} />
          ))}
          <G fill="none">
            <Path d={MINOR_ROADS} stroke={roadColor} strokeWidth={3} />
            <Path d={RIVER} stroke={colors.waveBack} strokeWidth={22} strokeLinecap="square" />
            <Path d={MAJOR_ROADS} stroke={roadColor} strokeWidth={9} />
          </G>
        </Pattern>
      </Defs>
      <Rect width="100%" height="100%" fill={colors.surfaceMuted} />
      <Rect width="100%" height="100%" fill="url(#streets)" />
    </Svg>
  );
}
