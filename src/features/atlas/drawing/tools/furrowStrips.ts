import { BlendMode, type SkCanvas } from '@shopify/react-native-skia';

import {
  createDashedPaint,
  createFillPaint,
  createLinearGradient,
  createStrokePaint,
} from '../../../../components/drawing/paints';
import { DARK_COLORS } from '../../../../shared/theme/colors';
import { DEFAULT_DESIGN_PARAMS, type DesignParams } from '../../../dress/designParams';
import { paintStoneBody } from '../../../dress/drawing/paintStoneBody';
import { RADDLE_COLOR } from '../../../dress/drawing/stoneMaterials';
import { createFurrowPath } from '../../../dress/drawing/stonePaths';
import { calculateScale } from '../../../dress/drawing/stoneSpace';
import { buildHarpGeometry } from '../../../dress/geometry';
import { DESIGN_BOX, type Illustration } from '../illustration';
import { paintShadow } from '../shading';
import { createRectangle, paintTransformed } from '../shapes';
import { paintQuill } from './paintQuill';
import { paintBoard } from './wood';

const PARAMS: DesignParams = { ...DEFAULT_DESIGN_PARAMS, diameterIn: 36, eyeIn: 8, draftIn: 3 };
const LAND_WIDTH_IN = 2;
const FURROW_OFFSETS_IN = [3, 6, 9, 12];
const MARKED_HARP_INDEXES = [-2, -1, 1, 2, 3, 4, 5];
const STONE_SIZE = 344;
const STONE_CENTER = { x: 180, y: 228, angleDeg: -22 };
const UNITS_PER_INCH = calculateScale(PARAMS.diameterIn, STONE_SIZE);

/** Paints an uncut face with its furrows outlined. Harp 0, under the strips, is not yet marked. */
function paintMarkedStone(canvas: SkCanvas): void {
  const geometry = buildHarpGeometry(PARAMS);
  const furrows = FURROW_OFFSETS_IN.map((offsetIn) => createFurrowPath(PARAMS, geometry, offsetIn));

  paintStoneBody(canvas, PARAMS, STONE_SIZE, () => {
    for (const harpIndex of MARKED_HARP_INDEXES) {
      paintTransformed(canvas, { angleDeg: (360 * harpIndex) / PARAMS.harps }, () => {
        for (const furrow of furrows) {
          canvas.drawPath(furrow, createFillPaint(RADDLE_COLOR, 0.12));
          canvas.drawPath(furrow, createStrokePaint(RADDLE_COLOR, 0.11, 0.85));
        }
      });
    }
  });
}

function paintStrip(
  canvas: SkCanvas,
  offsetIn: number,
  widthIn: number,
  length: number,
  colors: readonly string[],
): void {
  const width = widthIn * UNITS_PER_INCH;
  const y = -offsetIn * UNITS_PER_INCH - width;
  const edge = createRectangle(-8, y, length, width);
  paintShadow(canvas, edge, 3);
  canvas.drawPath(edge, createFillPaint('#4E2C12'));
  paintBoard(canvas, createRectangle(-8, y - 1, length, width - 1), colors);
}

/** Makes the current layer transparent toward the bottom of the design box. */
function fadeLayer(canvas: SkCanvas): void {
  const fade = createFillPaint(
    createLinearGradient({ x: 0, y: 226 }, { x: 0, y: DESIGN_BOX.height - 8 }, [
      [0, '#000000'],
      [1, '#00000000'],
    ]),
  );
  fade.setBlendMode(BlendMode.DstIn);
  canvas.drawPaint(fade);
}

export const FURROW_STRIPS: Illustration = {
  thumbnailCrop: { x: 134, y: 50, size: 226 },
  paintSubject: (canvas) => {
    canvas.saveLayer();
    paintTransformed(canvas, STONE_CENTER, () => {
      paintTransformed(canvas, { x: -STONE_SIZE / 2, y: -STONE_SIZE / 2 }, () =>
        paintMarkedStone(canvas),
      );
      canvas.drawCircle(
        0,
        0,
        PARAMS.draftIn * UNITS_PER_INCH,
        createDashedPaint(DARK_COLORS.accent, 1.4),
      );
      paintStrip(canvas, PARAMS.draftIn + PARAMS.furrowWidthIn, LAND_WIDTH_IN, 192, [
        '#B9773E',
        '#8F5426',
      ]);
      paintStrip(canvas, PARAMS.draftIn, PARAMS.furrowWidthIn, 202, ['#EDC17E', '#CF9650']);
    });
    fadeLayer(canvas);
    canvas.restore();
    paintTransformed(canvas, { x: 218, y: 150, angleDeg: 12, scale: 0.92 }, () => {
      paintQuill(canvas);
      canvas.drawLine(0, -1, 0, -10, createStrokePaint(RADDLE_COLOR, 3));
    });
  },
  labels: [
    { text: 'Land strip', x: 316, y: 68, target: { x: 296, y: 130 } },
    { text: 'Furrow strip', x: 296, y: 288, target: { x: 270, y: 156 } },
    { text: 'Marked furrow', x: 62, y: 44, target: { x: 94, y: 112 } },
    { text: 'Draft circle', x: 110, y: 288, target: { x: 158, y: 245 } },
  ],
};
