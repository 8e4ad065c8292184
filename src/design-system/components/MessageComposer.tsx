import ArrowUp from 'lucide-react-native/icons/arrow-up';
import { useState, type ReactElement, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, TextInput, View } from 'react-native';
import { Row, Stack } from '../primitives/Stack';
import { Text } from '../primitives/Text';
import { createThemedStyles, MAX_FONT_SCALE, spacing, typography, useIsLargeText, useTheme } from '../tokens';
import { FieldError } from './FieldError';
import { IconButton } from './IconButton';

const CONTROL_HEIGHT = 52;
const TEXT_INSET = 13;
const MAX_VISIBLE_LINE_COUNT = 5;
const LARGE_TEXT_MAX_VISIBLE_LINE_COUNT = 3;
/** Makes a trailing line break count as a line. */
const ZERO_WIDTH_SPACE = '\u200B';

interface MessageComposerProps {
  value: string;
  onChangeText: (text: string) => void;
  /** Also called for empty text, so that the owner can validate and set `error`. */
  onSend: () => unknown;
  /** Also the input's accessible name. */
  placeholder: string;
  sendLabel?: string;
  /** Shows a counter. Longer text is kept, not truncated. */
  characterLimit?: number;
  error?: string;
  isSending?: boolean;
  /** A control before the input, such as an attachment button. */
  leading?: ReactNode;
}

export function MessageComposer({
  value,
  onChangeText,
  onSend,
  placeholder,
  sendLabel,
  characterLimit,
  error,
  isSending = false,
  leading,
}: MessageComposerProps): ReactElement {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const styles = useStyles();
  const [isFocused, setIsFocused] = useState(false);
  const maxLineCount = useIsLargeText() ? LARGE_TEXT_MAX_VISIBLE_LINE_COUNT : MAX_VISIBLE_LINE_COUNT;

  return (
    <Stack gap="sm">
      <FieldError message={error} />
      <Row gap="sm" align="flex-end">
        {leading}
        <View style={[styles.field, isFocused && styles.focusedField]}>
          <View style={styles.inputSlot}>
            {/* This text gives the input its height as lines are added, and keeps the placeholder on one line. */}
            <Text
              aria-hidden
              color="textSecondary"
              numberOfLines={value ? maxLineCount : 1}
              style={value ? styles.invisible : null}
            >
              {value ? `${value}${ZERO_WIDTH_SPACE}` : placeholder}
            </Text>
            <TextInput
              multiline
              aria-label={placeholder}
              selectionColor={colors.primary}
              maxFontSizeMultiplier={MAX_FONT_SCALE}
              value={value}
              onChangeText={onChangeText}
              onFocus={() => setIsFocused(true)}
              onBlur={() => setIsFocused(false)}
              style={[StyleSheet.absoluteFill, styles.input]}
            />
          </View>
          {characterLimit !== undefined && (
            <Text
              variant="caption"
              color={value.length > characterLimit ? 'error' : 'textSecondary'}
              style={styles.counter}
            >
              {t('common.characterCount', { length: value.length, limit: characterLimit })}
            </Text>
          )}
        </View>
        <IconButton
          icon={ArrowUp}
          variant="primary"
          size={CONTROL_HEIGHT}
          label={sendLabel ?? t('common.send')}
          isDisabled={isSending}
          onPress={onSend}
        />
      </Row>
    </Stack>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  field: {
    flex: 1,
    flexDirection: 'row',
    alignItems: 'flex-end',
    gap: spacing.sm,
    paddingHorizontal: spacing.lg,
    borderWidth: 1,
    borderColor: colors.borderStrong,
    borderRadius: CONTROL_HEIGHT / 2,
    backgroundColor: colors.surface,
  },
  focusedField: { borderColor: colors.primary, boxShadow: `0 0 0 1px ${colors.primary}` },
  inputSlot: { flex: 1, paddingVertical: TEXT_INSET },
  invisible: { opacity: 0 },
  input: {
    ...typography.body,
    paddingHorizontal: 0,
    paddingVertical: TEXT_INSET,
    textAlignVertical: 'top',
    color: colors.textPrimary,
    outlineStyle: 'solid',
    outlineWidth: 0,
  },
  counter: { marginBottom: 17 },
}));
