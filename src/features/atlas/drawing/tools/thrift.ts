import type { SkCanvas, SkPath, SkPoint } from '@shopify/react-native-skia';

import {
  createFillPaint,
  createNoisePaint,
  createPolygon,
  createStrokePaint,
} from '../../../../components/drawing/paints';
import { createIndexes } from '../../../../shared/math';
import type { Illustration } from '../illustration';
import { createBlurPaint, fillAcross, paintShadow } from '../shading';
import { createEllipse, paintClipped, paintTransformed, parsePath } from '../shapes';
import { paintBill } from './paintBill';
import { paintGrain } from './wood';

type BezierValues = readonly [number, number, number, number];

/** The turned outline as cubic Bézier segments. The mortise is at x = 0. */
const PROFILE_SEGMENTS: { x: BezierValues; radius: BezierValues }[] = [
  { x: [-48, -48, -46, -36], radius: [0, 16, 28, 31] },
  { x: [-36, -16, 14, 34], radius: [31, 37, 37, 31] },
  { x: [34, 52, 54, 78], radius: [31, 26, 13, 12] },
  { x: [78, 112, 140, 176], radius: [12, 11, 18, 15] },
  { x: [176, 192, 204, 212], radius: [15, 14, 10, 12] },
  { x: [212, 222, 240, 240], radius: [12, 22, 20, 0] },
];
const SAMPLES_PER_SEGMENT = 10;
const TURNED_RINGS = [
  { x: -31, radius: 33 },
  { x: -26, radius: 34 },
  { x: 24, radius: 34 },
  { x: 29, radius: 33 },
  { x: 206, radius: 12 },
  { x: 211, radius: 12 },
];

/** Blurred bands of light, between fractions of the radius from -1 (top) to 1 (bottom). */
const LIGHT_BANDS = [
  { from: -0.85, to: 0.1, color: '#E2B173', sigma: 4, opacity: 0.95 },
  { from: -0.62, to: -0.4, color: '#FFEBC6', sigma: 2.2, opacity: 0.8 },
  { from: 0.5, to: 1.4, color: '#48260E', sigma: 4.5, opacity: 0.85 },
];

function evaluateBezier([first, second, third, fourth]: BezierValues, fraction: number): number {
  const rest = 1 - fraction;
  return (
    rest ** 3 * first +
    3 * rest * fraction * (rest * second + fraction * third) +
    fraction ** 3 * fourth
  );
}

function buildContour(radiusFraction: number): SkPoint[] {
  return PROFILE_SEGMENTS.flatMap(({ x, radius }) =>
    createIndexes(SAMPLES_PER_SEGMENT + 1).map((index) => ({
      x: evaluateBezier(x, index / SAMPLES_PER_SEGMENT),
      y: radiusFraction * evaluateBezier(radius, index / SAMPLES_PER_SEGMENT),
    })),
  );
}

function createBand(fromFraction: number, toFraction: number): SkPath {
  return createPolygon([...buildContour(fromFraction), ...buildContour(toFraction).reverse()]);
}

function paintHandle(canvas: SkCanvas): void {
  const outline = createBand(-1, 1);
  paintShadow(canvas, outline, 10);
  canvas.drawPath(outline, createFillPaint('#B47B41'));
  paintClipped(canvas, outline, () => {
    for (const { from, to, color, sigma, opacity } of LIGHT_BANDS) {
      canvas.drawPath(createBand(from, to), createBlurPaint(color, sigma, opacity));
    }
    for (const x of [-54, 56, 150, 246]) {
      canvas.drawPath(createEllipse(x, 0, 11, 44), createBlurPaint('#3C1F0A', 8, 0.4));
    }
    for (const { x, radius } of TURNED_RINGS) {
      const createRing = (ringX: number): SkPath =>
        parsePath(`M${ringX} ${-radius} q${radius / 5} ${radius} 0 ${2 * radius}`);
      canvas.drawPath(createRing(x), createStrokePaint('#46240C', 1.2, 0.7));
      canvas.drawPath(createRing(x + 1.1), createStrokePaint('#FFE9C4', 0.6, 0.4));
    }
  });
  paintGrain(canvas, outline);
}

function paintThrift(canvas: SkCanvas, isDetailed: boolean): void {
  const paintSteel = (): void =>
    paintTransformed(canvas, { x: 2, angleDeg: -90, scale: 0.84, scaleY: 0.6 }, () =>
      paintBill(canvas, { x: 2, y: -16 }, isDetailed),
    );
  const wedge = parsePath('M10 -28 L9 -49 Q14 -53 20 -48 L17 -28 Z');

  paintSteel();
  paintHandle(canvas);
  canvas.drawPath(
    parsePath('M-20 -34 Q0 -37 19 -34 L19 -26 Q0 -27.5 -20 -26 Z'),
    createFillPaint('#26130A'),
  );
  // The upper half of the bill is repainted, because it emerges in front of the mortise's far wall.
  paintClipped(canvas, parsePath('M-20 -130 H10 L13 -27.5 H-20 Z'), paintSteel);
  fillAcross(canvas, wedge, ['#A45E33', '#7E401F', '#4F2611']);
  canvas.drawPath(wedge, createNoisePaint(0.7, 0.7));
}

export const THRIFT: Illustration = {
  thumbnailCrop: { x: 18, y: -10, size: 328 },
  paintSubject: (canvas, isDetailed) =>
    paintTransformed(canvas, { x: 88, y: 154, angleDeg: -9 }, () =>
      paintThrift(canvas, isDetailed),
    ),
  labels: [
    { text: 'Mill bill', x: 138, y: 52, anchor: 'start', target: { x: 74, y: 62 } },
    { text: 'Leather wedge', x: 152, y: 84, anchor: 'start', target: { x: 96, y: 110 } },
    { text: 'Turned handle', x: 262, y: 186, target: { x: 248, y: 134 } },
    { text: 'Slotted head', x: 166, y: 228, anchor: 'start', target: { x: 108, y: 170 } },
  ],
};
