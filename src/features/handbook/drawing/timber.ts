import type { SkCanvas, SkPoint } from '@shopify/react-native-skia';

import { createFillPaint, createStrokePaint } from '../../../components/drawing/paints';
import { convertToDegrees } from '../../../shared/math';
import { rotatePoint } from '../../atlas/drawing/dresses/furrowCurves';
import { fillDown } from '../../atlas/drawing/shading';
import { createRectangle, paintClipped, paintTransformed } from '../../atlas/drawing/shapes';
import { paintBoard } from '../../atlas/drawing/tools/wood';
import { cachePainter } from './cachePainter';

const paintWood = cachePainter((canvas) =>
  paintBoard(canvas, createRectangle(-2, -2, 364, 44), ['#DDAC6E', '#C48C50', '#B07840']),
);

/** Paints a wooden rectangle at the origin, darkened by shade from 0 to 1. */
function paintWoodFace(canvas: SkCanvas, length: number, width: number, shade: number): void {
  const outline = createRectangle(0, 0, length, width);
  paintClipped(canvas, outline, () => paintWood(canvas));
  canvas.drawPath(outline, createFillPaint('#241004', shade));
  canvas.drawPath(outline, createStrokePaint('#FFE9C4', 0.6, 0.3));
}

/** Paints a timber in elevation, with its center line from start to end. */
export function paintTimber(
  canvas: SkCanvas,
  start: SkPoint,
  end: SkPoint,
  width: number,
  shade = 0.15,
): void {
  const length = Math.hypot(end.x - start.x, end.y - start.y);
  const angleDeg = convertToDegrees(Math.atan2(end.y - start.y, end.x - start.x));
  paintTransformed(canvas, { ...start, angleDeg }, () => {
    canvas.translate(0, -width / 2);
    paintWoodFace(canvas, length, width, shade);
    fillDown(canvas, createRectangle(0, 0, length, width), [
      '#FFE9C42A',
      '#00000000',
      '#00000014',
      '#00000070',
    ]);
  });
}

/** A horizontal beam that turns about a vertical axis, in an oblique view. */
export interface Beam {
  /** The point at which the axis meets the top face. */
  pivot: SkPoint;
  /** 0 points right and 90 points toward the viewer. */
  angleDeg: number;
  /** The distances of the two ends from pivot. */
  start: number;
  end: number;
  width: number;
  height: number;
  foreshortening: number;
}

/** Returns the point at the given distances along and across the top of beam. */
export function locateOnBeam(beam: Beam, along: number, across = 0): SkPoint {
  const { x, y } = rotatePoint({ x: along, y: across }, beam.angleDeg);
  return { x: beam.pivot.x + x, y: beam.pivot.y + y * beam.foreshortening };
}

/** Returns the corners of the top of beam, clockwise on screen. */
export function listBeamCorners(beam: Beam): [SkPoint, SkPoint, SkPoint, SkPoint] {
  const halfWidth = beam.width / 2;
  return [
    locateOnBeam(beam, beam.start, -halfWidth),
    locateOnBeam(beam, beam.end, -halfWidth),
    locateOnBeam(beam, beam.end, halfWidth),
    locateOnBeam(beam, beam.start, halfWidth),
  ];
}

/** paintSideOverlay draws on each visible side, which is a rectangle of length at the origin. */
export function paintBeam(
  canvas: SkCanvas,
  beam: Beam,
  paintSideOverlay?: (length: number) => void,
): void {
  const corners = listBeamCorners(beam);
  const beamLength = beam.end - beam.start;

  corners.forEach((corner, index) => {
    const nextCorner = corners[index + 1] ?? corners[0];
    const isFacingViewer = nextCorner.x < corner.x;
    if (!isFacingViewer) return;
    const length = index % 2 === 0 ? beamLength : beam.width;
    const axis = { x: (nextCorner.x - corner.x) / length, y: (nextCorner.y - corner.y) / length };
    canvas.save();
    canvas.concat([axis.x, 0, corner.x, axis.y, 1, corner.y, 0, 0, 1]);
    paintWoodFace(canvas, length, beam.height, 0.34 + (0.2 * axis.y) / beam.foreshortening);
    paintSideOverlay?.(length);
    canvas.restore();
  });

  paintTransformed(canvas, { ...beam.pivot, scaleY: beam.foreshortening }, () => {
    canvas.rotate(beam.angleDeg, 0, 0);
    canvas.translate(beam.start, -beam.width / 2);
    paintWoodFace(canvas, beamLength, beam.width, 0);
  });
}
