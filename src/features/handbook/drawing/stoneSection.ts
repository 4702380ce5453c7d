import {
  FilterMode,
  TileMode,
  type SkCanvas,
  type SkPath,
  type SkPoint,
} from '@shopify/react-native-skia';

import {
  createFillPaint,
  createNoisePaint,
  createPolygon,
  createStrokePaint,
} from '../../../components/drawing/paints';
import { recordTextureTile } from '../../atlas/drawing/grits/paintGrit';
import { DESIGN_BOX } from '../../atlas/drawing/illustration';
import { fillDown } from '../../atlas/drawing/shading';
import { createRectangle, paintClipped, paintTransformed } from '../../atlas/drawing/shapes';
import { DEFAULT_DESIGN_PARAMS } from '../../dress/designParams';
import { STONE_MATERIALS } from '../../dress/drawing/stoneMaterials';
import { cachePainter, type Painter } from './cachePainter';

/** The distance from the face of a magnified stone to the edge of its drawing. */
const SECTION_THICKNESS = 94;

function createBurrPainter(magnification: number): Painter {
  return cachePainter((canvas) => {
    const tile = recordTextureTile(DEFAULT_DESIGN_PARAMS);
    const pores = tile.makeShader(TileMode.Repeat, TileMode.Repeat, FilterMode.Linear);
    canvas.drawPaint(createFillPaint(STONE_MATERIALS.frenchBurr.harpColor));
    paintTransformed(canvas, { angleDeg: 19, scale: 0.2 * magnification }, () =>
      canvas.drawPaint(createFillPaint(pores, 0.2)),
    );
    paintTransformed(canvas, { angleDeg: -33, scale: 0.37 * magnification }, () =>
      canvas.drawPaint(createFillPaint(pores, 0.14)),
    );
    canvas.drawPaint(createNoisePaint(0.03, 0.4));
    canvas.drawPaint(createNoisePaint(0.6, 0.4));
  });
}

const paintBurr = createBurrPainter(1);
const paintMagnifiedBurr = createBurrPainter(1.9);

/** Fills outline with French burr, shaded by shadeColors from top to bottom. */
export function paintStoneSection(
  canvas: SkCanvas,
  outline: SkPath,
  shadeColors: readonly string[],
  paintTexture = paintBurr,
): void {
  paintClipped(canvas, outline, () => {
    paintTexture(canvas);
    fillDown(canvas, outline, shadeColors);
    canvas.drawPath(outline, createStrokePaint('#FFFBEF', 1.8, 0.55));
  });
}

/**
 * Paints a magnified section through both stones, with paintContents in the gap between them.
 * profile is the face of the bed stone from left to right, with y as depth. The runner has the
 * same profile rotated by 180°.
 */
export function paintPairSection(
  canvas: SkCanvas,
  profile: SkPoint[],
  origins: { bed: SkPoint; runner: SkPoint },
  paintContents: () => void,
): void {
  const xValues = profile.map(({ x }) => x);
  const outline = createPolygon([
    ...profile,
    { x: Math.max(...xValues), y: SECTION_THICKNESS },
    { x: Math.min(...xValues), y: SECTION_THICKNESS },
  ]);
  const cavity = createRectangle(0, origins.bed.y - 64, DESIGN_BOX.width, 120);

  fillDown(canvas, cavity, ['#070605', '#17130E', '#30281D']);
  paintContents();
  paintTransformed(canvas, origins.bed, () =>
    paintStoneSection(canvas, outline, ['#2A1E0C24', '#2A1E0C48', '#140E06A8'], paintMagnifiedBurr),
  );
  paintTransformed(canvas, { ...origins.runner, angleDeg: 180 }, () =>
    paintStoneSection(canvas, outline, ['#2A1E0C4A', '#2A1E0C10', '#FFFAEE30'], paintMagnifiedBurr),
  );
}
