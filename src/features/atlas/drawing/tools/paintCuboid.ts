import type { SkCanvas, SkPath, SkPoint } from '@shopify/react-native-skia';

import { createPolygon } from '../../../../components/drawing/paints';
import { paintShadow } from '../shading';
import { createRectangle } from '../shapes';

const LENGTH_AXIS = { x: 0.96, y: -0.26 };
const WIDTH_AXIS = { x: 0.5, y: 0.56 };
const HEIGHT_AXIS = { x: 0, y: 1 };

/** A box that recedes to the right. (x, y) is the far left corner of its top. */
export interface Cuboid {
  x: number;
  y: number;
  length: number;
  width: number;
  height: number;
}

/** Receives a face as a rectangle at the origin, with the canvas skewed into its plane. */
type FacePainter = (face: SkPath) => void;

/** Returns the point at the given distances along and across the top of cuboid. */
export function locateOnTop(cuboid: Cuboid, along: number, across: number): SkPoint {
  return {
    x: cuboid.x + along * LENGTH_AXIS.x + across * WIDTH_AXIS.x,
    y: cuboid.y + along * LENGTH_AXIS.y + across * WIDTH_AXIS.y,
  };
}

export function paintCuboidShadow(canvas: SkCanvas, cuboid: Cuboid): void {
  const base = { ...cuboid, y: cuboid.y + cuboid.height };
  const { length, width } = cuboid;
  const corners = [
    locateOnTop(base, 0, 0),
    locateOnTop(base, length, 0),
    locateOnTop(base, length, width + 4),
    locateOnTop(base, 0, width + 4),
  ];
  paintShadow(canvas, createPolygon(corners), 6);
}

export function paintCuboid(
  canvas: SkCanvas,
  cuboid: Cuboid,
  painters: Record<'paintTop' | 'paintFront' | 'paintEnd', FacePainter>,
): void {
  const { length, width, height } = cuboid;
  const faces = [
    {
      origin: cuboid,
      xAxis: WIDTH_AXIS,
      yAxis: HEIGHT_AXIS,
      face: createRectangle(0, 0, width, height),
      paintFace: painters.paintEnd,
    },
    {
      origin: locateOnTop(cuboid, 0, width),
      xAxis: LENGTH_AXIS,
      yAxis: HEIGHT_AXIS,
      face: createRectangle(0, 0, length, height),
      paintFace: painters.paintFront,
    },
    {
      origin: cuboid,
      xAxis: LENGTH_AXIS,
      yAxis: WIDTH_AXIS,
      face: createRectangle(0, 0, length, width),
      paintFace: painters.paintTop,
    },
  ];
  for (const { origin, xAxis, yAxis, face, paintFace } of faces) {
    canvas.save();
    canvas.concat([xAxis.x, yAxis.x, origin.x, xAxis.y, yAxis.y, origin.y, 0, 0, 1]);
    paintFace(face);
    canvas.restore();
  }
}
