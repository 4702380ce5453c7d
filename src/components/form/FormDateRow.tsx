import { useState, type ComponentType, type ReactNode } from 'react';
import { useController, type FieldValues } from 'react-hook-form';
import { Keyboard, StyleSheet } from 'react-native';

import { formatDisplayDate } from '../../shared/dates';
import type { DatePickerProps } from '../../shared/services/DatePicker';
import { AppText } from '../AppText';
import { Columns } from '../Columns';
import { Field } from '../Field';
import { Icon } from '../Icon';
import { Touchable } from '../Touchable';
import { ScrollTarget } from './FormPage';
import type { StringFieldProps } from './FormTextField';

interface FormDateRowProps {
  DatePicker: ComponentType<DatePickerProps>;
  /** The field that shares the row. */
  children: ReactNode;
}

/** A row that starts with a YYYY-MM-DD date field. The picker opens below it at full width. */
export function FormDateRow<Values extends FieldValues, Output>({
  control,
  name,
  DatePicker,
  children,
}: StringFieldProps<Values, Output> & FormDateRowProps): ReactNode {
  const {
    field: { ref, value, onChange },
    fieldState: { error },
  } = useController({ control, name });
  const [isPickerOpen, setIsPickerOpen] = useState(false);
  const displayDate = formatDisplayDate(value);

  function togglePicker(): void {
    Keyboard.dismiss();
    setIsPickerOpen(!isPickerOpen);
  }

  return (
    <>
      <Columns>
        <ScrollTarget ref={ref}>
          <Field label="Date" error={error?.message} isFocused={isPickerOpen}>
            <Touchable
              aria-label={`Date, ${displayDate}`}
              aria-expanded={isPickerOpen}
              style={styles.button}
              onPress={togglePicker}
            >
              <AppText style={styles.date}>{displayDate}</AppText>
              <Icon name={isPickerOpen ? 'chevron-up' : 'calendar-blank-outline'} size={20} />
            </Touchable>
          </Field>
        </ScrollTarget>
        {children}
      </Columns>
      {isPickerOpen && (
        <DatePicker date={value} onDateChange={onChange} onClose={() => setIsPickerOpen(false)} />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  button: { flex: 1, flexDirection: 'row', alignItems: 'center' },
  date: { flex: 1 },
});
