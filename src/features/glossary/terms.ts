import { z } from 'zod';

import { parseRecords } from '../../shared/parseRecords';
import { idSchema } from '../../shared/schemas';
import { createSearch } from '../../shared/text';
import termsJson from './content/terms.json';

const termSchema = z.object({
  /** name in lower case, with hyphens for spaces. */
  id: idSchema,
  name: z.string().min(1),
  definition: z.string().min(1),
  synonyms: z.array(z.string().min(1)),
});

export type Term = z.infer<typeof termSchema>;

/** The records are in alphabetical order. */
export const termContent = parseRecords(termsJson, termSchema);

export function findTerm(termId: string): Term | undefined {
  return termContent.records.find((term) => term.id === termId);
}

export const searchTerms = createSearch(termContent.records, (term) => [
  term.name,
  ...term.synonyms,
]);
