import { SAMPLE_DESIGNS } from './sampleDesigns';
import { SAMPLE_PROOFS } from './sampleProofs';

/** Maps storage keys to sample values. */
export const SAMPLE_DATA = {
  schemaVersion: 1,
  designs: SAMPLE_DESIGNS,
  proofSessions: SAMPLE_PROOFS,
};
