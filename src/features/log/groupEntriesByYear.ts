import { compareNewestFirst, formatYear } from '../../shared/dates';
import type { LogEntry } from './logEntry';

/** A section of a SectionList. */
interface YearSection {
  /** The year. */
  key: string;
  data: LogEntry[];
}

/** Orders the sections and their entries newest first. */
export function groupEntriesByYear(entries: readonly LogEntry[]): YearSection[] {
  const sections: YearSection[] = [];
  for (const entry of [...entries].sort(compareNewestFirst)) {
    const year = formatYear(entry.date);
    const lastSection = sections.at(-1);
    if (lastSection?.key === year) {
      lastSection.data.push(entry);
    } else {
      sections.push({ key: year, data: [entry] });
    }
  }
  return sections;
}
