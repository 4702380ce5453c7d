import type { SkCanvas, SkPoint } from '@shopify/react-native-skia';

import {
  createDashedPaint,
  createPolygon,
  createPolyline,
  createStrokePaint,
} from '../../../../components/drawing/paints';
import { DARK_COLORS, PANEL_COLOR } from '../../../../shared/theme/colors';
import { paintStoneBody, type StoneBodyParams } from '../../../dress/drawing/paintStoneBody';
import { RADDLE_COLOR } from '../../../dress/drawing/stoneMaterials';
import { paintInStoneSpace } from '../../../dress/drawing/stoneSpace';
import type { Illustration } from '../illustration';
import { paintClipped } from '../shapes';
import {
  buildEvansCurve,
  EVANS_DRAFTS_IN,
  EVANS_EYE_RADIUS_IN,
  EVANS_RING_WIDTH_IN,
  offsetCurve,
  rotatePoint,
} from './furrowCurves';
import { paintCurvedFurrow, repeatSector } from './paintCurvedFurrow';
import { paintInPlan, PLAN_CROP, projectOnPlan } from './planView';

const STONE: StoneBodyParams = {
  stoneType: 'frenchBurr',
  diameterIn: 60,
  eyeIn: 2 * EVANS_EYE_RADIUS_IN,
  rotationDirection: 'clockwise',
};
const HARP_COUNT = 18;
const FURROW_WIDTH_IN = 1.125;
const SECONDARY_OFFSETS_IN = [3.3, 6.6];

/** Rotated so that the highlighted master ends at the top right. */
const MASTER = buildEvansCurve().map((point) => rotatePoint(point, 80));

function paintHarp(canvas: SkCanvas): void {
  const nextMaster = MASTER.map((point) => rotatePoint(point, 360 / HARP_COUNT)).reverse();
  const pointBeyondRim = rotatePoint({ x: STONE.diameterIn, y: 0 }, 50);
  paintClipped(canvas, createPolygon([...MASTER, pointBeyondRim, ...nextMaster]), () => {
    for (const offsetIn of SECONDARY_OFFSETS_IN) {
      paintCurvedFurrow(canvas, offsetCurve(MASTER, offsetIn), FURROW_WIDTH_IN, STONE.stoneType);
    }
  });
  paintCurvedFurrow(canvas, MASTER, FURROW_WIDTH_IN, STONE.stoneType);
}

function paintConstructionCircles(canvas: SkCanvas): void {
  EVANS_DRAFTS_IN.forEach((draftIn, ringIndex) => {
    const ringRadiusIn = EVANS_EYE_RADIUS_IN + (ringIndex + 1) * EVANS_RING_WIDTH_IN;
    const color = draftIn < EVANS_EYE_RADIUS_IN ? DARK_COLORS.accent : RADDLE_COLOR;
    canvas.drawCircle(0, 0, ringRadiusIn, createDashedPaint(PANEL_COLOR, 0.24, 0.7));
    canvas.drawCircle(0, 0, draftIn, createStrokePaint(color, 0.22));
  });
}

function locatePolar(radiusIn: number, angleDeg: number): SkPoint {
  return projectOnPlan(STONE, { x: radiusIn, y: 0 }, angleDeg);
}

export const EVANS_DRESS: Illustration = {
  thumbnailCrop: PLAN_CROP,
  paintSubject: (canvas, isDetailed) =>
    paintInPlan(canvas, isDetailed, (size) => {
      paintStoneBody(canvas, STONE, size, () => {
        repeatSector(canvas, HARP_COUNT, paintHarp);
        canvas.drawPath(
          createPolyline(offsetCurve(MASTER, FURROW_WIDTH_IN / 2)),
          createStrokePaint(RADDLE_COLOR, FURROW_WIDTH_IN, 0.9),
        );
      });
      if (isDetailed)
        paintInStoneSpace(canvas, STONE, size, () => paintConstructionCircles(canvas));
    }),
  labels: [
    { text: 'Curved master', x: 302, y: 30, target: locatePolar(27.5, 46.5) },
    { text: 'Five equal rings', x: 60, y: 28, target: locatePolar(25, 132) },
    { text: 'Five draft circles', x: 298, y: 282, target: locatePolar(3.75, -44) },
  ],
};
