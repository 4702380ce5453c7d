import fc from 'fast-check';

import { buildReading, buildReadings } from '../../../test/builders/proofs';
import { summarizeProof } from './summarizeProof';

test('no readings give an incomplete summary with zero angles and no positions', () => {
  expect(summarizeProof([])).toEqual({
    result: 'incomplete',
    maxTiltDeg: 0,
    maxTiltPosition: null,
    meanTiltDeg: 0,
    highSide: null,
    maxResidualDeg: 0,
    maxResidualPosition: null,
  });
});

test('eight readings at seven positions are incomplete', () => {
  const readings = [...buildReadings([0, 0]).slice(0, 7), buildReading('N', [0, 0])];

  expect(summarizeProof(readings).result).toBe('incomplete');
});

test('only the last reading of a repeated position counts', () => {
  const readings = [...buildReadings([0, 0], { E: [2, 0] }), buildReading('E', [0, 0])];

  expect(summarizeProof(readings)).toMatchObject({ result: 'pass', maxTiltDeg: 0, meanTiltDeg: 0 });
});

test.each([
  { tiltDeg: 0.3, result: 'pass' },
  { tiltDeg: 0.304, result: 'pass' },
  { tiltDeg: 0.31, result: 'fail' },
])('a maximum tilt of $tiltDeg is a $result', ({ tiltDeg, result }) => {
  const readings = [...buildReadings([0, 0]), { ...buildReading('S', [tiltDeg, 0]), tiltDeg }];

  expect(summarizeProof(readings).result).toBe(result);
});

test.each([
  { tilt: [1, -0.3], highSide: 'N' },
  { tilt: [1, 1], highSide: 'NE' },
  { tilt: [0, 1], highSide: 'E' },
  { tilt: [-1, 1], highSide: 'SE' },
  { tilt: [-1, 0.1], highSide: 'S' },
  { tilt: [-1, -0.1], highSide: 'S' },
  { tilt: [-1, -1], highSide: 'SW' },
  { tilt: [0, -1], highSide: 'W' },
  { tilt: [1, -1], highSide: 'NW' },
  { tilt: [0.1, 0], highSide: 'N' },
  { tilt: [0.099, 0], highSide: null },
])('the high side of a lean of $tilt is $highSide', ({ tilt, highSide }) => {
  expect(summarizeProof(buildReadings(tilt)).highSide).toBe(highSide);
});

test('one outlier of 0.8° gives a mean of 0.1° and a residual of 0.7° at its position', () => {
  expect(summarizeProof(buildReadings([0, 0], { SW: [0, 0.8] }))).toMatchObject({
    maxTiltDeg: 0.8,
    meanTiltDeg: expect.closeTo(0.1),
    maxResidualDeg: expect.closeTo(0.7),
    maxResidualPosition: 'SW',
  });
});

test('a bias common to all readings does not change the residual', () => {
  const angle = fc.double({ min: -3, max: 3, noNaN: true });

  fc.assert(
    fc.property(angle, angle, (pitchDeg, rollDeg) => {
      const readings = buildReadings([pitchDeg, rollDeg], { SW: [pitchDeg, rollDeg + 0.8] });
      expect(summarizeProof(readings).maxResidualDeg).toBeCloseTo(0.7, 6);
    }),
  );
});
