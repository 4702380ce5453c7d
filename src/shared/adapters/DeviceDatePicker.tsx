import DateTimePicker, { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import { use, useEffect, useEffectEvent, type ReactNode } from 'react';
import { Platform, StyleSheet } from 'react-native';

import { formatCalendarDate, parseCalendarDate } from '../dates';
import type { DatePickerProps } from '../services/DatePicker';
import { ColorSchemeContext, useColors } from '../theme/useColors';

// There is no maximum date: the form refuses a future date with a message that says why.
const MINIMUM_DATE = '1900-01-01';

/** Uses the imperative API, because the component reopens its dialog when a callback changes. */
function DialogDatePicker({ date, onDateChange, onClose }: DatePickerProps): ReactNode {
  const openDialog = useEffectEvent(() => {
    DateTimePickerAndroid.open({
      value: parseCalendarDate(date),
      minimumDate: parseCalendarDate(MINIMUM_DATE),
      onValueChange: (_event, pickedDate) => {
        onDateChange(formatCalendarDate(pickedDate));
        onClose();
      },
      onDismiss: onClose,
      onError: onClose,
    });
  });

  useEffect(() => {
    openDialog();
    return () => void DateTimePickerAndroid.dismiss('date');
  }, []);

  return null;
}

/** Stays open after a change, because each turn of the month and year wheels is a change. */
function InlineDatePicker({ date, onDateChange }: DatePickerProps): ReactNode {
  const colors = useColors();

  return (
    <DateTimePicker
      display="inline"
      value={parseCalendarDate(date)}
      minimumDate={parseCalendarDate(MINIMUM_DATE)}
      accentColor={colors.accent}
      themeVariant={use(ColorSchemeContext)}
      style={styles.inline}
      onValueChange={(_event, pickedDate) => onDateChange(formatCalendarDate(pickedDate))}
    />
  );
}

export const DeviceDatePicker = Platform.OS === 'android' ? DialogDatePicker : InlineDatePicker;

const styles = StyleSheet.create({
  inline: { alignSelf: 'center' },
});
