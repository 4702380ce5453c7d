import type { SkCanvas } from '@shopify/react-native-skia';

import { createNoisePaint, createStrokePaint } from '../../../components/drawing/paints';
import type { Illustration } from '../../atlas/drawing/illustration';
import { paintObliqueStone, type Cylinder } from '../../atlas/drawing/perspective';
import { createBlurPaint, fillAcross, fillDown, paintShadow } from '../../atlas/drawing/shading';
import { createEllipse, paintTransformed, parsePath } from '../../atlas/drawing/shapes';
import { FACE_PARAMS } from './faceRegions';
import { paintFloorboards } from './floorboards';
import { IRON_SHADING, paintIronBar } from './iron';
import { paintTimber } from './timber';

const MILLSTONE: Cylinder = { x: 264, y: 186, radius: 86, height: 30 };

/** The center of the wheel's near side. The painters below use it as their origin. */
const WHEEL_CENTER = { x: 84, y: 132 };

function paintTrestleSide(canvas: SkCanvas, shade: number): void {
  paintTimber(canvas, { x: -58, y: 108 }, { x: -44, y: 6 }, 11, shade + 0.12);
  paintTimber(canvas, { x: 62, y: 122 }, { x: 48, y: 16 }, 11, shade + 0.12);
  paintTimber(canvas, { x: -58, y: 76 }, { x: 62, y: 90 }, 8, shade + 0.18);
  paintTimber(canvas, { x: -64, y: 5 }, { x: 68, y: 20 }, 14, shade);
}

function paintWheel(canvas: SkCanvas): void {
  const side = createEllipse(0, 0, 52, 62);
  const rim = parsePath('M-14 -59.7 L4 -66.7 A52 62 0 0 1 32 52.7 L14 59.7 Z');

  fillDown(canvas, rim, ['#C9B08A', '#F0DFC0', '#94795A', '#5A4730', '#2E2418']);
  canvas.drawPath(rim, createNoisePaint(1.1, 0.35));
  fillDown(canvas, side, ['#DDBF90', '#C4A273', '#7C6240']);
  fillAcross(canvas, side, ['#FFFFFF18', '#00000000', '#00000038']);
  canvas.drawPath(side, createNoisePaint(0.05, 0.4));
  canvas.drawPath(side, createNoisePaint(0.8, 0.6));
  for (const fraction of [0.5, 0.72, 0.9]) {
    canvas.drawPath(
      createEllipse(0, 0, 52 * fraction, 62 * fraction),
      createStrokePaint('#4A3820', 1.6, 0.09),
    );
  }
  canvas.drawPath(side, createStrokePaint('#FFF3DA', 0.9, 0.45));
  fillAcross(canvas, parsePath('M-9 -12 L9 -10 V12 L-9 10 Z'), IRON_SHADING);
}

function paintGrindstone(canvas: SkCanvas): void {
  canvas.drawPath(createEllipse(14, 112, 76, 14), createBlurPaint('#000000', 7, 0.65));
  paintTransformed(canvas, { x: 24, y: -10 }, () => paintTrestleSide(canvas, 0.45));
  paintWheel(canvas);
  paintTimber(canvas, { x: 58, y: 23 }, { x: 90, y: 10 }, 12, 0.4);
  paintShadow(canvas, parsePath('M-48 14 L48 25 V33 L-48 22 Z'), 4);
  paintTransformed(canvas, { x: -5, y: 3 }, () => paintTrestleSide(canvas, 0.1));
  paintIronBar(canvas, parsePath('M0 0 L-18 7 L-30 44 L-36 46.5'), 5.5);
  paintTimber(canvas, { x: -58, y: 55 }, { x: -35, y: 46 }, 8, 0);
}

/** A tool-grinder's wheel on its trestle, beside a millstone. */
export const GRINDSTONE: Illustration = {
  thumbnailCrop: { x: -14, y: 50, size: 220 },
  paintSubject: (canvas) => {
    paintFloorboards(canvas, 176);
    paintObliqueStone(canvas, MILLSTONE, FACE_PARAMS);
    paintTransformed(canvas, WHEEL_CENTER, () => paintGrindstone(canvas));
  },
  labels: [
    { text: 'Grindstone: works on its rim', x: 118, y: 28, target: { x: 122, y: 82 } },
    { text: 'Millstone: works on its face', x: 262, y: 104, target: { x: 280, y: 158 } },
  ],
};
