import { z } from 'zod';

import { clampValue } from '../../shared/math';
import { parseDecimalCandidates } from '../../shared/parseDecimal';
import {
  convertToInches,
  convertToMillimeters,
  formatLength,
  type UnitSystem,
} from '../../shared/units';
import { STONE_DIAMETER_RANGE_IN, stoneSchema, type Stone } from './stone';

export type StoneFormOutput = Pick<Stone, 'name' | 'role' | 'stoneType' | 'diameterIn'>;

export type StoneFormValues = Omit<StoneFormOutput, 'diameterIn'> & {
  /** As typed, in the current unit system. */
  diameterText: string;
};

const { min: MIN_DIAMETER_IN, max: MAX_DIAMETER_IN } = STONE_DIAMETER_RANGE_IN;

/** Rounds to 1 mm, or to 0.01 in unless diameterIn is a whole number of sixteenths. */
function convertToInputValue(diameterIn: number, unitSystem: UnitSystem): number {
  if (unitSystem === 'millimeters') return Math.round(convertToMillimeters(diameterIn));
  return Number.isInteger(diameterIn * 16) ? diameterIn : Number(diameterIn.toFixed(2));
}

/**
 * Returns null unless text has a value within the range. The two values of "1,200" or "47.125"
 * differ by a factor of 1000, so the range always excludes at least one.
 */
function parseDiameterIn(text: string, unitSystem: UnitSystem): number | null {
  const value = parseDecimalCandidates(text).find(
    (candidate) =>
      candidate >= convertToInputValue(MIN_DIAMETER_IN, unitSystem) &&
      candidate <= convertToInputValue(MAX_DIAMETER_IN, unitSystem),
  );
  if (value === undefined) return null;
  // The displayed minimum of 203 mm is 0.2 mm below MIN_DIAMETER_IN.
  const diameterIn = unitSystem === 'inches' ? value : convertToInches(value);
  return clampValue(diameterIn, MIN_DIAMETER_IN, MAX_DIAMETER_IN);
}

function describeDiameterError(text: string, unitSystem: UnitSystem): string {
  if (text.trim() !== '' && parseDecimalCandidates(text).length === 0) {
    return `That is not a number. Use digits, such as ${unitSystem === 'inches' ? 47.5 : 1200}.`;
  }
  return `Enter a diameter from ${formatLength(MIN_DIAMETER_IN, unitSystem)} to ${formatLength(MAX_DIAMETER_IN, unitSystem)}.`;
}

export function createStoneFormValues(name = ''): StoneFormValues {
  return { name, role: 'runner', stoneType: 'frenchBurr', diameterText: '' };
}

export function convertStoneToFormValues(stone: Stone, unitSystem: UnitSystem): StoneFormValues {
  const { name, role, stoneType, diameterIn } = stone;
  return {
    name,
    role,
    stoneType,
    diameterText: String(convertToInputValue(diameterIn, unitSystem)),
  };
}

/** The input shows a rounded diameter, so unedited text keeps the exact value of savedStone. */
export function createStoneFormSchema(
  unitSystem: UnitSystem,
  savedStone?: Stone,
): z.ZodType<StoneFormOutput, StoneFormValues> {
  const diameterTextSchema = z.string().transform((text, context) => {
    if (
      savedStone &&
      text.trim() === convertStoneToFormValues(savedStone, unitSystem).diameterText
    ) {
      return savedStone.diameterIn;
    }
    const diameterIn = parseDiameterIn(text, unitSystem);
    if (diameterIn === null) context.addIssue(describeDiameterError(text, unitSystem));
    return diameterIn;
  });

  return stoneSchema
    .pick({ name: true, role: true, stoneType: true })
    .extend({ diameterText: diameterTextSchema.pipe(stoneSchema.shape.diameterIn) })
    .transform(({ diameterText: diameterIn, ...fields }) => ({ ...fields, diameterIn }));
}
