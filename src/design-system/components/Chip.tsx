import Check from 'lucide-react-native/icons/check';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { Icon, type IconComponent } from '../primitives/Icon';
import { Pressable } from '../primitives/Pressable';
import { Text } from '../primitives/Text';
import { createThemedStyles, radii, spacing } from '../tokens';

interface ChipProps {
  label: string;
  icon?: IconComponent;
  /** Makes the chip a filter. Without it the chip is a button. */
  isSelected?: boolean;
  onPress: () => void;
  'aria-label'?: string;
}

export function Chip({ label, icon, isSelected, ...pressableProps }: ChipProps): ReactElement {
  const styles = useStyles();
  const color = isSelected ? 'onPrimary' : 'textPrimary';
  const visibleIcon = isSelected ? Check : icon;

  return (
    <Pressable
      role={isSelected === undefined ? 'button' : 'checkbox'}
      aria-checked={isSelected}
      style={styles.target}
      {...pressableProps}
    >
      <View style={[styles.chip, isSelected && styles.selectedChip]}>
        {visibleIcon && <Icon icon={visibleIcon} color={color} size={16} strokeWidth={2.4} />}
        <Text variant="label" color={color} style={styles.label}>
          {label}
        </Text>
      </View>
    </Pressable>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  target: { maxWidth: '100%' },
  chip: {
    minHeight: 40,
    flexDirection: 'row',
    alignItems: 'center',
    gap: 6,
    paddingHorizontal: 14,
    paddingVertical: spacing.xs,
    borderRadius: radii.pill,
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.surface,
  },
  selectedChip: { borderColor: colors.primary, backgroundColor: colors.primary },
  label: { flexShrink: 1 },
}));
