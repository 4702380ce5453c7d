import { z } from 'zod';

import { parseRecords } from '../../shared/parseRecords';
import { idSchema } from '../../shared/schemas';
import { createSearch } from '../../shared/text';
import { validDesignParamsSchema } from '../dress/validateDesign';
import entriesJson from './content/entries.json';

export const CATEGORIES = ['dress', 'grit', 'tool'] as const;
export const CATEGORY_TITLES = { dress: 'Dresses', grit: 'Grits', tool: 'Tools' } as const;

const textSchema = z.string().min(1);

const atlasEntrySchema = z.object({
  id: idSchema,
  category: z.enum(CATEGORIES),
  title: textSchema,
  /** One line, shown under the title in lists. */
  summary: textSchema,
  drawingDescription: textSchema,
  /** Paragraphs separated by blank lines, in the markup of glossary/termLinks.ts. */
  body: textSchema,
  facts: z.array(z.object({ label: textSchema, value: textSchema })),
  tags: z.array(textSchema),
  relatedIds: z.array(idSchema),
  sourceIds: z.array(idSchema),
  benchPreset: validDesignParamsSchema.nullable(),
});

export type AtlasEntry = z.infer<typeof atlasEntrySchema>;

export const atlasContent = parseRecords(entriesJson, atlasEntrySchema);

/** Returns undefined for an entryId whose record was skipped as invalid. */
export function findAtlasEntry(entryId: string): AtlasEntry | undefined {
  return atlasContent.records.find((entry) => entry.id === entryId);
}

export const searchAtlasEntries = createSearch(atlasContent.records, (entry) => [
  entry.title,
  CATEGORY_TITLES[entry.category],
  ...entry.tags,
]);
