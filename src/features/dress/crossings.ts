import type { Point } from '../../shared/math';
import type { DesignParams } from './designParams';
import { buildHarpGeometry, type Furrow } from './geometry';

// Points are in inches from the center, seen from above the mill, with y up.

/** A bed stone and its runner, as plain data that can be copied to the UI thread. */
export interface StonePair {
  furrows: Furrow[];
  harpAnglesRad: number[];
  /** The sign of the runner's angular velocity: 1 for counterclockwise, -1 for clockwise. */
  rotationSign: 1 | -1;
}

export function buildStonePair(params: DesignParams): StonePair {
  const { furrows, harpAngleRad } = buildHarpGeometry(params);
  return {
    furrows,
    harpAnglesRad: Array.from({ length: params.harps }, (_, index) => index * harpAngleRad),
    rotationSign: params.rotationDirection === 'clockwise' ? -1 : 1,
  };
}

/** Copies points from harp 0 of a clockwise dress to every harp of the pair's own dress. */
function repeatInEveryHarp(pair: StonePair, points: Point[]): Point[] {
  'worklet';
  const mirrorSign = -pair.rotationSign;
  return pair.harpAnglesRad.flatMap((angleRad) => {
    const cosine = Math.cos(angleRad);
    const sine = Math.sin(angleRad);
    return points.map(({ x, y }) => ({
      x: mirrorSign * (x * cosine - y * sine),
      y: x * sine + y * cosine,
    }));
  });
}

/** A master can start at x < 0, where a crossing would move inward; that part is excluded. */
function isOnFurrow(furrow: Furrow, xIn: number): boolean {
  'worklet';
  return xIn >= 0 && xIn >= furrow.startXIn && xIn <= furrow.endXIn;
}

/** Returns the start and end of each feather edge of the face-down runner, at an angle of 0. */
export function buildRunnerLinePoints(pair: StonePair): Point[] {
  'worklet';
  const harpPoints = pair.furrows.flatMap(({ startXIn, endXIn, offsetIn }) => [
    { x: startXIn, y: -offsetIn },
    { x: endXIn, y: -offsetIn },
  ]);
  return repeatInEveryHarp(pair, harpPoints);
}

/**
 * Returns every point at which a feather edge of the runner crosses one of the bed.
 * runnerAngleRad is positive counterclockwise, seen from above.
 */
export function calculateCrossings(pair: StonePair, runnerAngleRad: number): Point[] {
  'worklet';
  const harpCrossings: Point[] = [];
  for (const runnerHarpAngleRad of pair.harpAnglesRad) {
    const openingAngleRad = runnerHarpAngleRad - pair.rotationSign * runnerAngleRad;
    const sine = Math.sin(openingAngleRad);
    const cosine = Math.cos(openingAngleRad);
    if (sine <= 0) continue;

    for (const bedFurrow of pair.furrows) {
      for (const runnerFurrow of pair.furrows) {
        const bedXIn = (runnerFurrow.offsetIn + bedFurrow.offsetIn * cosine) / sine;
        const runnerXIn = (bedFurrow.offsetIn + runnerFurrow.offsetIn * cosine) / sine;
        if (isOnFurrow(bedFurrow, bedXIn) && isOnFurrow(runnerFurrow, runnerXIn)) {
          harpCrossings.push({ x: bedXIn, y: bedFurrow.offsetIn });
        }
      }
    }
  }
  return repeatInEveryHarp(pair, harpCrossings);
}
