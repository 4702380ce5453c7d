import initializeCanvasKit, { type Canvas, type CanvasKit } from 'canvaskit-wasm';
import { writeFileSync } from 'node:fs';

import { buildHarpGeometry } from '../../src/features/dress/geometry';
import { PANEL_COLOR } from '../../src/shared/theme/colors';
import { buildDesignParams } from '../../test/builders/designs';

const IMAGE_SIZE_PX = 1024;
const ICON_PARAMS = buildDesignParams({ eyeIn: 13, furrowsPerHarp: 3, furrowWidthIn: 1.15 });
const RED_HARP_COLOR = '#D9532F';
const HARP_COLORS = { even: '#EFE7D4', odd: '#CFC2A6' };

// Android masks an adaptive icon to as little as the central 61% of its width.
const IMAGES = [
  { filePath: 'assets/icon.png', stoneFraction: 0.78, isOpaque: true },
  { filePath: 'assets/adaptive-icon.png', stoneFraction: 0.54, isOpaque: false },
  { filePath: 'assets/splash.png', stoneFraction: 0.98, isOpaque: false },
];

/** Paints the lands only, so that the alpha channel alone works as Android's monochrome icon. */
function paintLands(canvasKit: CanvasKit, canvas: Canvas): void {
  const { diameterIn, eyeIn, draftIn, harps, furrowWidthIn } = ICON_PARAMS;
  const { furrows, landWidthIn } = buildHarpGeometry(ICON_PARAMS);
  const createCircle = (diameter: number): Float32Array =>
    canvasKit.RRectXY(
      canvasKit.XYWHRect(-diameter / 2, -diameter / 2, diameter, diameter),
      diameter,
      diameter,
    );
  const paint = new canvasKit.Paint();
  paint.setAntiAlias(true);

  canvas.clipRRect(createCircle(diameterIn), canvasKit.ClipOp.Intersect, true);
  canvas.clipRRect(createCircle(eyeIn), canvasKit.ClipOp.Difference, true);
  for (let harpIndex = 0; harpIndex < harps; harpIndex += 1) {
    const stoneColor = harpIndex % 2 === 0 ? HARP_COLORS.even : HARP_COLORS.odd;
    paint.setColor(canvasKit.parseColorString(harpIndex === 0 ? RED_HARP_COLOR : stoneColor));

    // Clips to the near side of the next harp's master, then rotates back to this harp.
    canvas.save();
    canvas.rotate(((harpIndex + 1) * 360) / harps, 0, 0);
    canvas.clipRect(
      [-diameterIn, -diameterIn, diameterIn, draftIn],
      canvasKit.ClipOp.Intersect,
      true,
    );
    canvas.rotate(-360 / harps, 0, 0);
    for (const { offsetIn } of furrows) {
      canvas.drawRect(
        canvasKit.XYWHRect(-diameterIn, offsetIn + furrowWidthIn, 2 * diameterIn, landWidthIn),
        paint,
      );
    }
    canvas.restore();
  }
}

async function generateIcons(): Promise<void> {
  const canvasKit = await initializeCanvasKit();
  for (const { filePath, stoneFraction, isOpaque } of IMAGES) {
    const surface = canvasKit.MakeSurface(IMAGE_SIZE_PX, IMAGE_SIZE_PX);
    if (surface === null) throw new Error(`Cannot allocate a surface for ${filePath}`);

    const canvas = surface.getCanvas();
    const scale = (IMAGE_SIZE_PX * stoneFraction) / ICON_PARAMS.diameterIn;
    canvas.clear(isOpaque ? canvasKit.parseColorString(PANEL_COLOR) : canvasKit.TRANSPARENT);
    canvas.translate(IMAGE_SIZE_PX / 2, IMAGE_SIZE_PX / 2);
    canvas.scale(scale, -scale);
    paintLands(canvasKit, canvas);

    const pngBytes = surface.makeImageSnapshot().encodeToBytes();
    if (pngBytes === null) throw new Error(`Cannot encode ${filePath}`);
    writeFileSync(filePath, pngBytes);
  }
}

void generateIcons();
