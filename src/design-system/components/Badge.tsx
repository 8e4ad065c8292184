import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { Icon, type IconComponent } from '../primitives/Icon';
import { Text } from '../primitives/Text';
import { fontFamilies, radii, spacing, toneColors, useTheme, type Tone } from '../tokens';

interface BadgeProps {
  label: string;
  tone?: Tone;
  icon?: IconComponent;
}

export function Badge({ label, tone = 'primary', icon }: BadgeProps): ReactElement {
  const { colors } = useTheme();
  const { background, foreground } = toneColors[tone];

  // The outer row keeps the pill at its own width inside a column.
  return (
    <View style={styles.container}>
      <View style={[styles.pill, { backgroundColor: colors[background] }]}>
        {icon && <Icon icon={icon} color={foreground} size={14} strokeWidth={2.6} />}
        <Text variant="caption" color={foreground} style={styles.label}>
          {label}
        </Text>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  container: { flexDirection: 'row', maxWidth: '100%' },
  pill: {
    flexShrink: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.xs,
    paddingHorizontal: 10,
    paddingVertical: 5,
    borderRadius: radii.pill,
  },
  label: { flexShrink: 1, fontFamily: fontFamilies.extraBold },
});
