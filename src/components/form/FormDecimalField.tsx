import type { ReactNode } from 'react';
import type { FieldValues } from 'react-hook-form';

import { AppText } from '../AppText';
import { FormTextField, type StringFieldProps } from './FormTextField';

interface FormDecimalFieldProps {
  label: string;
  unit: string;
  hint?: string;
}

/** A FormTextField with the decimal keypad and a unit. Its value is the text as typed. */
export function FormDecimalField<Values extends FieldValues, Output>({
  unit,
  ...fieldProps
}: StringFieldProps<Values, Output> & FormDecimalFieldProps): ReactNode {
  return (
    <FormTextField
      inputMode="decimal"
      enterKeyHint="done"
      trailing={<AppText color="textMuted">{unit}</AppText>}
      {...fieldProps}
    />
  );
}
