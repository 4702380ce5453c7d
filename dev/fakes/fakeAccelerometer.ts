import type { Accelerometer } from '../../src/shared/services/Accelerometer';

const SAMPLE_INTERVAL_MS = 20;

export type FakeAccelerometer = Accelerometer;

export function createFakeAccelerometer(): FakeAccelerometer {
  return {
    subscribeToSamples: (listener) => {
      const timer = setInterval(
        () => listener({ x: 0, y: 0, z: 1, timestampMs: Date.now() }),
        SAMPLE_INTERVAL_MS,
      );
      return () => clearInterval(timer);
    },
  };
}
