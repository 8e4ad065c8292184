import type { ReactElement } from 'react';
import { useController, type Control, type FieldPath, type FieldValues } from 'react-hook-form';
import { TextField, type TextFieldProps } from './TextField';

interface FormTextFieldProps<Values extends FieldValues, Output> extends Omit<
  TextFieldProps,
  'value' | 'onChangeText' | 'onBlur' | 'error' | 'ref'
> {
  control: Control<Values, unknown, Output>;
  name: FieldPath<Values>;
  /** Replaces the schema's message while the field is invalid. A function receives that message. */
  errorMessage?: string | ((schemaMessage: string) => string);
}

export function FormTextField<Values extends FieldValues, Output = Values>({
  control,
  name,
  errorMessage,
  ...fieldProps
}: FormTextFieldProps<Values, Output>): ReactElement {
  const {
    field: { ref, value, onChange, onBlur },
    fieldState: { error },
  } = useController({ control, name });

  function formatError(schemaMessage = ''): string {
    return typeof errorMessage === 'function' ? errorMessage(schemaMessage) : (errorMessage ?? schemaMessage);
  }

  return (
    <TextField
      ref={ref}
      value={value ?? ''}
      onChangeText={onChange}
      onBlur={onBlur}
      error={error && formatError(error.message)}
      {...fieldProps}
    />
  );
}
