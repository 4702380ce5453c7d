import { z } from 'zod';

import { idSchema, timestampSchema } from '../../shared/schemas';
import {
  POSITIONS,
  proofSessionSchema,
  type Position,
  type ProofReading,
  type ProofSession,
} from './proofSession';
import { summarizeProof } from './summarizeProof';
import { calculateTotalTiltDeg, classifyTilt, roundAngleDeg, type Tilt } from './tilt';

/** The proof on the Proof tab, partial or complete. */
export const activeProofSchema = z.object({
  /** The id of the session. It changes with each reading, so a stored session never changes. */
  id: idSchema,
  /** In the order in which they were taken. */
  readings: proofSessionSchema.shape.readings,
  /** Identifies the calibration that was applied to every reading; null if there was none. */
  calibratedAt: timestampSchema.nullable(),
});

export type ActiveProof = z.infer<typeof activeProofSchema>;

export function createReading(position: Position, tilt: Tilt, at: string): ProofReading {
  const roundedTilt = {
    pitchDeg: roundAngleDeg(tilt.pitchDeg, 3),
    rollDeg: roundAngleDeg(tilt.rollDeg, 3),
  };
  return { position, ...roundedTilt, tiltDeg: calculateTotalTiltDeg(roundedTilt), at };
}

/** Returns the first position with no reading, clockwise from the latest reading or else from N. */
export function findNextPosition(readings: readonly ProofReading[]): Position | null {
  const startIndex = POSITIONS.indexOf(readings.at(-1)?.position ?? 'N');
  const positions = [...POSITIONS.slice(startIndex), ...POSITIONS.slice(0, startIndex)];
  const takenPositions = new Set(readings.map((reading) => reading.position));
  return positions.find((position) => !takenPositions.has(position)) ?? null;
}

export function isFirstFailingReading(
  reading: ProofReading,
  earlierReadings: readonly ProofReading[],
): boolean {
  const isFlat = ({ tiltDeg }: ProofReading): boolean => classifyTilt(tiltDeg) === 'flat';
  return !isFlat(reading) && earlierReadings.every(isFlat);
}

/** Returns null until every position has a reading. */
export function convertToSession({ id, readings, calibratedAt }: ActiveProof): ProofSession | null {
  const { result, maxTiltDeg } = summarizeProof(readings);
  const lastReading = readings.at(-1);
  if (!lastReading || result === 'incomplete') return null;

  const isCalibrated = calibratedAt !== null;
  return { id, readings, maxTiltDeg, result, isCalibrated, at: lastReading.at };
}
