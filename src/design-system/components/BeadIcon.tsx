import type { BeadKey } from '@domain/beads';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import Svg, { Circle, G, Path } from 'react-native-svg';
import { artworkColors } from '../tokens';

function renderFoot(transform: string, color: string): ReactElement {
  return (
    <G transform={transform} fill={color} stroke="none">
      <Path d="M0-3.5c2.6 0 3.8 1.5 3.4 3.8C3 2.5 2 3 2.2 5a2.2 2.2 0 0 1-4.4.3C-2.4 3.5-3.5 2-3.5-.3S-2.2-3.5 0-3.5Z" />
      <Circle cx={2.3} cy={-6} r={1.6} />
      <Circle cx={-0.9} cy={-6.1} r={1.2} />
      <Circle cx={-3.4} cy={-4.7} r={1} />
    </G>
  );
}

/** The shapes of assets/artwork/bead-icon-*.svg, on a 24-unit grid. */
const SHAPE_RENDERERS: Record<BeadKey, (color: string) => ReactElement> = {
  face: () => (
    <Path d="M6.2 16.3a8 8 0 1 1 11.6 0M9 8.5v1M15 8.5v1M9.5 13q2.5 2.2 5 0M2 20q2.5-2.5 5 0t5 0 5 0 5 0" />
  ),
  under: () => (
    <>
      <Path d="M2 4.5q2.5-2.5 5 0t5 0 5 0 5 0M18 19h.01" />
      <Circle cx={9} cy={16.5} r={4.5} />
      <Circle cx={17.5} cy={11.5} r={2.2} />
    </>
  ),
  surface: () => (
    <Path d="M12 15V3M7.5 7.5 12 3l4.5 4.5M3.5 12l2 2M20.5 12l-2 2M2 19.5q2.5-2.5 5 0t5 0 5 0 5 0" />
  ),
  floatBelly: () => (
    <Path d="M12 2.5c1.4 0 2 4.5 3 5.5s6.2-.2 6.6 1.3-4 3.7-4.4 5.2 2 5.3.8 6.3-4.5-2.8-6-2.8-4.8 3.8-6 2.8 1.2-4.8.8-6.3S2 10.8 2.4 9.3 8 9 9 8s1.6-5.5 3-5.5ZM12 12.5h.01" />
  ),
  floatBack: (color) => (
    <>
      <Circle cx={5.2} cy={9.5} r={3} />
      <Path d="M10 13.5a4 4.2 0 0 1 8 0Z" fill={color} />
      <Path d="M18 13.5q3 0 3.5-5M2 18.5q2.5-2.5 5 0t5 0 5 0 5 0" />
    </>
  ),
  turn: () => <Path d="M4 11a8 8 0 0 1 14.5-3.7M19.5 3v5h-5M20 13a8 8 0 0 1-14.5 3.7M4.5 21v-5h5" />,
  legs: (color) => (
    <>
      {renderFoot('translate(6.5 9.5) rotate(-10)', color)}
      {renderFoot('translate(17.5 15) rotate(10) scale(-1 1)', color)}
    </>
  ),
  glide: () => <Path d="M2 12h19M15.5 6.5 21 12l-5.5 5.5M5 6.5h5.5M5 17.5h5.5" />,
};

interface BeadIconProps {
  beadKey: BeadKey;
  size?: number;
  color?: string;
}

export function BeadIcon({ beadKey, size = 24, color = artworkColors.ink }: BeadIconProps): ReactElement {
  return (
    <View aria-hidden>
      <Svg width={size} height={size} viewBox="0 0 24 24">
        <G fill="none" stroke={color} strokeWidth={2} strokeLinecap="round" strokeLinejoin="round">
          {SHAPE_RENDERERS[beadKey](color)}
        </G>
      </Svg>
    </View>
  );
}
