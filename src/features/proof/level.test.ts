import { createAcceleration, SENSOR_SCRIPTS } from '../../../dev/fakes/sensorScripts';
import { startLevel } from '../../../test/levelHarness';

const { flat, tilted, unstable, silent, cameraBump } = SENSOR_SCRIPTS;
const createPitchScript = (pitchDeg) => () => createAcceleration(pitchDeg, 0);

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.useRealTimers());

describe.each([5, 50])('at %i Hz', (sampleRateHz) => {
  test.each([
    { scriptName: 'flat', status: 'flat' },
    { scriptName: 'near', status: 'near' },
    { scriptName: 'tilted', status: 'off' },
    { scriptName: 'unstable', status: 'unstable' },
    { scriptName: 'faceDown', status: 'faceDown' },
    { scriptName: 'silent', status: 'unavailable' },
  ])('the $scriptName script gives the status $status', ({ scriptName, status }) => {
    const level = startLevel({ sampleRateHz });

    level.playScript(SENSOR_SCRIPTS[scriptName], 2000);

    expect(level.store.getState().status).toBe(status);
  });

  test('a capture takes the first stable window after a disturbance', async () => {
    const level = startLevel({ sampleRateHz });

    const result = level.captureTilt();
    level.playScript(createPitchScript(8), 500);
    level.playScript(tilted, 800);
    level.playScript(flat);

    expect((await result).tilt).toEqual({
      pitchDeg: expect.closeTo(1.2),
      rollDeg: expect.closeTo(-1.6),
    });
  });

  test('the vibration of the haptic does not change the status', () => {
    const level = startLevel({ sampleRateHz });
    const statuses = [];
    level.store.subscribe(({ status }) => statuses.push(status));
    level.playImpact.mockImplementation(() => {
      level.accelerometer.playScript(unstable);
      setTimeout(() => level.accelerometer.playScript(flat), 210);
    });

    level.playScript(flat, 3000);

    expect(statuses).toEqual(['flat']);
  });
});

test('the sensor is not unavailable before 2 s of silence', () => {
  const level = startLevel();

  level.playScript(silent, 1999);

  expect(level.store.getState().status).toBe('filling');
});

test('a sensor that stops leaves no stale angle', () => {
  const level = startLevel();
  level.playScript(flat);

  level.playScript(silent, 2000);

  expect(level.store.getState()).toMatchObject({ status: 'unavailable', totalTiltDeg: null });
});

test('the bias is subtracted from the state', () => {
  const level = startLevel({ bias: { pitchDeg: 1.8, rollDeg: 0.4 } });

  level.playScript(cameraBump);

  expect(level.store.getState()).toEqual({
    status: 'flat',
    pitchDeg: 0,
    rollDeg: 0,
    totalTiltDeg: 0,
  });
});

test.each([
  { movement: 'hovering at the limit', pitchDeg: 0.4, durationMs: 1000, impactCount: 1 },
  { movement: 'a tap', pitchDeg: 4, durationMs: 100, impactCount: 1 },
  { movement: 'a steady 0.6°', pitchDeg: 0.6, durationMs: 1000, impactCount: 2 },
  { movement: 'lifting the phone', pitchDeg: 20, durationMs: 300, impactCount: 2 },
])(
  'Flat before and after $movement plays $impactCount impacts',
  ({ pitchDeg, durationMs, impactCount }) => {
    const level = startLevel();

    level.playScript(createPitchScript(0.29));
    level.playScript(createPitchScript(pitchDeg), durationMs);
    level.playScript(createPitchScript(0.29));

    expect(level.playImpact).toHaveBeenCalledTimes(impactCount);
  },
);

test('no impact plays during a capture', () => {
  const level = startLevel();
  level.playScript(flat, 300);

  void level.captureTilt();
  level.playScript(flat, 600);

  expect(level.playImpact).not.toHaveBeenCalled();
});

test('a tap too light to be unstable does not affect the capture', async () => {
  const level = startLevel();
  level.playScript(createPitchScript(0));

  const result = level.captureTilt();
  level.playScript(createPitchScript(0.5), 160);
  level.playScript(createPitchScript(0));

  expect((await result).tilt).toEqual({ pitchDeg: 0, rollDeg: 0 });
});

test.each(['unstable', 'faceDown'])('a capture that is %s for 2 s fails', async (scriptName) => {
  const level = startLevel();

  const result = level.captureTilt();
  level.playScript(SENSOR_SCRIPTS[scriptName], 2000);
  level.playScript(flat);

  expect(await result).toEqual({ status: scriptName });
});

test('stopping cancels a pending capture', async () => {
  const level = startLevel();

  const result = level.captureTilt();
  level.stopSampling();

  expect(await result).toEqual({ status: 'canceled' });
});

test('stopping leaves no timer', () => {
  const level = startLevel();
  void level.captureTilt();

  level.stopSampling();

  expect(jest.getTimerCount()).toBe(0);
});
