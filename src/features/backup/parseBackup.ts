import { z, type ZodType } from 'zod';

import { parseJson } from '../../shared/parseJson';
import { parseRecords } from '../../shared/parseRecords';
import { SCHEMA_VERSION } from '../../shared/persistence/schemaVersion';
import { exceedsValueLimit } from '../../shared/persistence/valueSize';
import { timestampSchema } from '../../shared/schemas';
import { designSchema } from '../bench/design';
import { validDesignParamsSchema } from '../dress/validateDesign';
import { readingProgressSchema } from '../handbook/readingProgress';
import { logEntrySchema } from '../log/logEntry';
import { unsavedFormSchema } from '../log/unsavedForm';
import { proofSessionSchema } from '../proof/proofSession';
import { testAttemptSchema } from '../quiz/testAttempt';
import { settingsSchema } from '../settings/settingsStore';
import { millingSessionSchema } from '../stones/millingSession';
import { stoneSchema } from '../stones/stone';
import { BACKUP_FORMAT, QUARANTINE_KEYS, type Backup } from './backup';

export type ParseErrorCode = 'empty' | 'notUtf8' | 'notBackup' | 'malformed' | 'newerFormat';

export type ParseResult = { backup: Backup } | { errorCode: ParseErrorCode };

const formatSchema = z.object({ format: z.literal(BACKUP_FORMAT) });
const newerVersionSchema = z.object({ formatVersion: z.number().gt(SCHEMA_VERSION) });
const rawTextSchema = z.string().refine((rawText) => !exceedsValueLimit(rawText));

const envelopeSchema = z.object({
  formatVersion: z.literal(SCHEMA_VERSION),
  createdAt: timestampSchema,
  collections: z.record(z.string(), z.array(z.unknown())),
  values: z.record(z.string(), z.unknown()).default({}),
  quarantine: z.record(z.string(), z.array(z.unknown())).default({}),
});

function parseContent(envelope: z.infer<typeof envelopeSchema>): Backup {
  const { createdAt, collections, values, quarantine } = envelope;
  let invalidCount = 0;

  function parseList<T>(elements: unknown[] | undefined, schema: ZodType<T>): T[] {
    const { records, invalidRecords } = parseRecords(elements ?? [], schema);
    invalidCount += invalidRecords.length;
    return records;
  }

  function parseValue<T>(value: unknown, schema: ZodType<T>): T | null {
    return parseList([value], schema.nullish())[0] ?? null;
  }

  const content = {
    collections: {
      designs: parseList(collections.designs, designSchema),
      stones: parseList(collections.stones, stoneSchema),
      millingSessions: parseList(collections.millingSessions, millingSessionSchema),
      logEntries: parseList(collections.logEntries, logEntrySchema),
      proofSessions: parseList(collections.proofSessions, proofSessionSchema),
      testAttempts: parseList(collections.testAttempts, testAttemptSchema),
    },
    values: {
      settings: parseValue(values.settings, settingsSchema),
      currentDesign: parseValue(values.currentDesign, validDesignParamsSchema),
      readingProgress: parseValue(values.readingProgress, readingProgressSchema),
      unsavedLogForm: parseValue(values.unsavedLogForm, unsavedFormSchema.array()),
    },
    quarantine: Object.fromEntries(
      QUARANTINE_KEYS.map((key) => [key, parseList(quarantine[key], rawTextSchema)]),
    ),
  };
  return { createdAt, ...content, invalidCount };
}

export function parseBackup(fileText: string): ParseResult {
  // trim also removes a byte order mark.
  const text = fileText.trim();
  if (text === '') return { errorCode: 'empty' };
  // Android decodes each invalid byte as U+FFFD, which would silently alter names and notes.
  if (text.includes('\ufffd')) return { errorCode: 'notUtf8' };

  const json = parseJson(text);
  if (json === undefined && text.startsWith('{')) return { errorCode: 'malformed' };
  if (!formatSchema.safeParse(json).success) return { errorCode: 'notBackup' };
  if (newerVersionSchema.safeParse(json).success) return { errorCode: 'newerFormat' };

  const envelope = envelopeSchema.safeParse(json);
  return envelope.success ? { backup: parseContent(envelope.data) } : { errorCode: 'malformed' };
}
