export interface Point {
  x: number;
  y: number;
}

export function convertToRadians(angleDeg: number): number {
  return (angleDeg * Math.PI) / 180;
}

export function convertToDegrees(angleRad: number): number {
  return (angleRad * 180) / Math.PI;
}

export function clampValue(value: number, min: number, max: number): number {
  return Math.min(Math.max(value, min), max);
}

/** Returns the integers from 0 to count - 1. */
export function createIndexes(count: number): number[] {
  return Array.from({ length: count }, (_, index) => index);
}

export function sumValues(values: readonly number[]): number {
  return values.reduce((sum, value) => sum + value, 0);
}
