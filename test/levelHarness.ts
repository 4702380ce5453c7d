import { createFakeAccelerometer } from '../dev/fakes/fakeAccelerometer';
import { createLevel } from '../src/features/proof/level';
import { ZERO_TILT } from '../src/features/proof/tilt';

/** Starts a level on a fake accelerometer, with no React. Requires fake timers. */
export function startLevel({ sampleRateHz = 50, bias = ZERO_TILT } = {}) {
  const accelerometer = createFakeAccelerometer(sampleRateHz);
  const playImpact = jest.fn();
  const level = createLevel(accelerometer);
  const stopSampling = level.startSampling({ bias, haptics: { playImpact } });

  function playScript(script, durationMs = 1000) {
    accelerometer.playScript(script);
    jest.advanceTimersByTime(durationMs);
  }

  return { ...level, accelerometer, playImpact, playScript, stopSampling };
}
