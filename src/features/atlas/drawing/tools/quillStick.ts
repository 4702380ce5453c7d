import type { SkCanvas } from '@shopify/react-native-skia';

import {
  createDashedPaint,
  createFillPaint,
  createNoisePaint,
} from '../../../../components/drawing/paints';
import { DARK_COLORS } from '../../../../shared/theme/colors';
import { DEFAULT_DESIGN_PARAMS } from '../../../dress/designParams';
import type { Illustration } from '../illustration';
import {
  createCylinderSide,
  createCylinderTop,
  paintObliqueStone,
  type Cylinder,
} from '../perspective';
import { createBlurPaint, fillAcross } from '../shading';
import {
  createEllipse,
  createRectangle,
  paintClipped,
  paintTransformed,
  parsePath,
} from '../shapes';
import { paintQuill } from './paintQuill';
import { paintBoard } from './wood';

const STONE: Cylinder = { x: 168, y: 170, radius: 146, height: 28 };
const SPINDLE: Cylinder = { x: STONE.x, y: 132, radius: 13, height: 40 };
const QUILL_POINT = { x: 298, y: 184 };
const QUILL_HOLE_Y = 146;
const IRON_COLORS = ['#495158', '#C4CDD4', '#7B858D', '#3B4248', '#22272B'];

function paintSpindle(canvas: SkCanvas): void {
  paintBoard(canvas, createCylinderTop({ ...SPINDLE, y: 173, radius: 25 }), ['#2E1A0C', '#7A5029']);
  fillAcross(canvas, createCylinderSide(SPINDLE), IRON_COLORS);
  canvas.drawPath(createCylinderSide(SPINDLE), createNoisePaint(0.5, 0.4));
}

/** The origin is the center of the mortise, and x runs along the stick. */
function paintStick(canvas: SkCanvas): void {
  canvas.drawPath(parsePath('M14 38 L142 41 V48 L14 58 Z'), createBlurPaint('#000000', 4, 0.42));
  paintBoard(canvas, parsePath('M-30 13 L144 5 V13 L-29 23 Z'), ['#9A6633', '#653C19']);
  paintBoard(canvas, parsePath('M-26 -14 L143 -5 Q147 0 144 5 L-30 13 Q-34 0 -26 -14 Z'), [
    '#EDC68C',
    '#CF9A5A',
  ]);
}

/** The squared top of the spindle, with the origin at the center of the mortise. */
function paintSpindleHead(canvas: SkCanvas): void {
  canvas.drawPath(parsePath('M-13 5 L-8 -7 L14 -5 L10 8 Z'), createFillPaint('#2A170A'));
  fillAcross(canvas, parsePath('M-11 4 L-9 -18 L7 -16 L8 6 Z'), ['#A9B3BB', '#68727A']);
  fillAcross(canvas, parsePath('M8 6 L7 -16 L11 -24 L12 -4 Z'), ['#3B4248', '#2A2F34']);
  fillAcross(canvas, parsePath('M-9 -18 L-5 -26 L11 -24 L7 -16 Z'), ['#DDE4E9', '#98A3AC']);
  fillAcross(canvas, parsePath('M-4 -21 C-4 -42 6 -42 6 -21 Q1 -17 -4 -21 Z'), IRON_COLORS);
}

export const QUILL_STICK: Illustration = {
  thumbnailCrop: { x: 116, y: 24, size: 220 },
  paintSubject: (canvas) => {
    const mortise = { x: SPINDLE.x, y: 128 };
    const paintStandingQuill = (): void =>
      paintTransformed(canvas, QUILL_POINT, () => paintQuill(canvas));

    paintObliqueStone(canvas, STONE, { ...DEFAULT_DESIGN_PARAMS, stoneType: 'cullin' });
    canvas.drawPath(
      createCylinderTop({ ...STONE, radius: 132.5 }),
      createDashedPaint(DARK_COLORS.accent, 1.6),
    );
    paintSpindle(canvas);
    paintStandingQuill();
    paintTransformed(canvas, { ...mortise, angleDeg: 8 }, () => paintStick(canvas));
    paintTransformed(canvas, mortise, () => paintSpindleHead(canvas));
    // The quill passes through the stick, so the part above its hole is repainted in front.
    canvas.drawPath(createEllipse(QUILL_POINT.x, QUILL_HOLE_Y, 3.6, 2), createFillPaint('#2A170A'));
    paintClipped(
      canvas,
      createRectangle(QUILL_POINT.x - 4, QUILL_HOLE_Y - 9, 8, 10),
      paintStandingQuill,
    );
  },
  labels: [
    { text: 'Spindle', x: 112, y: 62, anchor: 'end', target: { x: 166, y: 118 } },
    { text: 'Tapered stick', x: 214, y: 62, target: { x: 228, y: 136 } },
    { text: 'Quill', x: 258, y: 28, anchor: 'end', target: { x: 300, y: 76 } },
    { text: 'Path of the quill', x: 58, y: 288, target: { x: 84, y: 227.5 } },
    { text: 'Bed stone', x: 310, y: 284, target: { x: 268, y: 244 } },
  ],
};
