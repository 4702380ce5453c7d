import { Skia, type SkCanvas, type SkRRect } from '@shopify/react-native-skia';

import {
  createFillPaint,
  createPolyline,
  createStrokePaint,
} from '../../../components/drawing/paints';
import type { Point } from '../../../shared/math';
import { DARK_COLORS } from '../../../shared/theme/colors';

const WIDTH_FRACTION = 0.48;

function createCenteredRRect(
  center: Point,
  width: number,
  height: number,
  radius: number,
): SkRRect {
  const rect = { x: center.x - width / 2, y: center.y - height / 2, width, height };
  return Skia.RRectXY(rect, radius, radius);
}

/** Returns the outline of an upright phone of height, enlarged by margin on every side. */
export function createPhoneOutline(center: Point, height: number, margin = 0): SkRRect {
  const width = height * WIDTH_FRACTION + 2 * margin;
  return createCenteredRRect(center, width, height + 2 * margin, height * 0.09 + margin);
}

/** Paints a phone from above, with an arrow toward its top edge. headingDeg is clockwise. */
export function paintPhone(canvas: SkCanvas, center: Point, height: number, headingDeg = 0): void {
  const outline = createPhoneOutline({ x: 0, y: 0 }, height);
  const lineWidth = Math.max(1.25, height * 0.016);
  const earpiece = createCenteredRRect(
    { x: 0, y: -height * 0.43 },
    height * 0.15,
    height * 0.035,
    height * 0.0175,
  );
  const arrowPaint = createStrokePaint(DARK_COLORS.accent, lineWidth * 1.4);
  const arrowHead = createPolyline([
    { x: -height * 0.09, y: -height * 0.09 },
    { x: 0, y: -height * 0.18 },
    { x: height * 0.09, y: -height * 0.09 },
  ]);

  canvas.save();
  canvas.translate(center.x, center.y);
  canvas.rotate(headingDeg, 0, 0);
  canvas.drawRRect(outline, createFillPaint(DARK_COLORS.background));
  canvas.drawRRect(outline, createStrokePaint(DARK_COLORS.text, lineWidth));
  canvas.drawRRect(earpiece, createFillPaint(DARK_COLORS.text));
  canvas.drawLine(0, height * 0.18, 0, -height * 0.18, arrowPaint);
  canvas.drawPath(arrowHead, arrowPaint);
  canvas.restore();
}
