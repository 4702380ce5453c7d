import type { AccelerometerSample } from '../../shared/services/Accelerometer';
import {
  calculateDistanceDeg,
  calculateMeanTilt,
  convertToTilt,
  subtractTilt,
  type Tilt,
} from './tilt';

const WINDOW_DURATION_MS = 500;
const MIN_SAMPLE_COUNT = 3;

/** A standard deviation of 0.3°. Sensor noise of 0.1° on each axis gives 0.14°. */
const MAX_VARIANCE_DEG2 = 0.3 ** 2;

export interface TiltSample extends Tilt {
  isFaceUp: boolean;
  timestampMs: number;
}

/** Oldest sample first. */
export type SampleWindow = readonly TiltSample[];

export interface WindowAnalysis {
  /** filling: the samples do not yet span the smoothing duration. */
  status: 'filling' | 'faceDown' | 'unstable' | 'stable';
  meanTilt: Tilt;
}

export function createTiltSample(sample: AccelerometerSample, bias: Tilt): TiltSample {
  const tilt = subtractTilt(convertToTilt(sample), bias);
  return { ...tilt, isFaceUp: sample.z > 0, timestampMs: sample.timestampMs };
}

/**
 * Returns the fewest recent samples that span the smoothing duration, at any sample rate.
 * After a gap longer than that duration, the window restarts from sample.
 */
export function appendSample(samples: SampleWindow, sample: TiltSample): SampleWindow {
  const startMs = sample.timestampMs - WINDOW_DURATION_MS;
  const previousSample = samples.at(-1);
  if (!previousSample || previousSample.timestampMs < startMs) return [sample];

  const startIndex = samples.findLastIndex((candidate) => candidate.timestampMs <= startMs);
  return [...samples.slice(Math.max(startIndex, 0)), sample];
}

function determineStatus(samples: SampleWindow, meanTilt: Tilt): WindowAnalysis['status'] {
  if (samples.some((sample) => !sample.isFaceUp)) return 'faceDown';

  const durationMs = (samples.at(-1)?.timestampMs ?? 0) - (samples[0]?.timestampMs ?? 0);
  if (samples.length < MIN_SAMPLE_COUNT || durationMs < WINDOW_DURATION_MS) return 'filling';

  const varianceDeg2 =
    samples.reduce((sum, sample) => sum + calculateDistanceDeg(sample, meanTilt) ** 2, 0) /
    samples.length;
  return varianceDeg2 <= MAX_VARIANCE_DEG2 ? 'stable' : 'unstable';
}

export function analyzeWindow(samples: SampleWindow): WindowAnalysis {
  const meanTilt = calculateMeanTilt(samples);
  return { status: determineStatus(samples, meanTilt), meanTilt };
}
