import type { Accelerometer } from '../../src/shared/services/Accelerometer';
import { SENSOR_SCRIPTS, type SensorScript } from './sensorScripts';

export interface FakeAccelerometer extends Accelerometer {
  /** Takes effect at the next sample. The initial script is flat. */
  playScript: (script: SensorScript) => void;
  getListenerCount: () => number;
}

export function createFakeAccelerometer(sampleRateHz = 50): FakeAccelerometer {
  const intervalMs = 1000 / sampleRateHz;
  let currentScript: SensorScript = SENSOR_SCRIPTS.flat;
  let listenerCount = 0;

  return {
    playScript: (script) => {
      currentScript = script;
    },
    getListenerCount: () => listenerCount,
    subscribeToSamples: (listener) => {
      let timestampMs = 0;
      const timer = setInterval(() => {
        timestampMs += intervalMs;
        const acceleration = currentScript(timestampMs);
        if (acceleration) listener({ ...acceleration, timestampMs });
      }, intervalMs);
      listenerCount += 1;

      return () => {
        clearInterval(timer);
        listenerCount -= 1;
      };
    },
  };
}
