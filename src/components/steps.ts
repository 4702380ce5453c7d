/** Absorbs the rounding error of a unit conversion. */
const TOLERANCE = 1e-9;

/** The props of a control that selects one number from steps. */
export interface StepInputProps {
  label: string;
  /** May lie between two steps; it moves to a step only when the user edits it. */
  value: number;
  valueText: string;
  /** In ascending order. */
  steps: readonly number[];
  isInvalid?: boolean;
  onValueChange: (value: number) => void;
}

export function findNextStep(steps: readonly number[], value: number): number | undefined {
  return steps.find((step) => step > value + TOLERANCE);
}

export function findPreviousStep(steps: readonly number[], value: number): number | undefined {
  return steps.findLast((step) => step < value - TOLERANCE);
}

export function findNearestStepIndex(steps: readonly number[], value: number): number {
  const distances = steps.map((step) => Math.abs(step - value));
  return distances.indexOf(Math.min(...distances));
}
