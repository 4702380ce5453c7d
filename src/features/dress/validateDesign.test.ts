import { buildDesignParams, SMALLEST_DESIGN_PARAMS } from '../../../test/builders/designs';
import { validateDesign, validDesignParamsSchema } from './validateDesign';

function getErrorCodes(overrides) {
  return validateDesign({ ...SMALLEST_DESIGN_PARAMS, ...overrides }).map(({ code }) => code);
}

test.each([
  ['a draft just under the band width', { draftIn: 8.75 }],
  ['an eye just under 40% of the diameter', { diameterIn: 30, eyeIn: 11.9 }],
  ['a furrowed share of 69.6%', buildDesignParams({ furrowWidthIn: 1.94 })],
])('accepts %s', (_description, overrides) => {
  expect(getErrorCodes(overrides)).toEqual([]);
});

test.each([
  ['a draft equal to the band width', { draftIn: 9 }, 'draftTooLarge'],
  ['an eye of 40% of the diameter', { diameterIn: 30, eyeIn: 12 }, 'eyeTooLarge'],
  ['a 260 mm eye in a 650 mm stone', { diameterIn: 650 / 25.4, eyeIn: 260 / 25.4 }, 'eyeTooLarge'],
  ['a furrowed share of 70.4%', buildDesignParams({ furrowWidthIn: 1.96 }), 'furrowsOverlap'],
  ['a negative land width', { diameterIn: 30, draftIn: 11.75, furrowWidthIn: 2 }, 'furrowsOverlap'],
])('rejects %s', (_description, overrides, code) => {
  expect(getErrorCodes(overrides)).toEqual([code]);
});

test('returns every violated rule', () => {
  expect(getErrorCodes({ eyeIn: 10, draftIn: 8, harps: 16, furrowsPerHarp: 5 })).toEqual([
    'draftTooLarge',
    'eyeTooLarge',
    'furrowsOverlap',
  ]);
});

test.each([
  ['violates a design rule', { ...SMALLEST_DESIGN_PARAMS, draftIn: 9 }],
  ['is out of range', buildDesignParams({ furrowsPerHarp: 1e9 })],
  ['has an unknown stone type', buildDesignParams({ stoneType: 'granite' })],
])('the schema rejects a design that %s', (_description, params) => {
  expect(validDesignParamsSchema.safeParse(params).success).toBe(false);
});
