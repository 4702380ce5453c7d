import { measureBias, validateFirstTilt, validateMeasurement } from './calibration';

const createTilt = (pitchDeg, rollDeg = 0) => ({ pitchDeg, rollDeg });

test('a half turn separates the bias from the tilt of the surface', () => {
  expect(measureBias(createTilt(2.3, 0.6), createTilt(1.3, 0.2))).toEqual({
    bias: { pitchDeg: expect.closeTo(1.8), rollDeg: expect.closeTo(0.4) },
    surfaceTiltDeg: 0.54,
  });
});

test.each([
  { firstDeg: 8, secondDeg: 2.5, failure: null },
  { firstDeg: 4, secondDeg: -4, failure: 'surfaceTooSteep' },
  { firstDeg: 7, secondDeg: 7, failure: 'biasTooLarge' },
])(
  'readings of $firstDeg and $secondDeg give the failure $failure',
  ({ firstDeg, secondDeg, failure }) => {
    const measurement = measureBias(createTilt(firstDeg), createTilt(secondDeg));

    expect(validateMeasurement(measurement)).toBe(failure);
  },
);

test.each([
  { pitchDeg: 9, failure: null },
  { pitchDeg: 9.1, failure: 'surfaceTooSteep' },
])('a first reading of $pitchDeg gives the failure $failure', ({ pitchDeg, failure }) => {
  expect(validateFirstTilt(createTilt(pitchDeg))).toBe(failure);
});
