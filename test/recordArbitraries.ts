import fc from 'fast-check';

import { nameSchema } from '../src/shared/schemas';
import { createNameKey } from '../src/shared/text';
import { validDesignParamsArbitrary } from './arbitraries';
import { buildDesign } from './builders/designs';
import { buildLogEntry } from './builders/logEntries';
import { buildProofSession } from './builders/proofs';
import { buildMillingSession, buildStone } from './builders/stones';
import { buildTestAttempt } from './builders/testAttempts';

const SPECIAL_TEXTS = [
  ...['🌾', '👩🏽‍🌾', 'حجر الرحى', 'אבן ריחיים', '\u202e', '石', 'e\u0301'],
  ...['"', "'", '“”', '\\', '\\ufffd', '$&', '{"id":1}'],
  ...['\n', '\r\n', '\t', '\u2028', '\u0000', '\ufeff', '\ufffd', '\ud83c'],
];

const textArbitrary = fc.string({
  unit: fc.oneof(
    fc.constantFrom(...SPECIAL_TEXTS),
    fc.string({ unit: 'binary', minLength: 1, maxLength: 1 }),
  ),
});

const nameArbitrary = textArbitrary
  .map((text) => text.trim())
  .filter((name) => nameSchema.safeParse(name).success);

// There are few ids and instants, so that two generated apps share records.
const idArbitrary = fc.constantFrom('a', 'b', 'c', 'd', '__proto__');
const timestampArbitrary = fc.constantFrom(
  '2026-03-01T10:00:00Z',
  '2026-03-01T10:00:00.000Z',
  '2026-03-01T10:00:00.500Z',
  '2026-09-01T10:00:00.000Z',
);

function createCollectionArbitrary(buildRecord, fields) {
  return fc.uniqueArray(fc.record({ id: idArbitrary, ...fields }).map(buildRecord), {
    selector: ({ id }) => id,
    maxLength: 4,
  });
}

function hasUniqueNames(designs) {
  return new Set(designs.map(({ name }) => createNameKey(name))).size === designs.length;
}

/** The six collections of an app, with arbitrary text in every free text field. */
export const collectionsArbitrary = fc.record(
  {
    designs: createCollectionArbitrary(buildDesign, {
      name: fc.oneof(nameArbitrary, fc.constantFrom('Wheat', 'wheat (2)', '🌾'.repeat(60))),
      params: validDesignParamsArbitrary,
      updatedAt: timestampArbitrary,
    }).filter(hasUniqueNames),
    stones: createCollectionArbitrary(buildStone, {
      name: nameArbitrary,
      updatedAt: timestampArbitrary,
    }),
    millingSessions: createCollectionArbitrary(buildMillingSession, {
      hours: fc.double({ min: 0.01, max: 5000, noNaN: true }),
      updatedAt: timestampArbitrary,
    }),
    logEntries: createCollectionArbitrary(buildLogEntry, {
      stoneName: nameArbitrary,
      tools: fc.array(textArbitrary, { maxLength: 2 }),
      proofId: fc.option(idArbitrary),
      notes: textArbitrary,
      updatedAt: timestampArbitrary,
    }),
    proofSessions: createCollectionArbitrary(buildProofSession, { at: timestampArbitrary }),
    testAttempts: createCollectionArbitrary(buildTestAttempt, { at: timestampArbitrary }),
  },
  { noNullPrototype: true },
);
