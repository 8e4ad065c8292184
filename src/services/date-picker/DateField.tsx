import { format } from 'date-fns/format';
import Calendar from 'lucide-react-native/icons/calendar';
import Clock from 'lucide-react-native/icons/clock';
import X from 'lucide-react-native/icons/x';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard } from 'react-native';
import {
  createThemedStyles,
  FieldError,
  fontFamilies,
  Icon,
  IconButton,
  Pressable,
  radii,
  Row,
  sizes,
  spacing,
  Stack,
  Text,
} from '@/design-system';
import { useServices } from '../services';

const DISPLAY_FORMATS = { date: 'd MMMM yyyy', time: 'HH:mm' };

interface DateFieldProps {
  label: string;
  mode?: 'date' | 'time';
  value: Date | null;
  /** Shown while `value` is null. */
  placeholder?: string;
  maximumDate?: Date;
  error?: string;
  /** Receives `value` with its date or its time replaced, according to `mode`. */
  onChange: (value: Date) => void;
  /** Adds a button that empties an optional field. */
  onClear?: () => void;
}

export function DateField({
  label,
  mode = 'date',
  value,
  placeholder = '',
  maximumDate,
  error,
  onChange,
  onClear,
}: DateFieldProps): ReactElement {
  const { t } = useTranslation();
  const { DatePicker } = useServices();
  const styles = useStyles();
  const [pickerValue, setPickerValue] = useState<Date | null>(null);
  const text = value ? format(value, DISPLAY_FORMATS[mode]) : placeholder;

  function openPicker(): void {
    Keyboard.dismiss();
    setPickerValue(value ?? maximumDate ?? new Date());
  }

  function confirmValue(newValue: Date): void {
    setPickerValue(null);
    onChange(newValue);
  }

  return (
    <Stack gap="xs">
      <Text variant="label" style={styles.label}>
        {label}
      </Text>
      <Row style={[styles.field, Boolean(error) && styles.invalidField]}>
        <Pressable aria-label={`${label}, ${text}`} onPress={openPicker} style={styles.button}>
          <Icon icon={mode === 'date' ? Calendar : Clock} size={20} color="textSecondary" />
          <Text color={value ? 'textPrimary' : 'textSecondary'} style={styles.text}>
            {text}
          </Text>
        </Pressable>
        {value && onClear && (
          <IconButton
            variant="plain"
            color="textSecondary"
            icon={X}
            label={t('common.remove')}
            onPress={onClear}
          />
        )}
      </Row>
      <FieldError message={error} />
      {pickerValue && (
        <DatePicker
          mode={mode}
          label={label}
          value={pickerValue}
          maximumDate={maximumDate}
          onConfirm={confirmValue}
          onCancel={() => setPickerValue(null)}
        />
      )}
    </Stack>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  label: { marginBottom: 2 },
  field: {
    padding: 1,
    borderWidth: 1,
    borderColor: colors.borderStrong,
    borderRadius: radii.input,
    backgroundColor: colors.surface,
  },
  invalidField: { padding: 0, borderWidth: 2, borderColor: colors.error },
  button: {
    flex: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    minHeight: sizes.button - 4,
    paddingHorizontal: spacing.lg,
  },
  text: { flex: 1, fontFamily: fontFamilies.bold },
}));
