import { analyzeWindow, appendSample } from './sampleWindow';

function analyzeSamples(samples) {
  const tiltSamples = samples.map(([timestampMs, pitchDeg]) => ({
    timestampMs,
    pitchDeg,
    rollDeg: 0,
    isFaceUp: true,
  }));
  return analyzeWindow(tiltSamples.reduce(appendSample, []));
}

test.each([
  { name: 'a single sample', timestampsMs: [0], status: 'filling' },
  { name: 'two samples over 0.5 s', timestampsMs: [0, 500], status: 'filling' },
  { name: 'a burst of samples', timestampsMs: [0, 20, 40, 60], status: 'filling' },
  { name: 'a burst after a gap', timestampsMs: [0, 250, 500, 1500, 1520], status: 'filling' },
  { name: 'three samples over 0.5 s', timestampsMs: [0, 250, 500], status: 'stable' },
])('the window of $name is $status', ({ timestampsMs, status }) => {
  expect(analyzeSamples(timestampsMs.map((timestampMs) => [timestampMs, 0])).status).toBe(status);
});

test('the mean excludes samples from before the last 0.5 s', () => {
  const analysis = analyzeSamples([
    [0, 9],
    [250, 0.1],
    [500, 0.2],
    [750, 0.3],
  ]);

  expect(analysis.meanTilt.pitchDeg).toBeCloseTo(0.2);
});

test.each([
  { deviationDeg: 0.29, status: 'stable' },
  { deviationDeg: 0.31, status: 'unstable' },
])('a standard deviation of $deviationDeg is $status', ({ deviationDeg, status }) => {
  const analysis = analyzeSamples([
    [0, deviationDeg],
    [200, -deviationDeg],
    [400, deviationDeg],
    [600, -deviationDeg],
  ]);

  expect(analysis.status).toBe(status);
});
