import { SAMPLE_ATTEMPTS } from './sampleAttempts';
import { SAMPLE_DESIGNS } from './sampleDesigns';
import { SAMPLE_ENTRIES } from './sampleEntries';
import { SAMPLE_PROOFS } from './sampleProofs';
import { SAMPLE_MILLING_SESSIONS, SAMPLE_STONES } from './sampleStones';

/** Maps storage keys to sample values. */
export const SAMPLE_DATA = {
  schemaVersion: 1,
  designs: SAMPLE_DESIGNS,
  stones: SAMPLE_STONES,
  millingSessions: SAMPLE_MILLING_SESSIONS,
  logEntries: SAMPLE_ENTRIES,
  proofSessions: SAMPLE_PROOFS,
  testAttempts: SAMPLE_ATTEMPTS,
};
