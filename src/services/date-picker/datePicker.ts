export interface DatePickerProps {
  mode: 'date' | 'time';
  label: string;
  value: Date;
  maximumDate?: Date;
  onConfirm: (value: Date) => void;
  onCancel: () => void;
}
