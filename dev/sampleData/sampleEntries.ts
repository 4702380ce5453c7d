import { MAX_NOTES_LENGTH, type LogEntry } from '../../src/features/log/logEntry';
import type { Stone } from '../../src/features/stones/stone';
import { buildLogEntry } from '../../test/builders/logEntries';
import { SAMPLE_DESIGNS } from './sampleDesigns';
import { LEANING_PROOF, LEVEL_PROOF, UNCALIBRATED_PROOF } from './sampleProofs';
import { BARLEY_RUNNER, BLUE_STONE, WHEAT_BED, WHEAT_RUNNER } from './sampleStones';

const SAMPLE_NOTES =
  'Skirt glazed on the north side. Deepened the masters and cracked the outer third.';

/** Notes of the maximum length. */
export const LONG_NOTES = ''.padEnd(MAX_NOTES_LENGTH, `${SAMPLE_NOTES} `);

function buildSampleEntry(stone: Stone, date: string, overrides: Partial<LogEntry>): LogEntry {
  const design = SAMPLE_DESIGNS.find(({ params }) => params.stoneType === stone.stoneType);
  const createdAt = `${date}T16:00:00.000Z`;
  return buildLogEntry({
    id: `sample-entry-${date}`,
    stoneId: stone.id,
    stoneName: stone.name,
    date,
    params: design?.params ?? null,
    tools: ['Mill bill', 'Thrift', 'Paint staff'],
    createdAt,
    updatedAt: createdAt,
    ...overrides,
  });
}

export const SAMPLE_ENTRIES = [
  buildSampleEntry(WHEAT_RUNNER, '2022-04-09', { hoursSinceLast: 395 }),
  buildSampleEntry(WHEAT_RUNNER, '2023-02-18', { hoursSinceLast: 340, kind: 'cracking' }),
  buildSampleEntry(WHEAT_RUNNER, '2024-01-27', { hoursSinceLast: 390 }),
  buildSampleEntry(WHEAT_RUNNER, '2025-03-08', { hoursSinceLast: 365, kind: 'cracking' }),
  buildSampleEntry(BLUE_STONE, '2026-03-09', {
    hoursSinceLast: 95,
    kind: 'touch-up',
    proofId: UNCALIBRATED_PROOF.id,
  }),
  buildSampleEntry(BARLEY_RUNNER, '2026-08-02', {
    hoursSinceLast: 230,
    kind: 'cracking',
    proofId: LEANING_PROOF.id,
  }),
  buildSampleEntry(WHEAT_BED, '2026-11-13', { hoursSinceLast: 410 }),
  buildSampleEntry(WHEAT_RUNNER, '2026-11-14', {
    hoursSinceLast: 410,
    proofId: LEVEL_PROOF.id,
    notes: SAMPLE_NOTES,
  }),
];
