import {
  ClipOp,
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

function paintEdgeHighlight(canvas: SkCanvas, outline: SkPath): void {
  canvas.drawPath(outline, createStrokePaint('#FFFBEF', 1.8, 0.55));
}

/** Fills outline with French burr, shaded by shadeColors from top to bottom. */
export function paintStoneSection(
  canvas: SkCanvas,
  outline: SkPath,
  shadeColors: readonly string[],
): void {
  paintClipped(canvas, outline, () => {
    paintBurr(canvas);
    fillDown(canvas, outline, shadeColors);
    paintEdgeHighlight(canvas, outline);
  });
}

type PairPainter = (
  canvas: SkCanvas,
  origins: { bed: SkPoint; runner: SkPoint },
  paintContents: () => void,
) => void;

/** Paints unbounded stone, shaded by shadeColors from its face at y = 0 to SECTION_THICKNESS. */
function createSlabPainter(shadeColors: readonly string[]): Painter {
  return cachePainter((canvas) => {
    paintMagnifiedBurr(canvas);
    fillDown(
      canvas,
      createRectangle(-DESIGN_BOX.width, 0, 2 * DESIGN_BOX.width, SECTION_THICKNESS),
      shadeColors,
    );
  });
}

const paintBedSlab = createSlabPainter(['#2A1E0C24', '#2A1E0C48', '#140E06A8']);
const paintRunnerSlab = createSlabPainter(['#2A1E0C4A', '#2A1E0C10', '#FFFAEE30']);
const paintCavity = cachePainter((canvas) =>
  fillDown(canvas, createRectangle(0, 92, DESIGN_BOX.width, 120), [
    '#070605',
    '#17130E',
    '#30281D',
  ]),
);

/**
 * Returns a painter of a magnified section through both stones, with paintContents in the gap.
 * profile is the face of the bed stone from left to right, with y as depth. The runner has the
 * same profile rotated by 180°.
 */
export function createPairPainter(profile: SkPoint[]): PairPainter {
  const xValues = profile.map(({ x }) => x);
  const outline = createPolygon([
    ...profile,
    { x: Math.max(...xValues), y: SECTION_THICKNESS },
    { x: Math.min(...xValues), y: SECTION_THICKNESS },
  ]);

  function createStonePainter(paintSlab: Painter): Painter {
    return cachePainter((canvas) => {
      canvas.clipPath(outline, ClipOp.Intersect, true);
      paintSlab(canvas);
      paintEdgeHighlight(canvas, outline);
    });
  }

  const paintBed = createStonePainter(paintBedSlab);
  const paintRunner = createStonePainter(paintRunnerSlab);

  return (canvas, { bed, runner }, paintContents) => {
    paintCavity(canvas);
    paintContents();
    paintTransformed(canvas, bed, () => paintBed(canvas));
    paintTransformed(canvas, { ...runner, angleDeg: 180 }, () => paintRunner(canvas));
  };
}
