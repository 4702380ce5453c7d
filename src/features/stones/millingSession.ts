import { z } from 'zod';

import { calendarDateSchema, idSchema, timestampSchema } from '../../shared/schemas';

export const MAX_HOURS = 5000;

export const millingSessionSchema = z.object({
  id: idSchema,
  date: calendarDateSchema,
  hours: z.number().positive().max(MAX_HOURS),
  stoneIds: z.array(idSchema).min(1, 'Choose at least one stone.'),
  createdAt: timestampSchema,
  updatedAt: timestampSchema,
});

export type MillingSession = z.infer<typeof millingSessionSchema>;
