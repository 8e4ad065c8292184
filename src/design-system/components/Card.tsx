import type { ReactElement } from 'react';
import { View, type ViewProps } from 'react-native';
import { Pressable } from '../primitives/Pressable';
import { createThemedStyles, radii, spacing, type SpacingName } from '../tokens';

interface CardProps extends ViewProps {
  padding?: SpacingName | 'none';
  gap?: SpacingName;
  radius?: 'card' | 'row';
  onPress?: () => void;
}

export function Card({
  padding = 'lg',
  gap,
  radius = 'card',
  onPress,
  style,
  ...props
}: CardProps): ReactElement {
  const styles = useStyles();
  const cardStyle = [
    styles.card,
    {
      padding: padding === 'none' ? 0 : spacing[padding],
      gap: gap && spacing[gap],
      borderRadius: radii[radius],
    },
    style,
  ];

  return onPress ? (
    <Pressable onPress={onPress} style={cardStyle} {...props} />
  ) : (
    <View style={cardStyle} {...props} />
  );
}

const useStyles = createThemedStyles(({ colors, elevation }) => ({
  card: { ...elevation.card, backgroundColor: colors.surface },
}));
