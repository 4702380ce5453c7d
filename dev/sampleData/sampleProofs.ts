import { buildProofSession, buildReadings } from '../../test/builders/proofs';

export const LEVEL_PROOF = buildProofSession({
  id: 'sample-proof-pass',
  at: '2026-11-14T15:20:00.000Z',
  readings: buildReadings([0.06, 0.04], {
    NE: [0.12, 0.1],
    E: [0.02, 0.11],
    S: [-0.08, 0.03],
    SW: [-0.04, -0.12],
    NW: [0.09, -0.05],
  }),
});

export const LEANING_PROOF = buildProofSession({
  id: 'sample-proof-fail',
  at: '2026-08-02T10:05:00.000Z',
  readings: buildReadings([0.42, 0.43], {
    NE: [0.46, 0.44],
    E: [0.44, 0.52],
    S: [0.39, 0.42],
    SW: [0.36, 0.38],
    NW: [0.47, 0.4],
  }),
});

export const UNEVEN_PROOF = buildProofSession({
  id: 'sample-proof-uneven',
  at: '2026-06-20T14:40:00.000Z',
  readings: buildReadings([0.05, 0.03], {
    E: [-0.1, 0.16],
    SE: [-0.52, 0.61],
    S: [-0.22, 0.08],
    W: [0.08, -0.06],
  }),
});

export const UNCALIBRATED_PROOF = buildProofSession({
  id: 'sample-proof-uncalibrated',
  at: '2026-03-09T09:30:00.000Z',
  isCalibrated: false,
  readings: buildReadings([1.8, 0.4], { E: [1.86, 0.45], S: [1.74, 0.38], NW: [1.83, 0.33] }),
});

export const SAMPLE_PROOFS = [UNCALIBRATED_PROOF, UNEVEN_PROOF, LEANING_PROOF, LEVEL_PROOF];
