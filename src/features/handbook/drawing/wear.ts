import { Skia, type SkCanvas, type SkPoint } from '@shopify/react-native-skia';

import { createFillPaint } from '../../../components/drawing/paints';
import { createIndexes } from '../../../shared/math';
import type { Illustration } from '../../atlas/drawing/illustration';
import { createRandomGenerator } from '../../atlas/drawing/random';
import { createBlurPaint } from '../../atlas/drawing/shading';
import {
  createEllipse,
  createRectangle,
  paintClipped,
  paintTransformed,
} from '../../atlas/drawing/shapes';
import { cachePainter } from './cachePainter';
import { interpolateKeyframes } from './interpolateKeyframes';
import { paintArrow } from './paintArrow';
import { createPairPainter } from './stoneSection';
import { BRAN_COLOR, FLOUR_COLOR } from './wheatGrain';

const CRACK_DEPTH = 10;
const CRACK_SPACING = 17;
const BED_ORIGIN = { x: 100, y: 156 };
const RUNNER_EDGE_X = 280;
const CONTACT_WIDTH = RUNNER_EDGE_X - BED_ORIGIN.x;
const CONTACT_CENTER_X = BED_ORIGIN.x + CONTACT_WIDTH / 2;
const SHARP_GAP = 15;
const PARTICLE_COUNT = 130;

const LABEL_TEXTS = [
  { minWear: 0, runner: 'Runner', edge: 'Keen feather edge', meal: 'Cool meal', land: 'Cracking' },
  {
    minWear: 0.45,
    runner: 'Set closer',
    edge: 'Worn edge',
    meal: 'Warm meal',
    land: 'Faint cracking',
  },
  {
    minWear: 0.8,
    runner: 'Closer still',
    edge: 'Rounded edge',
    meal: 'Hot meal',
    land: 'Polished land',
  },
] as const;

/** A newly dressed face. The origin is the feather edge. */
const SHARP_PROFILE = [
  { x: -120, y: 0 },
  { x: -88, y: 0 },
  ...createIndexes(11).map((index) => ({ x: -81 + 8 * index, y: 44 - 3.6 * index })),
  { x: 0, y: 0 },
  { x: 6, y: 0 },
  ...createIndexes(18).flatMap((index) => [
    { x: CRACK_SPACING * index + 13, y: 0 },
    { x: CRACK_SPACING * index + 17, y: CRACK_DEPTH },
    { x: CRACK_SPACING * index + 21, y: 0 },
  ]),
];

/** Lowers the face toward the bottom of the cracks, and rounds the feather edge. */
function buildWornProfile(wear: number): SkPoint[] {
  return SHARP_PROFILE.map(({ x, y }) => {
    const rounding = x > -80 && x < 34 ? Math.min(((34 - x) / 17) ** 2, 7 - x / 4) : 0;
    return { x, y: Math.max(y, wear * (0.96 * CRACK_DEPTH + rounding)) };
  });
}

/** Paints specks of flour and bran in a gap of SHARP_GAP, centered on the origin. */
const paintSpecks = cachePainter((canvas) => {
  const getRandom = createRandomGenerator(11);
  const flour = Skia.PathBuilder.Make();
  const bran = Skia.PathBuilder.Make();
  for (const index of createIndexes(PARTICLE_COUNT)) {
    const isBran = index % 12 === 0;
    const height = getRandom(1.6, 3.6);
    const x = CONTACT_WIDTH * (index / PARTICLE_COUNT - 0.5);
    const y = SHARP_GAP * getRandom(-0.42, 0.46) - height / 2;
    (isBran ? bran : flour).addOval({ x, y, width: isBran ? 8 : height, height });
  }
  canvas.drawPath(flour.detach(), createFillPaint(FLOUR_COLOR));
  canvas.drawPath(bran.detach(), createFillPaint(BRAN_COLOR));
});

/** The specks are flattened into flakes as gap closes. */
function paintMeal(canvas: SkCanvas, centerY: number, gap: number): void {
  const contact = createRectangle(BED_ORIGIN.x, centerY - gap, CONTACT_WIDTH, 2 * gap);
  const scaleY = gap / SHARP_GAP;
  paintClipped(canvas, contact, () =>
    paintTransformed(
      canvas,
      { x: CONTACT_CENTER_X, y: centerY, scale: scaleY ** -1.5, scaleY },
      () => paintSpecks(canvas),
    ),
  );
}

function paintHeat(canvas: SkCanvas, wear: number, centerY: number): void {
  const heat = interpolateKeyframes(wear, [0.3, 0], [1, 1]);
  canvas.drawPath(
    createEllipse(CONTACT_CENTER_X, centerY, 100, 24),
    createBlurPaint('#D8480F', 15, 0.55 * heat),
  );
}

/** Draws a land of each stone. wear is 0 for a new dress and 1 for a dull one. */
export function createWearIllustration(wear: number): Illustration {
  const gap = interpolateKeyframes(wear, [0.2, SHARP_GAP], [1, 7]);
  const faceY = BED_ORIGIN.y + wear * CRACK_DEPTH;
  const centerY = faceY - gap / 2;
  const runner = { x: RUNNER_EDGE_X, y: faceY - gap + wear * CRACK_DEPTH };
  const texts = LABEL_TEXTS.findLast(({ minWear }) => wear >= minWear) ?? LABEL_TEXTS[0];

  return {
    thumbnailCrop: { x: 60, y: 80, size: 166 },
    paintSubject: (canvas) => {
      const paintPair = createPairPainter(buildWornProfile(wear));
      paintPair(canvas, { bed: BED_ORIGIN, runner }, () => paintMeal(canvas, centerY, gap));
      paintHeat(canvas, wear, centerY);
      for (const x of [160, 190, 220])
        paintArrow(canvas, [
          { x, y: 20 },
          { x, y: runner.y - 104 },
        ]);
    },
    labels: [
      {
        text: texts.runner,
        x: 76,
        y: 24,
        target: { x: 76, y: runner.y - 72 },
      },
      {
        text: texts.edge,
        x: 70,
        y: 276,
        target: { x: 103, y: faceY + 6 },
      },
      { text: texts.meal, x: 190, y: 276, target: { x: 190, y: centerY } },
      { text: texts.land, x: 300, y: 276, target: { x: 304, y: 169 } },
    ],
  };
}
