import type { SkCanvas } from '@shopify/react-native-skia';

import { createFillPaint, createStrokePaint } from '../../../components/drawing/paints';
import { DARK_COLORS, PANEL_COLOR } from '../../../shared/theme/colors';
import { paintInPlan, PLAN_CROP, projectOnPlan } from '../../atlas/drawing/dresses/planView';
import type { Illustration } from '../../atlas/drawing/illustration';
import { paintTransformed } from '../../atlas/drawing/shapes';
import { paintDimming, paintDraftCircle } from '../../dress/drawing/paintOverlays';
import { paintStoneFace } from '../../dress/drawing/paintStoneFace';
import { paintInStoneSpace } from '../../dress/drawing/stoneSpace';
import { calculateCrossingAngleDeg } from '../../dress/geometry';
import { FACE_PARAMS, FACE_RADII } from './faceRegions';

const ANGLE_COLOR = '#FFE9A8';
const ANGLE_RADIUS_IN = 6;

/** Wide enough that the masters reach the eye at the largest draft that the figure offers. */
const EYE_IN = 12;

/** Returns the distance along a master, from the draft circle, at which it reaches radiusIn. */
function calculateMasterXIn(draftIn: number, radiusIn: number): number {
  return Math.sqrt(radiusIn ** 2 - draftIn ** 2);
}

function paintMaster(canvas: SkCanvas, offsetIn: number, color: string): void {
  const endXIn = calculateMasterXIn(offsetIn, FACE_RADII.rimRadiusIn);
  canvas.drawLine(0, offsetIn, endXIn, offsetIn, createStrokePaint(PANEL_COLOR, 1, 0.6));
  canvas.drawLine(0, offsetIn, endXIn, offsetIn, createStrokePaint(color, 0.55));
}

function paintCrossing(canvas: SkCanvas, draftIn: number, radiusIn: number): void {
  const angleDeg = calculateCrossingAngleDeg(draftIn, radiusIn);
  const xIn = calculateMasterXIn(draftIn, radiusIn);
  const oval = {
    x: xIn - ANGLE_RADIUS_IN,
    y: draftIn - ANGLE_RADIUS_IN,
    width: 2 * ANGLE_RADIUS_IN,
    height: 2 * ANGLE_RADIUS_IN,
  };

  canvas.drawArc(oval, 0, angleDeg, true, createFillPaint(ANGLE_COLOR, 0.55));
  canvas.drawArc(oval, 0, angleDeg, false, createStrokePaint(ANGLE_COLOR, 0.3));
  paintMaster(canvas, draftIn, DARK_COLORS.text);
  // The runner lies face down, so its master passes the center on the opposite side.
  paintTransformed(canvas, { angleDeg }, () => paintMaster(canvas, -draftIn, DARK_COLORS.accent));
  canvas.drawCircle(xIn, draftIn, 1.05, createFillPaint(PANEL_COLOR));
  canvas.drawCircle(xIn, draftIn, 0.8, createFillPaint(ANGLE_COLOR));
}

/** Draws a master of each stone, crossing at radiusIn from the center. */
export function createDraftIllustration(draftIn: number, radiusIn: number): Illustration {
  const params = { ...FACE_PARAMS, eyeIn: EYE_IN, draftIn };
  const angleDeg = calculateCrossingAngleDeg(draftIn, radiusIn);
  const endXIn = calculateMasterXIn(draftIn, FACE_RADII.rimRadiusIn);

  return {
    thumbnailCrop: PLAN_CROP,
    paintSubject: (canvas, isDetailed) =>
      paintInPlan(canvas, isDetailed, (size) => {
        paintStoneFace(canvas, params, size);
        paintDimming(canvas, size, 0.45);
        paintDraftCircle(canvas, params, size, DARK_COLORS.text);
        paintInStoneSpace(canvas, params, size, () => paintCrossing(canvas, draftIn, radiusIn));
      }),
    labels: [
      {
        text: 'Runner’s master',
        x: 296,
        y: 20,
        target: projectOnPlan(params, { x: endXIn, y: -draftIn }, angleDeg),
      },
      {
        text: 'Bed’s master',
        x: 310,
        y: 274,
        target: projectOnPlan(params, { x: endXIn - 1, y: draftIn }, 0),
      },
      {
        text: 'Draft circle',
        x: 50,
        y: 274,
        target: projectOnPlan(params, { x: draftIn, y: 0 }, 220),
      },
    ],
  };
}
