import { Skia, type SkCanvas, type SkPoint } from '@shopify/react-native-skia';

import { createFillPaint, createStrokePaint } from '../../../components/drawing/paints';
import { convertToDegrees, createIndexes } from '../../../shared/math';
import type { Illustration } from '../../atlas/drawing/illustration';
import { createRandomGenerator } from '../../atlas/drawing/random';
import { createRectangle, paintClipped, paintTransformed } from '../../atlas/drawing/shapes';
import { cachePainter } from './cachePainter';
import { interpolateKeyframes } from './interpolateKeyframes';
import { paintArrow } from './paintArrow';
import {
  BED_FEATHER_EDGE,
  calculateEdgeOffset,
  calculateGrainPose,
  FRACTURE_OFFSET,
  FURROW,
  FURROW_SLOPE,
  MAX_EDGE_OFFSET,
  STONE_GAP,
} from './shearMotion';
import { createPairPainter } from './stoneSection';
import {
  BRAN_COLOR,
  FLOUR_COLOR,
  GRAIN_THICKNESS,
  paintLeftGrainHalf,
  paintRightGrainHalf,
  paintWheatGrain,
} from './wheatGrain';

const GAP_CENTER_Y = BED_FEATHER_EDGE.y - STONE_GAP / 2;
const SLOPE_ANGLE_DEG = -convertToDegrees(Math.atan(FURROW_SLOPE));

function buildCrackedLand(startX: number, crackCount: number): SkPoint[] {
  return createIndexes(crackCount).flatMap((index) => [
    { x: startX + 8 * index, y: 0 },
    { x: startX + 8 * index + 1.5, y: 2 },
    { x: startX + 8 * index + 3, y: 0 },
  ]);
}

/** The origin is the feather edge. */
const PROFILE = [
  ...buildCrackedLand(-324, 24),
  { x: -FURROW.width, y: 0 },
  { x: -FURROW.slopeWidth, y: FURROW.depth },
  { x: -1, y: FURROW.featherDepth },
  { x: 0, y: 0 },
  ...buildCrackedLand(6, 37),
];

const paintPair = createPairPainter(PROFILE);

/** Paints flour and bran in the gap between the lands, centered on the origin. */
const paintMeal = cachePainter((canvas) => {
  const getRandom = createRandomGenerator(7);
  const flour = Skia.PathBuilder.Make();
  const bran = Skia.PathBuilder.Make();
  for (let x = -60; x < 60; x += 0.6) flour.addCircle(x, getRandom(-4.4, 4.8), getRandom(0.6, 1.7));
  for (const x of [-48, -27, -11, 14, 36])
    bran.moveTo(x - 5, 1).quadTo(x, getRandom(-5, 4), x + 5, 0);
  canvas.drawPath(flour.detach(), createFillPaint(FLOUR_COLOR));
  canvas.drawPath(bran.detach(), createStrokePaint(BRAN_COLOR, 2));
});

function paintGrain(canvas: SkCanvas, edgeOffset: number): void {
  const { x, y, thickness } = calculateGrainPose(edgeOffset, GRAIN_THICKNESS);
  const scaleY = thickness / GRAIN_THICKNESS;
  const scale = 1 + 0.3 * (1 - scaleY);
  if (edgeOffset <= FRACTURE_OFFSET) {
    paintTransformed(canvas, { x, y, angleDeg: SLOPE_ANGLE_DEG, scale, scaleY }, () =>
      paintWheatGrain(canvas),
    );
    return;
  }

  // Each furrow keeps one half, which the opposite land wears away. The halves are point-symmetric.
  const remainder = interpolateKeyframes(edgeOffset, [0, 1], [MAX_EDGE_OFFSET, 0.45]);
  const half = {
    angleDeg: SLOPE_ANGLE_DEG * 0.7,
    scale: scale * remainder,
    scaleY: scaleY * remainder,
  };
  const settledY = y + (1 - remainder) * STONE_GAP * 0.6;
  const oppositeX = 2 * BED_FEATHER_EDGE.x + edgeOffset - x;
  paintTransformed(canvas, { ...half, x, y: settledY }, () => paintLeftGrainHalf(canvas));
  paintTransformed(canvas, { ...half, x: oppositeX, y: 2 * GAP_CENTER_Y - y }, () =>
    paintRightGrainHalf(canvas),
  );
  paintClipped(
    canvas,
    createRectangle(x, GAP_CENTER_Y - STONE_GAP, oppositeX - x, 2 * STONE_GAP),
    () =>
      paintTransformed(canvas, { x: (x + oppositeX) / 2, y: GAP_CENTER_Y }, () =>
        paintMeal(canvas),
      ),
  );
}

/** Draws one furrow of the runner passing one of the bed. progress is from 0 to 1. */
export function createShearIllustration(progress: number): Illustration {
  const edgeOffset = calculateEdgeOffset(progress);
  const runner = { x: BED_FEATHER_EDGE.x + edgeOffset, y: BED_FEATHER_EDGE.y - STONE_GAP };

  return {
    thumbnailCrop: { x: 32, y: 66, size: 170 },
    paintSubject: (canvas) => {
      paintPair(canvas, { bed: BED_FEATHER_EDGE, runner }, () => paintGrain(canvas, edgeOffset));
      paintArrow(canvas, [
        { x: 74, y: 28 },
        { x: 136, y: 28 },
      ]);
    },
    labels: [
      { text: 'Runner', x: 42, y: 28, target: { x: 42, y: 74 } },
      { text: 'Back edge', x: 49, y: 276, target: { x: 49, y: 186 } },
      { text: 'Feather edge', x: 150, y: 276, target: { x: 178, y: 165 } },
      { text: 'Land', x: 236, y: 276, target: { x: 236, y: 162 } },
      { text: 'Bed stone', x: 312, y: 276, target: { x: 312, y: 226 } },
    ],
  };
}
