import { Skia, type SkCanvas } from '@shopify/react-native-skia';

import { createFillPaint, createNoisePaint } from '../../../components/drawing/paints';
import { createIndexes } from '../../../shared/math';
import type { Illustration } from '../../atlas/drawing/illustration';
import { createRandomGenerator } from '../../atlas/drawing/random';
import { fillAcross, fillDown } from '../../atlas/drawing/shading';
import { createRectangle, paintTransformed, parsePath } from '../../atlas/drawing/shapes';
import { RADDLE_COLOR } from '../../dress/drawing/stoneMaterials';
import { IRON_SHADING, paintIronBar } from './iron';
import { buildArcPoints, paintArrow } from './paintArrow';
import { paintStoneSection } from './stoneSection';
import { paintTimber } from './timber';
import { BRAN_COLOR, FLOUR_COLOR, paintWheatGrain } from './wheatGrain';

/** The center of the bed stone's face. The painters below use it as their origin. */
const ORIGIN = { x: 180, y: 178 };

function paintSmallGrain(canvas: SkCanvas, x: number, y: number, angleDeg: number): void {
  paintTransformed(canvas, { x, y, angleDeg, scale: 0.105 }, () => paintWheatGrain(canvas));
}

function paintFarHalf(canvas: SkCanvas): void {
  const eyeWall = parsePath('M-28 0 V-64 A28 11 0 0 1 28 -64 V0 Z');
  const back = parsePath('M-144 -64 A144 54 0 0 1 144 -64 H28 A28 11 0 0 0 -28 -64 Z');

  canvas.drawPath(createRectangle(-144, -16, 288, 17), createFillPaint('#0E0B08'));
  paintStoneSection(canvas, eyeWall, ['#140E0670', '#0E0B08E8']);
  fillAcross(canvas, eyeWall, ['#000000A0', '#00000030', '#00000000']);
  paintStoneSection(canvas, back, ['#FFFAEE20', '#FFFAEE90']);
  fillAcross(canvas, back, ['#00000000', '#00000008', '#00000040']);
  paintArrow(canvas, buildArcPoints({ x: 0, y: -64 }, { x: 108, y: 39 }, 290, 342), RADDLE_COLOR);
}

/** Paints the cut faces, and the meal between them, on the right of the spindle. */
function paintCutFaces(canvas: SkCanvas, seed: number): void {
  const getRandom = createRandomGenerator(seed);
  const heap = parsePath('M144 58 V44 Q150 35 155 42 Q163 55 174 58 Z');
  const flour = Skia.PathBuilder.Make();
  const bran = Skia.PathBuilder.Make();
  for (const index of createIndexes(90)) {
    const x = 148 - 84 * getRandom(0, 1) ** 1.5;
    const radius = (0.6 + (148 - x) / 56) * getRandom(0.6, 1);
    (index % 4 === 0 ? bran : flour).addCircle(x, -radius - getRandom(0, 2), radius);
  }
  for (const index of createIndexes(130)) {
    const fall = getRandom(0, 1);
    const x = 145 + Math.sqrt(fall) * getRandom(3, 11);
    (index % 9 === 0 ? bran : flour).addCircle(x, 44 * fall - 2, getRandom(0.3, 0.9));
  }

  paintStoneSection(canvas, parsePath('M28 -64 H144 V-3.5 H108 Q64 -5 28 -13 Z'), [
    '#2A1E0C24',
    '#2A1E0C50',
  ]);
  paintStoneSection(canvas, createRectangle(24, 0, 120, 58), ['#2A1E0C48', '#140E06A0']);
  for (const x of [17, 25, 34, 43, 52, 60]) paintSmallGrain(canvas, x, -3, getRandom(-25, 25));
  canvas.drawPath(flour.detach(), createFillPaint(FLOUR_COLOR));
  canvas.drawPath(bran.detach(), createFillPaint(BRAN_COLOR));
  fillDown(canvas, heap, [FLOUR_COLOR, '#CDBD9C']);
  canvas.drawPath(heap, createNoisePaint(0.9, 0.7));
}

function paintSpindle(canvas: SkCanvas): void {
  paintTimber(canvas, { x: -180, y: 65 }, { x: 180, y: 65 }, 14, 0.4);
  for (const x of [-12, 12]) paintTimber(canvas, { x, y: 58 }, { x, y: 0 }, 24, 0.3);
  fillAcross(canvas, parsePath('M-7 104 V-8 L-4 -29 Q0 -35 4 -29 L7 -8 V104 Z'), IRON_SHADING);
  paintIronBar(
    canvas,
    parsePath('M-40 -18 H-26 C-18 -18 -18 -35 0 -35 C18 -35 18 -18 26 -18 H40'),
    7,
  );
}

function paintFeed(canvas: SkCanvas): void {
  const getRandom = createRandomGenerator(5);
  for (const index of createIndexes(17)) {
    const spread = 2 + index / 2;
    paintSmallGrain(
      canvas,
      getRandom(-spread, spread) - 7 + index * 0.45,
      -143 + 6.2 * index,
      getRandom(0, 180),
    );
  }
  for (const x of [-21, -14, 14, 22])
    paintSmallGrain(canvas, x, 24 - 2.7 * Math.abs(x), getRandom(0, 180));
  for (const index of createIndexes(12)) {
    paintSmallGrain(canvas, -13 - 6 * index, -149 - 1.3 * index, getRandom(-30, 50));
  }
  paintTimber(canvas, { x: -88, y: -158 }, { x: -12, y: -141 }, 13);
}

/** A working pair of stones, cut in half through the spindle. */
export const CUTAWAY: Illustration = {
  thumbnailCrop: { x: 60, y: 30, size: 240 },
  paintSubject: (canvas) =>
    paintTransformed(canvas, ORIGIN, () => {
      paintFarHalf(canvas);
      paintCutFaces(canvas, 1);
      paintTransformed(canvas, { scale: -1, scaleY: 1 }, () => paintCutFaces(canvas, 2));
      paintSpindle(canvas);
      paintFeed(canvas);
    }),
  labels: [
    { text: 'Runner', x: 40, y: 62, target: { x: 66, y: 138 } },
    { text: 'Grain', x: 222, y: 24, anchor: 'start', target: { x: 175, y: 47 } },
    { text: 'Eye', x: 272, y: 44, anchor: 'start', target: { x: 198, y: 116 } },
    { text: 'Bed stone', x: 76, y: 278, target: { x: 86, y: 212 } },
    { text: 'Spindle', x: 216, y: 278, anchor: 'start', target: { x: 182, y: 266 } },
    { text: 'Meal', x: 322, y: 278, target: { x: 334, y: 229 } },
  ],
};
