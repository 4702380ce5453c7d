import type { SkCanvas, SkPoint } from '@shopify/react-native-skia';

import {
  createFillPaint,
  createPolyline,
  createRadialGradient,
  createStrokePaint,
} from '../../../components/drawing/paints';
import { DARK_COLORS, PANEL_COLOR } from '../../../shared/theme/colors';
import { DESIGN_BOX, type Illustration, type PartLabel } from './illustration';
import { paintTransformed } from './shapes';

/** Lightens the middle of the panel, so that cast shadows are visible on it. */
function paintBackdrop(canvas: SkCanvas): void {
  const { width, height } = DESIGN_BOX;
  const glow = createRadialGradient({ x: 0, y: 0 }, width / 2, [
    [0, '#9AA7B03A'],
    [0.5, '#9AA7B024'],
    [0.8, '#9AA7B00A'],
    [1, '#9AA7B000'],
  ]);
  paintTransformed(canvas, { x: width / 2, y: height / 2, scaleY: height / width }, () =>
    canvas.drawCircle(0, 0, width / 2, createFillPaint(glow)),
  );
}

function buildLeaderPoints({ x, y, anchor, target }: PartLabel): SkPoint[] {
  if (anchor === undefined) return [{ x, y: y + 10 * Math.sign(target.y - y) }, target];
  const direction = anchor === 'start' ? -1 : 1;
  return [{ x: x + 5 * direction, y }, { x: x + 18 * direction, y }, target];
}

function paintLeader(canvas: SkCanvas, label: PartLabel): void {
  const line = createPolyline(buildLeaderPoints(label));
  const { x, y } = label.target;
  canvas.drawPath(line, createStrokePaint(PANEL_COLOR, 2.4, 0.5));
  canvas.drawCircle(x, y, 3.2, createFillPaint(PANEL_COLOR, 0.85));
  canvas.drawPath(line, createStrokePaint(DARK_COLORS.text, 0.9, 0.8));
  canvas.drawCircle(x, y, 1.9, createFillPaint(DARK_COLORS.text));
}

/** Paints the subject and the leader lines of its labels, scaled to width. */
export function paintIllustration(
  canvas: SkCanvas,
  illustration: Illustration,
  width: number,
): void {
  paintTransformed(canvas, { scale: width / DESIGN_BOX.width }, () => {
    paintBackdrop(canvas);
    illustration.paintSubject(canvas, true);
    for (const label of illustration.labels) paintLeader(canvas, label);
  });
}

/** Paints thumbnailCrop in a square of size. */
export function paintThumbnail(canvas: SkCanvas, illustration: Illustration, size: number): void {
  const crop = illustration.thumbnailCrop;
  const scale = size / crop.size;
  paintTransformed(canvas, { x: -crop.x * scale, y: -crop.y * scale, scale }, () =>
    illustration.paintSubject(canvas, false),
  );
}
