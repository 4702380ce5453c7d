import { analyzeWindow, appendSample, type SampleWindow, type TiltSample } from './sampleWindow';
import type { Tilt } from './tilt';

const CAPTURE_TIMEOUT_MS = 2000;

/** The tap that starts a capture moves the phone, often by too little to count as unstable. */
const TAP_BLANKING_MS = 200;

export type CaptureFailure = 'unstable' | 'faceDown';

export type CaptureResult =
  { status: 'captured'; tilt: Tilt } | { status: CaptureFailure | 'canceled' };

export interface TiltCapture {
  addSample: (sample: TiltSample) => void;
  cancelCapture: () => void;
}

/** Calls onResult with the mean of the first stable window, or with a failure after the timeout. */
export function startTiltCapture(onResult: (result: CaptureResult) => void): TiltCapture {
  let samples: SampleWindow = [];
  let blankingEndMs: number | undefined;

  const timeout = setTimeout(() => {
    onResult({ status: analyzeWindow(samples).status === 'faceDown' ? 'faceDown' : 'unstable' });
  }, CAPTURE_TIMEOUT_MS);

  function finishCapture(result: CaptureResult): void {
    clearTimeout(timeout);
    onResult(result);
  }

  return {
    addSample: (sample) => {
      blankingEndMs ??= sample.timestampMs + TAP_BLANKING_MS;
      if (sample.timestampMs < blankingEndMs) return;

      samples = appendSample(samples, sample);
      const { status, meanTilt } = analyzeWindow(samples);
      if (status === 'stable') finishCapture({ status: 'captured', tilt: meanTilt });
    },
    cancelCapture: () => finishCapture({ status: 'canceled' }),
  };
}
