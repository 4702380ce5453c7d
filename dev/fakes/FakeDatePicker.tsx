import type { ReactNode } from 'react';

import { TextField } from '../../src/components/TextField';
import { calendarDateSchema } from '../../src/shared/schemas';
import type { DatePickerProps } from '../../src/shared/services/DatePicker';

/** Replaces the native picker with a text field that accepts YYYY-MM-DD. */
export function FakeDatePicker({ date, onDateChange, onClose }: DatePickerProps): ReactNode {
  function pickDate(text: string): void {
    if (!calendarDateSchema.safeParse(text).success) return;
    onDateChange(text);
    onClose();
  }

  return <TextField label="Date as YYYY-MM-DD" defaultValue={date} onChangeText={pickDate} />;
}
