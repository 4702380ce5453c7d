import { Skia, type SkCanvas, type SkPath, type SkPoint } from '@shopify/react-native-skia';

import { createPolygon, createStrokePaint } from '../../../components/drawing/paints';
import { createIndexes } from '../../../shared/math';
import { rotatePoint } from '../../atlas/drawing/dresses/furrowCurves';
import type { Illustration } from '../../atlas/drawing/illustration';
import { FORESHORTENING, paintObliqueStone, type Cylinder } from '../../atlas/drawing/perspective';
import { fillDown, paintShadow } from '../../atlas/drawing/shading';
import { createRectangle, paintClipped } from '../../atlas/drawing/shapes';
import { RADDLE_COLOR } from '../../dress/drawing/stoneMaterials';
import type { StaffState } from '../staffState';
import { cachePainter } from './cachePainter';
import { FACE_PARAMS, FACE_RADII } from './faceRegions';
import { paintRaddleMarks, type HighSpot } from './highSpots';
import { paintOnObliqueFace, projectOnObliqueFace } from './obliqueFace';
import { buildArcPoints, paintArrow } from './paintArrow';
import { listBeamCorners, locateOnBeam, paintBeam, type Beam } from './timber';

const STONE: Cylinder = { x: 180, y: 136, radius: 156, height: 36 };
const STAFF_WIDTH_IN = 3;
const STAFF_HEIGHT = 19;

/** The angle of the staff's far end before the sweep, in geometry coordinates. */
const START_ANGLE_DEG = 24;

const LABELED_SPOT: HighSpot = { angleDeg: 256, radiusIn: 20, sizeIn: 3.2 };

/** The marks of each pass. They spread as the highest spots are cut down. */
const PASS_SPOTS: HighSpot[][] = [
  [
    LABELED_SPOT,
    { angleDeg: 62, radiusIn: 19, sizeIn: 2.6 },
    { angleDeg: 142, radiusIn: 19.5, sizeIn: 3.2 },
    { angleDeg: 316, radiusIn: 18, sizeIn: 2.2 },
  ],
  [4, 50, 76, 124, 158, 186, 226, 256, 296, 330].map((angleDeg, index) => ({
    angleDeg,
    radiusIn: 18.6 + (index % 3),
    sizeIn: 2.5 + 0.6 * (index % 2),
  })),
  createIndexes(20).map((index) => ({ angleDeg: 18 * index, radiusIn: 20.6, sizeIn: 3.6 })),
];

const paintStone = cachePainter((canvas) => paintObliqueStone(canvas, STONE, FACE_PARAMS));
const PASS_PAINTERS = PASS_SPOTS.map((spots) =>
  cachePainter((canvas) => paintRaddleMarks(canvas, spots)),
);

/** Converts a position on the face, in the polar form of geometry coordinates, to the design box. */
export function locateOnFace({ angleDeg, radiusIn }: Omit<HighSpot, 'sizeIn'>): SkPoint {
  return projectOnObliqueFace(STONE, FACE_PARAMS, rotatePoint({ x: radiusIn, y: 0 }, angleDeg));
}

/** Returns the two opposite sectors that the center line of the staff has passed over. */
function createSweptPath(sweptDeg: number): SkPath {
  const builder = Skia.PathBuilder.Make();
  for (const x of [FACE_PARAMS.diameterIn, -FACE_PARAMS.diameterIn]) {
    const arc = createIndexes(5).map((index) =>
      rotatePoint({ x, y: 0 }, START_ANGLE_DEG + (sweptDeg * index) / 4),
    );
    builder.addPoly([{ x: 0, y: 0 }, ...arc], true);
  }
  return builder.detach();
}

function paintStaff(canvas: SkCanvas, staff: Beam): void {
  paintShadow(
    canvas,
    createPolygon(listBeamCorners({ ...staff, pivot: STONE, width: staff.width + 8 })),
    4,
  );
  paintBeam(canvas, staff, (length) =>
    fillDown(canvas, createRectangle(0, STAFF_HEIGHT - 6, length, 6), [
      `${RADDLE_COLOR}00`,
      RADDLE_COLOR,
      '#842210',
    ]),
  );
  for (const across of [-staff.width / 6, staff.width / 6]) {
    const start = locateOnBeam(staff, staff.start, across);
    const end = locateOnBeam(staff, staff.end, across);
    canvas.drawLine(start.x, start.y, end.x, end.y, createStrokePaint('#3A1C08', 0.6, 0.5));
  }
}

/** Draws a paint staff that turns about the center of a face. */
export function createStaffIllustration({
  passIndex,
  angleDeg,
  sweptDeg,
}: StaffState): Illustration {
  const staff: Beam = {
    pivot: { x: STONE.x, y: STONE.y - STAFF_HEIGHT },
    angleDeg: -START_ANGLE_DEG - angleDeg,
    start: -STONE.radius - 4,
    end: STONE.radius + 4,
    width: (STAFF_WIDTH_IN * STONE.radius) / FACE_RADII.rimRadiusIn,
    height: STAFF_HEIGHT,
    foreshortening: FORESHORTENING,
  };
  const farEnd = locateOnBeam(staff, START_ANGLE_DEG + angleDeg < 180 ? 138 : -138);
  const staffLabel = { text: 'Paint staff', x: farEnd.x, y: 16, target: farEnd };
  const spotText = passIndex === PASS_SPOTS.length - 1 ? 'Even colour' : 'High spot';
  const spotLabel = { text: spotText, x: 62, y: 280, target: locateOnFace(LABELED_SPOT) };
  const isSpotMarked = START_ANGLE_DEG + 180 + sweptDeg > LABELED_SPOT.angleDeg + 20;

  return {
    thumbnailCrop: { x: 8, y: -20, size: 344 },
    paintSubject: (canvas) => {
      paintStone(canvas);
      paintOnObliqueFace(canvas, STONE, FACE_PARAMS, () =>
        paintClipped(canvas, createSweptPath(sweptDeg), () => PASS_PAINTERS[passIndex]?.(canvas)),
      );
      if (sweptDeg === 0)
        paintArrow(
          canvas,
          buildArcPoints(STONE, { x: 128, y: 128 * FORESHORTENING }, 138, 96),
          '#2A2118',
        );
      paintStaff(canvas, staff);
    },
    labels: isSpotMarked ? [staffLabel, spotLabel] : [staffLabel],
  };
}
