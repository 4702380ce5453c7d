import type { SkCanvas, SkPath } from '@shopify/react-native-skia';

import {
  createFillPaint,
  createNoisePaint,
  createStrokePaint,
} from '../../../components/drawing/paints';
import type { DesignParams } from '../../dress/designParams';
import { paintStoneFace } from '../../dress/drawing/paintStoneFace';
import { STONE_MATERIALS } from '../../dress/drawing/stoneMaterials';
import { FACE_FRACTION } from '../../dress/drawing/stoneSpace';
import { fillAcross, paintShadow } from './shading';
import { createEllipse, paintClipped, paintTransformed, parsePath } from './shapes';

/** The vertical scale of a horizontal surface in the oblique view. */
export const FORESHORTENING = 0.56;

const CYLINDER_LIGHT = ['#00000059', '#00000014', '#00000040', '#00000078', '#000000B8'];

/** An upright cylinder whose top face is centered on (x, y). */
export interface Cylinder {
  x: number;
  y: number;
  radius: number;
  height: number;
}

export function createCylinderTop({ x, y, radius }: Cylinder): SkPath {
  return createEllipse(x, y, radius, radius * FORESHORTENING);
}

export function createCylinderSide({ x, y, radius, height }: Cylinder): SkPath {
  const radii = `${radius} ${radius * FORESHORTENING}`;
  return parsePath(
    `M${x - radius} ${y} a${radii} 0 0 0 ${2 * radius} 0 v${height} a${radii} 0 0 1 ${-2 * radius} 0 Z`,
  );
}

/** Paints a stone lying face up. paintFace draws its face in plan, in a square of size. */
export function paintObliqueStone(
  canvas: SkCanvas,
  stone: Cylinder,
  params: DesignParams,
  paintFace = paintStoneFace,
): void {
  const top = createCylinderTop(stone);
  const side = createCylinderSide(stone);
  const eye = { ...stone, radius: (stone.radius * params.eyeIn) / params.diameterIn + 1 };
  const stonePaint = createFillPaint(STONE_MATERIALS[params.stoneType].alternateHarpColor);

  paintShadow(canvas, createCylinderTop({ ...stone, y: stone.y + stone.height }), 9);
  canvas.drawPath(side, stonePaint);
  canvas.drawPath(side, createNoisePaint(0.3, 0.5));
  fillAcross(canvas, side, CYLINDER_LIGHT);
  canvas.drawPath(createCylinderTop(eye), stonePaint);
  fillAcross(canvas, createCylinderTop(eye), ['#000000F0', '#000000D0', '#00000080']);

  const size = (2 * stone.radius) / FACE_FRACTION;
  const corner = { x: stone.x - size / 2, y: stone.y - (size / 2) * FORESHORTENING };
  paintClipped(canvas, top, () =>
    paintTransformed(canvas, { ...corner, scaleY: FORESHORTENING }, () =>
      paintFace(canvas, params, size),
    ),
  );
  canvas.drawPath(top, createStrokePaint('#FFFFFF', 0.9, 0.22));
}
