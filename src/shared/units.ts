export const UNIT_SYSTEMS = ['inches', 'millimeters'] as const;
export type UnitSystem = (typeof UNIT_SYSTEMS)[number];

const MILLIMETERS_PER_INCH = 25.4;

/** Indexed by the number of sixteenths of an inch. */
const TAPE_FRACTIONS = [
  '',
  ...'¹⁄₁₆ ⅛ ³⁄₁₆ ¼ ⁵⁄₁₆ ⅜ ⁷⁄₁₆ ½ ⁹⁄₁₆ ⅝ ¹¹⁄₁₆ ¾ ¹³⁄₁₆ ⅞ ¹⁵⁄₁₆'.split(' '),
];

const integerFormat = new Intl.NumberFormat('en-GB', { maximumFractionDigits: 0 });

export function convertToMillimeters(lengthIn: number): number {
  return lengthIn * MILLIMETERS_PER_INCH;
}

export function convertToInches(lengthMm: number): number {
  return lengthMm / MILLIMETERS_PER_INCH;
}

function formatTapeFraction(lengthIn: number): string {
  const sixteenthCount = Math.round(lengthIn * 16);
  const wholeInches = Math.floor(sixteenthCount / 16);
  const fraction = TAPE_FRACTIONS[sixteenthCount % 16] ?? '';
  return wholeInches === 0 && fraction !== '' ? fraction : `${wholeInches}${fraction}`;
}

/** Formats a non-negative lengthIn to the nearest 1/16 in ("18⅜ in") or 1 mm ("1,219 mm"). */
export function formatLength(lengthIn: number, unitSystem: UnitSystem): string {
  return unitSystem === 'inches'
    ? `${formatTapeFraction(lengthIn)} in`
    : `${integerFormat.format(Math.round(convertToMillimeters(lengthIn)))} mm`;
}

/** Like formatLength, with a no-break space before the unit, for text that wraps. */
export function formatNonBreakingLength(lengthIn: number, unitSystem: UnitSystem): string {
  return formatLength(lengthIn, unitSystem).replace(' ', '\u00A0');
}
