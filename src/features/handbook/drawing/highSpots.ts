import { PointMode, type SkCanvas, type SkPoint } from '@shopify/react-native-skia';

import { createStrokePaint } from '../../../components/drawing/paints';
import { convertToDegrees, createIndexes } from '../../../shared/math';
import { rotatePoint } from '../../atlas/drawing/dresses/furrowCurves';
import { createRandomGenerator } from '../../atlas/drawing/random';
import { createBlurPaint } from '../../atlas/drawing/shading';
import { createEllipse, paintClipped, paintTransformed } from '../../atlas/drawing/shapes';
import { RADDLE_COLOR } from '../../dress/drawing/stoneMaterials';
import { createLandsPath } from './faceRegions';

/** An oval patch in the polar form of geometry coordinates. sizeIn is its radial half-width. */
export interface HighSpot {
  angleDeg: number;
  radiusIn: number;
  sizeIn: number;
}

const ELONGATION = 1.4;
const STROKES_PER_SQUARE_INCH = 16;

/** Returns the end points of short strokes round the center, densest in the middle of each spot. */
function scatterStrokes(spots: readonly HighSpot[], strokeDeg: number): SkPoint[] {
  const getRandom = createRandomGenerator(spots.length);
  return spots.flatMap(({ angleDeg, radiusIn, sizeIn }) =>
    createIndexes(Math.round(STROKES_PER_SQUARE_INCH * sizeIn ** 2)).flatMap(() => {
      const offset = rotatePoint(
        { x: 1.1 * sizeIn * getRandom(0, 1) ** 0.65, y: 0 },
        getRandom(0, 360),
      );
      const startDeg = angleDeg + convertToDegrees((ELONGATION * offset.y) / radiusIn);
      const start = rotatePoint({ x: radiusIn + offset.x, y: 0 }, startDeg);
      return [start, rotatePoint(start, strokeDeg * getRandom(0.3, 1))];
    }),
  );
}

/** Paints the color that a staff leaves on spots. It bridges the furrows, so they stay clean. */
export function paintRaddleMarks(canvas: SkCanvas, spots: readonly HighSpot[]): void {
  paintClipped(canvas, createLandsPath(), () => {
    for (const { angleDeg, radiusIn, sizeIn } of spots) {
      const patch = createEllipse(radiusIn, 0, 0.85 * sizeIn, 0.85 * ELONGATION * sizeIn);
      paintTransformed(canvas, { angleDeg }, () =>
        canvas.drawPath(patch, createBlurPaint(RADDLE_COLOR, 0.6, 0.62)),
      );
    }
    canvas.drawPoints(
      PointMode.Lines,
      scatterStrokes(spots, 2.4),
      createStrokePaint('#A82C10', 0.13, 0.5),
    );
  });
}

/** Paints the fresh stone that a bill exposes where spots were. */
export function paintBillMarks(canvas: SkCanvas, spots: readonly HighSpot[]): void {
  const strokes = scatterStrokes(spots, 1.8);
  paintClipped(canvas, createLandsPath(), () => {
    canvas.drawPoints(PointMode.Lines, strokes, createStrokePaint('#F6F0E0', 0.5, 0.35));
    canvas.drawPoints(PointMode.Lines, strokes, createStrokePaint('#5E5341', 0.07, 0.6));
  });
}
