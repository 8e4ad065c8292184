import type { ReactElement } from 'react';
import { StyleSheet, View, type ViewProps } from 'react-native';
import { Pressable } from '../primitives/Pressable';
import { createThemedStyles, radii, spacing, type SpacingName } from '../tokens';

interface CardProps extends ViewProps {
  padding?: keyof typeof paddingStyles;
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
    paddingStyles[padding],
    { gap: gap && spacing[gap], borderRadius: radii[radius] },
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

const paddingStyles = StyleSheet.create({
  none: { padding: 0 },
  xs: { padding: spacing.xs },
  sm: { padding: spacing.sm },
  md: { padding: spacing.md },
  lg: { padding: spacing.lg },
  xl: { padding: spacing.xl },
  xxl: { padding: spacing.xxl },
});
