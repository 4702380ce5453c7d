import {
  BlendMode,
  PaintStyle,
  Skia,
  StrokeCap,
  StrokeJoin,
  TileMode,
  type SkPaint,
  type SkPath,
  type SkPoint,
  type SkShader,
} from '@shopify/react-native-skia';

/** A position from 0 to 1 along a gradient, and the CSS color at that position. */
export type GradientStop = readonly [position: number, color: string];

/** source is a CSS color or a shader. opacity multiplies the alpha of source. */
export function createFillPaint(source: string | SkShader, opacity = 1): SkPaint {
  const paint = Skia.Paint();
  if (typeof source === 'string') {
    paint.setColor(Skia.Color(source));
  } else {
    paint.setShader(source);
  }
  if (opacity !== 1) paint.setAlphaf(paint.getAlphaf() * opacity);
  return paint;
}

export function createStrokePaint(source: string | SkShader, width: number, opacity = 1): SkPaint {
  const paint = createFillPaint(source, opacity);
  paint.setStyle(PaintStyle.Stroke);
  paint.setStrokeWidth(width);
  paint.setStrokeCap(StrokeCap.Round);
  paint.setStrokeJoin(StrokeJoin.Round);
  return paint;
}

export function createDashedPaint(color: string, width: number, opacity = 1): SkPaint {
  const paint = createStrokePaint(color, width, opacity);
  paint.setPathEffect(Skia.PathEffect.MakeDash([width * 2.5, width * 3]));
  return paint;
}

/** Gray fractal noise in overlay mode. frequency is in cycles per canvas unit. */
export function createNoisePaint(frequency: number, opacity: number): SkPaint {
  const paint = createFillPaint(Skia.Shader.MakeFractalNoise(frequency, frequency, 3, 0, 0, 0));
  // Copies the red channel to red, green and blue, and sets alpha to opacity.
  const redChannelRow = [1, 0, 0, 0, 0];
  const matrix = [...redChannelRow, ...redChannelRow, ...redChannelRow, 0, 0, 0, 0, opacity];
  paint.setColorFilter(Skia.ColorFilter.MakeMatrix(matrix));
  paint.setBlendMode(BlendMode.Overlay);
  return paint;
}

export function createLinearGradient(
  start: SkPoint,
  end: SkPoint,
  stops: readonly GradientStop[],
): SkShader {
  const colors = stops.map(([, color]) => Skia.Color(color));
  const positions = stops.map(([position]) => position);
  return Skia.Shader.MakeLinearGradient(start, end, colors, positions, TileMode.Clamp);
}

export function createRadialGradient(
  center: SkPoint,
  radius: number,
  stops: readonly GradientStop[],
): SkShader {
  const colors = stops.map(([, color]) => Skia.Color(color));
  const positions = stops.map(([position]) => position);
  return Skia.Shader.MakeRadialGradient(center, radius, colors, positions, TileMode.Clamp);
}

export function createPolygon(points: SkPoint[]): SkPath {
  return Skia.PathBuilder.Make().addPoly(points, true).detach();
}

export function createPolyline(points: SkPoint[]): SkPath {
  return Skia.PathBuilder.Make().addPoly(points, false).detach();
}
