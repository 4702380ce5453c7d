import { ClipOp, Skia, type SkCanvas, type SkPath } from '@shopify/react-native-skia';

interface Transform {
  x?: number;
  y?: number;
  angleDeg?: number;
  scale?: number;
  /** Defaults to scale. */
  scaleY?: number;
}

/** Runs paintContent with the origin at (x, y), rotated clockwise by angleDeg and scaled. */
export function paintTransformed(
  canvas: SkCanvas,
  { x = 0, y = 0, angleDeg = 0, scale = 1, scaleY = scale }: Transform,
  paintContent: () => void,
): void {
  canvas.save();
  canvas.translate(x, y);
  canvas.rotate(angleDeg, 0, 0);
  canvas.scale(scale, scaleY);
  paintContent();
  canvas.restore();
}

export function paintClipped(canvas: SkCanvas, clip: SkPath, paintContent: () => void): void {
  canvas.save();
  canvas.clipPath(clip, ClipOp.Intersect, true);
  paintContent();
  canvas.restore();
}

/** pathData is in SVG syntax. */
export function parsePath(pathData: string): SkPath {
  const path = Skia.Path.MakeFromSVGString(pathData);
  if (path === null) throw new SyntaxError(`pathData "${pathData}" is not valid SVG path data`);
  return path;
}

export function createEllipse(x: number, y: number, radiusX: number, radiusY = radiusX): SkPath {
  const bounds = Skia.XYWHRect(x - radiusX, y - radiusY, 2 * radiusX, 2 * radiusY);
  return Skia.PathBuilder.Make().addOval(bounds).detach();
}

export function createRectangle(x: number, y: number, width: number, height: number): SkPath {
  return Skia.PathBuilder.Make()
    .addRect(Skia.XYWHRect(x, y, width, height))
    .detach();
}
