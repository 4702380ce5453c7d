import { useEffect, useRef, type ReactNode } from 'react';
import { useWatch } from 'react-hook-form';

import { FormDecimalField } from '../../../components/form/FormDecimalField';
import { formatHoursInput } from '../../stones/hours';
import type { LogForm } from '../logForm';

interface HoursFieldProps {
  form: LogForm;
  /** Returns the hours to prefill for a dressing of stoneId on date, or null to prefill none. */
  countHours: (stoneId: string, date: string) => number | null;
}

/** Follows the counted hours as the stone and the date change, unless the user has edited them. */
export function HoursField({ form, countHours }: HoursFieldProps): ReactNode {
  const { control, getValues, setValue } = form;
  const [stoneId, date, text] = useWatch({ control, name: ['stoneId', 'date', 'hoursSinceLast'] });
  const countedText = formatHoursInput(stoneId === null ? null : countHours(stoneId, date));
  const countedTextRef = useRef(countedText);

  useEffect(() => {
    const previousText = countedTextRef.current;
    countedTextRef.current = countedText;
    if (countedText !== previousText && getValues('hoursSinceLast') === previousText) {
      setValue('hoursSinceLast', countedText, { shouldDirty: true, shouldValidate: true });
    }
  }, [countedText, getValues, setValue]);

  return (
    <FormDecimalField
      control={control}
      name="hoursSinceLast"
      label="Hours since last"
      unit="hours"
      hint={text !== '' && text === countedText ? 'From its milling hours' : undefined}
    />
  );
}
