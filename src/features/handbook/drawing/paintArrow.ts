import type { SkCanvas, SkPoint } from '@shopify/react-native-skia';

import {
  createFillPaint,
  createPolyline,
  createStrokePaint,
} from '../../../components/drawing/paints';
import { convertToDegrees, convertToRadians, createIndexes } from '../../../shared/math';
import { DARK_COLORS } from '../../../shared/theme/colors';
import { paintTransformed, parsePath } from '../../atlas/drawing/shapes';

const ARC_SEGMENT_COUNT = 24;

/** Returns points along an ellipse. Angles increase clockwise on screen, from the positive x axis. */
export function buildArcPoints(
  center: SkPoint,
  radii: SkPoint,
  startDeg: number,
  endDeg: number,
): SkPoint[] {
  return createIndexes(ARC_SEGMENT_COUNT + 1).map((index) => {
    const angleRad = convertToRadians(startDeg + ((endDeg - startDeg) * index) / ARC_SEGMENT_COUNT);
    return {
      x: center.x + radii.x * Math.cos(angleRad),
      y: center.y + radii.y * Math.sin(angleRad),
    };
  });
}

/** Paints a line through points, with a head on the last one. */
export function paintArrow(canvas: SkCanvas, points: SkPoint[], color = DARK_COLORS.accent): void {
  const [previous, tip] = points.slice(-2);
  if (!previous || !tip)
    throw new RangeError(`points has ${points.length} elements; the minimum is 2`);

  const angleDeg = convertToDegrees(Math.atan2(tip.y - previous.y, tip.x - previous.x));
  canvas.drawPath(createPolyline(points), createStrokePaint(color, 2.2));
  paintTransformed(canvas, { ...tip, angleDeg }, () =>
    canvas.drawPath(parsePath('M6 0 L-6 -5 L-3.5 0 L-6 5 Z'), createFillPaint(color)),
  );
}
