import type { SkCanvas } from '@shopify/react-native-skia';

import {
  createFillPaint,
  createNoisePaint,
  createStrokePaint,
} from '../../../components/drawing/paints';
import { fillDown } from '../../atlas/drawing/shading';
import { paintStoneBody } from '../../dress/drawing/paintStoneBody';
import { getHarpColor } from '../../dress/drawing/paintStoneFace';
import { createHarpPath } from '../../dress/drawing/stonePaths';
import { paintEachHarp } from '../../dress/drawing/stoneSpace';
import { createHarpFurrowPaths, FACE_GEOMETRY, FACE_PARAMS } from './faceRegions';

/** From the feather edge to the back edge. */
const FURROW_SHADING = {
  worn: ['#5E534100', '#5E534118', '#5E534140', '#5E534180'],
  sharp: ['#8A7C6250', '#6E614B90', '#5E5341D0', '#352D20'],
};

/** Paints an uncracked face in a square of size. paintMarks draws in geometry coordinates. */
export function paintCloseUpFace(
  canvas: SkCanvas,
  size: number,
  furrowState: keyof typeof FURROW_SHADING,
  paintMarks: () => void,
): void {
  const harp = createHarpPath(FACE_PARAMS, FACE_GEOMETRY);
  const furrows = createHarpFurrowPaths();
  const edgePaint = createStrokePaint('#FFFFFF', 0.07, furrowState === 'sharp' ? 0.6 : 0);

  paintStoneBody(canvas, FACE_PARAMS, size, () => {
    paintEachHarp(canvas, FACE_PARAMS.harps, (harpIndex) => {
      canvas.drawPath(harp, createFillPaint(getHarpColor(FACE_PARAMS, harpIndex)));
      for (const furrow of furrows) {
        fillDown(canvas, furrow, FURROW_SHADING[furrowState]);
        canvas.drawPath(furrow, edgePaint);
      }
    });
    paintMarks();
    canvas.drawPaint(createNoisePaint(6, furrowState === 'sharp' ? 0.5 : 0.35));
  });
}
