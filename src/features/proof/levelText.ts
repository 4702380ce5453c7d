import type { IconName } from '../../components/Icon';
import type { ColorName } from '../../shared/theme/colors';
import type { CalibrationFailure } from './calibration';
import type { LevelStatus } from './levelState';
import type { CaptureFailure } from './tiltCapture';

interface StatusDisplay {
  label: string;
  color: ColorName;
  /** Replaces the bubble and the angles while the level cannot measure. */
  faultIcon?: IconName;
}

export const STATUS_DISPLAYS: Record<LevelStatus, StatusDisplay> = {
  flat: { label: 'Flat', color: 'success' },
  near: { label: 'Near', color: 'warning' },
  off: { label: 'Off', color: 'danger' },
  filling: { label: 'Settling', color: 'textMuted' },
  unstable: { label: 'Hold still', color: 'text' },
  faceDown: { label: 'Turn the phone over', color: 'text', faultIcon: 'rotate-3d-variant' },
  unavailable: {
    label: 'Level sensor unavailable',
    color: 'textMuted',
    faultIcon: 'cellphone-off',
  },
};

export const RECALIBRATION_ADVICE =
  'Calibrate again whenever you fit, change or take off the phone’s case.';

export type ReadingFailure = CaptureFailure | CalibrationFailure;

export const FAILURE_MESSAGES: Record<ReadingFailure, string> = {
  unstable: 'The phone did not settle. Tap lightly, let go, and stop any machinery nearby.',
  faceDown: 'The phone was face down. Turn it over, screen up.',
  surfaceTooSteep: 'The surface slopes too much. Start again on one that is roughly level.',
  biasTooLarge: 'The tilt is too large for a camera bump. Clear the spot and start again.',
};
