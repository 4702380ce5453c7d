import type { SkCanvas } from '@shopify/react-native-skia';

import { createFillPaint } from '../../../components/drawing/paints';
import type { Colors } from '../../../shared/theme/colors';
import { DEFAULT_DESIGN_PARAMS, type DesignParams } from '../../dress/designParams';
import { paintOnFace } from '../../dress/drawing/paintStoneBody';
import { createHarpPath } from '../../dress/drawing/stonePaths';
import { paintEachHarp } from '../../dress/drawing/stoneSpace';
import { buildHarpGeometry } from '../../dress/geometry';
import { QUESTION_COUNT } from '../testAttempt';

/** A stone whose eye is wide enough to hold the score. */
const RING_PARAMS: DesignParams = {
  ...DEFAULT_DESIGN_PARAMS,
  diameterIn: 48,
  eyeIn: 32,
  draftIn: 11,
  harps: QUESTION_COUNT,
};
const GAP_IN = 0.8;
const MIN_GAP_POINTS = 1.2;

/** Paints one harp per question in a square of size, and highlights those at correctIndexes. */
export function paintScoreRing(
  canvas: SkCanvas,
  correctIndexes: readonly number[],
  size: number,
  colors: Colors,
): void {
  const geometry = buildHarpGeometry(RING_PARAMS);
  const harpPath = createHarpPath(RING_PARAMS, geometry);

  paintOnFace(canvas, RING_PARAMS, size, (inchesPerPoint) => {
    const insetIn = Math.max(GAP_IN, MIN_GAP_POINTS * inchesPerPoint) / 2;
    paintEachHarp(canvas, QUESTION_COUNT, (harpIndex) => {
      const color = correctIndexes.includes(harpIndex) ? colors.success : colors.border;
      // A translation along the wedge's bisector insets both of its sides.
      canvas.translate(insetIn / Math.tan(geometry.harpAngleRad / 2), insetIn);
      canvas.drawPath(harpPath, createFillPaint(color));
    });
  });
}
