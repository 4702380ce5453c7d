import { buildProofSession } from '../../test/builders/proofs';

export const SAMPLE_PROOFS = [buildProofSession({ id: 'sample-proof-pass' })];
