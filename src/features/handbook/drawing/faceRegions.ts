import { Skia, type SkCanvas, type SkPath } from '@shopify/react-native-skia';

import { createStrokePaint } from '../../../components/drawing/paints';
import { createIndexes } from '../../../shared/math';
import { paintClipped } from '../../atlas/drawing/shapes';
import { DEFAULT_DESIGN_PARAMS, type DesignParams } from '../../dress/designParams';
import { createFurrowPath, createHarpPath, createRingPath } from '../../dress/drawing/stonePaths';
import { paintEachHarp } from '../../dress/drawing/stoneSpace';
import { buildHarpGeometry, calculateZoneRadii } from '../../dress/geometry';

// Paths are in the coordinates of dress/geometry.ts. They extend past the rim.

/** The stone that the Handbook's figures show. */
export const FACE_PARAMS: DesignParams = {
  ...DEFAULT_DESIGN_PARAMS,
  skirtDepthIn: 0.5,
  furrowWidthIn: 1.25,
};
export const FACE_GEOMETRY = buildHarpGeometry(FACE_PARAMS);
export const FACE_RADII = calculateZoneRadii(FACE_PARAMS);

function repeatInEveryHarp(harpPaths: SkPath[]): SkPath {
  const builder = Skia.PathBuilder.Make();
  for (const harpIndex of createIndexes(FACE_PARAMS.harps)) {
    const rotation = Skia.Matrix().rotate(harpIndex * FACE_GEOMETRY.harpAngleRad);
    for (const path of harpPaths) builder.addPath(path, rotation);
  }
  return builder.detach();
}

/** Returns the furrows of harp 0, the master first. */
export function createHarpFurrowPaths(): SkPath[] {
  return FACE_GEOMETRY.furrows.map(({ offsetIn }) =>
    createFurrowPath(FACE_PARAMS, FACE_GEOMETRY, offsetIn),
  );
}

/** Returns the furrow at furrowIndex of every harp. */
export function createFurrowsPath(furrowIndex: number): SkPath {
  return repeatInEveryHarp(createHarpFurrowPaths().slice(furrowIndex, furrowIndex + 1));
}

export function createLandsPath(): SkPath {
  const landParams = { ...FACE_PARAMS, furrowWidthIn: FACE_GEOMETRY.landWidthIn };
  return repeatInEveryHarp(
    FACE_GEOMETRY.furrows.map(({ offsetIn }) =>
      createFurrowPath(landParams, FACE_GEOMETRY, offsetIn + FACE_PARAMS.furrowWidthIn),
    ),
  );
}

export function createSkirtPath(): SkPath {
  return createRingPath(FACE_RADII.skirtStartIn, FACE_RADII.rimRadiusIn);
}

/** Paints cracking on the lands of the skirt, for a magnified view. */
export function paintCracks(canvas: SkCanvas, spacingIn: number): void {
  const builder = Skia.PathBuilder.Make();
  for (let yIn = FACE_PARAMS.draftIn; yIn < FACE_RADII.rimRadiusIn; yIn += spacingIn) {
    builder.moveTo(0, yIn).lineTo(FACE_RADII.rimRadiusIn, yIn);
  }
  const lines = builder.detach();
  const harp = createHarpPath(FACE_PARAMS, FACE_GEOMETRY);

  function paintHarpCracks(): void {
    paintClipped(canvas, harp, () => {
      canvas.drawPath(lines, createStrokePaint('#4A3F2D', 0.3 * spacingIn, 0.6));
      canvas.translate(0, -0.3 * spacingIn);
      canvas.drawPath(lines, createStrokePaint('#FFFFFF', 0.22 * spacingIn, 0.55));
    });
  }

  paintClipped(canvas, createSkirtPath(), () =>
    paintClipped(canvas, createLandsPath(), () =>
      paintEachHarp(canvas, FACE_PARAMS.harps, paintHarpCracks),
    ),
  );
}
