import type { LogEntry } from '../../src/features/log/logEntry';
import { createIndexes } from '../../src/shared/math';
import { buildDesignParams } from './designs';

export function buildLogEntry(overrides: Partial<LogEntry> = {}): LogEntry {
  return {
    id: 'entry-1',
    stoneId: null,
    stoneName: 'Wheat runner',
    date: '2026-03-01',
    kind: 'full dress',
    params: null,
    hoursSinceLast: null,
    tools: [],
    proofId: null,
    notes: '',
    createdAt: '2026-03-01T12:00:00.000Z',
    updatedAt: '2026-03-01T12:00:00.000Z',
    ...overrides,
  };
}

/** Returns count entries of typical size, one a week, newest first. */
export function buildLogEntries(count: number): LogEntry[] {
  return createIndexes(count).map((index) =>
    buildLogEntry({
      id: `entry-${index}`,
      date: new Date(Date.UTC(2026, 2, 1 - 7 * index)).toISOString().slice(0, 10),
      params: buildDesignParams({ harps: 6 + (index % 5) }),
      hoursSinceLast: 300 + (index % 100),
      tools: ['Mill bill', 'Thrift', 'Paint staff'],
      notes: 'Skirt glazed on the north side. Deepened the masters and cracked the outer third.',
    }),
  );
}
