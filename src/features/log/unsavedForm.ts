import { z } from 'zod';

import { calendarDateSchema, idSchema, timestampSchema } from '../../shared/schemas';
import type { LogEntry } from './logEntry';
import { logFormSchema } from './logForm';

export const unsavedFormSchema = z.object({
  /** The id of the entry that the form edits or will create. */
  entryId: idSchema,
  /** As typed, so the form's own rules do not apply. */
  values: logFormSchema.extend({
    stoneName: z.string(),
    date: calendarDateSchema,
    hoursSinceLast: z.string(),
    notes: z.string(),
  }),
  /** If the form was submitted and the write failed, the updatedAt of that entry. */
  submittedAt: timestampSchema.nullable(),
});

export type UnsavedForm = z.infer<typeof unsavedFormSchema>;

/** Drops each submitted form whose entry reached storage, and marks the others as unsubmitted. */
export function recoverUnsavedForms(
  forms: readonly UnsavedForm[],
  storedEntries: readonly LogEntry[],
): UnsavedForm[] {
  const isStored = ({ entryId, submittedAt }: UnsavedForm): boolean =>
    submittedAt !== null &&
    storedEntries.some(({ id, updatedAt }) => id === entryId && updatedAt >= submittedAt);

  return forms.filter((form) => !isStored(form)).map((form) => ({ ...form, submittedAt: null }));
}

/** Returns the forms to offer back. The entry of a submitted form is already in the list. */
export function filterResumableForms(forms: readonly UnsavedForm[]): UnsavedForm[] {
  return forms.filter(({ submittedAt }) => submittedAt === null);
}
