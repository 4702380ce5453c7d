import { z } from 'zod';

import { parseRecords } from '../../shared/parseRecords';
import { idSchema } from '../../shared/schemas';
import sourcesJson from './content/sources.json';

const sourceSchema = z.object({
  id: idSchema,
  title: z.string().min(1),
  /** The publisher or the containing work, if the source names no author. */
  author: z.string().min(1),
});

type Source = z.infer<typeof sourceSchema>;

export const sourceContent = parseRecords(sourcesJson, sourceSchema);

export function findSource(sourceId: string): Source | undefined {
  return sourceContent.records.find((source) => source.id === sourceId);
}
