import fc from 'fast-check';

import { validDesignParamsArbitrary } from '../../../test/arbitraries';
import {
  buildDesignParams,
  LARGEST_DESIGN_PARAMS,
  SMALLEST_DESIGN_PARAMS,
} from '../../../test/builders/designs';
import { buildHarpGeometry, calculateCrossingAngleDeg, calculateZoneRadii } from './geometry';

describe.each([
  {
    name: 'the default 8 × 4',
    params: buildDesignParams(),
    landIn: 2.89,
    chordIn: 18.369,
    lengthsIn: [20.66, 20.44, 14.79, 8.17],
  },
  {
    name: '10 × 3',
    params: buildDesignParams({ harps: 10, furrowsPerHarp: 3, draftIn: 6 }),
    landIn: 3.171,
    chordIn: 14.833,
    lengthsIn: [25.19, 17.95, 9.71],
  },
  {
    name: '6 × 2',
    params: SMALLEST_DESIGN_PARAMS,
    landIn: 4.178,
    chordIn: 12,
    lengthsIn: [9.13, 8.16],
  },
  {
    name: '16 × 5',
    params: LARGEST_DESIGN_PARAMS,
    landIn: 1.172,
    chordIn: 11.705,
    lengthsIn: [29.89, 24.32, 18.59, 12.64, 6.47],
  },
])('$name design', ({ params, landIn, chordIn, lengthsIn }) => {
  test(`has lands ${landIn} in wide`, () => {
    expect(buildHarpGeometry(params).landWidthIn).toBeCloseTo(landIn, 3);
  });

  test(`has a rim chord of ${chordIn} in`, () => {
    expect(buildHarpGeometry(params).rimChordIn).toBeCloseTo(chordIn, 3);
  });

  test(`has furrows of ${lengthsIn.join(', ')} in`, () => {
    const { furrows } = buildHarpGeometry(params);

    const errorsIn = furrows.map(({ lengthIn }, index) => Math.abs(lengthIn - lengthsIn[index]));
    expect(Math.max(...errorsIn)).toBeLessThan(0.02);
  });
});

test('returns a negative land width for overlapping furrows', () => {
  const params = buildDesignParams({
    diameterIn: 30,
    eyeIn: 6,
    harps: 6,
    furrowsPerHarp: 2,
    draftIn: 11.75,
    furrowWidthIn: 2,
  });

  expect(buildHarpGeometry(params).landWidthIn).toBeCloseTo(-0.9, 3);
});

test('returns a crossing angle of 60° for a 5 in offset at a radius of 10 in', () => {
  expect(calculateCrossingAngleDeg(5, 10)).toBeCloseTo(60, 9);
});

test('divides the ring between eye and rim into equal thirds', () => {
  expect(calculateZoneRadii({ diameterIn: 48, eyeIn: 12 })).toEqual({
    eyeRadiusIn: 6,
    breastStartIn: 12,
    skirtStartIn: 18,
    rimRadiusIn: 24,
  });
});

test('every furrow of a valid design has finite ends between the eye and the rim', () => {
  const property = fc.property(validDesignParamsArbitrary, (params) => {
    const radiiIn = buildHarpGeometry(params).furrows.flatMap((furrow) => [
      Math.hypot(furrow.startXIn, furrow.offsetIn),
      Math.hypot(furrow.endXIn, furrow.offsetIn),
    ]);

    expect(Math.min(...radiiIn)).toBeGreaterThan(params.eyeIn / 2 - 1e-9);
    expect(Math.max(...radiiIn)).toBeLessThan(params.diameterIn / 2 + 1e-9);
  });

  fc.assert(property, { numRuns: 2000 });
});

test('every furrow of a valid design has a positive length', () => {
  const property = fc.property(validDesignParamsArbitrary, (params) => {
    const lengthsIn = buildHarpGeometry(params).furrows.map(({ lengthIn }) => lengthIn);

    expect(Math.min(...lengthsIn)).toBeGreaterThan(0);
  });

  fc.assert(property, { numRuns: 2000 });
});
