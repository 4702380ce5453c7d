import type { SkCanvas } from '@shopify/react-native-skia';

import { createFillPaint } from '../../../components/drawing/paints';
import { convertToRadians } from '../../../shared/math';
import { fillAcross } from '../../atlas/drawing/shading';
import { createEllipse, paintTransformed, parsePath } from '../../atlas/drawing/shapes';
import { paintStoneFace } from '../../dress/drawing/paintStoneFace';
import { cachePainter } from './cachePainter';
import { FACE_PARAMS } from './faceRegions';
import { IRON_SHADING } from './iron';
import { paintStoneSection } from './stoneSection';

export const STONE_RADIUS = 66;
export const VIEW_ELEVATION_DEG = 19;

const STONE_THICKNESS = 28;
const EYE_RADIUS = (STONE_RADIUS * FACE_PARAMS.eyeIn) / FACE_PARAMS.diameterIn;

function paintEye(canvas: SkCanvas): void {
  fillAcross(canvas, createEllipse(0, 0, EYE_RADIUS), ['#0E0B08', '#241E15', '#5E5341']);
}

const paintFace = cachePainter((canvas) => {
  paintEye(canvas);
  paintTransformed(canvas, { x: -STONE_RADIUS, y: -STONE_RADIUS }, () =>
    paintStoneFace(canvas, FACE_PARAMS, 2 * STONE_RADIUS),
  );
});

const paintBack = cachePainter((canvas) => {
  const back = createEllipse(0, 0, STONE_RADIUS);
  paintStoneSection(canvas, back, ['#FFFAEE70', '#FFFAEE40']);
  canvas.drawPath(back, createFillPaint('#2A1E0C', 0.08));
  paintEye(canvas);
});

/** Paints a stone centered on the origin. It is face down at a tiltDeg of 0 and face up at 180. */
export function paintTiltedStone(canvas: SkCanvas, tiltDeg: number): void {
  const viewAngleRad = convertToRadians(tiltDeg - VIEW_ELEVATION_DEG);
  const isFaceVisible = Math.sin(viewAngleRad) > 0;
  const scaleY = Math.abs(Math.sin(viewAngleRad));
  const nearY = ((isFaceVisible ? 1 : -1) * STONE_THICKNESS * Math.cos(viewAngleRad)) / 2;
  const radii = `${STONE_RADIUS} ${STONE_RADIUS * scaleY}`;
  const sweepFlag = nearY > 0 ? 1 : 0;

  /** Returns the path data of the visible side, within fraction of the half-thickness of its middle. */
  const buildBandData = (fraction: number): string =>
    `M${-STONE_RADIUS} ${nearY * fraction} a${radii} 0 0 ${sweepFlag} ${2 * STONE_RADIUS} 0 ` +
    `V${-nearY * fraction} a${radii} 0 0 ${1 - sweepFlag} ${-2 * STONE_RADIUS} 0 Z`;

  const side = parsePath(buildBandData(1));
  paintStoneSection(canvas, side, ['#2A1E0C20', '#2A1E0C30']);
  fillAcross(canvas, side, ['#00000059', '#00000008', '#00000030', '#00000060', '#000000A0']);
  fillAcross(canvas, parsePath(buildBandData(0.24)), IRON_SHADING);
  paintTransformed(canvas, { y: nearY, scaleY }, () =>
    (isFaceVisible ? paintFace : paintBack)(canvas),
  );
}
