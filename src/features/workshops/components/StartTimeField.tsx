import { format } from 'date-fns/format';
import { parseISO } from 'date-fns/parseISO';
import type { ReactElement } from 'react';
import { useController, type Control, type FieldPath } from 'react-hook-form';
import { DateField } from '@/services/date-picker/DateField';
import { formatFieldError } from '../format';

// The picker needs a date. Clocks change on no 1 January, so every time of day exists on it.
const PICKER_DATE = '2001-01-01';

interface StartTimeFieldProps<Values extends { startTime: string }> {
  control: Control<Values>;
  label: string;
}

/** Edits the form's `startTime`, an `HH:mm` string without a time zone. */
export function StartTimeField<Values extends { startTime: string }>({
  control,
  label,
}: StartTimeFieldProps<Values>): ReactElement {
  const {
    field: { value, onChange },
    fieldState: { error },
  } = useController({ control, name: 'startTime' as FieldPath<Values> });
  return (
    <DateField
      mode="time"
      label={label}
      value={parseISO(`${PICKER_DATE}T${value}`)}
      error={error && formatFieldError(error.message)}
      onChange={(time) => onChange(format(time, 'HH:mm'))}
    />
  );
}
