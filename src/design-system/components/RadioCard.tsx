import { Image } from 'expo-image';
import Check from 'lucide-react-native/icons/check';
import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';
import { Icon } from '../primitives/Icon';
import { Pressable } from '../primitives/Pressable';
import { Row, Stack } from '../primitives/Stack';
import { Text } from '../primitives/Text';
import { createThemedStyles, radii, spacing, useIsLargeText } from '../tokens';

interface RadioCardProps {
  title: string;
  description?: string;
  /** A bundled illustration. It moves the radio indicator to the right, and is hidden with large text. */
  image?: number;
  badge?: ReactNode;
  trailing?: ReactNode;
  isSelected: boolean;
  onPress: () => void;
}

export function RadioCard({
  title,
  description,
  image,
  badge,
  trailing,
  isSelected,
  onPress,
}: RadioCardProps): ReactElement {
  const styles = useStyles();
  const isLargeText = useIsLargeText();
  const hasImage = image !== undefined && !isLargeText;
  const indicator = (
    <View style={[styles.indicator, isSelected && styles.selectedIndicator]}>
      {isSelected && <Icon icon={Check} color="onPrimary" size={16} strokeWidth={3} />}
    </View>
  );

  return (
    <Pressable
      role="radio"
      aria-checked={isSelected}
      onPress={onPress}
      style={[styles.card, hasImage && styles.imageCard, isSelected && styles.selectedCard]}
    >
      {hasImage ? <Image source={image} accessibilityLabel="" style={styles.image} /> : indicator}
      <Stack flex={1} gap={badge ? 'xs' : undefined}>
        <Row wrap style={styles.titleRow}>
          <Text variant="subheading" style={styles.title}>
            {title}
          </Text>
          {badge}
        </Row>
        {description ? (
          <Text variant="small" color="textSecondary">
            {description}
          </Text>
        ) : null}
      </Stack>
      {trailing}
      {hasImage && indicator}
    </Pressable>
  );
}

const useStyles = createThemedStyles(({ colors, elevation, isDark }) => ({
  card: {
    ...elevation.card,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    paddingHorizontal: spacing.lg,
    paddingVertical: 14,
    borderRadius: radii.row,
    borderWidth: 2,
    borderColor: isDark ? colors.border : colors.surface,
    backgroundColor: colors.surface,
  },
  imageCard: { paddingVertical: 7, paddingLeft: 7, paddingRight: spacing.md },
  selectedCard: { borderColor: colors.primary, backgroundColor: colors.primaryContainer },
  image: { width: '40%', maxWidth: 136, height: 84, borderRadius: 16 },
  titleRow: { columnGap: spacing.sm, rowGap: spacing.xs },
  title: { flexShrink: 1 },
  indicator: {
    width: 26,
    height: 26,
    borderRadius: 13,
    borderWidth: 2,
    borderColor: colors.borderStrong,
    alignItems: 'center',
    justifyContent: 'center',
  },
  selectedIndicator: { borderColor: colors.primary, backgroundColor: colors.primary },
}));
