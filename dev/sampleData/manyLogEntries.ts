import type { LogEntry } from '../../src/features/log/logEntry';
import { formatCalendarDate } from '../../src/shared/dates';
import { createIndexes } from '../../src/shared/math';
import { buildLogEntry } from '../../test/builders/logEntries';
import { LONG_NAME } from './longText';

const STONE_NAMES = ['Wheat runner', 'Wheat bed', LONG_NAME, 'Barley runner', 'Barley bed'];

/** Returns entryCount entries on five stones, newest first, five days apart. */
export function createManyLogEntries(entryCount: number): LogEntry[] {
  return createIndexes(entryCount).map((index) =>
    buildLogEntry({
      id: `generated-entry-${index}`,
      stoneName: STONE_NAMES[index % STONE_NAMES.length],
      date: formatCalendarDate(new Date(2026, 10, 14 - 5 * index)),
    }),
  );
}
