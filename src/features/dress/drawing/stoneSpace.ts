import type { SkCanvas, SkPoint } from '@shopify/react-native-skia';

import type { DesignParams } from '../designParams';

/** The diameter of the stone as a fraction of the drawing's size; the iron band fills the rest. */
export const FACE_FRACTION = 0.975;

type StoneSpaceParams = Pick<DesignParams, 'diameterIn' | 'rotationDirection'>;

/** Returns the layout points per inch of a stone drawn in a square of size. */
export function calculateScale(diameterIn: number, size: number): number {
  return (size * FACE_FRACTION) / diameterIn;
}

/** Geometry has y up and is defined for a clockwise runner; the canvas has y down. */
export function calculateAxisScales(params: StoneSpaceParams, size: number): SkPoint {
  const scale = calculateScale(params.diameterIn, size);
  return { x: params.rotationDirection === 'clockwise' ? scale : -scale, y: -scale };
}

/** Converts a point in geometry coordinates to layout points from the drawing's top left. */
export function projectPoint(params: StoneSpaceParams, size: number, pointIn: SkPoint): SkPoint {
  const scales = calculateAxisScales(params, size);
  return { x: size / 2 + pointIn.x * scales.x, y: size / 2 + pointIn.y * scales.y };
}

/**
 * Runs paintContent with canvas in geometry coordinates.
 * inchesPerPoint converts stroke widths from layout points.
 */
export function paintInStoneSpace(
  canvas: SkCanvas,
  params: StoneSpaceParams,
  size: number,
  paintContent: (inchesPerPoint: number) => void,
): void {
  const scales = calculateAxisScales(params, size);
  canvas.save();
  canvas.translate(size / 2, size / 2);
  canvas.scale(scales.x, scales.y);
  paintContent(1 / Math.abs(scales.x));
  canvas.restore();
}

/** Runs paintHarp once for each harp, with canvas rotated so that the harp lies at harp 0. */
export function paintEachHarp(
  canvas: SkCanvas,
  harpCount: number,
  paintHarp: (harpIndex: number) => void,
): void {
  for (let harpIndex = 0; harpIndex < harpCount; harpIndex += 1) {
    canvas.save();
    canvas.rotate((harpIndex * 360) / harpCount, 0, 0);
    paintHarp(harpIndex);
    canvas.restore();
  }
}
