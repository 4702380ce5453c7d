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

/** Returns the current local day as YYYY-MM-DD. */
export function getCurrentDate(): string {
  return formatCalendarDate(new Date());
}

/** Returns local noon on a YYYY-MM-DD date. Daylight saving time can skip midnight, but not noon. */
export function parseCalendarDate(date: string): Date {
  return parseISO(`${date}T12:00`);
}

/** Formats an ISO timestamp in local time as "14 Nov 2026, 09:30". */
export function formatDisplayDateTime(timestamp: string): string {
  return format(parseISO(timestamp), 'd MMM yyyy, HH:mm');
}

/** Formats the month of a YYYY-MM-DD date as "Nov". */
export function formatMonth(date: string): string {
  return format(parseCalendarDate(date), 'MMM');
}

/** Returns the year of a YYYY-MM-DD date. */
export function formatYear(date: string): string {
  return date.slice(0, 4);
}

interface DatedRecord {
  date: string;
  createdAt: string;
}

/** Orders records by date, newest first, and records of one date by createdAt, newest first. */
export function compareNewestFirst(first: DatedRecord, second: DatedRecord): number {
  return (
    compareIsoDescending(first.date, second.date) ||
    compareIsoDescending(first.createdAt, second.createdAt)
  );
}
