import Eye from 'lucide-react-native/icons/eye';
import EyeOff from 'lucide-react-native/icons/eye-off';
import { useState, type ReactElement, type Ref } from 'react';
import { useTranslation } from 'react-i18next';
import { TextInput, View, type TextInputProps } from 'react-native';
import { Icon, type IconComponent } from '../primitives/Icon';
import { Row, Stack } from '../primitives/Stack';
import { Text } from '../primitives/Text';
import { createThemedStyles, fontFamilies, MAX_FONT_SCALE, radii, sizes, spacing, useTheme } from '../tokens';
import { FieldError } from './FieldError';
import { IconButton } from './IconButton';

export interface TextFieldProps extends Omit<TextInputProps, 'style'> {
  label: string;
  /** Keeps `label` for screen readers only, as in a search field. */
  isLabelHidden?: boolean;
  icon?: IconComponent;
  hint?: string;
  error?: string;
  /** Shows a counter. Unlike `maxLength`, it never truncates pasted text. */
  characterLimit?: number;
  ref?: Ref<TextInput>;
}

export function TextField({
  label,
  isLabelHidden = false,
  icon,
  hint,
  error,
  characterLimit,
  secureTextEntry = false,
  onFocus,
  onBlur,
  ...inputProps
}: TextFieldProps): ReactElement {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const styles = useStyles();
  const [isFocused, setIsFocused] = useState(false);
  const [isPasswordVisible, setIsPasswordVisible] = useState(false);
  const length = inputProps.value?.length ?? 0;

  return (
    <Stack gap="xs">
      {!isLabelHidden && (
        <Text variant="label" style={styles.label}>
          {label}
        </Text>
      )}
      <View style={[styles.field, isFocused && styles.focusedField, Boolean(error) && styles.invalidField]}>
        {icon && (
          <View style={styles.icon}>
            <Icon icon={icon} size={20} color={isFocused ? 'primary' : 'textSecondary'} />
          </View>
        )}
        <TextInput
          aria-label={label}
          accessibilityHint={error ?? hint}
          maxFontSizeMultiplier={MAX_FONT_SCALE}
          placeholderTextColor={colors.textSecondary}
          selectionColor={colors.primary}
          secureTextEntry={secureTextEntry && !isPasswordVisible}
          onFocus={(event) => {
            setIsFocused(true);
            onFocus?.(event);
          }}
          onBlur={(event) => {
            setIsFocused(false);
            onBlur?.(event);
          }}
          style={[styles.input, icon && styles.inputAfterIcon, inputProps.multiline && styles.multilineInput]}
          {...inputProps}
        />
        {secureTextEntry && (
          <IconButton
            variant="plain"
            color="textSecondary"
            icon={isPasswordVisible ? EyeOff : Eye}
            label={t(isPasswordVisible ? 'common.hidePassword' : 'common.showPassword')}
            onPress={() => setIsPasswordVisible(!isPasswordVisible)}
            style={styles.passwordToggle}
          />
        )}
      </View>
      {Boolean(error ?? hint ?? characterLimit) && (
        <Row gap="md" align="flex-start">
          <Stack flex={1}>
            <FieldError message={error} />
            {hint && !error ? (
              <Text variant="small" color="textSecondary">
                {hint}
              </Text>
            ) : null}
          </Stack>
          {characterLimit !== undefined && (
            <Text variant="caption" color={length > characterLimit ? 'error' : 'textSecondary'}>
              {t('common.characterCount', { length, limit: characterLimit })}
            </Text>
          )}
        </Row>
      )}
    </Stack>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  label: { marginBottom: 2 },
  field: {
    flexDirection: 'row',
    alignItems: 'center',
    padding: 1,
    borderWidth: 1,
    borderColor: colors.borderStrong,
    borderRadius: radii.input,
    backgroundColor: colors.surface,
  },
  focusedField: { padding: 0, borderWidth: 2, borderColor: colors.primary },
  invalidField: { padding: 0, borderWidth: 2, borderColor: colors.error },
  icon: { paddingLeft: spacing.lg },
  input: {
    flex: 1,
    minWidth: 0,
    minHeight: sizes.button - 4,
    paddingHorizontal: spacing.lg,
    fontFamily: fontFamilies.bold,
    fontSize: 16,
    color: colors.textPrimary,
    outlineStyle: 'solid',
    outlineWidth: 0,
  },
  inputAfterIcon: { paddingLeft: spacing.md },
  multilineInput: {
    minHeight: 112,
    paddingVertical: spacing.md,
    fontFamily: fontFamilies.semiBold,
    lineHeight: 24,
    textAlignVertical: 'top',
  },
  passwordToggle: { marginRight: spacing.xs },
}));
