import { calculateTotalTiltDeg, classifyTilt, convertToTilt, formatAngle } from './tilt';

test.each([
  { edge: 'top', x: 0, y: 0.0349, pitchDeg: 2, rollDeg: 0 },
  { edge: 'bottom', x: 0, y: -0.0349, pitchDeg: -2, rollDeg: 0 },
  { edge: 'right', x: 0.0349, y: 0, pitchDeg: 0, rollDeg: 2 },
  { edge: 'left', x: -0.0349, y: 0, pitchDeg: 0, rollDeg: -2 },
])('a raised $edge edge gives pitch $pitchDeg and roll $rollDeg', ({ x, y, pitchDeg, rollDeg }) => {
  expect(convertToTilt({ x, y, z: 0.9994 })).toEqual({
    pitchDeg: expect.closeTo(pitchDeg),
    rollDeg: expect.closeTo(rollDeg),
  });
});

test('a gain error in the sensor does not change the tilt', () => {
  expect(convertToTilt({ x: 0, y: 0.0349 * 1.05, z: 0.9994 * 1.05 }).pitchDeg).toBeCloseTo(2);
});

test.each([
  { pitchDeg: 0.18, rollDeg: -0.24, status: 'flat' },
  { pitchDeg: 0.304, rollDeg: 0, status: 'flat' },
  { pitchDeg: 0.306, rollDeg: 0, status: 'near' },
  { pitchDeg: 0.6, rollDeg: 0.8, status: 'near' },
  { pitchDeg: 1.006, rollDeg: 0, status: 'off' },
])('pitch $pitchDeg and roll $rollDeg are $status', ({ status, ...tilt }) => {
  expect(classifyTilt(calculateTotalTiltDeg(tilt))).toBe(status);
});

test.each([
  { angleDeg: -0.04, decimalCount: 1, expected: '0.0°' },
  { angleDeg: -1.26, decimalCount: 1, expected: '−1.3°' },
  { angleDeg: 2, decimalCount: 2, expected: '2.00°' },
])('formats $angleDeg as $expected', ({ angleDeg, decimalCount, expected }) => {
  expect(formatAngle(angleDeg, decimalCount)).toBe(expected);
});
