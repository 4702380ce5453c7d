import type { SkCanvas } from '@shopify/react-native-skia';

import { createFillPaint, createStrokePaint } from '../../../components/drawing/paints';
import { DEFAULT_DESIGN_PARAMS, type DesignParams } from '../../dress/designParams';
import { paintOnFace } from '../../dress/drawing/paintStoneBody';
import { paintStoneFace } from '../../dress/drawing/paintStoneFace';
import { RADDLE_COLOR } from '../../dress/drawing/stoneMaterials';
import { createFurrowPath } from '../../dress/drawing/stonePaths';
import { buildHarpGeometry } from '../../dress/geometry';

const QUARTER_DRESS: DesignParams = { ...DEFAULT_DESIGN_PARAMS, harps: 8, furrowsPerHarp: 4 };

/** Paints a quarter dress in a square of size, with one furrow in red. furrowIndex 0 is a master. */
export function paintMarkedStone(canvas: SkCanvas, furrowIndex: number, size: number): void {
  const geometry = buildHarpGeometry(QUARTER_DRESS);
  const furrow = geometry.furrows[furrowIndex];
  if (!furrow) throw new RangeError(`furrowIndex is ${furrowIndex}; the range is 0 to 3`);
  const furrowPath = createFurrowPath(QUARTER_DRESS, geometry, furrow.offsetIn);

  paintStoneFace(canvas, QUARTER_DRESS, size);
  paintOnFace(canvas, QUARTER_DRESS, size, (inchesPerPoint) => {
    canvas.drawPath(furrowPath, createFillPaint(RADDLE_COLOR));
    canvas.drawPath(furrowPath, createStrokePaint(RADDLE_COLOR, inchesPerPoint));
  });
}
