import { clampValue } from '../../shared/math';

/** The staff spans the stone, so half a turn covers the whole face. */
export const FULL_SWEEP_DEG = 180;

const PASS_RESULTS = ['Four high spots', 'The marks spread', 'Even all round'] as const;

export interface StaffState {
  /** The number of times that the high spots have been cut down. */
  passIndex: number;
  angleDeg: number;
  /** The largest angleDeg of this pass. */
  sweptDeg: number;
}

export const INITIAL_STAFF_STATE: StaffState = { passIndex: 0, angleDeg: 0, sweptDeg: 0 };

export function turnStaff(state: StaffState, requestedAngleDeg: number): StaffState {
  const angleDeg = clampValue(requestedAngleDeg, 0, FULL_SWEEP_DEG);
  return { ...state, angleDeg, sweptDeg: Math.max(state.sweptDeg, angleDeg) };
}

/** The pass after the last one is the first. */
export function startNextPass({ passIndex }: StaffState): StaffState {
  return { ...INITIAL_STAFF_STATE, passIndex: (passIndex + 1) % PASS_RESULTS.length };
}

export function isLastPass({ passIndex }: StaffState): boolean {
  return passIndex === PASS_RESULTS.length - 1;
}

export function describeSweep({ passIndex, sweptDeg }: StaffState): string {
  if (sweptDeg < FULL_SWEEP_DEG) return `${Math.floor((100 * sweptDeg) / FULL_SWEEP_DEG)}% swept`;
  return PASS_RESULTS[passIndex] ?? PASS_RESULTS[0];
}
