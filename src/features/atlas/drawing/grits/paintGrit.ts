import {
  createPicture,
  FilterMode,
  TileMode,
  type SkCanvas,
  type SkPath,
  type SkPicture,
} from '@shopify/react-native-skia';

import {
  createFillPaint,
  createLinearGradient,
  createNoisePaint,
  createRadialGradient,
  createStrokePaint,
} from '../../../../components/drawing/paints';
import type { DesignParams } from '../../../dress/designParams';
import { STONE_MATERIALS } from '../../../dress/drawing/stoneMaterials';
import { createRingPath } from '../../../dress/drawing/stonePaths';
import { paintParticles } from '../particles';
import { createCylinderSide, FORESHORTENING, type Cylinder } from '../perspective';
import { fillAcross, paintShadow } from '../shading';
import { createEllipse, paintClipped, paintTransformed } from '../shapes';
import { GRIT_TEXTURES, TEXTURE_TILE_SIZE } from './gritTextures';

export const GRIT_STONE: Cylinder = { x: 154, y: 122, radius: 134, height: 52 };

/** Two overlaid grids at unrelated angles hide the repetition of the tile. */
const TEXTURE_TRANSFORMS = [
  { angleDeg: 17, scale: 0.23 },
  { angleDeg: -31, scale: 0.37 },
];
const LENS = { x: 282, y: 198, radius: 60 };
const TILE_BOUNDS = {
  x: -TEXTURE_TILE_SIZE / 2,
  y: -TEXTURE_TILE_SIZE / 2,
  width: TEXTURE_TILE_SIZE,
  height: TEXTURE_TILE_SIZE,
};

export function recordTextureTile({ stoneType }: DesignParams): SkPicture {
  return createPicture(
    (canvas) => paintParticles(canvas, TILE_BOUNDS, GRIT_TEXTURES[stoneType]),
    TILE_BOUNDS,
  );
}

/** Covers the face and the side of GRIT_STONE with reduced copies of tile. */
export function paintStoneTexture(canvas: SkCanvas, params: DesignParams, tile: SkPicture): void {
  const { x, y, radius } = GRIT_STONE;
  // A shader rasterizes the tile once, however often it repeats.
  const shader = tile.makeShader(TileMode.Repeat, TileMode.Repeat, FilterMode.Linear);

  function paintTiles(area: SkPath, opacity: number): void {
    paintClipped(canvas, area, () => {
      for (const transform of TEXTURE_TRANSFORMS) {
        paintTransformed(canvas, transform, () =>
          canvas.drawPaint(createFillPaint(shader, opacity)),
        );
      }
    });
  }

  const side = createCylinderSide(GRIT_STONE);
  paintTiles(side, 0.26);
  fillAcross(canvas, side, ['#00000060', '#00000024', '#00000050', '#00000090']);
  paintTransformed(canvas, { x, y, scaleY: FORESHORTENING }, () =>
    paintTiles(createRingPath((radius * params.eyeIn) / params.diameterIn, radius), 0.32),
  );
}

/** Paints tile at full size under a brass-rimmed lens. */
export function paintLens(canvas: SkCanvas, params: DesignParams, tile: SkPicture): void {
  const { x, y, radius } = LENS;
  const glass = createEllipse(0, 0, radius);
  const glassLight = createRadialGradient({ x: -16, y: -20 }, radius * 1.45, [
    [0, '#FFFFFF26'],
    [0.5, '#FFFFFF00'],
    [0.62, '#00000000'],
    [1, '#00000085'],
  ]);
  const brass = createLinearGradient({ x: -radius, y: -radius }, { x: radius, y: radius }, [
    [0.15, '#F6E3AA'],
    [0.45, '#B08A42'],
    [0.7, '#5E4419'],
    [0.88, '#B8934B'],
  ]);

  paintTransformed(canvas, { x, y }, () => {
    paintShadow(canvas, createEllipse(-5, -3, radius + 5), 7);
    canvas.drawPath(glass, createFillPaint(STONE_MATERIALS[params.stoneType].alternateHarpColor));
    paintClipped(canvas, glass, () => canvas.drawPicture(tile));
    canvas.drawPath(glass, createNoisePaint(0.2, 0.6));
    canvas.drawPath(glass, createFillPaint(glassLight));
    canvas.drawCircle(0, 0, radius - 2, createStrokePaint('#000000', 2.5, 0.45));
    canvas.drawCircle(0, 0, radius + 1, createStrokePaint(brass, 4.5));
  });
}
