import { z } from 'zod';

import { parseRecords } from '../../shared/parseRecords';
import { idSchema } from '../../shared/schemas';
import chaptersJson from './content/chapters.json';

export const FIGURE_IDS = [
  'cutaway',
  'shear',
  'turning-pair',
  'face-parts',
  'draft',
  'direction',
  'wear',
  'staff-sweep',
  'flat-and-level',
  'crane',
  'dressing-stages',
  'grindstone',
] as const;

export const FIRST_CHAPTER_ID = 'grinding';

const textSchema = z.string().min(1);

const figureBlockSchema = z.object({
  type: z.literal('figure'),
  figureId: z.enum(FIGURE_IDS),
  /** The text alternative for screen readers. */
  description: textSchema,
  caption: textSchema,
});

const sayingBlockSchema = z.object({
  type: z.literal('saying'),
  title: textSchema,
  origin: z.enum(['milling', 'biblical', 'unproven', 'folklore']),
  text: textSchema,
});

const structuredBlockSchema = z.discriminatedUnion('type', [
  figureBlockSchema,
  sayingBlockSchema,
  z.object({ type: z.literal('heading'), text: textSchema }),
  z.object({ type: z.literal('warning'), title: textSchema, text: textSchema }),
  /** Shows the drawing of the first entry, and links to all of them. */
  z.object({ type: z.literal('atlas'), entryIds: z.tuple([idSchema], idSchema) }),
]);

const exerciseSchema = z.object({
  text: textSchema,
  destination: z.enum(['bench', 'markOut', 'atlas', 'proof', 'log', 'stones', 'test']),
});

const chapterSchema = z.object({
  id: idSchema,
  title: textSchema,
  /** One line, shown under the title in the contents. */
  summary: textSchema,
  /** A string is a paragraph in the markup of glossary/termLinks.ts. */
  blocks: z.array(z.union([textSchema, structuredBlockSchema])),
  exercise: exerciseSchema,
  sourceIds: z.array(idSchema).min(1),
});

export type Chapter = z.infer<typeof chapterSchema>;
export type StructuredBlock = z.infer<typeof structuredBlockSchema>;
export type FigureBlock = z.infer<typeof figureBlockSchema>;
export type SayingBlock = z.infer<typeof sayingBlockSchema>;
export type Destination = z.infer<typeof exerciseSchema>['destination'];

/** The records are in reading order. */
export const chapterContent = parseRecords(chaptersJson, chapterSchema);

/** Returns undefined for an unknown chapterId, or one whose record was skipped as invalid. */
export function findChapter(chapterId: string | null): Chapter | undefined {
  return chapterContent.records.find((chapter) => chapter.id === chapterId);
}

/** The first chapter has the number 1. */
export function getChapterNumber(chapter: Chapter): number {
  return chapterContent.records.indexOf(chapter) + 1;
}

export function findNextChapter(chapter: Chapter): Chapter | undefined {
  return chapterContent.records[getChapterNumber(chapter)];
}

interface ReadingSummary {
  fraction: number;
  text: string;
}

/** Ignores unknown and repeated elements of readChapterIds, which a restored backup can contain. */
export function summarizeReading(readChapterIds: readonly string[]): ReadingSummary {
  const chapters = chapterContent.records;
  const readCount = chapters.filter((chapter) => readChapterIds.includes(chapter.id)).length;
  return {
    fraction: readCount / chapters.length,
    text: `${readCount} of ${chapters.length} chapters read`,
  };
}
