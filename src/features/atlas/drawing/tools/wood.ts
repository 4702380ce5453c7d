import { Skia, type SkCanvas, type SkPath } from '@shopify/react-native-skia';

import { createNoisePaint, createStrokePaint } from '../../../../components/drawing/paints';
import { createIndexes } from '../../../../shared/math';
import { createRandomGenerator } from '../random';
import { fillDown } from '../shading';
import { paintClipped, paintTransformed } from '../shapes';

const GRAIN_SEGMENT_COUNT = 24;

/** Overlays area with noise that is stretched along x, like wood fibers or brushed metal. */
export function paintStreaks(canvas: SkCanvas, area: SkPath, opacity: number): void {
  paintClipped(canvas, area, () =>
    paintTransformed(canvas, { scale: 22, scaleY: 1 }, () =>
      canvas.drawPaint(createNoisePaint(0.55, opacity)),
    ),
  );
}

/** Overlays area with fibers and growth lines that run along x. */
export function paintGrain(canvas: SkCanvas, area: SkPath): void {
  const { x, y, width, height } = area.computeTightBounds();
  const getRandom = createRandomGenerator(Math.round(width * height));
  const lines = Skia.PathBuilder.Make();
  for (let lineY = y - 3; lineY < y + height + 3; lineY += getRandom(1.6, 6)) {
    const points = createIndexes(GRAIN_SEGMENT_COUNT + 1).map((index) => {
      const pointX = x + (width * index) / GRAIN_SEGMENT_COUNT;
      const wave =
        2.2 * Math.sin(pointX / 43 + lineY / 11) + 0.7 * Math.sin(pointX / 13 + lineY / 4);
      return { x: pointX, y: lineY + wave };
    });
    lines.addPoly(points, false);
  }
  paintStreaks(canvas, area, 0.55);
  paintClipped(canvas, area, () =>
    canvas.drawPath(lines.detach(), createStrokePaint('#46240C', 0.6, 0.26)),
  );
}

/** Paints a flat wooden surface with colors from top to bottom, and a highlight on its edges. */
export function paintBoard(canvas: SkCanvas, outline: SkPath, colors: readonly string[]): void {
  fillDown(canvas, outline, colors);
  paintGrain(canvas, outline);
  canvas.drawPath(outline, createStrokePaint('#FFE9C4', 0.7, 0.3));
}
