import type { WindowAnalysis } from './sampleWindow';
import {
  calculateTotalTiltDeg,
  classifyTilt,
  roundAngleDeg,
  type Tilt,
  type TiltStatus,
} from './tilt';

/** The upper threshold of the haptic's hysteresis; the lower one is FLAT_LIMIT_DEG. */
const HAPTIC_RESET_DEG = 0.5;

/** Higher for unstable samples, so that lifting the phone resets the haptic and a tap does not. */
const UNSTABLE_HAPTIC_RESET_DEG = 2;

export type LevelStatus = TiltStatus | 'filling' | 'unstable' | 'faceDown' | 'unavailable';

/** The angles are rounded as they are displayed, and are null if there is no measurement. */
export interface LevelState {
  status: LevelStatus;
  pitchDeg: number | null;
  rollDeg: number | null;
  totalTiltDeg: number | null;
}

export function createEmptyLevelState(status: LevelStatus): LevelState {
  return { status, pitchDeg: null, rollDeg: null, totalTiltDeg: null };
}

export function createLevelState(windowStatus: WindowAnalysis['status'], tilt: Tilt): LevelState {
  if (windowStatus === 'filling' || windowStatus === 'faceDown') {
    return createEmptyLevelState(windowStatus);
  }
  const totalTiltDeg = calculateTotalTiltDeg(tilt);
  return {
    status: windowStatus === 'stable' ? classifyTilt(totalTiltDeg) : windowStatus,
    pitchDeg: roundAngleDeg(tilt.pitchDeg, 1),
    rollDeg: roundAngleDeg(tilt.rollDeg, 1),
    totalTiltDeg,
  };
}

/** Returns a function that takes each state in turn, and returns true when the status turns flat. */
export function createFlatDetector(): (state: LevelState) => boolean {
  let isArmed = true;

  return ({ status, totalTiltDeg }) => {
    if (status === 'flat') {
      const wasArmed = isArmed;
      isArmed = false;
      return wasArmed;
    }
    const resetDeg = status === 'unstable' ? UNSTABLE_HAPTIC_RESET_DEG : HAPTIC_RESET_DEG;
    if (totalTiltDeg !== null && totalTiltDeg > resetDeg) isArmed = true;
    return false;
  };
}
