import type { SkCanvas, SkPoint } from '@shopify/react-native-skia';

import { PANEL_COLOR } from '../../../shared/theme/colors';
import { DESIGN_BOX, type Illustration } from '../../atlas/drawing/illustration';
import { createBlurPaint, fillDown } from '../../atlas/drawing/shading';
import {
  createEllipse,
  createRectangle,
  paintClipped,
  paintTransformed,
} from '../../atlas/drawing/shapes';
import { projectPoint } from '../../dress/drawing/stoneSpace';
import { cachePainter, type Painter } from './cachePainter';
import { paintCloseUpFace } from './closeUpFace';
import { createLandsPath, FACE_PARAMS, paintCracks } from './faceRegions';
import { paintBillMarks, paintRaddleMarks, type HighSpot } from './highSpots';

/** The square of the whole stone, of which the design box shows the upper right quarter. */
const STONE = { x: -262, y: 12, size: 590 };

const HIGH_SPOTS: HighSpot[] = [
  { angleDeg: 25, radiusIn: 20, sizeIn: 2.9 },
  { angleDeg: 66, radiusIn: 18.5, sizeIn: 2.5 },
];

function paintPolish(canvas: SkCanvas): void {
  paintClipped(canvas, createLandsPath(), () => {
    for (const { angleDeg, radiusIn, sizeIn } of HIGH_SPOTS) {
      paintTransformed(canvas, { angleDeg }, () =>
        canvas.drawPath(
          createEllipse(radiusIn, 0, sizeIn, 1.6 * sizeIn),
          createBlurPaint('#FFFFFF', 1.1, 0.6),
        ),
      );
    }
  });
}

function createStage(
  text: string,
  pointIn: SkPoint,
  furrowState: 'worn' | 'sharp',
  paintMarks: Painter,
): Illustration {
  const { x, y } = projectPoint(FACE_PARAMS, STONE.size, pointIn);

  return {
    thumbnailCrop: { x: 60, y: 20, size: 260 },
    paintSubject: cachePainter((canvas) => {
      paintTransformed(canvas, STONE, () =>
        paintCloseUpFace(canvas, STONE.size, furrowState, () => paintMarks(canvas)),
      );
      const lowerEdge = createRectangle(0, DESIGN_BOX.height - 36, DESIGN_BOX.width, 38);
      fillDown(canvas, lowerEdge, [
        `${PANEL_COLOR}00`,
        `${PANEL_COLOR}60`,
        `${PANEL_COLOR}E0`,
        PANEL_COLOR,
      ]);
    }),
    labels: [{ text, x: 282, y: 34, target: { x: STONE.x + x, y: STONE.y + y } }],
  };
}

const STAGES = [
  createStage('Polished smooth', { x: 17.4, y: 10.4 }, 'worn', paintPolish),
  createStage('Raddle on a high spot', { x: 17.4, y: 10.2 }, 'worn', (canvas) =>
    paintRaddleMarks(canvas, HIGH_SPOTS),
  ),
  createStage('The red chipped off', { x: 17.4, y: 10.2 }, 'worn', (canvas) =>
    paintBillMarks(canvas, HIGH_SPOTS),
  ),
  createStage('Furrows cut deeper', { x: 17, y: 12.4 }, 'sharp', (canvas) =>
    paintBillMarks(canvas, HIGH_SPOTS),
  ),
  createStage('Fine lines on the skirt', { x: 16, y: 14.4 }, 'sharp', (canvas) =>
    paintCracks(canvas, 1 / 4),
  ),
] as const;

/** Draws a quarter of a face at the stage of a dressing nearest to progress, from 0 to 1. */
export function getDressingIllustration(progress: number): Illustration {
  return STAGES[Math.round(progress * (STAGES.length - 1))] ?? STAGES[0];
}
