import type { SkCanvas } from '@shopify/react-native-skia';

import {
  createDashedPaint,
  createFillPaint,
  createNoisePaint,
  createPolyline,
  createRadialGradient,
  createStrokePaint,
} from '../../../components/drawing/paints';
import { DARK_COLORS } from '../../../shared/theme/colors';
import { createPhoneOutline, paintPhone } from './paintPhone';

const ARROW_SWEEP_DEG = 100;

function paintSurface(canvas: SkCanvas, size: number): void {
  const radius = size / 2;
  const lighting = createRadialGradient({ x: size * 0.35, y: size * 0.3 }, size * 0.75, [
    [0, '#55534D'],
    [1, '#303231'],
  ]);
  canvas.drawCircle(radius, radius, radius, createFillPaint(lighting));
  canvas.drawCircle(radius, radius, radius - 1, createNoisePaint(0.4, 0.3));
}

/** Paints a clockwise arrow whose head is at endDeg, clockwise from the +x axis. */
function paintTurnArrow(canvas: SkCanvas, size: number, endDeg: number): void {
  const radius = size * 0.39;
  const paint = createStrokePaint(DARK_COLORS.accent, 3);
  const oval = { x: -radius, y: -radius, width: 2 * radius, height: 2 * radius };
  const arrowHead = createPolyline([
    { x: radius - 8, y: -8 },
    { x: radius, y: 0 },
    { x: radius + 7, y: -9 },
  ]);

  canvas.save();
  canvas.translate(size / 2, size / 2);
  canvas.rotate(endDeg, 0, 0);
  canvas.drawArc(oval, -ARROW_SWEEP_DEG, ARROW_SWEEP_DEG, false, paint);
  canvas.drawPath(arrowHead, paint);
  canvas.restore();
}

/** Paints a phone inside its chalked outline, before or after the half turn. */
export function paintCalibrationStep(canvas: SkCanvas, size: number, isTurned: boolean): void {
  const center = { x: size / 2, y: size / 2 };
  const phoneHeight = size * 0.64;
  const chalkPaint = createDashedPaint(DARK_COLORS.text, 1.5, 0.7);

  paintSurface(canvas, size);
  canvas.drawRRect(createPhoneOutline(center, phoneHeight, size * 0.035), chalkPaint);
  paintPhone(canvas, center, phoneHeight, isTurned ? 180 : 0);
  if (isTurned) {
    paintTurnArrow(canvas, size, ARROW_SWEEP_DEG / 2);
    paintTurnArrow(canvas, size, ARROW_SWEEP_DEG / 2 + 180);
  }
}
