import type { ReactElement } from 'react';
import { ActivityIndicator, StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';
import { Icon, type IconComponent } from '../primitives/Icon';
import { Pressable } from '../primitives/Pressable';
import { Text } from '../primitives/Text';
import { radii, sizes, spacing, useTheme, type ColorName } from '../tokens';

export type ButtonVariant = 'primary' | 'accent' | 'tonal' | 'surface' | 'plain' | 'destructive';

interface ButtonColors {
  background?: ColorName;
  foreground: ColorName;
}

export const BUTTON_COLORS: Record<ButtonVariant | 'muted', ButtonColors> = {
  primary: { background: 'primary', foreground: 'onPrimary' },
  accent: { background: 'accent', foreground: 'onAccent' },
  tonal: { background: 'primaryContainer', foreground: 'primary' },
  surface: { background: 'surface', foreground: 'textPrimary' },
  plain: { foreground: 'primary' },
  destructive: { background: 'errorContainer', foreground: 'error' },
  muted: { background: 'surfaceMuted', foreground: 'textSecondary' },
};

export interface ButtonProps {
  label: string;
  onPress: () => unknown;
  variant?: ButtonVariant;
  /** `large` is 56 points high and `medium` 48. */
  size?: 'large' | 'medium';
  icon?: IconComponent;
  isLoading?: boolean;
  /** Looks unavailable but stays pressable, so that `onPress` can explain what is missing. */
  isMuted?: boolean;
  isDisabled?: boolean;
  'aria-label'?: string;
  style?: StyleProp<ViewStyle>;
}

export function Button({
  label,
  onPress,
  variant = 'primary',
  size = variant === 'plain' ? 'medium' : 'large',
  icon,
  isLoading = false,
  isMuted = false,
  isDisabled = false,
  'aria-label': accessibleName = label,
  style,
}: ButtonProps): ReactElement {
  const { colors } = useTheme();
  const { background, foreground } = BUTTON_COLORS[isMuted || isDisabled ? 'muted' : variant];

  return (
    <Pressable
      aria-label={accessibleName}
      aria-busy={isLoading}
      disabled={isDisabled || isLoading}
      onPress={() => onPress()}
      style={[styles.button, styles[size], background && { backgroundColor: colors[background] }, style]}
    >
      {isLoading && (
        <View aria-hidden>
          <ActivityIndicator color={colors[foreground]} />
        </View>
      )}
      {icon && !isLoading && <Icon icon={icon} color={foreground} size={20} strokeWidth={2.4} />}
      <Text
        variant={size === 'large' ? 'button' : 'buttonSmall'}
        color={foreground}
        align="center"
        style={styles.label}
      >
        {label}
      </Text>
    </Pressable>
  );
}

const styles = StyleSheet.create({
  button: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    paddingVertical: spacing.sm,
    borderRadius: radii.pill,
  },
  large: { minHeight: sizes.button, paddingHorizontal: spacing.xxl },
  medium: { paddingHorizontal: spacing.lg },
  label: { flexShrink: 1 },
});
