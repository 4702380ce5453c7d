import type { Control, UseFormReturn } from 'react-hook-form';
import type { z } from 'zod';

import { getCurrentDate } from '../../shared/dates';
import { formDateSchema } from '../../shared/formDateSchema';
import { formatHoursInput, hoursTextSchema } from '../stones/hours';
import { logEntrySchema, type LogEntry } from './logEntry';

export const logFormSchema = logEntrySchema
  .omit({ id: true, createdAt: true, updatedAt: true })
  .extend({ date: formDateSchema, hoursSinceLast: hoursTextSchema });

export type LogFormValues = z.input<typeof logFormSchema>;
export type LogFormOutput = z.output<typeof logFormSchema>;
export type LogForm = UseFormReturn<LogFormValues, unknown, LogFormOutput>;
export type LogFormControl = Control<LogFormValues, unknown, LogFormOutput>;

export function createLogFormValues(): LogFormValues {
  return {
    stoneId: null,
    stoneName: '',
    date: getCurrentDate(),
    kind: 'full dress',
    params: null,
    hoursSinceLast: '',
    tools: [],
    proofId: null,
    notes: '',
  };
}

export function convertEntryToFormValues(entry: LogEntry): LogFormValues {
  const { stoneId, stoneName, date, kind, params, tools, proofId, notes } = entry;
  const hoursSinceLast = formatHoursInput(entry.hoursSinceLast);
  return { stoneId, stoneName, date, kind, params, hoursSinceLast, tools, proofId, notes };
}
