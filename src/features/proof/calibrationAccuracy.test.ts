import { calculatePercentile } from '../../../dev/benchmarks/measurements';
import { createAcceleration } from '../../../dev/fakes/sensorScripts';
import { startLevel } from '../../../test/levelHarness';
import { createIndexes } from '../../shared/math';
import { measureBias } from './calibration';
import { calculateTotalTiltDeg, subtractTilt, ZERO_TILT } from './tilt';

const SEED = 1795;
const TRIAL_COUNT = 1000;
const MAX_BIAS_DEG = 3;
const MAX_SURFACE_TILT_DEG = 1;
const NOISE_DEVIATION_DEG = 0.1;

/** A Lehmer generator. Its values are uniform between 0 and 1, exclusive. */
function createRandomGenerator(seed) {
  const modulus = 2 ** 31 - 1;
  let state = seed;
  return () => {
    state = (state * 48271) % modulus;
    return state / modulus;
  };
}

function createRandomTilt(getRandom, totalTiltDeg) {
  const bearingRad = 2 * Math.PI * getRandom();
  return {
    pitchDeg: totalTiltDeg * Math.cos(bearingRad),
    rollDeg: totalTiltDeg * Math.sin(bearingRad),
  };
}

/** Returns independent Gaussian noise on both axes, by the Box-Muller transform. */
function createNoise(getRandom) {
  return createRandomTilt(getRandom, NOISE_DEVIATION_DEG * Math.sqrt(-2 * Math.log(getRandom())));
}

/** Calibrates a random phone on one surface, reads another, and returns the error of the reading. */
async function measureErrorDeg(getRandom) {
  const trueBias = createRandomTilt(getRandom, MAX_BIAS_DEG * getRandom());
  const tableTilt = createRandomTilt(getRandom, MAX_SURFACE_TILT_DEG * getRandom());
  const stoneTiltDeg = MAX_SURFACE_TILT_DEG * getRandom();

  async function captureTilt(surfaceTilt, bias) {
    const level = startLevel({ bias });
    const result = level.captureTilt();
    level.playScript(() => {
      const noise = createNoise(getRandom);
      return createAcceleration(
        surfaceTilt.pitchDeg + trueBias.pitchDeg + noise.pitchDeg,
        surfaceTilt.rollDeg + trueBias.rollDeg + noise.rollDeg,
      );
    }, 740);
    level.stopSampling();
    return (await result).tilt;
  }

  const firstTilt = await captureTilt(tableTilt, ZERO_TILT);
  const secondTilt = await captureTilt(subtractTilt(ZERO_TILT, tableTilt), ZERO_TILT);
  const { bias } = measureBias(firstTilt, secondTilt);
  const measuredTilt = await captureTilt(createRandomTilt(getRandom, stoneTiltDeg), bias);
  return Math.abs(calculateTotalTiltDeg(measuredTilt) - stoneTiltDeg);
}

async function runTrials() {
  const getRandom = createRandomGenerator(SEED);
  const errorsDeg = [];
  for (const index of createIndexes(TRIAL_COUNT))
    errorsDeg[index] = await measureErrorDeg(getRandom);
  return errorsDeg;
}

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.useRealTimers());

test('a calibrated reading is within 0.06° of the true tilt in 95% of trials', async () => {
  const errorsDeg = await runTrials();

  expect(calculatePercentile(errorsDeg, 95)).toBeLessThanOrEqual(0.06);
});
