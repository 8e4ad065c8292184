import type { ReactElement } from 'react';
import { G, Path } from 'react-native-svg';
import { artworkColors } from '@/design-system';

interface CordProps {
  path: string;
  /** A thick, twisted cord joins earned beads. The rest is a thin line. */
  isThick: boolean;
}

/** Render it inside an Svg. */
export function Cord({ path, isThick }: CordProps): ReactElement {
  if (!isThick)
    return <Path d={path} fill="none" stroke={artworkColors.cord} strokeOpacity={0.5} strokeWidth={2.5} />;

  return (
    <G fill="none" strokeWidth={4}>
      <Path d={path} stroke={artworkColors.waterShadow} strokeOpacity={0.25} transform="translate(0 3)" />
      <Path d={path} stroke={artworkColors.cord} />
      <Path d={path} stroke={artworkColors.cordTwist} strokeDasharray="1.2 5" />
    </G>
  );
}
