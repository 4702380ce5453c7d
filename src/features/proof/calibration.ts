import { z } from 'zod';

import { timestampSchema } from '../../shared/schemas';
import { calculateMeanTilt, calculateTotalTiltDeg, subtractTilt, type Tilt } from './tilt';

/** A camera bump adds up to 2°, and a sensor's zero offset up to 3.4°. */
const MAX_BIAS_DEG = 6;

/** On a surface of this slope, a half turn that is 5° short already shifts the bias by 0.13°. */
const MAX_SURFACE_TILT_DEG = 3;

const biasAngleSchema = z.number().min(-MAX_BIAS_DEG).max(MAX_BIAS_DEG);

export const calibrationSchema = z.object({
  /** The tilt that the phone reports on a level surface. */
  bias: z.object({ pitchDeg: biasAngleSchema, rollDeg: biasAngleSchema }),
  at: timestampSchema,
});

export type Calibration = z.infer<typeof calibrationSchema>;

export type CalibrationFailure = 'surfaceTooSteep' | 'biasTooLarge';

export interface BiasMeasurement {
  bias: Tilt;
  surfaceTiltDeg: number;
}

/** A half turn between firstTilt and secondTilt negates the surface's tilt and keeps the bias. */
export function measureBias(firstTilt: Tilt, secondTilt: Tilt): BiasMeasurement {
  const bias = calculateMeanTilt([firstTilt, secondTilt]);
  return { bias, surfaceTiltDeg: calculateTotalTiltDeg(subtractTilt(firstTilt, bias)) };
}

/** Returns a failure if no second reading could make firstTilt part of a valid measurement. */
export function validateFirstTilt(firstTilt: Tilt): CalibrationFailure | null {
  const isTooSteep = calculateTotalTiltDeg(firstTilt) > MAX_BIAS_DEG + MAX_SURFACE_TILT_DEG;
  return isTooSteep ? 'surfaceTooSteep' : null;
}

export function validateMeasurement(measurement: BiasMeasurement): CalibrationFailure | null {
  if (measurement.surfaceTiltDeg > MAX_SURFACE_TILT_DEG) return 'surfaceTooSteep';
  return calculateTotalTiltDeg(measurement.bias) >= MAX_BIAS_DEG ? 'biasTooLarge' : null;
}
