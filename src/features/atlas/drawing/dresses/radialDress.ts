import type { SkCanvas } from '@shopify/react-native-skia';

import {
  createDashedPaint,
  createFillPaint,
  createStrokePaint,
} from '../../../../components/drawing/paints';
import { DARK_COLORS } from '../../../../shared/theme/colors';
import { paintStoneBody, type StoneBodyParams } from '../../../dress/drawing/paintStoneBody';
import { RADDLE_COLOR } from '../../../dress/drawing/stoneMaterials';
import { FACE_FRACTION, paintInStoneSpace } from '../../../dress/drawing/stoneSpace';
import type { Illustration } from '../illustration';
import { paintParticles } from '../particles';
import { createEllipse, paintClipped } from '../shapes';
import { paintCurvedFurrow, repeatSector } from './paintCurvedFurrow';
import { paintInPlan, PLAN_CROP, projectOnPlan } from './planView';

const STONE: StoneBodyParams = {
  stoneType: 'cullin',
  diameterIn: 40,
  eyeIn: 8,
  rotationDirection: 'clockwise',
};
const LONG_FURROW_COUNT = 16;
const FURROW_WIDTH_IN = 0.85;

function paintRadialFurrow(canvas: SkCanvas, startRadiusIn: number): void {
  const featherEdge = [startRadiusIn, STONE.diameterIn / 2].map((x) => ({
    x,
    y: -FURROW_WIDTH_IN / 2,
  }));
  paintCurvedFurrow(canvas, featherEdge, FURROW_WIDTH_IN, STONE.stoneType);
}

function paintPattern(canvas: SkCanvas, isDetailed: boolean): void {
  if (isDetailed) {
    paintParticles(canvas, { x: -20, y: -20, width: 40, height: 40 }, [
      { color: '#1E242A99', count: 520, maxRadius: 0.22, shape: 'grain', relief: 'flat' },
    ]);
  }
  repeatSector(canvas, LONG_FURROW_COUNT, (sector) => {
    paintRadialFurrow(sector, 3);
    sector.rotate(180 / LONG_FURROW_COUNT, 0, 0);
    paintRadialFurrow(sector, 10.5);
  });
  canvas.drawLine(0, 0, 20, 20, createStrokePaint(RADDLE_COLOR, FURROW_WIDTH_IN, 0.9));
}

export const RADIAL_DRESS: Illustration = {
  thumbnailCrop: PLAN_CROP,
  paintSubject: (canvas, isDetailed) =>
    paintInPlan(canvas, isDetailed, (size) => {
      // The clip removes the iron band, which a quern does not have.
      paintClipped(canvas, createEllipse(size / 2, size / 2, (size * FACE_FRACTION) / 2), () =>
        paintStoneBody(canvas, STONE, size, () => paintPattern(canvas, isDetailed)),
      );
      paintInStoneSpace(canvas, STONE, size, () => {
        canvas.drawLine(0, 0, 2.8, 2.8, createDashedPaint(DARK_COLORS.accent, 0.22));
        canvas.drawCircle(0, 0, 0.4, createFillPaint(DARK_COLORS.accent));
      });
    }),
  labels: [
    { text: 'Radial furrow', x: 304, y: 30, target: projectOnPlan(STONE, { x: 18, y: 0 }, 45) },
    { text: 'Lava quern', x: 54, y: 34, target: projectOnPlan(STONE, { x: 18, y: 0 }, 140.5) },
    { text: 'No draft', x: 308, y: 272, target: projectOnPlan(STONE, { x: 0, y: 0 }, 0) },
  ],
};
