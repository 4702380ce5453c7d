import type { SkCanvas } from '@shopify/react-native-skia';

import { createPolyline, createStrokePaint } from '../../../../components/drawing/paints';
import { paintStoneBody, type StoneBodyParams } from '../../../dress/drawing/paintStoneBody';
import { RADDLE_COLOR, STONE_MATERIALS } from '../../../dress/drawing/stoneMaterials';
import type { Illustration } from '../illustration';
import { buildSickleCurve, locateOnSickle, offsetCurve, type SickleArc } from './furrowCurves';
import { paintCurvedFurrow, repeatSector } from './paintCurvedFurrow';
import { paintInPlan, PLAN_CROP, projectOnPlan } from './planView';

const STONE: StoneBodyParams = {
  stoneType: 'peakGrit',
  diameterIn: 48,
  eyeIn: 10,
  rotationDirection: 'clockwise',
};
const ARC: SickleArc = { arcRadiusIn: 20, draftIn: 1.75 };
const LONG_FURROW_COUNT = 18;
const SPACING_DEG = 360 / LONG_FURROW_COUNT;
const FURROW_WIDTH_IN = 0.95;

function paintPattern(canvas: SkCanvas, isDetailed: boolean): void {
  const longFurrow = buildSickleCurve(ARC, 4, 25);
  if (isDetailed) {
    const crackPaint = createStrokePaint(STONE_MATERIALS[STONE.stoneType].furrowColor, 0.1, 0.26);
    repeatSector(canvas, 216, (sector) =>
      sector.drawPath(createPolyline(buildSickleCurve(ARC, 17.5, 25)), crackPaint),
    );
  }
  repeatSector(canvas, LONG_FURROW_COUNT, (sector) => {
    paintCurvedFurrow(sector, longFurrow, FURROW_WIDTH_IN, STONE.stoneType);
    sector.rotate(SPACING_DEG / 2, 0, 0);
    paintCurvedFurrow(sector, buildSickleCurve(ARC, 13.5, 25), FURROW_WIDTH_IN, STONE.stoneType);
  });
  canvas.drawPath(
    createPolyline(offsetCurve(longFurrow, FURROW_WIDTH_IN / 2)),
    createStrokePaint(RADDLE_COLOR, FURROW_WIDTH_IN, 0.85),
  );
}

export const SICKLE_DRESS: Illustration = {
  thumbnailCrop: PLAN_CROP,
  paintSubject: (canvas, isDetailed) =>
    paintInPlan(canvas, isDetailed, (size) =>
      paintStoneBody(canvas, STONE, size, () => paintPattern(canvas, isDetailed)),
    ),
  labels: [
    {
      text: 'One arc, eye to rim',
      x: 284,
      y: 22,
      target: projectOnPlan(STONE, locateOnSickle(ARC, 22), 1.5),
    },
    {
      text: 'Short furrow',
      x: 56,
      y: 34,
      target: projectOnPlan(STONE, locateOnSickle(ARC, 21), 3.5 * SPACING_DEG + 1.5),
    },
    {
      text: 'Curved land',
      x: 304,
      y: 276,
      target: projectOnPlan(STONE, locateOnSickle(ARC, 21), -5.2 * SPACING_DEG),
    },
  ],
};
