import { DEFAULT_DESIGN_PARAMS, type DesignParams } from '../../../dress/designParams';
import type { Illustration, PartLabel } from '../illustration';
import { paintObliqueStone } from '../perspective';
import { paintBurrFace, paintBurrSide } from './paintBurr';
import { GRIT_STONE, paintLens, paintStoneTexture, recordTextureTile } from './paintGrit';

/** Draws a whole stone, and its texture under a lens. */
function createGrit(overrides: Partial<DesignParams>, labels: PartLabel[]): Illustration {
  const params = { ...DEFAULT_DESIGN_PARAMS, skirtDepthIn: 0.5, furrowWidthIn: 1.25, ...overrides };
  const isBuiltOfBlocks = params.stoneType === 'frenchBurr';

  return {
    labels,
    thumbnailCrop: { x: 104, y: 28, size: 250 },
    paintSubject: (canvas, isDetailed) => {
      const tile = recordTextureTile(params);
      paintObliqueStone(canvas, GRIT_STONE, params, isBuiltOfBlocks ? paintBurrFace : undefined);
      if (isDetailed) paintStoneTexture(canvas, params, tile);
      if (isBuiltOfBlocks) paintBurrSide(canvas);
      paintLens(canvas, params, tile);
    },
  };
}

export const FRENCH_BURR = createGrit({ stoneType: 'frenchBurr' }, [
  { text: 'Shaped block', x: 62, y: 28, target: { x: 92, y: 84 } },
  { text: 'Plaster joint', x: 262, y: 32, anchor: 'start', target: { x: 209, y: 70 } },
  { text: 'Iron hoops', x: 62, y: 276, target: { x: 96, y: 230 } },
  { text: 'Sharp-edged pores', x: 288, y: 284, target: { x: 302, y: 232 } },
]);

export const PEAK_GRIT = createGrit({ stoneType: 'peakGrit' }, [
  { text: 'Dressed face', x: 62, y: 28, target: { x: 92, y: 84 } },
  { text: 'Cut in one piece', x: 70, y: 276, target: { x: 96, y: 218 } },
  { text: 'Sand and pebbles', x: 282, y: 284, target: { x: 282, y: 236 } },
]);

export const CULLIN = createGrit({ stoneType: 'cullin', harps: 10, furrowsPerHarp: 3 }, [
  { text: 'Blue-grey lava', x: 66, y: 28, target: { x: 92, y: 84 } },
  { text: 'Porous throughout', x: 76, y: 276, target: { x: 96, y: 218 } },
  { text: 'Gas hole', x: 313, y: 284, target: { x: 313, y: 233 } },
]);

export const COMPOSITE = createGrit(
  { stoneType: 'composite', harps: 12, furrowsPerHarp: 2, furrowWidthIn: 1.75 },
  [
    { text: 'Dressed face', x: 62, y: 28, target: { x: 92, y: 84 } },
    { text: 'Made, not quarried', x: 76, y: 276, target: { x: 96, y: 218 } },
    { text: 'Hard chips in cement', x: 278, y: 284, target: { x: 283, y: 230 } },
  ],
);
