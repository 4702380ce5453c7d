import type { SkCanvas } from '@shopify/react-native-skia';

import { createStrokePaint } from '../../../components/drawing/paints';
import { PANEL_COLOR } from '../../../shared/theme/colors';
import { DESIGN_BOX } from '../../atlas/drawing/illustration';
import { fillDown } from '../../atlas/drawing/shading';
import { createRectangle } from '../../atlas/drawing/shapes';
import { paintGrain } from '../../atlas/drawing/tools/wood';

/** Paints a dim wooden floor from topY, fading into the panel at the bottom of the design box. */
export function paintFloorboards(canvas: SkCanvas, topY: number): void {
  const { width, height } = DESIGN_BOX;
  const floor = createRectangle(0, topY, width, height - topY + 1);
  fillDown(canvas, floor, ['#3A2B1C', '#5A4128', '#4A3520']);
  paintGrain(canvas, floor);
  for (let boardWidth = 7, y = topY + 7; y < height; boardWidth += 2, y += boardWidth) {
    canvas.drawLine(0, y, width, y, createStrokePaint('#140C04', 0.9, 0.7));
  }
  fillDown(canvas, floor, [
    `${PANEL_COLOR}B0`,
    `${PANEL_COLOR}20`,
    `${PANEL_COLOR}60`,
    PANEL_COLOR,
  ]);
}
