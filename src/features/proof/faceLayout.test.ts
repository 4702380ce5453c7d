import { calculateBubbleDistance, calculateBubbleOffset, calculateFacePoint } from './faceLayout';

test.each([
  { side: 'top', tilt: { pitchDeg: 1, rollDeg: 0 }, x: 0, y: -0.48 },
  { side: 'right', tilt: { pitchDeg: 0, rollDeg: 0.5 }, x: 0.24, y: 0 },
])('the bubble moves toward a raised $side edge', ({ tilt, x, y }) => {
  expect(calculateBubbleOffset(tilt)).toEqual({ x: expect.closeTo(x), y: expect.closeTo(y) });
});

test('the bubble of an upright phone stays inside the vial', () => {
  expect(calculateBubbleDistance(90)).toBeLessThan(0.8);
});

test.each([
  { position: 'N', x: 100, y: 20 },
  { position: 'E', x: 180, y: 100 },
])('$position is drawn at ($x, $y)', ({ position, x, y }) => {
  expect(calculateFacePoint(position, 200, 80)).toEqual({
    x: expect.closeTo(x),
    y: expect.closeTo(y),
  });
});
