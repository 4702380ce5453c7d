import { createIndexes } from '../../../shared/math';
import { convertToInches, type UnitSystem } from '../../../shared/units';

function createRange(min: number, max: number, stepSize: number): number[] {
  return createIndexes((max - min) / stepSize + 1).map((index) => min + index * stepSize);
}

export const DRAFT_STEPS_IN: Record<UnitSystem, number[]> = {
  inches: createRange(1, 6, 1 / 8),
  millimeters: createRange(26, 150, 2).map(convertToInches),
};

/** Distances of the crossing from the center. */
export const RADIUS_STEPS_IN: Record<UnitSystem, number[]> = {
  inches: createRange(8, 24, 1 / 4),
  millimeters: createRange(200, 605, 5).map(convertToInches),
};
