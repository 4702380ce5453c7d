/** Acceleration in g. Face up is z = +1; x > 0 with the right edge raised, y > 0 with the top. */
export interface AccelerometerSample {
  x: number;
  y: number;
  z: number;
  /** Monotonic, with an arbitrary origin. */
  timestampMs: number;
}

export interface Accelerometer {
  /** Starts sampling, and returns the function that stops it. */
  subscribeToSamples: (listener: (sample: AccelerometerSample) => void) => () => void;
}
