import { z } from 'zod';

import { idSchema } from '../../shared/schemas';

export const readingProgressSchema = z.object({
  readChapterIds: z.array(idSchema),
  lastOpenedChapterId: idSchema.nullable(),
  /** True once the Bench's link to chapter 1 has been dismissed. */
  isWelcomeDismissed: z.boolean(),
});

export type ReadingProgress = z.infer<typeof readingProgressSchema>;

export const INITIAL_READING_PROGRESS: ReadingProgress = {
  readChapterIds: [],
  lastOpenedChapterId: null,
  isWelcomeDismissed: false,
};
