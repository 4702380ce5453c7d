import type { SkCanvas, SkPoint } from '@shopify/react-native-skia';

import { createStrokePaint } from '../../../components/drawing/paints';
import { convertToRadians } from '../../../shared/math';
import type { Illustration } from '../../atlas/drawing/illustration';
import { createBlurPaint, fillAcross } from '../../atlas/drawing/shading';
import {
  createEllipse,
  createRectangle,
  paintClipped,
  paintTransformed,
  parsePath,
} from '../../atlas/drawing/shapes';
import { cachePainter } from './cachePainter';
import { paintFloorboards } from './floorboards';
import { interpolateKeyframes } from './interpolateKeyframes';
import { IRON_SHADING, paintIronBar } from './iron';
import { paintTiltedStone, STONE_RADIUS, VIEW_ELEVATION_DEG } from './tiltedStone';
import { locateOnBeam, paintBeam, paintTimber, type Beam } from './timber';

const ARM_REACH = 104;
const SCREW_LENGTH = 88;
const BAIL_HEIGHT = 78;
const MAX_LIFT = 40;

/** The distance from the top of the arm to the center of the runner, before it is lifted. */
const RUNNER_DROP = 148;

/** The arm when its screw is over the spindle. */
const RESTING_ARM: Beam = {
  pivot: { x: 180, y: 50 },
  angleDeg: 155,
  start: 4,
  end: ARM_REACH + 14,
  width: 15,
  height: 17,
  foreshortening: Math.sin(convertToRadians(VIEW_ELEVATION_DEG)),
};
const RESTING_NUT = locateOnBeam(RESTING_ARM, ARM_REACH);
const BED_CENTER = { x: RESTING_NUT.x, y: RESTING_NUT.y + RUNNER_DROP + 28 };

const paintPostAndBed = cachePainter((canvas) => {
  paintFloorboards(canvas, 206);
  canvas.drawPath(createEllipse(186, 238, 20, 6), createBlurPaint('#000000', 4, 0.7));
  paintTimber(canvas, { x: 187, y: 236 }, { x: 187, y: 0 }, 8, 0.55);
  paintTimber(canvas, { x: 177, y: 238 }, { x: 177, y: 0 }, 16);
  for (const y of [14, 222]) fillAcross(canvas, createRectangle(168, y, 24, 6), IRON_SHADING);
  canvas.drawPath(
    createEllipse(BED_CENTER.x + 5, BED_CENTER.y + 16, 70, 23),
    createBlurPaint('#000000', 4, 0.7),
  );
  paintTransformed(canvas, BED_CENTER, () => {
    paintTiltedStone(canvas, 180);
    const spindle = parsePath('M-4 -9.7 L-2.5 -29 Q0 -33 2.5 -29 L4 -9.7 Z');
    fillAcross(canvas, spindle, IRON_SHADING);
  });
});

/** The origin is the lower end of the screw. */
const paintScrew = cachePainter((canvas) => {
  fillAcross(canvas, createRectangle(-3, -SCREW_LENGTH, 6, SCREW_LENGTH), IRON_SHADING);
  for (let y = 2 - SCREW_LENGTH; y < -8; y += 3) {
    canvas.drawLine(-3.6, y + 1.2, 3.6, y, createStrokePaint('#C4CCD2', 0.9, 0.7));
  }
});

/** The origin is the center of the runner. */
const paintBails = cachePainter((canvas) => {
  for (const sign of [-1, 1]) {
    const x = sign * (STONE_RADIUS + 5);
    paintIronBar(canvas, parsePath(`M${x - 5 * sign} 0 h${10 * sign}`), 4);
    paintIronBar(
      canvas,
      parsePath(`M0 ${-BAIL_HEIGHT} C${0.7 * x} ${-BAIL_HEIGHT} ${x} -48 ${x} 3`),
      5,
    );
  }
  paintIronBar(canvas, createEllipse(0, -BAIL_HEIGHT - 1, 4, 5), 3.5);
});

function paintArmAndScrew(canvas: SkCanvas, arm: Beam, nut: SkPoint, lift: number): void {
  const braceTop = locateOnBeam(arm, 46);
  const braceFoot = locateOnBeam(arm, 6);
  const handle = { x: 19 * Math.cos(lift / 3.2), y: 6 * Math.sin(lift / 3.2) };
  const paintRaisedScrew = (): void =>
    paintTransformed(canvas, { x: nut.x, y: nut.y + RUNNER_DROP - BAIL_HEIGHT - lift }, () =>
      paintScrew(canvas),
    );

  paintTimber(
    canvas,
    { x: braceFoot.x, y: braceFoot.y + 58 },
    { x: braceTop.x, y: braceTop.y + 12 },
    10,
    0.4,
  );
  paintRaisedScrew();
  paintBeam(canvas, arm);
  // The screw passes through the arm, so the part above the arm is painted again.
  paintClipped(canvas, createRectangle(nut.x - 6, 0, 12, nut.y), paintRaisedScrew);
  paintIronBar(
    canvas,
    parsePath(
      `M${nut.x - handle.x} ${nut.y - 5 - handle.y} L${nut.x + handle.x} ${nut.y - 5 + handle.y}`,
    ),
    3.6,
  );
  fillAcross(canvas, createRectangle(nut.x - 6, nut.y - 9, 12, 9), IRON_SHADING);
}

/** Draws a crane that lifts the runner, swings it and turns it over, in thirds of progress. */
export function createCraneIllustration(progress: number): Illustration {
  const lift = interpolateKeyframes(progress, [0, 0], [1 / 3, MAX_LIFT]);
  const angleDeg = interpolateKeyframes(
    progress,
    [1 / 3, RESTING_ARM.angleDeg],
    [2 / 3, 180 - RESTING_ARM.angleDeg],
  );
  const tiltDeg = interpolateKeyframes(progress, [2 / 3, 0], [1, 180]);
  const arm = { ...RESTING_ARM, angleDeg };
  const nut = locateOnBeam(arm, ARM_REACH);
  const runner = { x: nut.x, y: nut.y + RUNNER_DROP - lift };
  const shadowY = nut.y + RUNNER_DROP + interpolateKeyframes(progress, [1 / 3, 15], [0.5, 42]);
  const outwardSign = angleDeg > 90 ? -1 : 1;

  return {
    thumbnailCrop: { x: 110, y: 10, size: 256 },
    paintSubject: (canvas) => {
      paintPostAndBed(canvas);
      canvas.drawPath(
        createEllipse(runner.x, shadowY, 60, 17),
        createBlurPaint('#000000', 6, 0.45),
      );
      paintArmAndScrew(canvas, arm, nut, lift);
      paintTransformed(canvas, runner, () => {
        paintTiltedStone(canvas, tiltDeg);
        paintBails(canvas);
      });
    },
    labels: [
      { text: 'Screw', x: nut.x + 50 * outwardSign, y: 22, target: { x: nut.x, y: nut.y - 15 } },
      {
        text: 'Bails',
        x: runner.x + 62 * outwardSign,
        y: runner.y - 88,
        target: { x: runner.x + 54 * outwardSign, y: runner.y - 53 },
      },
      { text: 'Bed stone', x: 40, y: 288, target: { x: 56, y: 266 } },
      {
        text: 'Runner',
        x: Math.max(runner.x + 30, 196),
        y: 288,
        target: { x: runner.x + 46, y: runner.y + 14 },
      },
    ],
  };
}
