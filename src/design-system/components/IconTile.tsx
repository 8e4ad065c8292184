import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { Icon, type IconComponent } from '../primitives/Icon';
import { radii, toneColors, useTheme, type Tone } from '../tokens';

interface IconTileProps {
  icon: IconComponent;
  tone?: Tone;
  size?: number;
  isRound?: boolean;
}

export function IconTile({
  icon,
  tone = 'primary',
  size = 40,
  isRound = false,
}: IconTileProps): ReactElement {
  const { colors } = useTheme();
  const { background, foreground } = toneColors[tone];
  const borderRadius = isRound ? radii.pill : radii.iconTile;

  return (
    <View
      style={[styles.tile, { width: size, height: size, borderRadius, backgroundColor: colors[background] }]}
    >
      <Icon icon={icon} color={foreground} size={Math.max(size / 2, 16)} strokeWidth={size < 40 ? 2.8 : 2} />
    </View>
  );
}

const styles = StyleSheet.create({ tile: { alignItems: 'center', justifyContent: 'center' } });
