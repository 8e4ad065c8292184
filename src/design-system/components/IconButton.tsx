import type { ReactElement } from 'react';
import { StyleSheet, type StyleProp, type ViewStyle } from 'react-native';
import { Icon, type IconComponent } from '../primitives/Icon';
import { Pressable } from '../primitives/Pressable';
import { radii, sizes, useTheme, type ColorName } from '../tokens';
import { BUTTON_COLORS, type ButtonVariant } from './Button';

interface IconButtonProps {
  icon: IconComponent;
  label: string;
  onPress: () => unknown;
  variant?: ButtonVariant;
  /** Overrides the variant's icon colour. */
  color?: ColorName;
  size?: number;
  isIconFilled?: boolean;
  isDisabled?: boolean;
  style?: StyleProp<ViewStyle>;
}

export function IconButton({
  icon,
  label,
  onPress,
  variant = 'surface',
  color,
  size = sizes.touchTarget,
  isIconFilled = false,
  isDisabled = false,
  style,
}: IconButtonProps): ReactElement {
  const { colors, elevation } = useTheme();
  const { background, foreground } = BUTTON_COLORS[isDisabled ? 'muted' : variant];

  return (
    <Pressable
      aria-label={label}
      disabled={isDisabled}
      onPress={() => onPress()}
      style={[
        styles.button,
        { width: size, height: size },
        background && { backgroundColor: colors[background] },
        variant === 'surface' && elevation.control,
        style,
      ]}
    >
      <Icon icon={icon} color={color ?? foreground} strokeWidth={2.2} isFilled={isIconFilled} />
    </Pressable>
  );
}

const styles = StyleSheet.create({
  button: { alignItems: 'center', borderRadius: radii.pill },
});
