import type { SkCanvas } from '@shopify/react-native-skia';

import {
  createFillPaint,
  createRadialGradient,
  createStrokePaint,
} from '../../../components/drawing/paints';
import { DARK_COLORS } from '../../../shared/theme/colors';
import { BUBBLE_RADIUS, calculateBubbleDistance } from '../faceLayout';
import { FLAT_LIMIT_DEG, NEAR_LIMIT_DEG } from '../tilt';

const RIM_WIDTH = 2;

/** The bubble is wholly inside this ring while the tilt is at most limitDeg. */
export function calculateRingRadius(limitDeg: number, vialSize: number): number {
  return ((calculateBubbleDistance(limitDeg) + BUBBLE_RADIUS) * vialSize) / 2;
}

/** color is a six-digit hex color. */
export function paintVial(canvas: SkCanvas, size: number, color: string): void {
  const center = size / 2;
  const radius = center - RIM_WIDTH / 2;
  const liquid = createRadialGradient({ x: center, y: center }, radius, [
    [0, `${color}47`],
    [0.75, `${color}24`],
    [1, `${color}0D`],
  ]);
  canvas.drawCircle(center, center, radius, createFillPaint(DARK_COLORS.background));
  canvas.drawCircle(center, center, radius, createFillPaint(liquid));
  canvas.drawCircle(center, center, radius, createStrokePaint(color, RIM_WIDTH));
}

export function paintVialScale(canvas: SkCanvas, size: number, color: string): void {
  const center = size / 2;
  const thinPaint = createStrokePaint(color, 1, 0.35);
  canvas.drawLine(RIM_WIDTH, center, size - RIM_WIDTH, center, thinPaint);
  canvas.drawLine(center, RIM_WIDTH, center, size - RIM_WIDTH, thinPaint);
  canvas.drawCircle(center, center, calculateRingRadius(NEAR_LIMIT_DEG, size), thinPaint);

  const flatRingPaint = createStrokePaint(color, 1.5, 0.9);
  canvas.drawCircle(center, center, calculateRingRadius(FLAT_LIMIT_DEG, size), flatRingPaint);
}

/** Paints translucent light and shade, to be placed over a disc of any color. */
export function paintBubbleShading(canvas: SkCanvas, size: number): void {
  const radius = size / 2;
  const shading = createRadialGradient({ x: size * 0.36, y: size * 0.32 }, size * 0.75, [
    [0, '#FFFFFFE6'],
    [0.5, '#FFFFFF00'],
    [0.55, '#00000000'],
    [1, '#00000038'],
  ]);
  canvas.drawCircle(radius, radius, radius, createFillPaint(shading));
}
