import type { ReactNode } from 'react';
import {
  useController,
  type Control,
  type FieldPathByValue,
  type FieldValues,
} from 'react-hook-form';

import { TextField, type TextFieldProps } from '../TextField';
import { ScrollTarget } from './FormPage';

/** Identifies a field of a form whose value is a string. */
export interface StringFieldProps<Values extends FieldValues, Output> {
  control: Control<Values, unknown, Output>;
  name: FieldPathByValue<Values, string>;
}

/** A TextField bound to a form. A keystroke renders this field and not the rest of the form. */
export function FormTextField<Values extends FieldValues, Output>({
  control,
  name,
  onChangeText,
  ...textFieldProps
}: StringFieldProps<Values, Output> & Omit<TextFieldProps, 'value' | 'error'>): ReactNode {
  const {
    field: { ref, value, onChange },
    fieldState: { error },
  } = useController({ control, name });

  function changeText(text: string): void {
    onChange(text);
    onChangeText?.(text);
  }

  return (
    <ScrollTarget ref={ref}>
      <TextField
        value={value}
        error={error?.message}
        onChangeText={changeText}
        {...textFieldProps}
      />
    </ScrollTarget>
  );
}
