import { convertToDegrees } from '../../shared/math';
import { POSITIONS, type Position, type ProofReading, type ProofSession } from './proofSession';
import {
  calculateDistanceDeg,
  calculateMeanTilt,
  FLAT_LIMIT_DEG,
  roundAngleDeg,
  ZERO_TILT,
  type Tilt,
} from './tilt';

const MIN_LEAN_DEG = 0.1;

/** The floating-point mean of eight readings of 0.1° is slightly less than 0.1. */
const EPSILON_DEG = 1e-9;

export interface ProofSummary {
  result: ProofSession['result'];
  /** Rounded to 0.01°. */
  maxTiltDeg: number;
  maxTiltPosition: Position | null;
  /** The length of the mean (pitch, roll): the lean of the whole stone. */
  meanTiltDeg: number;
  /** null if meanTiltDeg is under 0.1°. */
  highSide: Position | null;
  /** The largest distance of a reading from the mean. Lean and sensor bias do not affect it. */
  maxResidualDeg: number;
  maxResidualPosition: Position | null;
}

interface Maximum {
  valueDeg: number;
  position: Position | null;
}

function findMaximum(
  readings: readonly ProofReading[],
  getValueDeg: (reading: ProofReading) => number,
): Maximum {
  const valueDeg = Math.max(0, ...readings.map(getValueDeg));
  const reading = readings.find((candidate) => getValueDeg(candidate) === valueDeg);
  return { valueDeg, position: reading?.position ?? null };
}

function findHighSide({ pitchDeg, rollDeg }: Tilt): Position | null {
  const bearingDeg = convertToDegrees(Math.atan2(rollDeg, pitchDeg));
  // A negative index counts counterclockwise from N.
  return POSITIONS.at(Math.round((bearingDeg / 360) * POSITIONS.length)) ?? null;
}

function determineResult(positionCount: number, maxTiltDeg: number): ProofSession['result'] {
  if (positionCount < POSITIONS.length) return 'incomplete';
  return maxTiltDeg <= FLAT_LIMIT_DEG ? 'pass' : 'fail';
}

/**
 * If a position occurs more than once in allReadings, only its last reading counts.
 * With no readings the result is incomplete, every angle is 0 and every position is null.
 */
export function summarizeProof(allReadings: readonly ProofReading[]): ProofSummary {
  const readings = [...new Map(allReadings.map((reading) => [reading.position, reading])).values()];
  const meanTilt = calculateMeanTilt(readings);
  const meanTiltDeg = calculateDistanceDeg(meanTilt, ZERO_TILT);
  const maxTilt = findMaximum(readings, (reading) => roundAngleDeg(reading.tiltDeg));
  const maxResidual = findMaximum(readings, (reading) => calculateDistanceDeg(reading, meanTilt));

  return {
    result: determineResult(readings.length, maxTilt.valueDeg),
    maxTiltDeg: maxTilt.valueDeg,
    maxTiltPosition: maxTilt.position,
    meanTiltDeg,
    highSide: meanTiltDeg < MIN_LEAN_DEG - EPSILON_DEG ? null : findHighSide(meanTilt),
    maxResidualDeg: maxResidual.valueDeg,
    maxResidualPosition: maxResidual.position,
  };
}
