import { formatLength, type UnitSystem } from '../../shared/units';
import type { DesignParams, RotationDirection } from './designParams';
import { getGritProfile } from './gritProfiles';

export const ROTATION_LABELS: Record<RotationDirection, string> = {
  clockwise: 'Clockwise',
  counterclockwise: 'Anticlockwise',
};

const FURROW_NAMES = ['Master', 'Journeyman', 'Prentice', 'Fly', 'Fifth'];

export function getFurrowName(furrowIndex: number): string {
  const name = FURROW_NAMES[furrowIndex];
  if (name === undefined) throw new RangeError(`furrowIndex ${furrowIndex} is not from 0 to 4`);
  return name;
}

/** Returns, for example, "8 harps of 4". */
export function formatPattern(params: DesignParams): string {
  return `${params.harps} harps of ${params.furrowsPerHarp}`;
}

/** Returns, for example, "48 in French burr". */
export function formatStone(
  stone: Pick<DesignParams, 'diameterIn' | 'stoneType'>,
  unitSystem: UnitSystem,
): string {
  return `${formatLength(stone.diameterIn, unitSystem)} ${getGritProfile(stone.stoneType).label}`;
}

/** Returns the text alternative of a drawing of params. */
export function describeStoneFace(params: DesignParams, unitSystem: UnitSystem): string {
  const draft = formatLength(params.draftIn, unitSystem);
  const direction = ROTATION_LABELS[params.rotationDirection].toLowerCase();
  return `Stone face: ${formatStone(params, unitSystem)}, ${formatPattern(params)} furrows, ${draft} draft, dressed to run ${direction}`;
}
