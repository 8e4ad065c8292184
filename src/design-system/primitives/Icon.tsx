import type { LucideIcon } from 'lucide-react-native';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { sizes, useTheme, type ColorName } from '../tokens';

export type IconComponent = LucideIcon;

interface IconProps {
  icon: IconComponent;
  color?: ColorName;
  size?: number;
  strokeWidth?: number;
  isFilled?: boolean;
}

/** A decorative icon. The control that contains it carries the label. */
export function Icon({
  icon: Glyph,
  color = 'textPrimary',
  size = sizes.icon,
  strokeWidth = 2,
  isFilled = false,
}: IconProps): ReactElement {
  const { colors } = useTheme();

  return (
    <View aria-hidden>
      <Glyph
        color={colors[color]}
        fill={isFilled ? colors[color] : 'none'}
        size={size}
        strokeWidth={strokeWidth}
      />
    </View>
  );
}
