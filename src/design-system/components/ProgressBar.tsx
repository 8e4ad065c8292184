import type { ReactElement } from 'react';
import { StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';
import { radii, useTheme, type ColorName } from '../tokens';

interface ProgressBarProps {
  /** From 0 to 1. */
  progress: number;
  /** Omit it when adjacent text states the value; screen readers then skip the bar. */
  label?: string;
  trackColor?: ColorName;
  style?: StyleProp<ViewStyle>;
}

export function ProgressBar({
  progress,
  label,
  trackColor = 'surfaceMuted',
  style,
}: ProgressBarProps): ReactElement {
  const { colors } = useTheme();
  const percent = Math.round(Math.min(Math.max(progress, 0), 1) * 100);

  return (
    <View
      role="progressbar"
      accessible={label !== undefined}
      aria-hidden={label === undefined}
      aria-label={label}
      aria-valuemin={0}
      aria-valuemax={100}
      aria-valuenow={percent}
      style={[styles.track, { backgroundColor: colors[trackColor] }, style]}
    >
      <View style={[styles.fill, { width: `${percent}%`, backgroundColor: colors.primary }]} />
    </View>
  );
}

const styles = StyleSheet.create({
  track: { height: 6, borderRadius: radii.pill, overflow: 'hidden' },
  fill: { height: '100%', borderRadius: radii.pill },
});
