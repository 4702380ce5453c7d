import DateTimePicker from '@react-native-community/datetimepicker';
import { parseISO } from 'date-fns/parseISO';
import type { ReactNode } from 'react';

import { formatCalendarDate } from '../dates';
import type { DatePickerProps } from '../services/DatePicker';

export function DeviceDatePicker({ date, onDateChange, onClose }: DatePickerProps): ReactNode {
  return (
    <DateTimePicker
      value={parseISO(`${date}T12:00`)}
      onValueChange={(_, pickedDate) => {
        onDateChange(formatCalendarDate(pickedDate));
        onClose();
      }}
      onDismiss={onClose}
    />
  );
}
