import { z } from 'zod';

import { parseRecords, type ParsedRecords } from '../../shared/parseRecords';
import { idSchema } from '../../shared/schemas';
import { findAtlasEntry, type AtlasEntry } from '../atlas/atlasEntries';
import questionsJson from './content/questions.json';
import { OPTION_COUNT, optionIndexSchema, QUESTION_COUNT } from './testAttempt';

const textSchema = z.string().min(1);

const questionSchema = z.object({
  id: idSchema,
  /** The index of the question in questions.json, and of its answer in TestAttempt.answers. */
  bundledIndex: z.int().lt(QUESTION_COUNT),
  atlasId: idSchema,
  /** The entry that atlasId resolves to. It supplies the drawing and the review's link. */
  entry: z.custom<AtlasEntry>((entry) => entry !== undefined),
  prompt: textSchema,
  options: z.array(textSchema).length(OPTION_COUNT),
  correctIndex: optionIndexSchema,
  /** Shown in the review of a wrong answer. */
  explanation: textSchema,
  /** Replaces the entry's text alternative, which can contain the answer. */
  drawingDescription: textSchema,
  /** Replaces the entry's drawing with a quarter dress on which this furrow is marked. */
  markedFurrowIndex: z.int().min(0).max(3).optional(),
});

export type Question = z.infer<typeof questionSchema>;

/** Assigns bundledIndex before validation, so that a skipped element shifts no stored answer. */
export function parseQuestions(elements: readonly { atlasId: string }[]): ParsedRecords<Question> {
  return parseRecords(
    elements.map((element, bundledIndex) => ({
      ...element,
      bundledIndex,
      entry: findAtlasEntry(element.atlasId),
    })),
    questionSchema,
  );
}

/** Stored attempts refer to questions and options by index, so neither order may change. */
export const questionContent = parseQuestions(questionsJson);
