import { z } from 'zod';

import { parseDecimal, parseDecimalCandidates } from '../../shared/parseDecimal';
import { MAX_HOURS } from './millingSession';

const hoursFormat = new Intl.NumberFormat('en-GB', { maximumFractionDigits: 2 });

/** Hours keep two decimals. With three, "1.125" could not be read back from an input. */
function roundHours(hours: number): number {
  return Math.round(hours * 100) / 100;
}

export function sumHours(records: readonly { hours: number }[]): number {
  return roundHours(records.reduce((total, { hours }) => total + hours, 0));
}

/** Returns, for example, "1 hour" or "1,200.5 hours". */
export function formatHours(hours: number): string {
  return `${hoursFormat.format(hours)} ${hours === 1 ? 'hour' : 'hours'}`;
}

/** Returns the text of an hours input, which hoursTextSchema can parse. */
export function formatHoursInput(hours: number | null): string {
  return hours === null ? '' : String(roundHours(hours));
}

function describeParseError(text: string): string {
  const candidates = parseDecimalCandidates(text).map(formatHoursInput);
  return candidates.length === 0
    ? 'That is not a number. Use digits, such as 12.5.'
    : `“${text.trim()}” could mean ${candidates.join(' or ')}. Type one of those.`;
}

/** Parses the text of an hours input. Blank text is null. */
export const hoursTextSchema = z.string().transform((text, context) => {
  if (text.trim() === '') return null;

  const hours = parseDecimal(text);
  if (hours !== null && hours >= 0 && hours <= MAX_HOURS) return roundHours(hours);

  context.addIssue(
    hours === null ? describeParseError(text) : `Hours must be from 0 to ${MAX_HOURS}.`,
  );
  return null;
});
