import type { ReactElement } from 'react';
import { Circle } from 'react-native-svg';
import { artworkColors } from '@/design-system';

/** Render it inside an Svg. */
export function Bubble({ x, y, radius }: { x: number; y: number; radius: number }): ReactElement {
  return (
    <Circle
      cx={x}
      cy={y}
      r={radius}
      fill={artworkColors.white}
      fillOpacity={0.1}
      stroke={artworkColors.white}
      strokeOpacity={0.28}
    />
  );
}
