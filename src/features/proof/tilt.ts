import { convertToDegrees } from '../../shared/math';
import type { Acceleration } from '../../shared/services/Accelerometer';

export const FLAT_LIMIT_DEG = 0.3;
export const NEAR_LIMIT_DEG = 1;

export interface Tilt {
  /** Positive when the phone's top edge is raised. */
  pitchDeg: number;
  /** Positive when the phone's right edge is raised. */
  rollDeg: number;
}

export type TiltStatus = 'flat' | 'near' | 'off';

export const ZERO_TILT: Tilt = { pitchDeg: 0, rollDeg: 0 };

export function convertToTilt({ x, y, z }: Acceleration): Tilt {
  return {
    pitchDeg: convertToDegrees(Math.atan2(y, Math.hypot(x, z))),
    rollDeg: convertToDegrees(Math.atan2(x, Math.hypot(y, z))),
  };
}

export function subtractTilt(tilt: Tilt, offset: Tilt): Tilt {
  return { pitchDeg: tilt.pitchDeg - offset.pitchDeg, rollDeg: tilt.rollDeg - offset.rollDeg };
}

/** Returns ZERO_TILT if tilts is empty. */
export function calculateMeanTilt(tilts: readonly Tilt[]): Tilt {
  if (tilts.length === 0) return ZERO_TILT;
  return {
    pitchDeg: tilts.reduce((sum, tilt) => sum + tilt.pitchDeg, 0) / tilts.length,
    rollDeg: tilts.reduce((sum, tilt) => sum + tilt.rollDeg, 0) / tilts.length,
  };
}

export function calculateDistanceDeg(first: Tilt, second: Tilt): number {
  return Math.hypot(first.pitchDeg - second.pitchDeg, first.rollDeg - second.rollDeg);
}

/** Never returns negative zero. */
export function roundAngleDeg(angleDeg: number, decimalCount = 2): number {
  const factor = 10 ** decimalCount;
  const roundedDeg = Math.round(angleDeg * factor) / factor;
  return roundedDeg === 0 ? 0 : roundedDeg;
}

/** Rounded to 0.01°, so that the displayed number and the status always agree. */
export function calculateTotalTiltDeg(tilt: Tilt): number {
  return roundAngleDeg(calculateDistanceDeg(tilt, ZERO_TILT));
}

export function classifyTilt(totalTiltDeg: number): TiltStatus {
  if (totalTiltDeg <= FLAT_LIMIT_DEG) return 'flat';
  return totalTiltDeg <= NEAR_LIMIT_DEG ? 'near' : 'off';
}

/** Returns "0.14°" or "−1.2°", with a typographic minus sign. */
export function formatAngle(angleDeg: number, decimalCount = 2): string {
  return `${roundAngleDeg(angleDeg, decimalCount).toFixed(decimalCount).replace('-', '−')}°`;
}
