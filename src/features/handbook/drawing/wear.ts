import { Skia, type SkCanvas, type SkPoint } from '@shopify/react-native-skia';

import { createFillPaint } from '../../../components/drawing/paints';
import { createIndexes } from '../../../shared/math';
import type { Illustration } from '../../atlas/drawing/illustration';
import { createRandomGenerator } from '../../atlas/drawing/random';
import { createBlurPaint } from '../../atlas/drawing/shading';
import { createEllipse } from '../../atlas/drawing/shapes';
import { interpolateKeyframes } from './interpolateKeyframes';
import { paintArrow } from './paintArrow';
import { paintPairSection } from './stoneSection';
import { BRAN_COLOR, FLOUR_COLOR } from './wheatGrain';

const CRACK_DEPTH = 10;
const CRACK_SPACING = 17;
const BED_ORIGIN = { x: 100, y: 156 };
const RUNNER_EDGE_X = 280;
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

/** Sharp stones cut separate specks; dull stones flatten them into flakes. */
function paintMeal(canvas: SkCanvas, wear: number, centerY: number, gap: number): void {
  const getRandom = createRandomGenerator(11);
  const flour = Skia.PathBuilder.Make();
  const bran = Skia.PathBuilder.Make();
  for (const index of createIndexes(PARTICLE_COUNT)) {
    const isBran = index % 12 === 0;
    const height = getRandom(1.4, 3.6) * (1 - 0.3 * wear);
    const width = isBran ? 8 + 10 * wear : height * (1 + 5 * wear ** 2);
    const x = getRandom(BED_ORIGIN.x, RUNNER_EDGE_X) - width / 2;
    const y = centerY + gap * getRandom(-0.42, 0.46) - height / 2;
    (isBran ? bran : flour).addOval({ x, y, width, height });
  }
  const flourPath = flour.detach();
  canvas.drawPath(flourPath, createFillPaint(FLOUR_COLOR));
  canvas.drawPath(flourPath, createFillPaint('#F2C777', wear ** 2));
  canvas.drawPath(bran.detach(), createFillPaint(BRAN_COLOR));
}

function paintHeat(canvas: SkCanvas, wear: number, centerY: number): void {
  const heat = interpolateKeyframes(wear, [0.3, 0], [1, 1]);
  const centerX = (BED_ORIGIN.x + RUNNER_EDGE_X) / 2;
  canvas.drawPath(
    createEllipse(centerX, centerY, 100, 24),
    createBlurPaint('#D8480F', 15, 0.55 * heat),
  );
}

/** Draws a land of each stone. wear is 0 for a new dress and 1 for a dull one. */
export function createWearIllustration(wear: number): Illustration {
  const gap = interpolateKeyframes(wear, [0.2, 15], [1, 7]);
  const faceY = BED_ORIGIN.y + wear * CRACK_DEPTH;
  const centerY = faceY - gap / 2;
  const runner = { x: RUNNER_EDGE_X, y: faceY - gap + wear * CRACK_DEPTH };
  const texts = LABEL_TEXTS.findLast(({ minWear }) => wear >= minWear) ?? LABEL_TEXTS[0];

  return {
    thumbnailCrop: { x: 60, y: 80, size: 166 },
    paintSubject: (canvas) => {
      paintPairSection(canvas, buildWornProfile(wear), { bed: BED_ORIGIN, runner }, () =>
        paintMeal(canvas, wear, centerY, gap),
      );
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
