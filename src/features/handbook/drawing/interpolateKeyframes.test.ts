import { interpolateKeyframes } from './interpolateKeyframes';

test.each([
  { input: -5, expectedOutput: 10 },
  { input: 1, expectedOutput: 15 },
  { input: 2, expectedOutput: 20 },
  { input: 5, expectedOutput: 5 },
  { input: 9, expectedOutput: 0 },
])('maps $input to $expectedOutput', ({ input, expectedOutput }) => {
  expect(interpolateKeyframes(input, [0, 10], [2, 20], [6, 0])).toBe(expectedOutput);
});
