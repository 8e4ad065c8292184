import { format } from 'date-fns/format';
import { isValid } from 'date-fns/isValid';
import { parse } from 'date-fns/parse';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Button, fontFamilies, radii, Sheet, sizes, spacing, useTheme } from '@/design-system';
import type { DatePickerProps } from '@/services/date-picker/datePicker';

/** The input's text is joined with the part of `value` that it does not edit, as the phones' pickers do. */
function mergeInput(mode: DatePickerProps['mode'], text: string, value: Date): Date {
  const dateText = mode === 'date' ? text : format(value, 'yyyy-MM-dd');
  const timeText = mode === 'time' ? text : format(value, 'HH:mm');
  return parse(`${dateText} ${timeText}`, 'yyyy-MM-dd HH:mm', value);
}

export function BrowserDatePicker({
  mode,
  label,
  value,
  maximumDate,
  onConfirm,
  onCancel,
}: DatePickerProps): ReactElement {
  const { t } = useTranslation();
  const { colors, isDark } = useTheme();
  const inputFormat = mode === 'date' ? 'yyyy-MM-dd' : 'HH:mm';
  const [text, setText] = useState(format(value, inputFormat));
  const selectedValue = mergeInput(mode, text, value);

  return (
    <Sheet isVisible title={label} onClose={onCancel}>
      <input
        type={mode}
        aria-label={label}
        value={text}
        max={maximumDate && format(maximumDate, inputFormat)}
        onChange={(event) => setText(event.target.value)}
        style={{
          height: sizes.button,
          padding: `0 ${spacing.lg}px`,
          border: `1px solid ${colors.borderStrong}`,
          borderRadius: radii.input,
          background: colors.surface,
          color: colors.textPrimary,
          colorScheme: isDark ? 'dark' : 'light',
          fontFamily: fontFamilies.bold,
          fontSize: 18,
        }}
      />
      <Button
        label={t('common.done')}
        isDisabled={!isValid(selectedValue)}
        onPress={() => onConfirm(selectedValue)}
      />
    </Sheet>
  );
}
