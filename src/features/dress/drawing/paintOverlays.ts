import type { SkCanvas } from '@shopify/react-native-skia';

import {
  createDashedPaint,
  createFillPaint,
  createStrokePaint,
} from '../../../components/drawing/paints';
import { DARK_COLORS, PANEL_COLOR } from '../../../shared/theme/colors';
import type { DesignParams } from '../designParams';
import { buildHarpGeometry, calculateZoneRadii } from '../geometry';
import { paintOnFace } from './paintStoneBody';
import { RADDLE_COLOR } from './stoneMaterials';
import { paintInStoneSpace } from './stoneSpace';

/** Darkens a stone of size on a Panel, to give contrast to marks drawn afterwards. */
export function paintDimming(canvas: SkCanvas, size: number, opacity = 0.66): void {
  canvas.drawCircle(size / 2, size / 2, size / 2, createFillPaint(PANEL_COLOR, opacity));
}

/** Paints the dashed draft circle and its radius to the first master. */
export function paintDraftCircle(
  canvas: SkCanvas,
  params: DesignParams,
  size: number,
  color: string,
): void {
  paintInStoneSpace(canvas, params, size, (inchesPerPoint) => {
    canvas.drawCircle(0, 0, params.draftIn, createDashedPaint(color, 1.4 * inchesPerPoint));
    canvas.drawLine(0, 0, 0, params.draftIn, createStrokePaint(color, 1.4 * inchesPerPoint));
    canvas.drawCircle(0, 0, 2.4 * inchesPerPoint, createFillPaint(color));
  });
}

/** Paints the zone rings, the feather edges of the first harp and the draft circle. */
export function paintGuides(canvas: SkCanvas, params: DesignParams, size: number): void {
  const { eyeRadiusIn, breastStartIn, skirtStartIn } = calculateZoneRadii(params);

  paintOnFace(canvas, params, size, (inchesPerPoint) => {
    const ringPaint = createDashedPaint(PANEL_COLOR, inchesPerPoint, 0.55);
    canvas.drawCircle(0, 0, breastStartIn, ringPaint);
    canvas.drawCircle(0, 0, skirtStartIn, ringPaint);
  });

  // Raddle has too little contrast on the dark grits and on the panel, which shows through the eye.
  const isDarkStone = params.stoneType === 'cullin' || params.stoneType === 'composite';
  const lineColor = isDarkStone ? DARK_COLORS.accent : RADDLE_COLOR;
  paintInStoneSpace(canvas, params, size, (inchesPerPoint) => {
    buildHarpGeometry(params).furrows.forEach(({ offsetIn, startXIn, endXIn }, furrowIndex) => {
      const isMaster = furrowIndex === 0;
      const paint = createStrokePaint(lineColor, (isMaster ? 2.4 : 1.5) * inchesPerPoint);
      canvas.drawLine(
        isMaster ? Math.min(0, startXIn) : startXIn,
        offsetIn,
        endXIn,
        offsetIn,
        paint,
      );
    });
  });
  paintDraftCircle(
    canvas,
    params,
    size,
    params.draftIn <= eyeRadiusIn ? DARK_COLORS.accent : lineColor,
  );
}
