import { z } from 'zod';

import { compareNewestFirst, getCurrentDate } from '../../shared/dates';
import { formDateSchema } from '../../shared/formDateSchema';
import { hoursTextSchema } from './hours';
import { millingSessionSchema, type MillingSession } from './millingSession';
import type { Stone } from './stone';

export const millingFormSchema = z.object({
  date: formDateSchema,
  hours: hoursTextSchema.pipe(
    z.number('Enter the hours run.').positive('Enter more than 0 hours.'),
  ),
  stoneIds: millingSessionSchema.shape.stoneIds,
});

export type MillingFormValues = z.input<typeof millingFormSchema>;
export type MillingFormOutput = z.output<typeof millingFormSchema>;

/** Selects the stones that last ran with stoneId or, without stoneId, the stones that last ran. */
export function createMillingFormValues(
  stones: readonly Stone[],
  sessions: readonly MillingSession[],
  stoneId?: string,
): MillingFormValues {
  const [lastSession] = sessions
    .filter(({ stoneIds }) => stoneId === undefined || stoneIds.includes(stoneId))
    .sort(compareNewestFirst);
  const stoneIds = stones
    .map(({ id }) => id)
    .filter((id) => stones.length === 1 || id === stoneId || lastSession?.stoneIds.includes(id));
  return { date: getCurrentDate(), hours: '', stoneIds };
}
