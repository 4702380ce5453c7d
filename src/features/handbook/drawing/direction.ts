import type { SkCanvas, SkPoint } from '@shopify/react-native-skia';

import { createDashedPaint, createFillPaint } from '../../../components/drawing/paints';
import { DARK_COLORS, PANEL_COLOR } from '../../../shared/theme/colors';
import type { Illustration } from '../../atlas/drawing/illustration';
import { FORESHORTENING, paintObliqueStone, type Cylinder } from '../../atlas/drawing/perspective';
import type { RotationDirection } from '../../dress/designParams';
import { RADDLE_COLOR } from '../../dress/drawing/stoneMaterials';
import { createHarpFurrowPaths, FACE_PARAMS, FACE_RADII } from './faceRegions';
import { paintOnObliqueFace, projectOnObliqueFace } from './obliqueFace';
import { buildArcPoints, paintArrow } from './paintArrow';

const STONE: Cylinder = { x: 180, y: 144, radius: 152, height: 28 };
const ARROW_RADII = { x: STONE.radius + 18, y: (STONE.radius + 24) * FORESHORTENING };

/** Marks the furrows of the harp whose master points at the viewer, and the line to the center. */
function paintNearestHarp(canvas: SkCanvas): void {
  canvas.rotate(-90, 0, 0);
  createHarpFurrowPaths().forEach((furrow, furrowIndex) =>
    canvas.drawPath(furrow, createFillPaint(RADDLE_COLOR, furrowIndex === 0 ? 0.95 : 0.4)),
  );
  canvas.drawLine(0, 0, FACE_RADII.rimRadiusIn, 0, createDashedPaint(PANEL_COLOR, 0.26));
}

/** Draws a face-up stone as seen from its rim, dressed for a runner turning in rotationDirection. */
export function createDirectionIllustration(rotationDirection: RotationDirection): Illustration {
  const params = { ...FACE_PARAMS, rotationDirection };
  const sign = rotationDirection === 'clockwise' ? 1 : -1;
  const locateOnFace = (x: number, y: number): SkPoint =>
    projectOnObliqueFace(STONE, params, { x, y });

  return {
    thumbnailCrop: { x: 8, y: -20, size: 344 },
    paintSubject: (canvas) => {
      paintObliqueStone(canvas, STONE, params);
      paintOnObliqueFace(canvas, STONE, params, () => paintNearestHarp(canvas));
      canvas.drawCircle(STONE.x, STONE.y, 2.5, createFillPaint(DARK_COLORS.text));
      paintArrow(canvas, buildArcPoints(STONE, ARROW_RADII, 270 - 42 * sign, 270 + 42 * sign));
    },
    labels: [
      {
        text: 'The runner turns this way',
        x: 180,
        y: 20,
        target: { x: 180, y: STONE.y - ARROW_RADII.y },
      },
      { text: 'Line to the centre', x: 180 - 84 * sign, y: 282, target: locateOnFace(0, -19) },
      { text: 'Master', x: 180 + 29 * sign, y: 282, target: locateOnFace(4.6, -19) },
      { text: 'Short furrows', x: 180 + 122 * sign, y: 282, target: locateOnFace(12.4, -16) },
    ],
  };
}
