import type { ReactElement } from 'react';
import { Text as NativeText, type TextProps as NativeTextProps } from 'react-native';
import { MAX_FONT_SCALE, typography, useTheme, type ColorName, type TextVariant } from '../tokens';

export interface TextProps extends NativeTextProps {
  variant?: TextVariant;
  color?: ColorName;
  /** `auto` follows the text's own script, for what users write. */
  align?: 'left' | 'center' | 'right' | 'auto';
}

export function Text({
  variant = 'body',
  color = 'textPrimary',
  align = 'left',
  style,
  ...props
}: TextProps): ReactElement {
  const { colors } = useTheme();
  // Without a fixed direction, a right-to-left name at the start would reverse an English sentence.
  const writingDirection = align === 'auto' ? 'auto' : 'ltr';

  return (
    <NativeText
      maxFontSizeMultiplier={MAX_FONT_SCALE}
      style={[typography[variant], { color: colors[color], textAlign: align, writingDirection }, style]}
      {...props}
    />
  );
}
