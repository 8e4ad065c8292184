import ArrowUp from 'lucide-react-native/icons/arrow-up';
import { useState, type ReactElement, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { TextInput, View } from 'react-native';
import { Row, Stack } from '../primitives/Stack';
import { Text } from '../primitives/Text';
import { createThemedStyles, MAX_FONT_SCALE, spacing, typography, useTheme } from '../tokens';
import { FieldError } from './FieldError';
import { IconButton } from './IconButton';

const CONTROL_HEIGHT = 52;
const MAX_INPUT_HEIGHT = 144;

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
  const [contentHeight, setContentHeight] = useState(0);

  return (
    <Stack gap="sm">
      <FieldError message={error} />
      <Row gap="sm" align="flex-end">
        {leading}
        <View style={[styles.field, isFocused && styles.focusedField]}>
          <TextInput
            multiline
            aria-label={placeholder}
            placeholder={placeholder}
            placeholderTextColor={colors.textSecondary}
            selectionColor={colors.primary}
            maxFontSizeMultiplier={MAX_FONT_SCALE}
            value={value}
            onChangeText={onChangeText}
            onFocus={() => setIsFocused(true)}
            onBlur={() => setIsFocused(false)}
            onContentSizeChange={(event) => setContentHeight(event.nativeEvent.contentSize.height)}
            style={[styles.input, { height: value ? Math.min(contentHeight, MAX_INPUT_HEIGHT) : 0 }]}
          />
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
  input: {
    ...typography.body,
    flex: 1,
    minWidth: 0,
    minHeight: CONTROL_HEIGHT - 2,
    paddingHorizontal: 0,
    paddingVertical: 13,
    color: colors.textPrimary,
    outlineStyle: 'solid',
    outlineWidth: 0,
  },
  counter: { marginBottom: 17 },
}));
