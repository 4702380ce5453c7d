import { POSITIONS, type ProofSession } from '../../src/features/proof/proofSession';

export function buildProofSession(overrides: Partial<ProofSession> = {}): ProofSession {
  const at = overrides.at ?? '2026-03-01T12:00:00.000Z';
  return {
    id: 'proof-1',
    readings: POSITIONS.map((position) => ({
      position,
      pitchDeg: 0.06,
      rollDeg: 0.08,
      tiltDeg: 0.1,
      at,
    })),
    maxTiltDeg: 0.1,
    result: 'pass',
    isCalibrated: true,
    at,
    ...overrides,
  };
}
