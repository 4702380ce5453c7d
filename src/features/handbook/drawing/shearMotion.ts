import { interpolateKeyframes } from './interpolateKeyframes';

// All lengths are in DESIGN_BOX units. The runner moves toward +x.

export const FURROW = { width: 130, slopeWidth: 122, depth: 46, featherDepth: 7 };
export const FURROW_SLOPE = (FURROW.depth - FURROW.featherDepth) / FURROW.slopeWidth;
export const BED_FEATHER_EDGE = { x: 176, y: 156 };
export const STONE_GAP = 10;

/** The values of edgeOffset at which the runner first touches the grain, and at which it splits. */
const CONTACT_OFFSET = -92;
export const FRACTURE_OFFSET = -30;
export const MAX_EDGE_OFFSET = 110;

/** Returns the x of the runner's feather edge relative to the bed's, for progress from 0 to 1. */
export function calculateEdgeOffset(progress: number): number {
  return interpolateKeyframes(
    progress,
    [0, -FURROW.width],
    [0.1, CONTACT_OFFSET],
    [0.5, FRACTURE_OFFSET],
    [0.7, 0],
    [1, MAX_EDGE_OFFSET],
  );
}

interface GrainPose {
  x: number;
  y: number;
  thickness: number;
}

/** Returns the center of a grain that lies on the bed's slope, compressed by the runner's slope. */
export function calculateGrainPose(edgeOffset: number, restThickness: number): GrainPose {
  const cosine = Math.cos(Math.atan(FURROW_SLOPE));
  const clearance = STONE_GAP + 2 * FURROW.featherDepth - FURROW_SLOPE * Math.min(edgeOffset, 0);
  const thickness = Math.min(restThickness, clearance * cosine);
  const edgeDistance = interpolateKeyframes(
    edgeOffset,
    [CONTACT_OFFSET, 86],
    [-70, 52],
    [FRACTURE_OFFSET, -FRACTURE_OFFSET / 2],
    [0, 7],
    [30, 2],
  );
  const slopeY = BED_FEATHER_EDGE.y + FURROW.featherDepth + FURROW_SLOPE * edgeDistance;

  return { x: BED_FEATHER_EDGE.x - edgeDistance, y: slopeY - thickness / (2 * cosine), thickness };
}
