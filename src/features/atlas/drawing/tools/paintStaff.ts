import type { SkCanvas, SkPath } from '@shopify/react-native-skia';

import {
  createFillPaint,
  createNoisePaint,
  createStrokePaint,
} from '../../../../components/drawing/paints';
import { DEFAULT_DESIGN_PARAMS } from '../../../dress/designParams';
import { RADDLE_COLOR } from '../../../dress/drawing/stoneMaterials';
import type { Illustration } from '../illustration';
import { paintParticles } from '../particles';
import { createCylinderTop, paintObliqueStone, type Cylinder } from '../perspective';
import { createBlurPaint, fillAcross, fillDown, paintShadow } from '../shading';
import { createEllipse, paintClipped, paintTransformed, parsePath } from '../shapes';
import { locateOnTop, paintCuboid, paintCuboidShadow, type Cuboid } from './paintCuboid';
import { paintBoard, paintStreaks } from './wood';

const STONE: Cylinder = { x: 172, y: 146, radius: 142, height: 32 };
const STAFF: Cuboid = { x: 22, y: 130, length: 290, width: 28, height: 21 };
const HIGH_SPOTS = [
  { x: 128, y: 200, radius: 24 },
  { x: 204, y: 204, radius: 16 },
  { x: 268, y: 152, radius: 24 },
];

function paintHighSpots(canvas: SkCanvas): void {
  for (const { x, y, radius } of HIGH_SPOTS) {
    const spot = createEllipse(x, y, radius, radius * 0.42);
    canvas.drawPath(spot, createBlurPaint(RADDLE_COLOR, 3.5, 0.6));
    paintClipped(canvas, spot, () =>
      paintParticles(canvas, spot.getBounds(), [
        { color: '#A82C10B0', count: 70, maxRadius: 1.6, shape: 'angular', relief: 'flat' },
      ]),
    );
  }
}

function paintLaminatedBar(canvas: SkCanvas): void {
  const gluePaint = createStrokePaint('#3A1C08', 1, 0.65);
  const jointOffsets = [0.25, 0.5, 0.75].map((fraction) => fraction * STAFF.width);

  function paintRaddledFace(face: SkPath): void {
    fillDown(canvas, face, ['#D24A26', '#B4341A', '#842210']);
    paintStreaks(canvas, face, 0.85);
  }

  paintCuboidShadow(canvas, STAFF);
  paintCuboid(canvas, STAFF, {
    paintFront: paintRaddledFace,
    paintTop: (face) => {
      paintBoard(canvas, face, ['#B97F48', '#E0B074']);
      for (const y of jointOffsets) canvas.drawLine(0, y, STAFF.length, y, gluePaint);
    },
    paintEnd: (face) => {
      paintBoard(canvas, face, ['#A26C3A', '#74461F']);
      for (const x of jointOffsets) canvas.drawLine(x, 0, x, STAFF.height, gluePaint);
    },
  });
}

/** The origin is the center of the pot's mouth. */
function paintRaddlePot(canvas: SkCanvas): void {
  const body = parsePath('M-26 0 C-34 14 -32 34 -21 44 Q0 55 21 44 C32 34 34 14 26 0 Z');
  const mouth = createEllipse(0, 0, 26, 12);

  paintShadow(canvas, createEllipse(2, 40, 29, 11), 6);
  fillAcross(canvas, body, ['#8D7452', '#E4D2AE', '#BBA178', '#7C6444', '#40321F']);
  fillDown(canvas, body, ['#4A240CB0', '#4A240C10', '#00000000', '#00000060']);
  canvas.drawPath(body, createNoisePaint(0.5, 0.18));
  fillAcross(canvas, mouth, ['#2A130A', '#6E3A20']);
  paintClipped(canvas, mouth, () =>
    fillAcross(canvas, createEllipse(0, 6, 25, 11), ['#7C1E0C', RADDLE_COLOR, '#E2603A']),
  );
  paintTransformed(canvas, { x: 2, y: 5, angleDeg: -58 }, () => {
    paintBoard(canvas, parsePath('M18 -3.5 L60 -2.2 Q64 0 60 2.2 L18 3.5 Z'), [
      '#EBC58C',
      '#8A5A2C',
    ]);
    fillDown(canvas, parsePath('M-2 -6 L14 -4 V4 L2 6 Z'), ['#D9532E', '#701A0A']);
    fillDown(canvas, parsePath('M13 -4.4 H22 V4.4 H13 Z'), ['#8C969E', '#E4EAEE', '#495158']);
  });
  canvas.drawPath(mouth, createStrokePaint('#D5BF98', 3));
  canvas.drawPath(
    parsePath('M-17 7 Q-10 10 -4 10 Q-6 15 -8 17 Q-8 31 -11 30 Q-13 29 -13 16 Q-16 14 -17 7 Z'),
    createFillPaint('#B0321A'),
  );
}

export const PAINT_STAFF: Illustration = {
  thumbnailCrop: { x: 4, y: -12, size: 356 },
  paintSubject: (canvas) => {
    paintObliqueStone(canvas, STONE, DEFAULT_DESIGN_PARAMS);
    paintClipped(canvas, createCylinderTop(STONE), () => paintHighSpots(canvas));
    paintLaminatedBar(canvas);
    paintTransformed(canvas, { x: 304, y: 226 }, () => paintRaddlePot(canvas));
  },
  labels: [
    { text: 'Glued lengths', x: 62, y: 50, target: locateOnTop(STAFF, 60, 14) },
    { text: 'Painted face', x: 200, y: 28, target: { x: 226, y: 105 } },
    { text: 'High spot', x: 56, y: 272, target: { x: 124, y: 201 } },
    { text: 'Raddle', x: 240, y: 282, anchor: 'end', target: { x: 294, y: 230 } },
  ],
};
