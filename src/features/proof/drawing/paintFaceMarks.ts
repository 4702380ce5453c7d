import type { SkCanvas } from '@shopify/react-native-skia';

import {
  createFillPaint,
  createLinearGradient,
  createPolygon,
  createRadialGradient,
  createStrokePaint,
} from '../../../components/drawing/paints';
import { DARK_COLORS, PANEL_COLOR } from '../../../shared/theme/colors';
import type { DesignParams } from '../../dress/designParams';
import { paintDimming } from '../../dress/drawing/paintOverlays';
import { paintOnFace } from '../../dress/drawing/paintStoneBody';
import { RADDLE_COLOR } from '../../dress/drawing/stoneMaterials';
import { calculateAxisScales } from '../../dress/drawing/stoneSpace';
import type { Diagnosis } from '../diagnoseProof';
import { calculateFacePoint, calculateMarkerCenter, MARKER_SIZE } from '../faceLayout';
import type { Position } from '../proofSession';

const CONTOUR_GAPS = [6, 14, 22];

/** Paints the chalk mark that defines N, at the top of the rim. */
export function paintChalkMark(canvas: SkCanvas, size: number): void {
  const markSize = size * 0.03;
  const triangle = createPolygon([
    { x: size / 2 - markSize * 0.8, y: 0.5 },
    { x: size / 2 + markSize * 0.8, y: 0.5 },
    { x: size / 2, y: markSize },
  ]);
  canvas.drawPath(triangle, createStrokePaint(PANEL_COLOR, 2));
  canvas.drawPath(triangle, createFillPaint(DARK_COLORS.text));
}

export function paintDimmedFace(canvas: SkCanvas, _params: DesignParams, size: number): void {
  paintDimming(canvas, size, 0.72);
  paintChalkMark(canvas, size);
}

function paintHighSide(canvas: SkCanvas, size: number, highSide: Position): void {
  const shading = createLinearGradient(
    calculateFacePoint(highSide, size, -size * 0.1),
    calculateFacePoint(highSide, size, size / 2),
    [
      [0, `${RADDLE_COLOR}00`],
      [1, `${RADDLE_COLOR}D9`],
    ],
  );
  canvas.drawPaint(createFillPaint(shading));
}

function paintUnevenArea(canvas: SkCanvas, size: number, position: Position): void {
  const center = calculateMarkerCenter(position, size);
  const shading = createRadialGradient(center, MARKER_SIZE * 1.4, [
    [0.3, `${RADDLE_COLOR}B3`],
    [1, `${RADDLE_COLOR}00`],
  ]);
  canvas.drawPaint(createFillPaint(shading));
  CONTOUR_GAPS.forEach((gap, index) => {
    const paint = createStrokePaint(RADDLE_COLOR, 2, 1 - index * 0.25);
    canvas.drawCircle(center.x, center.y, MARKER_SIZE / 2 + gap, paint);
  });
}

export function paintDiagnosis(
  canvas: SkCanvas,
  params: DesignParams,
  size: number,
  { highSide, unevenPosition }: Diagnosis,
): void {
  const scales = calculateAxisScales(params, size);
  paintOnFace(canvas, params, size, () => {
    // Returns to layout points and keeps the clip to the face.
    canvas.scale(1 / scales.x, 1 / scales.y);
    canvas.translate(-size / 2, -size / 2);
    if (highSide !== null) paintHighSide(canvas, size, highSide);
    if (unevenPosition !== null) paintUnevenArea(canvas, size, unevenPosition);
  });
  paintChalkMark(canvas, size);
}
