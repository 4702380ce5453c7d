import type { SkCanvas } from '@shopify/react-native-skia';

import {
  createFillPaint,
  createPolygon,
  createStrokePaint,
} from '../../../components/drawing/paints';
import { createIndexes } from '../../../shared/math';
import type { Illustration } from '../../atlas/drawing/illustration';
import { createBlurPaint, fillAcross, fillDown } from '../../atlas/drawing/shading';
import {
  createEllipse,
  createRectangle,
  paintClipped,
  paintTransformed,
  parsePath,
} from '../../atlas/drawing/shapes';
import { paintBoard } from '../../atlas/drawing/tools/wood';
import { RADDLE_COLOR } from '../../dress/drawing/stoneMaterials';
import { IRON_SHADING } from './iron';
import { paintStoneSection } from './stoneSection';
import { paintTimber } from './timber';

const STONE_RADIUS = 120;
const STONE_HEIGHT = 44;
const STAFF_HEIGHT = 14;
const HOLLOW_X = 52;
const HOLLOW_DEPTH = 8;

/** The origin is the middle of the level's base. */
function paintSpiritLevel(canvas: SkCanvas, bubbleX: number): void {
  const vial = parsePath('M-22 -13 H22 A4.5 4.5 0 0 1 22 -4 H-22 A4.5 4.5 0 0 1 -22 -13 Z');
  fillDown(canvas, parsePath('M-40 0 V-13 Q-40 -17 -36 -17 H36 Q40 -17 40 -13 V0 Z'), [
    '#F6E3AA',
    '#B8934B',
    '#8A6A2E',
    '#5E4419',
  ]);
  fillDown(canvas, vial, ['#3F6B2A', '#9BCB5A', '#CBE88E']);
  canvas.drawPath(vial, createStrokePaint('#3A2A0E', 1));
  canvas.drawPath(createEllipse(bubbleX, -9.6, 6, 2.8), createFillPaint('#FBFFF0'));
  for (const x of [-8, 8]) canvas.drawLine(x, -13, x, -4, createStrokePaint('#1E2A12', 0.9));
}

/** Paints a stone from the side, under a staff and a level. The origin is the middle of the face. */
function paintTestedStone(canvas: SkCanvas, hollowDepth: number, bubbleX: number): void {
  const face = createIndexes(61).map((index) => {
    const x = STONE_RADIUS * (index / 30 - 1);
    return { x, y: (hollowDepth * (1 - Math.cos((Math.PI * x) / HOLLOW_X))) / 2 };
  });
  const outline = createPolygon([
    ...face,
    { x: STONE_RADIUS, y: STONE_HEIGHT },
    { x: -STONE_RADIUS, y: STONE_HEIGHT },
  ]);
  const staffY = -STAFF_HEIGHT / 2;

  for (const x of [-HOLLOW_X, HOLLOW_X]) {
    canvas.drawPath(createEllipse(x, 3, 34, hollowDepth), createBlurPaint('#B9DEFF', 3));
  }
  paintStoneSection(canvas, outline, ['#2A1E0C30', '#2A1E0C50']);
  fillAcross(canvas, outline, ['#00000060', '#00000000', '#00000020', '#00000050', '#000000A8']);
  paintClipped(canvas, outline, () =>
    canvas.drawPath(
      createRectangle(-STONE_RADIUS, -4, 2 * STONE_RADIUS, 7),
      createBlurPaint(RADDLE_COLOR, 0.6),
    ),
  );
  fillAcross(
    canvas,
    createRectangle(-STONE_RADIUS - 1.5, 25, 2 * STONE_RADIUS + 3, 9),
    IRON_SHADING,
  );
  paintTimber(
    canvas,
    { x: -STONE_RADIUS - 8, y: staffY },
    { x: STONE_RADIUS + 8, y: staffY },
    STAFF_HEIGHT,
    0,
  );
  paintTransformed(canvas, { y: -STAFF_HEIGHT }, () => paintSpiritLevel(canvas, bubbleX));
}

function paintFloor(canvas: SkCanvas, y: number): void {
  fillAcross(canvas, createRectangle(10, y, 340, 1.2), [
    '#A9B0B500',
    '#A9B0B5',
    '#A9B0B5',
    '#A9B0B5',
    '#A9B0B500',
  ]);
}

/** A flat stone that leans, above a level stone that is uneven. */
export const FLAT_AND_LEVEL: Illustration = {
  thumbnailCrop: { x: 30, y: 0, size: 300 },
  paintSubject: (canvas) => {
    paintFloor(canvas, 130);
    paintBoard(canvas, parsePath('M236 130 L316 109.5 V130 Z'), ['#C48C50', '#74461F']);
    paintTransformed(canvas, { x: 177, y: 77.5, angleDeg: -4 }, () =>
      paintTestedStone(canvas, 0, 19),
    );
    paintFloor(canvas, 274);
    paintTransformed(canvas, { x: 180, y: 230 }, () => paintTestedStone(canvas, HOLLOW_DEPTH, 0));
  },
  labels: [
    { text: 'Flat: touches all along', x: 82, y: 22, target: { x: 92, y: 85 } },
    { text: 'Not level', x: 256, y: 22, anchor: 'start', target: { x: 208, y: 50 } },
    { text: 'Not flat: daylight shows', x: 86, y: 172, target: { x: 122, y: 234 } },
    { text: 'Level', x: 256, y: 172, anchor: 'start', target: { x: 213, y: 205 } },
  ],
};
