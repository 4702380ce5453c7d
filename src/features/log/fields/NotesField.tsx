import type { ReactNode } from 'react';
import { useWatch } from 'react-hook-form';

import { FormTextField } from '../../../components/form/FormTextField';
import { MAX_NOTES_LENGTH } from '../logEntry';
import type { LogFormControl } from '../logForm';

const MIN_LENGTH_FOR_COUNTER = 0.9 * MAX_NOTES_LENGTH;

/** The input has no maxLength, which would truncate pasted text without a message. */
export function NotesField({ control }: { control: LogFormControl }): ReactNode {
  const { length } = useWatch({ control, name: 'notes' });
  const counter = `${length} of ${MAX_NOTES_LENGTH} characters`;

  return (
    <FormTextField
      control={control}
      name="notes"
      label="Notes"
      placeholder="How the face looked, and what you did"
      hint={length >= MIN_LENGTH_FOR_COUNTER ? counter : undefined}
      multiline
    />
  );
}
