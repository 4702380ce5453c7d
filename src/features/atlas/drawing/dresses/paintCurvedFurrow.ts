import { createPicture, type SkCanvas, type SkPoint } from '@shopify/react-native-skia';

import {
  createFillPaint,
  createPolygon,
  createPolyline,
  createStrokePaint,
} from '../../../../components/drawing/paints';
import type { StoneType } from '../../../dress/designParams';
import { STONE_MATERIALS } from '../../../dress/drawing/stoneMaterials';
import { paintEachHarp } from '../../../dress/drawing/stoneSpace';
import { offsetCurve } from './furrowCurves';

/** Translucent bands start at these fractions of the width, and all end at the back edge. */
const BAND_STARTS = [0, 0.3, 0.55, 0.75];

/** Paints a furrow that darkens from featherEdge to its back edge. */
export function paintCurvedFurrow(
  canvas: SkCanvas,
  featherEdge: readonly SkPoint[],
  widthIn: number,
  stoneType: StoneType,
): void {
  const backEdge = offsetCurve(featherEdge, widthIn).reverse();
  const bandPaint = createFillPaint(STONE_MATERIALS[stoneType].furrowColor, 0.34);
  for (const start of BAND_STARTS) {
    canvas.drawPath(
      createPolygon([...offsetCurve(featherEdge, start * widthIn), ...backEdge]),
      bandPaint,
    );
  }
  canvas.drawPath(createPolyline(backEdge), createStrokePaint('#FFFFFF', 0.14, 0.42));
}

/** Records paintSector once and replays it sectorCount times around the origin. */
export function repeatSector(
  canvas: SkCanvas,
  sectorCount: number,
  paintSector: (sectorCanvas: SkCanvas) => void,
): void {
  const sector = createPicture(paintSector, { x: -100, y: -100, width: 200, height: 200 });
  paintEachHarp(canvas, sectorCount, () => canvas.drawPicture(sector));
}
