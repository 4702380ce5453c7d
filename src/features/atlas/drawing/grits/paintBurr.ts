import type { SkCanvas, SkPoint } from '@shopify/react-native-skia';

import {
  createFillPaint,
  createNoisePaint,
  createPolygon,
  createStrokePaint,
} from '../../../../components/drawing/paints';
import type { DesignParams } from '../../../dress/designParams';
import { paintStoneBody } from '../../../dress/drawing/paintStoneBody';
import { rotatePoint } from '../dresses/furrowCurves';
import { createCylinderSide, FORESHORTENING } from '../perspective';
import { fillAcross, paintShadow } from '../shading';
import { GRIT_STONE } from './paintGrit';

const OUTER_BLOCK_COLORS = [
  '#E4DCC9',
  '#C9BB9C',
  '#D5D4CB',
  '#DFCDA4',
  '#C0C3C0',
  '#E8E0CE',
  '#CDB88F',
  '#D6CFBF',
];
const INNER_BLOCK_COLORS = ['#CDBF9F', '#E2D8C2', '#C6BEAE', '#E0D2B2'];
const FIRST_JOINT_DEG = 14;
const BLOCK_ANGLE_DEG = 360 / OUTER_BLOCK_COLORS.length;
const INNER_RADIUS_IN = 13.5;

function locateJoint(radius: number, jointIndex: number): SkPoint {
  return rotatePoint({ x: radius, y: 0 }, FIRST_JOINT_DEG + jointIndex * BLOCK_ANGLE_DEG);
}

/** Paints an undressed face of twelve blocks in a square of size. */
export function paintBurrFace(canvas: SkCanvas, params: DesignParams, size: number): void {
  const outerBlocks = OUTER_BLOCK_COLORS.map((color, index) => ({
    color,
    outline: createPolygon([
      locateJoint(INNER_RADIUS_IN, index),
      locateJoint(params.diameterIn, index),
      locateJoint(params.diameterIn, index + 1),
      locateJoint(INNER_RADIUS_IN, index + 1),
    ]),
  }));
  const innerBlocks = INNER_BLOCK_COLORS.map((color, index) => ({
    color,
    outline: createPolygon([
      { x: 0, y: 0 },
      ...[0, 1, 2].map((step) => locateJoint(INNER_RADIUS_IN, 2 * index + step)),
    ]),
  }));

  paintStoneBody(canvas, params, size, () => {
    const blocks = [...outerBlocks, ...innerBlocks];
    for (const { outline, color } of blocks) canvas.drawPath(outline, createFillPaint(color));
    for (const { outline } of blocks) canvas.drawPath(outline, createStrokePaint('#6B5D45', 0.6));
    for (const { outline } of blocks) canvas.drawPath(outline, createStrokePaint('#EFE9DC', 0.22));
  });
}

/** Paints the joints between blocks on the side of GRIT_STONE, and two riveted hoops over them. */
export function paintBurrSide(canvas: SkCanvas): void {
  const { x, y, radius, height } = GRIT_STONE;
  const locateOnRim = (jointIndex: number): SkPoint => {
    const point = locateJoint(radius, jointIndex);
    return { x: x + point.x, y: y - point.y * FORESHORTENING };
  };

  for (const joint of [4, 5, 6, 7].map(locateOnRim)) {
    canvas.drawLine(
      joint.x,
      joint.y,
      joint.x,
      joint.y + height,
      createStrokePaint('#4A3F2D', 1.6, 0.7),
    );
  }
  for (const depth of [10, 34]) {
    const hoop = createCylinderSide({ x, y: y + depth, radius, height: 11 });
    paintShadow(canvas, hoop, 1.6);
    fillAcross(canvas, hoop, ['#33373B', '#858D93', '#4E5256', '#453A33', '#26292C', '#17191B']);
    canvas.drawPath(hoop, createNoisePaint(0.3, 0.6));
    canvas.drawPath(hoop, createStrokePaint('#C9D0D5', 0.5, 0.35));
    for (const rivet of [4.72, 4.82, 5.5].map(locateOnRim)) {
      canvas.drawCircle(rivet.x + 0.6, rivet.y + depth + 7, 2.3, createFillPaint('#17191B'));
      canvas.drawCircle(rivet.x, rivet.y + depth + 6.3, 1.7, createFillPaint('#A9B0B5'));
    }
  }
}
