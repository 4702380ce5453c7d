import { format } from 'date-fns/format';
import { parseISO } from 'date-fns/parseISO';

/** Returns the current instant as an ISO 8601 string in UTC. */
export function createTimestamp(): string {
  return new Date().toISOString();
}

/** Formats a YYYY-MM-DD date, or the local day of an ISO timestamp, as "14 Nov 2026". */
export function formatDisplayDate(isoText: string): string {
  return format(parseISO(isoText), 'd MMM yyyy');
}

/** Returns the local calendar day of date as YYYY-MM-DD. */
export function formatCalendarDate(date: Date): string {
  return format(date, 'yyyy-MM-dd');
}

/** Orders ISO dates or UTC timestamps newest first. localeCompare is slow on Hermes for Android. */
export function compareIsoDescending(first: string, second: string): number {
  if (first === second) return 0;
  return first > second ? -1 : 1;
}
