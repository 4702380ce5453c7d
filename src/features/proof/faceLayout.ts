import { convertToRadians, type Point } from '../../shared/math';
import { getBearingDeg, type Position } from './proofSession';
import { NEAR_LIMIT_DEG, type Tilt } from './tilt';

export const MARKER_SIZE = 48;

/** In vial radii, as are the two constants below. */
export const BUBBLE_RADIUS = 0.2;
const NEAR_LIMIT_DISTANCE = 0.48;
const MAX_DISTANCE = 0.97 - BUBBLE_RADIUS;

/** The space on each side of a marker, between the rim and the vial, as a fraction of the face. */
const MARKER_GAP_FRACTION = 0.035;

/** Returns the point at radius from the center of a face of size, in the direction of position. */
export function calculateFacePoint(position: Position, size: number, radius: number): Point {
  const bearingRad = convertToRadians(getBearingDeg(position));
  return {
    x: size / 2 + radius * Math.sin(bearingRad),
    y: size / 2 - radius * Math.cos(bearingRad),
  };
}

export function calculateMarkerCenter(position: Position, size: number): Point {
  return calculateFacePoint(position, size, size * (0.5 - MARKER_GAP_FRACTION) - MARKER_SIZE / 2);
}

export function calculateVialSize(faceSize: number): number {
  return Math.round(faceSize * (1 - 4 * MARKER_GAP_FRACTION) - 2 * MARKER_SIZE);
}

/** In vial radii. Linear up to the Near limit, then compressed so that any tilt fits the vial. */
export function calculateBubbleDistance(tiltDeg: number): number {
  const ratio = tiltDeg / NEAR_LIMIT_DEG;
  if (ratio <= 1) return NEAR_LIMIT_DISTANCE * ratio;
  return MAX_DISTANCE - (MAX_DISTANCE - NEAR_LIMIT_DISTANCE) / ratio;
}

/** In vial radii, with y down. The bubble moves toward the raised side. */
export function calculateBubbleOffset({ pitchDeg, rollDeg }: Tilt): Point {
  const distance = calculateBubbleDistance(Math.hypot(pitchDeg, rollDeg));
  const bearingRad = Math.atan2(rollDeg, pitchDeg);
  return { x: distance * Math.sin(bearingRad), y: -distance * Math.cos(bearingRad) };
}
