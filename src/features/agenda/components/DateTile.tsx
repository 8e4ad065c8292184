import { format } from 'date-fns/format';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { COMPACT_MAX_FONT_SCALE, spacing, Text, toneColors, useTheme, type Tone } from '@/design-system';
import { formatDay } from '../formatEventTime';

export function DateTile({ time, tone }: { time: number; tone: Tone }): ReactElement {
  const { colors } = useTheme();
  const { background, foreground } = toneColors[tone];

  return (
    <View
      role="img"
      accessible
      aria-label={formatDay(time)}
      style={[styles.tile, { backgroundColor: colors[background] }]}
    >
      <Text variant="overline" color={foreground} maxFontSizeMultiplier={COMPACT_MAX_FONT_SCALE}>
        {format(time, 'EEE')}
      </Text>
      <Text variant="heading" maxFontSizeMultiplier={COMPACT_MAX_FONT_SCALE} style={styles.day}>
        {format(time, 'd')}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  tile: {
    minWidth: 52,
    minHeight: 52,
    alignItems: 'center',
    justifyContent: 'center',
    padding: spacing.xs,
    borderRadius: 16,
  },
  day: { marginTop: -2 },
});
