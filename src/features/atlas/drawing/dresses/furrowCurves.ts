import type { SkPoint } from '@shopify/react-native-skia';

import { convertToRadians, createIndexes } from '../../../../shared/math';

// A curve is a feather edge, listed from the eye outward, in the coordinates of dress/geometry.ts:
// inches from the center of a face-up stone for a clockwise runner, with y up.

const ARC_SEGMENT_COUNT = 20;

export const EVANS_DRAFTS_IN = [3, 3.75, 4.5, 5.25, 6];
export const EVANS_EYE_RADIUS_IN = 5;
export const EVANS_RING_WIDTH_IN = 5;

function convertFromPolar(radiusIn: number, angleRad: number): SkPoint {
  return { x: radiusIn * Math.cos(angleRad), y: radiusIn * Math.sin(angleRad) };
}

/** Rotates point counterclockwise about the origin. */
export function rotatePoint({ x, y }: SkPoint, angleDeg: number): SkPoint {
  return convertFromPolar(Math.hypot(x, y), Math.atan2(y, x) + convertToRadians(angleDeg));
}

export interface SickleArc {
  arcRadiusIn: number;
  draftIn: number;
}

/** Returns the point at radiusIn on a circle of arcRadiusIn that misses the center by draftIn. */
export function locateOnSickle({ arcRadiusIn, draftIn }: SickleArc, radiusIn: number): SkPoint {
  const centerDistanceIn = arcRadiusIn - draftIn;
  const cosine =
    (radiusIn ** 2 + centerDistanceIn ** 2 - arcRadiusIn ** 2) / (2 * radiusIn * centerDistanceIn);
  return convertFromPolar(radiusIn, Math.acos(cosine));
}

export function buildSickleCurve(
  arc: SickleArc,
  startRadiusIn: number,
  endRadiusIn: number,
): SkPoint[] {
  const stepIn = (endRadiusIn - startRadiusIn) / ARC_SEGMENT_COUNT;
  return createIndexes(ARC_SEGMENT_COUNT + 1).map((index) =>
    locateOnSickle(arc, startRadiusIn + index * stepIn),
  );
}

/** Returns a master that crosses each of five rings on a tangent to that ring's draft circle. */
export function buildEvansCurve(): SkPoint[] {
  const points = [convertFromPolar(EVANS_EYE_RADIUS_IN, 0)];
  let angleRad = 0;
  EVANS_DRAFTS_IN.forEach((draftIn, ringIndex) => {
    const innerRadiusIn = EVANS_EYE_RADIUS_IN + ringIndex * EVANS_RING_WIDTH_IN;
    const outerRadiusIn = innerRadiusIn + EVANS_RING_WIDTH_IN;
    angleRad -= Math.asin(draftIn / innerRadiusIn) - Math.asin(draftIn / outerRadiusIn);
    points.push(convertFromPolar(outerRadiusIn, angleRad));
  });
  return points;
}

/** Returns the parallel curve at distanceIn toward the back edge. */
export function offsetCurve(curve: readonly SkPoint[], distanceIn: number): SkPoint[] {
  return curve.map((point, index) => {
    const previous = curve[index - 1] ?? point;
    const next = curve[index + 1] ?? point;
    const scale = distanceIn / Math.hypot(next.x - previous.x, next.y - previous.y);
    return {
      x: point.x - (next.y - previous.y) * scale,
      y: point.y + (next.x - previous.x) * scale,
    };
  });
}
