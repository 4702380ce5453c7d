import fc from 'fast-check';

import { DESIGN_RANGES, stoneTypeSchema } from '../src/features/dress/designParams';
import { validateDesign } from '../src/features/dress/validateDesign';

/** Uniform over range in steps of 1/80 in, which includes values between the inch steps. */
function createLengthArbitrary(range) {
  return fc.integer({ min: range.min * 80, max: range.max * 80 }).map((count) => count / 80);
}

const designParamsArbitrary = fc.record(
  {
    stoneType: fc.constantFrom(...stoneTypeSchema.options),
    diameterIn: createLengthArbitrary(DESIGN_RANGES.diameterIn),
    eyeIn: createLengthArbitrary(DESIGN_RANGES.eyeIn),
    harps: fc.integer(DESIGN_RANGES.harps),
    furrowsPerHarp: fc.integer(DESIGN_RANGES.furrowsPerHarp),
    draftIn: createLengthArbitrary(DESIGN_RANGES.draftIn),
    skirtDepthIn: createLengthArbitrary(DESIGN_RANGES.skirtDepthIn),
    furrowWidthIn: createLengthArbitrary(DESIGN_RANGES.furrowWidthIn),
    rotationDirection: fc.constantFrom('clockwise', 'counterclockwise'),
  },
  { noNullPrototype: true },
);

export const validDesignParamsArbitrary = designParamsArbitrary.filter(
  (params) => validateDesign(params).length === 0,
);
