import {
  BlurStyle,
  Skia,
  type SkCanvas,
  type SkPaint,
  type SkPath,
  type SkPoint,
} from '@shopify/react-native-skia';

import { createFillPaint, createLinearGradient } from '../../../components/drawing/paints';
import { paintTransformed } from './shapes';

function createGradientPaint(start: SkPoint, end: SkPoint, colors: readonly string[]): SkPaint {
  const stops = colors.map((color, index) => [index / (colors.length - 1), color] as const);
  return createFillPaint(createLinearGradient(start, end, stops));
}

/** Fills path with colors spaced evenly from its left to its right. */
export function fillAcross(canvas: SkCanvas, path: SkPath, colors: readonly string[]): void {
  const { x, width } = path.computeTightBounds();
  canvas.drawPath(path, createGradientPaint({ x, y: 0 }, { x: x + width, y: 0 }, colors));
}

/** Fills path with colors spaced evenly from its top to its bottom. */
export function fillDown(canvas: SkCanvas, path: SkPath, colors: readonly string[]): void {
  const { y, height } = path.computeTightBounds();
  canvas.drawPath(path, createGradientPaint({ x: 0, y }, { x: 0, y: y + height }, colors));
}

export function createBlurPaint(color: string, sigma: number, opacity = 1): SkPaint {
  const paint = createFillPaint(color, opacity);
  paint.setMaskFilter(Skia.MaskFilter.MakeBlur(BlurStyle.Normal, sigma, true));
  return paint;
}

/** Paints the shadow that path casts from elevation above a surface, lit from the top left. */
export function paintShadow(canvas: SkCanvas, path: SkPath, elevation: number): void {
  paintTransformed(canvas, { x: elevation * 0.4, y: elevation }, () =>
    canvas.drawPath(path, createBlurPaint('#000000', elevation * 0.6, 0.6)),
  );
}
