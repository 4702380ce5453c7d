import fc from 'fast-check';

import { validDesignParamsArbitrary } from '../../../test/arbitraries';
import { buildDesignParams } from '../../../test/builders/designs';
import { convertToRadians } from '../../shared/math';
import { buildRunnerLinePoints, buildStonePair, calculateCrossings } from './crossings';

function calculateRadiiIn(pair, runnerAngleRad) {
  return calculateCrossings(pair, runnerAngleRad).map(({ x, y }) => Math.hypot(x, y));
}

test.each([
  { rotationDirection: 'clockwise', runnerAngleDeg: 90, radiusIn: 5.66 },
  { rotationDirection: 'clockwise', runnerAngleDeg: 60, radiusIn: 8 },
  { rotationDirection: 'clockwise', runnerAngleDeg: 30, radiusIn: 15.45 },
  { rotationDirection: 'counterclockwise', runnerAngleDeg: -90, radiusIn: 5.66 },
  { rotationDirection: 'counterclockwise', runnerAngleDeg: -60, radiusIn: 8 },
  { rotationDirection: 'counterclockwise', runnerAngleDeg: -30, radiusIn: 15.45 },
])(
  'two masters cross at $radiusIn in with a $rotationDirection runner at $runnerAngleDeg°',
  ({ rotationDirection, runnerAngleDeg, radiusIn }) => {
    const pair = buildStonePair(buildDesignParams({ rotationDirection }));

    expect(calculateRadiiIn(pair, convertToRadians(runnerAngleDeg))).toContainEqual(
      expect.closeTo(radiusIn, 2),
    );
  },
);

test.each([
  { rotationDirection: 'clockwise', angleStepRad: -1e-8 },
  { rotationDirection: 'counterclockwise', angleStepRad: 1e-8 },
])(
  'every crossing moves outward as the runner turns $rotationDirection',
  ({ rotationDirection, angleStepRad }) => {
    const property = fc.property(
      validDesignParamsArbitrary,
      fc.integer({ min: 1, max: 100 }),
      (params, angleRad) => {
        const pair = buildStonePair({ ...params, rotationDirection });
        const earlierRadiiIn = calculateRadiiIn(pair, angleRad);
        fc.pre(earlierRadiiIn.length > 0);

        const changesIn = calculateRadiiIn(pair, angleRad + angleStepRad).map(
          (radiusIn, index) => radiusIn - earlierRadiiIn[index],
        );

        expect(Math.min(...changesIn)).toBeGreaterThan(0);
      },
    );

    fc.assert(property);
  },
);

test.each([
  { rotationDirection: 'clockwise', expectedStart: { x: 3, y: -4 } },
  { rotationDirection: 'counterclockwise', expectedStart: { x: -3, y: -4 } },
])(
  'the $rotationDirection runner is the bed mirrored in the x axis',
  ({ rotationDirection, expectedStart }) => {
    const pair = buildStonePair(buildDesignParams({ rotationDirection }));

    expect(buildRunnerLinePoints(pair)[0]).toEqual(expectedStart);
  },
);
