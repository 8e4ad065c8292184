import { BEAD_KEYS, getChainStates } from '@domain/beads';
import { getBeadCompletion, type Progress } from '@domain/progress';
import type { ReactElement } from 'react';
import { useWindowDimensions, View } from 'react-native';
import Svg from 'react-native-svg';
import { useIsTablet } from '@/design-system';
import { useCatalog } from '@/features/catalog';
import { computeChainLayout } from '../chainLayout';
import { Bubble } from './Bubble';
import { ChainBead } from './ChainBead';
import { Cord } from './Cord';

interface BeadChainProps {
  progress: Progress;
  width: number;
}

/** Give it the child's id as `key`, so that switching child does not animate the beads. */
export function BeadChain({ progress, width }: BeadChainProps): ReactElement {
  const catalog = useCatalog();
  const { fontScale } = useWindowDimensions();
  const isTablet = useIsTablet();
  const { height, cellWidth, centers, cordSegments } = computeChainLayout({ width, fontScale, isTablet });
  const states = getChainStates(progress.beads);
  const isEarned = BEAD_KEYS.map((beadKey) => states[beadKey] === 'earned');
  const leftBubbleY = isTablet ? height - 32 : 110;

  return (
    <View style={{ width, height }}>
      <View aria-hidden>
        <Svg width={width} height={height}>
          <Bubble x={14} y={leftBubbleY} radius={4} />
          <Bubble x={22} y={leftBubbleY - 12} radius={2.2} />
          <Bubble x={width - 16} y={height - 40} radius={5} />
          <Bubble x={width - 24} y={height - 24} radius={2.6} />
          {cordSegments.map((path, index) => (
            <Cord key={index} path={path} isThick={isEarned[Math.max(index - 1, 0)] === true} />
          ))}
        </Svg>
      </View>
      {BEAD_KEYS.map((beadKey, index) => {
        const center = centers[index];
        return (
          center && (
            <ChainBead
              key={beadKey}
              beadKey={beadKey}
              state={states[beadKey]}
              completion={getBeadCompletion(catalog, progress, beadKey)}
              center={center}
              cellWidth={cellWidth}
            />
          )
        );
      })}
    </View>
  );
}
