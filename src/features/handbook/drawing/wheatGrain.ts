import type { SkCanvas } from '@shopify/react-native-skia';

import { createNoisePaint, createStrokePaint } from '../../../components/drawing/paints';
import { createBlurPaint, fillDown } from '../../atlas/drawing/shading';
import { createEllipse, paintClipped, parsePath } from '../../atlas/drawing/shapes';
import { paintStreaks } from '../../atlas/drawing/tools/wood';
import { cachePainter } from './cachePainter';

export const GRAIN_THICKNESS = 42;
export const FLOUR_COLOR = '#FFFBF0';
export const BRAN_COLOR = '#D08F3A';

const OUTLINE =
  'M-39 3 C-37 -13 -20 -21 -2 -21 C18 -21 38 -13 39 -1 C38 13 19 21 -2 21 C-20 21 -34 16 -39 3 Z';
const FRACTURE = 'M3 -30 L-1 -13 L3 -7 L-2 0 L2 6 L-3 13 L0 30';

/** Paints a grain of wheat along x, centered on the origin. */
export const paintWheatGrain = cachePainter((canvas) => {
  const outline = parsePath(OUTLINE);
  const brush = parsePath('M36 -6 l7 -4 M38 -3 l8 -2 M38 0 l8 0 M38 2 l7 3 M36 5 l6 4');

  canvas.drawPath(brush, createStrokePaint('#F4E2B8', 0.6, 0.8));
  fillDown(canvas, outline, ['#EFC47A', '#DFA24A', '#C4822F', '#7E4A17']);
  paintStreaks(canvas, outline, 0.4);
  paintClipped(canvas, outline, () => {
    canvas.drawPath(createEllipse(-4, -11, 22, 3.5), createBlurPaint('#FFF1CC', 3, 0.8));
    canvas.drawPath(
      parsePath('M-30 3 Q2 -5 38 -1 Q2 7 -30 3 Z'),
      createBlurPaint('#5A300C', 1.8, 0.75),
    );
    canvas.drawPath(createEllipse(2, 8, 22, 2), createBlurPaint('#F8D898', 2, 0.7));
    canvas.drawPath(createEllipse(-36, 5, 9, 11), createBlurPaint('#6E3F14', 3, 0.6));
    canvas.drawPath(parsePath('M-29 3 Q2 2 37 -1'), createStrokePaint('#4A2608', 1, 0.8));
  });
});

function paintGrainHalf(canvas: SkCanvas, endX: number): void {
  paintClipped(canvas, parsePath(`${FRACTURE} H${endX} V-30 Z`), () => {
    paintWheatGrain(canvas);
    paintClipped(canvas, parsePath(OUTLINE), () => {
      const kernel = parsePath(
        'M-3 -20 L-9 -13 L-6 -8 L-14 -2 L-7 3 L-11 10 L-5 19 H4 L9 12 L6 7 L14 1 L8 -4 L11 -11 L5 -20 Z',
      );
      fillDown(canvas, kernel, ['#FFFFFF', FLOUR_COLOR, '#D2C3A2']);
      canvas.drawPath(kernel, createNoisePaint(0.5, 0.7));
    });
  });
}

export const paintLeftGrainHalf = cachePainter((canvas) => paintGrainHalf(canvas, -50));
export const paintRightGrainHalf = cachePainter((canvas) => paintGrainHalf(canvas, 50));
