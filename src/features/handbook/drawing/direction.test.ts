import { renderPixels } from '../../../../test/pixels';
import { createDirectionIllustration } from './direction';

test.each([
  { direction: 'clockwise', side: 'right', x: 209 },
  { direction: 'counterclockwise', side: 'left', x: 150 },
])('the red master of a $direction dress passes $side of the center', ({ direction, x }) => {
  const readPixel = renderPixels(1, (canvas) => {
    canvas.translate(-x, -200);
    createDirectionIllustration(direction).paintSubject(canvas, true);
  });

  expect(readPixel(0, 0).red - readPixel(0, 0).green).toBeGreaterThan(100);
});
