import type { SkCanvas, SkPoint } from '@shopify/react-native-skia';

import type { StoneBodyParams } from '../../../dress/drawing/paintStoneBody';
import { projectPoint } from '../../../dress/drawing/stoneSpace';
import { paintShadow } from '../shading';
import { createEllipse, paintTransformed } from '../shapes';
import { rotatePoint } from './furrowCurves';

const STONE = { x: 56, y: 32, size: 248 };

/** The stone painters omit cracking and strengthen the furrows at this size. */
const SIMPLIFIED_SIZE = 80;

export const PLAN_CROP = { x: STONE.x - 14, y: STONE.y - 14, size: STONE.size + 28 };

/** Runs paintStone in the square that a face-up stone occupies in the design box. */
export function paintInPlan(
  canvas: SkCanvas,
  isDetailed: boolean,
  paintStone: (size: number) => void,
): void {
  const radius = STONE.size / 2;
  const size = isDetailed ? STONE.size : SIMPLIFIED_SIZE;
  if (isDetailed) paintShadow(canvas, createEllipse(STONE.x + radius, STONE.y + radius, radius), 7);
  paintTransformed(canvas, { x: STONE.x, y: STONE.y, scale: STONE.size / size }, () =>
    paintStone(size),
  );
}

/** Converts pointIn, rotated by angleDeg about the center, from geometry coordinates to the design box. */
export function projectOnPlan(
  params: StoneBodyParams,
  pointIn: SkPoint,
  angleDeg: number,
): SkPoint {
  const { x, y } = projectPoint(params, STONE.size, rotatePoint(pointIn, angleDeg));
  return { x: STONE.x + x, y: STONE.y + y };
}
