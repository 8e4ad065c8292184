import DateTimePicker, { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import { useEffect, useEffectEvent, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Platform, StyleSheet } from 'react-native';
import { Button, Sheet, useTheme } from '@/design-system';
import type { DatePickerProps } from './datePicker';

/** Android presents its own dialog. Opening it again on a re-render would reset the selection. */
function AndroidDatePicker({ mode, value, maximumDate, onConfirm, onCancel }: DatePickerProps): null {
  const openDialog = useEffectEvent(() => {
    DateTimePickerAndroid.open({
      mode,
      value,
      maximumDate,
      onValueChange: (_event, selectedValue) => onConfirm(selectedValue),
      onDismiss: onCancel,
    });
  });

  useEffect(() => {
    openDialog();
    return () => void DateTimePickerAndroid.dismiss(mode);
  }, [mode]);

  return null;
}

function IosDatePicker({
  mode,
  label,
  value,
  maximumDate,
  onConfirm,
  onCancel,
}: DatePickerProps): ReactElement {
  const { t } = useTranslation();
  const { colors, isDark } = useTheme();
  const [selectedValue, setSelectedValue] = useState(value);

  return (
    <Sheet isVisible title={label} onClose={onCancel}>
      <DateTimePicker
        mode={mode}
        display={mode === 'date' ? 'inline' : 'spinner'}
        value={selectedValue}
        maximumDate={maximumDate}
        accentColor={colors.primary}
        themeVariant={isDark ? 'dark' : 'light'}
        onValueChange={(_event, newValue) => setSelectedValue(newValue)}
        style={styles.picker}
      />
      <Button label={t('common.done')} onPress={() => onConfirm(selectedValue)} />
    </Sheet>
  );
}

export function PhoneDatePicker(props: DatePickerProps): ReactElement {
  return Platform.OS === 'android' ? <AndroidDatePicker {...props} /> : <IosDatePicker {...props} />;
}

const styles = StyleSheet.create({ picker: { alignSelf: 'center' } });
