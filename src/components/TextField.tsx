import { useState, type ReactNode } from 'react';

import { AppTextInput, type AppTextInputProps } from './AppTextInput';
import { Field } from './Field';

export interface TextFieldProps extends Omit<AppTextInputProps, 'onFocus' | 'onBlur'> {
  label: string;
  error?: string;
  hint?: string;
  /** A unit or a button, displayed inside the border after the text. */
  trailing?: ReactNode;
}

export function TextField({
  label,
  error,
  hint,
  trailing,
  ...inputProps
}: TextFieldProps): ReactNode {
  const [isFocused, setIsFocused] = useState(false);

  return (
    <Field label={label} error={error} hint={hint} isFocused={isFocused}>
      <AppTextInput
        aria-label={label}
        onFocus={() => setIsFocused(true)}
        onBlur={() => setIsFocused(false)}
        {...inputProps}
      />
      {trailing}
    </Field>
  );
}
