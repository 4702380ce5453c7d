import { renderPixels } from '../../../../test/pixels';
import { createStaffIllustration, locateOnFace } from './staffSweep';

const HIGH_SPOT = { angleDeg: 256, radiusIn: 20 };
const LOW_LAND = { angleDeg: 288, radiusIn: 21 };
const FURROW = { angleDeg: 283, radiusIn: 20.5 };
const HOLLOW = { angleDeg: 270, radiusIn: 10 };

function isRaddled(staffState, position) {
  const { x, y } = locateOnFace(position);
  const readPixel = renderPixels(1, (canvas) => {
    canvas.translate(0.5 - x, 0.5 - y);
    createStaffIllustration(staffState).paintSubject(canvas, true);
  });
  return readPixel(0, 0).red - readPixel(0, 0).green > 40;
}

test.each([
  { name: 'a high spot that it has passed', position: HIGH_SPOT, passIndex: 0, sweptDeg: 90 },
  { name: 'a former low land on the last pass', position: LOW_LAND, passIndex: 2, sweptDeg: 180 },
])('the staff colors $name', ({ position, passIndex, sweptDeg }) => {
  expect(isRaddled({ passIndex, angleDeg: 0, sweptDeg }, position)).toBe(true);
});

test.each([
  { name: 'a high spot that it has not reached', position: HIGH_SPOT, passIndex: 0, sweptDeg: 30 },
  { name: 'a low land', position: LOW_LAND, passIndex: 0, sweptDeg: 180 },
  { name: 'a furrow', position: FURROW, passIndex: 2, sweptDeg: 180 },
  { name: 'the hollow round the eye', position: HOLLOW, passIndex: 2, sweptDeg: 180 },
])('the staff does not color $name', ({ position, passIndex, sweptDeg }) => {
  expect(isRaddled({ passIndex, angleDeg: 0, sweptDeg }, position)).toBe(false);
});
