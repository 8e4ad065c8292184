import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { Line } from 'react-native-svg';
import { spacing, useTheme } from '@/design-system';

/** A ticket's perforation, across the padding of its Card. iOS cannot dash a single border, so it is SVG. */
export function TicketDivider(): ReactElement {
  const { colors } = useTheme();
  return (
    <View aria-hidden style={styles.divider}>
      <Svg width="100%" height={2}>
        <Line x1={0} y1={1} x2="100%" y2={1} stroke={colors.border} strokeWidth={2} strokeDasharray="7 6" />
      </Svg>
    </View>
  );
}

const styles = StyleSheet.create({ divider: { marginHorizontal: -spacing.lg, marginVertical: spacing.xs } });
