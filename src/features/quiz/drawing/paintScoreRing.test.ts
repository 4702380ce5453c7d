import { renderPixels } from '../../../../test/pixels';
import { convertToRadians, createIndexes } from '../../../shared/math';
import { DARK_COLORS } from '../../../shared/theme/colors';
import { paintScoreRing } from './paintScoreRing';

const SIZE = 400;
const SAMPLE_RADIUS = 170;

/** Counts the runs of pixels that satisfy isMatch on a circle through the ring. */
function countSegments(correctIndexes, isMatch) {
  const readPixel = renderPixels(SIZE, (canvas) =>
    paintScoreRing(canvas, correctIndexes, SIZE, DARK_COLORS),
  );
  const matches = createIndexes(360)
    .map(convertToRadians)
    .map((angleRad) =>
      isMatch(
        readPixel(
          SIZE / 2 + SAMPLE_RADIUS * Math.cos(angleRad),
          SIZE / 2 + SAMPLE_RADIUS * Math.sin(angleRad),
        ),
      ),
    );
  return matches.filter((match, index) => match && !matches.at(index - 1)).length;
}

test('the ring has 16 separate harps', () => {
  expect(countSegments([], ({ alpha }) => alpha > 127)).toBe(16);
});

test('each correct answer highlights one harp', () => {
  expect(countSegments([0, 1, 15], ({ alpha, green }) => alpha > 127 && green > 180)).toBe(3);
});
