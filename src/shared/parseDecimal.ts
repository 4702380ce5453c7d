/** Each pattern captures the sign, the integer digits with any grouping, and the fraction digits. */
const NOTATION_PATTERNS = [
  // Decimal point: 1200.5, 1,200.5 or 1 200.5
  /^([+-]?)(\d*|[1-9]\d{0,2}(?:(?:,\d{3})+|(?: \d{3})+))(?:\.(\d*))?$/,
  // Decimal comma: 1200,5, 1.200,5 or 1 200,5
  /^([+-]?)(\d*|[1-9]\d{0,2}(?:(?:\.\d{3})+|(?: \d{3})+))(?:,(\d*))?$/,
];

/**
 * Returns each value that text has in decimal point or decimal comma notation, ascending:
 * none for "12abc", one for "12,5" and two for "1,200".
 */
export function parseDecimalCandidates(text: string): number[] {
  const normalizedText = text
    .trim()
    .replace(/\p{Zs}/gu, ' ')
    .replace('−', '-');
  if (!/\d/.test(normalizedText)) return [];

  const values = NOTATION_PATTERNS.flatMap((pattern) => {
    const match = pattern.exec(normalizedText);
    if (match === null) return [];
    const [, sign = '', integerPart = '', fractionPart = ''] = match;
    return Number(`${sign}${integerPart.replace(/\D/g, '')}.${fractionPart}`);
  });
  // A Set also converts -0 to 0.
  return [...new Set(values)].filter(Number.isFinite).sort((first, second) => first - second);
}

/** Returns null unless text is one unambiguous decimal number. */
export function parseDecimal(text: string): number | null {
  const [value = null, ...otherValues] = parseDecimalCandidates(text);
  return otherValues.length === 0 ? value : null;
}
