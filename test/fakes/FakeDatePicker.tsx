import type { ReactElement } from 'react';
import { TextInput } from 'react-native';
import type { DatePickerProps } from '@/services/date-picker/datePicker';

/** Confirms a local date and time: `fireEvent.changeText(screen.getByTestId('date-picker'), '2024-09-12T12:00')`. */
export function FakeDatePicker({ onConfirm }: DatePickerProps): ReactElement {
  return <TextInput testID="date-picker" onChangeText={(text) => onConfirm(new Date(text))} />;
}
