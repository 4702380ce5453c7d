import type { SkCanvas, SkPath } from '@shopify/react-native-skia';

import {
  createFillPaint,
  createNoisePaint,
  createStrokePaint,
} from '../../../../components/drawing/paints';
import type { Illustration } from '../illustration';
import { createBlurPaint, fillAcross, fillDown } from '../shading';
import { createRectangle, paintClipped, parsePath } from '../shapes';
import { locateOnTop, paintCuboid, paintCuboidShadow, type Cuboid } from './paintCuboid';
import { paintBoard, paintStreaks } from './wood';

const CASE: Cuboid = { x: 24, y: 176, length: 290, width: 66, height: 34 };
const LID: Cuboid = { x: CASE.x - 5, y: CASE.y - 61.6, length: CASE.length, width: 10, height: 56 };
const PLATE_BASE = locateOnTop(CASE, 12, 16);
const PLATE: Cuboid = { x: PLATE_BASE.x, y: PLATE_BASE.y - 11, length: 266, width: 38, height: 12 };

function paintBrassFitting(canvas: SkCanvas, x: number, y: number): void {
  canvas.drawPath(createRectangle(x + 1, y + 1, 24, 11), createBlurPaint('#000000', 1, 0.6));
  fillAcross(canvas, createRectangle(x, y, 24, 11), ['#B8934B', '#F3DC9C', '#A07A34']);
  for (const screwX of [x + 5, x + 12, x + 19])
    canvas.drawCircle(screwX, y + 4.5, 1.3, createFillPaint('#4E3812'));
}

function paintDovetails(canvas: SkCanvas): void {
  for (const y of [4, 19]) {
    const dovetails = parsePath(
      `M0 ${y} l8 2.5 v6 l-8 2.5 Z M${CASE.length} ${y} l-8 2.5 v6 l8 2.5 Z`,
    );
    canvas.drawPath(dovetails, createFillPaint('#24100A', 0.5));
  }
}

function paintCase(canvas: SkCanvas): void {
  const paintTop = (face: SkPath): void => paintBoard(canvas, face, ['#A9693C', '#C58652']);
  const paintEnd = (face: SkPath): void => paintBoard(canvas, face, ['#9A5C34', '#6C3A1E']);

  paintCuboidShadow(canvas, CASE);
  paintCuboid(canvas, LID, {
    paintTop,
    paintEnd,
    paintFront: (face) => {
      const recess = createRectangle(7, 7, LID.length - 14, LID.height - 14);
      paintBoard(canvas, face, ['#9A5C34', '#7C4524']);
      paintBoard(canvas, recess, ['#2E160B', '#63341B', '#6F3C20', '#5A2F18']);
      for (const x of [40, 226]) paintBrassFitting(canvas, x, LID.height - 13);
    },
  });
  paintCuboid(canvas, CASE, {
    paintEnd,
    paintTop: (face) => {
      paintTop(face);
      fillDown(canvas, createRectangle(7, 8, CASE.length - 14, CASE.width - 17), [
        '#2E160B',
        '#120804',
      ]);
    },
    paintFront: (face) => {
      paintBoard(canvas, face, ['#834826', '#4E2813']);
      paintDovetails(canvas);
      paintBrassFitting(canvas, 133, 3);
    },
  });
}

function paintPlate(canvas: SkCanvas): void {
  function paintCastFace(face: SkPath): void {
    fillDown(canvas, face, ['#6C757D', '#454C52', '#1E2225']);
    canvas.drawPath(face, createNoisePaint(0.7, 0.7));
  }

  paintCuboid(canvas, PLATE, {
    paintEnd: paintCastFace,
    paintFront: paintCastFace,
    paintTop: (face) => {
      fillAcross(canvas, face, ['#98A3AC', '#DDE4E9', '#A5B0B8', '#838E98', '#C4CDD4', '#77828B']);
      paintStreaks(canvas, face, 0.35);
      paintClipped(canvas, face, () => {
        const reflections = parsePath(
          'M66 0 h18 l-34 38 h-18 Z M92 0 h5 l-34 38 h-5 Z M226 0 h10 l-34 38 h-10 Z',
        );
        canvas.drawPath(reflections, createBlurPaint('#FFFFFF', 2, 0.6));
        canvas.drawPath(
          parsePath('M120 20 q20 -18 50 -8 q18 12 -8 17 q-36 6 -42 -9 Z'),
          createBlurPaint('#D9B45A', 3, 0.3),
        );
      });
      canvas.drawPath(face, createStrokePaint('#FFFFFF', 0.9, 0.8));
    },
  });
}

export const PROOF_STAFF: Illustration = {
  thumbnailCrop: { x: -2, y: -36, size: 358 },
  paintSubject: (canvas) => {
    paintCase(canvas);
    paintPlate(canvas);
  },
  labels: [
    { text: 'True face, kept oiled', x: 86, y: 48, target: locateOnTop(PLATE, 96, 18) },
    { text: 'Cast iron', x: 304, y: 226, target: { x: 272, y: 142 } },
    { text: 'Hardwood case', x: 178, y: 262, anchor: 'start', target: { x: 126, y: 214 } },
  ],
};
