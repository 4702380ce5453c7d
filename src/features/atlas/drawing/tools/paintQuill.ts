import { Skia, type SkCanvas } from '@shopify/react-native-skia';

import { createStrokePaint } from '../../../../components/drawing/paints';
import { fillAcross, fillDown, paintShadow } from '../shading';
import { paintClipped, parsePath } from '../shapes';

const VANE =
  'M0 -48 C-9 -54 -12 -68 -11 -82 L-5 -80 L-11 -87 C-10 -108 -2 -130 13 -146 C20 -132 21 -116 19 -102 L12 -96 L19 -97 C17 -76 12 -58 0 -48 Z';
const SHAFT = 'M0 0 L-1.9 -9 C-2.6 -60 0 -104 12 -143 C2 -104 1 -60 1.9 -9 Z';

/** Paints a feather 146 units tall, upright, with its point at the origin. */
export function paintQuill(canvas: SkCanvas): void {
  const vane = parsePath(VANE);
  const shaft = parsePath(SHAFT);
  const barbs = Skia.PathBuilder.Make();
  for (let y = -44; y > -146; y -= 2.6) {
    const shaftX = 12 * ((y + 44) / 100) ** 2;
    barbs
      .moveTo(shaftX - 18, y - 20)
      .lineTo(shaftX, y)
      .lineTo(shaftX + 22, y - 18);
  }

  paintShadow(canvas, vane, 3);
  paintShadow(canvas, shaft, 2);
  fillAcross(canvas, vane, ['#D9D3C6', '#FFFDF7', '#B9B1A2']);
  fillDown(canvas, vane, ['#4E4438C0', '#6E625240', '#6E625200', '#6E625200']);
  paintClipped(canvas, vane, () =>
    canvas.drawPath(barbs.detach(), createStrokePaint('#5B5142', 0.4, 0.45)),
  );
  fillDown(canvas, shaft, ['#FFFDF7', '#FFFDF7', '#E2CC98']);
  canvas.drawPath(shaft, createStrokePaint('#4E4438', 0.5, 0.7));
}
