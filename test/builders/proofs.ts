import type { ActiveProof } from '../../src/features/proof/activeProof';
import type { Calibration } from '../../src/features/proof/calibration';
import {
  POSITIONS,
  type Position,
  type ProofReading,
  type ProofSession,
} from '../../src/features/proof/proofSession';
import { summarizeProof } from '../../src/features/proof/summarizeProof';
import { calculateTotalTiltDeg } from '../../src/features/proof/tilt';

const DEFAULT_TIMESTAMP = '2026-03-01T12:00:00.000Z';

type TiltPair = readonly [pitchDeg: number, rollDeg: number];

export function buildReading(position: Position, [pitchDeg, rollDeg]: TiltPair): ProofReading {
  const tiltDeg = calculateTotalTiltDeg({ pitchDeg, rollDeg });
  return { position, pitchDeg, rollDeg, tiltDeg, at: DEFAULT_TIMESTAMP };
}

/** Returns eight readings of defaultTilt, except at the positions in overrides. */
export function buildReadings(
  defaultTilt: TiltPair,
  overrides: Partial<Record<Position, TiltPair>> = {},
): ProofReading[] {
  return POSITIONS.map((position) => buildReading(position, overrides[position] ?? defaultTilt));
}

/** maxTiltDeg and result default to the summary of the readings, which default to a pass. */
export function buildProofSession(overrides: Partial<ProofSession> = {}): ProofSession {
  const { at = DEFAULT_TIMESTAMP, readings = buildReadings([0.06, 0.08]) } = overrides;
  const { maxTiltDeg, result } = summarizeProof(readings);
  return {
    id: 'proof-1',
    maxTiltDeg,
    result,
    isCalibrated: true,
    ...overrides,
    readings: readings.map((reading) => ({ ...reading, at })),
    at,
  };
}

/** By default the phone has no bias. */
export function buildCalibration(overrides: Partial<Calibration> = {}): Calibration {
  return { bias: { pitchDeg: 0, rollDeg: 0 }, at: DEFAULT_TIMESTAMP, ...overrides };
}

/** By default it matches buildCalibration. */
export function buildActiveProof(overrides: Partial<ActiveProof> = {}): ActiveProof {
  return { id: 'active-proof', readings: [], calibratedAt: DEFAULT_TIMESTAMP, ...overrides };
}
