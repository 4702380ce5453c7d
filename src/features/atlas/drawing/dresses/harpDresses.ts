import type { SkPoint } from '@shopify/react-native-skia';

import { createFillPaint, createStrokePaint } from '../../../../components/drawing/paints';
import { DARK_COLORS } from '../../../../shared/theme/colors';
import type { DesignParams } from '../../../dress/designParams';
import { paintDraftCircle } from '../../../dress/drawing/paintOverlays';
import { paintOnFace } from '../../../dress/drawing/paintStoneBody';
import { paintStoneFace } from '../../../dress/drawing/paintStoneFace';
import { RADDLE_COLOR } from '../../../dress/drawing/stoneMaterials';
import { createFurrowPath } from '../../../dress/drawing/stonePaths';
import { buildHarpGeometry } from '../../../dress/geometry';
import type { Illustration, PartLabel } from '../illustration';
import { paintInPlan, PLAN_CROP, projectOnPlan } from './planView';

/** Returns a point near the rim on a furrow. A furrowIndex that ends in .5 is on a land. */
function locateFurrow(params: DesignParams, harpIndex: number, furrowIndex: number): SkPoint {
  const spacingIn = buildHarpGeometry(params).landWidthIn + params.furrowWidthIn;
  const y = params.draftIn + furrowIndex * spacingIn + params.furrowWidthIn / 2;
  const x = Math.sqrt((params.diameterIn * 0.465) ** 2 - y ** 2);
  return projectOnPlan(params, { x, y }, (360 * harpIndex) / params.harps);
}

/** Draws params with the furrows of the harp at harpIndex in red. */
function createHarpDress(
  params: DesignParams,
  harpIndex: number,
  labels: PartLabel[],
): Illustration {
  const geometry = buildHarpGeometry(params);
  return {
    labels,
    thumbnailCrop: PLAN_CROP,
    paintSubject: (canvas, isDetailed) =>
      paintInPlan(canvas, isDetailed, (size) => {
        paintStoneFace(canvas, params, size);
        paintOnFace(canvas, params, size, () => {
          canvas.rotate((360 * harpIndex) / params.harps, 0, 0);
          for (const { offsetIn } of geometry.furrows) {
            const furrow = createFurrowPath(params, geometry, offsetIn);
            canvas.drawPath(furrow, createFillPaint(RADDLE_COLOR, 0.78));
            canvas.drawPath(furrow, createStrokePaint(DARK_COLORS.accent, 0.12, 0.6));
          }
        });
        if (isDetailed) paintDraftCircle(canvas, params, size, DARK_COLORS.accent);
      }),
  };
}

export function createQuarterDress(params: DesignParams): Illustration {
  return createHarpDress(params, 1, [
    { text: 'Master', x: 294, y: 54, anchor: 'start', target: locateFurrow(params, 1, 0) },
    { text: 'Journeyman', x: 268, y: 28, anchor: 'start', target: locateFurrow(params, 1, 1) },
    { text: 'Prentice', x: 212, y: 14, target: locateFurrow(params, 1, 2) },
    { text: 'Fly', x: 146, y: 18, anchor: 'end', target: locateFurrow(params, 1, 3) },
    { text: 'Land', x: 46, y: 268, target: locateFurrow(params, 4, 2.5) },
    {
      text: 'Draft circle',
      x: 308,
      y: 268,
      target: projectOnPlan(params, { x: params.draftIn, y: 0 }, -38),
    },
  ]);
}

export function createThreeFurrowDress(params: DesignParams): Illustration {
  return createHarpDress(params, 1, [
    { text: 'Master', x: 300, y: 58, anchor: 'start', target: locateFurrow(params, 1, 0) },
    { text: 'Journeyman', x: 274, y: 32, anchor: 'start', target: locateFurrow(params, 1, 1) },
    { text: 'Prentice', x: 222, y: 14, target: locateFurrow(params, 1, 2) },
    { text: 'Cracking', x: 50, y: 40, target: locateFurrow(params, 3, 1.5) },
    {
      text: 'Draft circle',
      x: 52,
      y: 268,
      target: projectOnPlan(params, { x: params.draftIn, y: 0 }, 220),
    },
  ]);
}

export function createTwoFurrowDress(params: DesignParams): Illustration {
  return createHarpDress(params, 2, [
    { text: 'Master', x: 292, y: 50, anchor: 'start', target: locateFurrow(params, 2, 0) },
    { text: 'Journeyman', x: 258, y: 20, anchor: 'start', target: locateFurrow(params, 2, 1) },
    { text: 'Next master', x: 140, y: 18, anchor: 'end', target: locateFurrow(params, 3, 0) },
    { text: 'Land', x: 46, y: 268, target: locateFurrow(params, 8, 0.5) },
  ]);
}
