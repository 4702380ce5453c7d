import type { SkCanvas, SkPoint } from '@shopify/react-native-skia';

import { FORESHORTENING, type Cylinder } from '../../atlas/drawing/perspective';
import { paintTransformed } from '../../atlas/drawing/shapes';
import type { DesignParams } from '../../dress/designParams';
import { paintOnFace } from '../../dress/drawing/paintStoneBody';
import { calculateAxisScales, FACE_FRACTION } from '../../dress/drawing/stoneSpace';

function calculatePlanSize(stone: Cylinder): number {
  return (2 * stone.radius) / FACE_FRACTION;
}

/** Runs paintContent in geometry coordinates, clipped to the face of an oblique stone. */
export function paintOnObliqueFace(
  canvas: SkCanvas,
  stone: Cylinder,
  params: DesignParams,
  paintContent: () => void,
): void {
  const size = calculatePlanSize(stone);
  paintTransformed(canvas, { x: stone.x, y: stone.y, scaleY: FORESHORTENING }, () => {
    canvas.translate(-size / 2, -size / 2);
    paintOnFace(canvas, params, size, paintContent);
  });
}

/** Converts pointIn from geometry coordinates on the face of an oblique stone to the design box. */
export function projectOnObliqueFace(
  stone: Cylinder,
  params: DesignParams,
  pointIn: SkPoint,
): SkPoint {
  const scales = calculateAxisScales(params, calculatePlanSize(stone));
  return { x: stone.x + pointIn.x * scales.x, y: stone.y + pointIn.y * scales.y * FORESHORTENING };
}
