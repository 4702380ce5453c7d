import { renderPixels } from '../../../../test/pixels';
import { paintMarkedStone } from './paintMarkedStone';

// At this size the stone has 13 px per inch, with its center at (320, 320).
const SIZE = 640;

// The center lines of the master, journeyman, prentice and fly, 16 in right of the center.
const SAMPLE_X = 528;
const FURROW_YS = [261, 211, 160, 110];

test.each([
  { furrowIndex: 0, expected: [true, false, false, false] },
  { furrowIndex: 2, expected: [false, false, true, false] },
])('only furrow $furrowIndex is red', ({ furrowIndex, expected }) => {
  const readPixel = renderPixels(SIZE, (canvas) => paintMarkedStone(canvas, furrowIndex, SIZE));

  const pixels = FURROW_YS.map((y) => readPixel(SAMPLE_X, y));

  expect(pixels.map(({ red, green }) => red > 2 * green)).toEqual(expected);
});
