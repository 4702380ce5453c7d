import { z } from 'zod';

import { idSchema, timestampSchema } from '../../shared/schemas';

export const QUESTION_COUNT = 16;
export const OPTION_COUNT = 4;

export const optionIndexSchema = z
  .int()
  .min(0)
  .max(OPTION_COUNT - 1);

export const testAttemptSchema = z.object({
  id: idSchema,
  /** Bundled option indexes, in bundled question order. */
  answers: z.array(optionIndexSchema).length(QUESTION_COUNT),
  score: z.int().min(0).max(QUESTION_COUNT),
  at: timestampSchema,
});

export type TestAttempt = z.infer<typeof testAttemptSchema>;
