import WavesLadder from 'lucide-react-native/icons/waves-ladder';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { createThemedStyles, Icon, radii, spacing, Text } from '@/design-system';

const POINTER_SIZE = 6;

interface PinMarkerProps {
  caption: string;
  isSelected: boolean;
}

/** The bottom centre of this view is the position that it marks. */
export function PinMarker({ caption, isSelected }: PinMarkerProps): ReactElement {
  const styles = useStyles();
  const color = isSelected ? 'onAccent' : 'onPrimary';

  return (
    <View style={styles.marker}>
      <View style={[styles.pill, isSelected && styles.selectedPill]}>
        <Icon icon={WavesLadder} color={color} size={14} strokeWidth={2.6} />
        <Text variant="beadLabel" color={color} numberOfLines={1}>
          {caption}
        </Text>
      </View>
      <View style={[styles.pointer, isSelected && styles.selectedPointer]} />
    </View>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  marker: { alignItems: 'center' },
  pill: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.xs,
    paddingHorizontal: spacing.sm,
    paddingVertical: 3,
    borderWidth: 2,
    borderColor: colors.surface,
    borderRadius: radii.pill,
    backgroundColor: colors.primary,
  },
  selectedPill: { paddingHorizontal: spacing.md, paddingVertical: 6, backgroundColor: colors.accent },
  pointer: {
    marginTop: -2,
    borderTopWidth: POINTER_SIZE + 2,
    borderLeftWidth: POINTER_SIZE,
    borderRightWidth: POINTER_SIZE,
    borderTopColor: colors.primary,
    borderLeftColor: 'transparent',
    borderRightColor: 'transparent',
  },
  selectedPointer: { borderTopColor: colors.accent },
}));
