import type { SkCanvas, SkPath } from '@shopify/react-native-skia';

import { createStrokePaint } from '../../../components/drawing/paints';
import { paintTransformed } from '../../atlas/drawing/shapes';

/** The colors across an upright iron cylinder that is lit from the left. */
export const IRON_SHADING = ['#41474C', '#AAB3BA', '#6C747B', '#454B50', '#24282B'];

/** Paints a round iron bar along centerLine, lit from the top left. */
export function paintIronBar(canvas: SkCanvas, centerLine: SkPath, width: number): void {
  canvas.drawPath(centerLine, createStrokePaint('#2A2E32', width));
  paintTransformed(canvas, { x: -0.1 * width, y: -0.1 * width }, () => {
    canvas.drawPath(centerLine, createStrokePaint('#69727A', 0.66 * width));
    canvas.translate(-0.1 * width, -0.1 * width);
    canvas.drawPath(centerLine, createStrokePaint('#C4CCD2', 0.2 * width, 0.8));
  });
}
