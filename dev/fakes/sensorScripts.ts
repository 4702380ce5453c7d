import { convertToRadians } from '../../src/shared/math';
import type { Acceleration } from '../../src/shared/services/Accelerometer';

/** Returns the acceleration at timestampMs, or null to emit no sample. */
export type SensorScript = (timestampMs: number) => Acceleration | null;

/** Returns the gravity vector of a phone that lies face up at pitchDeg and rollDeg. */
export function createAcceleration(pitchDeg: number, rollDeg: number): Acceleration {
  const x = Math.sin(convertToRadians(rollDeg));
  const y = Math.sin(convertToRadians(pitchDeg));
  return { x, y, z: Math.sqrt(1 - x * x - y * y) };
}

export const SENSOR_SCRIPTS = {
  flat: () => createAcceleration(0.1, 0.1),
  near: () => createAcceleration(0.42, 0.43),
  /** A total tilt of 2°. */
  tilted: () => createAcceleration(1.2, -1.6),
  unstable: (timestampMs) =>
    createAcceleration(2 * Math.sin(timestampMs / 60), 2 * Math.cos(timestampMs / 110)),
  silent: () => null,
  faceDown: () => ({ x: 0, y: 0, z: -1 }),
  /** A level surface under a phone with a bias, which reads the same after a half turn. */
  cameraBump: () => createAcceleration(1.8, 0.4),
  /** Too steep to calibrate on. */
  steep: () => createAcceleration(15, 0),
  /** Moves through Flat, Near and Off, slowly enough to stay stable. */
  drifting: (timestampMs) =>
    createAcceleration(1.2 * Math.sin(timestampMs / 1200), 0.5 * Math.sin(timestampMs / 600)),
} satisfies Record<string, SensorScript>;

export type SensorScriptName = keyof typeof SENSOR_SCRIPTS;
