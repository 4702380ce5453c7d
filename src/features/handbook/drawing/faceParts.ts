import {
  ClipOp,
  createPicture,
  type SkCanvas,
  type SkPath,
  type SkPoint,
} from '@shopify/react-native-skia';

import { createFillPaint, createStrokePaint } from '../../../components/drawing/paints';
import { DARK_COLORS, PANEL_COLOR } from '../../../shared/theme/colors';
import { paintInPlan, PLAN_CROP, projectOnPlan } from '../../atlas/drawing/dresses/planView';
import { paintLens } from '../../atlas/drawing/grits/paintGrit';
import type { Illustration } from '../../atlas/drawing/illustration';
import { createEllipse, paintTransformed } from '../../atlas/drawing/shapes';
import { paintOnFace } from '../../dress/drawing/paintStoneBody';
import { paintStoneFace } from '../../dress/drawing/paintStoneFace';
import { createHarpPath, createRingPath } from '../../dress/drawing/stonePaths';
import { projectPoint } from '../../dress/drawing/stoneSpace';
import { paintCloseUpFace } from './closeUpFace';
import {
  createFurrowsPath,
  createLandsPath,
  createSkirtPath,
  FACE_GEOMETRY,
  FACE_PARAMS,
  FACE_RADII,
  paintCracks,
} from './faceRegions';

interface FacePart {
  summary: string;
  createPath: () => SkPath;
  /** A point inside the part, in geometry coordinates. */
  pointIn: SkPoint;
  /** If true, the part is filled with color instead of outlined. */
  isFilled?: boolean;
}

export const FACE_PART_GROUPS = [
  { label: 'Rings', names: ['Eye', 'Breast', 'Skirt'] },
  { label: 'Furrows', names: ['Master', 'Journeyman', 'Prentice', 'Fly'] },
  { label: 'Pattern', names: ['Harp', 'Lands', 'Cracking'] },
] as const;
export type FacePartName = (typeof FACE_PART_GROUPS)[number]['names'][number];

export const FACE_PARTS: Record<FacePartName, FacePart> = {
  Eye: {
    summary: 'The hole in the middle. Grain comes in by the eye of the runner.',
    createPath: () => createEllipse(0, 0, FACE_RADII.eyeRadiusIn + 0.4),
    pointIn: { x: 1, y: 1 },
  },
  Breast: {
    summary: 'The middle ring of the face, where the opened grain is broken down.',
    createPath: () => createRingPath(FACE_RADII.breastStartIn, FACE_RADII.skirtStartIn),
    pointIn: { x: 10.4, y: 10.2 },
  },
  Skirt: {
    summary: 'The outer ring, where the stones run closest and the flour is made.',
    createPath: createSkirtPath,
    pointIn: { x: 15.2, y: 14.4 },
  },
  Harp: {
    summary: 'One wedge of parallel furrows. This stone has eight, all alike.',
    createPath: () => createHarpPath(FACE_PARAMS, FACE_GEOMETRY),
    pointIn: { x: 13, y: 10.4 },
  },
  Master: {
    summary: 'The longest furrow of each harp, and the only one to reach the eye.',
    createPath: () => createFurrowsPath(0),
    pointIn: { x: 16, y: 4.6 },
    isFilled: true,
  },
  Journeyman: {
    summary: 'The second furrow of each harp, lying next to the master.',
    createPath: () => createFurrowsPath(1),
    pointIn: { x: 16, y: 8.5 },
    isFilled: true,
  },
  Prentice: {
    summary: 'The third furrow of each harp, between the journeyman and the fly.',
    createPath: () => createFurrowsPath(2),
    pointIn: { x: 15, y: 12.4 },
    isFilled: true,
  },
  Fly: {
    summary: 'The fourth and shortest furrow, out in the corner of each harp.',
    createPath: () => createFurrowsPath(3),
    pointIn: { x: 14.4, y: 16.3 },
    isFilled: true,
  },
  Lands: {
    summary: 'The flats between the furrows, which rub the broken grain into flour.',
    createPath: createLandsPath,
    pointIn: { x: 15, y: 10.4 },
    isFilled: true,
  },
  Cracking: {
    summary: 'Fine lines on the lands of the skirt, seen here through a lens.',
    createPath: createSkirtPath,
    pointIn: { x: 21, y: -4 },
  },
};

const HIGHLIGHT_COLOR = '#E8542C';
const MAGNIFIED_SIZE = 1300;

/** The middle of a land that lies under the lens. */
const MAGNIFIED_POINT_IN = { x: 18.6, y: -9.3 };

function paintHighlight(canvas: SkCanvas, { createPath, isFilled }: FacePart): void {
  const path = createPath();
  canvas.drawPath(path, createFillPaint(HIGHLIGHT_COLOR, isFilled ? 0.6 : 0.06));
  canvas.clipPath(path, ClipOp.Difference, true);
  canvas.drawPaint(createFillPaint(PANEL_COLOR, isFilled ? 0.3 : 0.48));
  if (!isFilled) canvas.drawPath(path, createStrokePaint(DARK_COLORS.accent, 0.6));
}

function paintMagnifiedCracking(canvas: SkCanvas): void {
  const { x, y } = projectPoint(FACE_PARAMS, MAGNIFIED_SIZE, MAGNIFIED_POINT_IN);
  paintTransformed(canvas, { x: -x, y: -y }, () =>
    paintCloseUpFace(canvas, MAGNIFIED_SIZE, 'sharp', () => paintCracks(canvas, 1 / 8)),
  );
}

/** Draws a face on which every part but the one called partName is dimmed. */
export function createFacePartIllustration(partName: FacePartName): Illustration {
  const part = FACE_PARTS[partName];

  return {
    thumbnailCrop: PLAN_CROP,
    paintSubject: (canvas, isDetailed) => {
      paintInPlan(canvas, isDetailed, (size) => {
        paintStoneFace(canvas, FACE_PARAMS, size);
        paintOnFace(canvas, FACE_PARAMS, size, () => paintHighlight(canvas, part));
      });
      if (partName === 'Cracking')
        paintLens(canvas, FACE_PARAMS, createPicture(paintMagnifiedCracking));
    },
    labels: [
      { text: partName, x: 308, y: 34, target: projectOnPlan(FACE_PARAMS, part.pointIn, 0) },
    ],
  };
}
