/** In g. Face up is z = +1; x > 0 with the right edge raised, y > 0 with the top edge raised. */
export interface Acceleration {
  x: number;
  y: number;
  z: number;
}

export interface AccelerometerSample extends Acceleration {
  /** Monotonic, with an arbitrary origin. */
  timestampMs: number;
}

export interface Accelerometer {
  /**
   * Starts sampling, and returns the function that stops it.
   * On a phone with no sensor it does not throw, and listener is never called.
   */
  subscribeToSamples: (listener: (sample: AccelerometerSample) => void) => () => void;
}
